import { fireEvent, screen } from '@testing-library/react-native';

import { ScreenHeading } from '@/components/layout/ScreenHeading';
import { IssSection } from '@/features/iss/IssSection';
import { useSkySelectionStore } from '@/state/skySelectionStore';

import { KIRUNA, STOCKHOLM } from '../../../core/test/support/testSites';
import { advanceTime, renderApp, setAppState, setNetworkConnected } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

jest.mock('@/components/layout/ScreenHeading', () => ({
  ScreenHeading: jest.fn(jest.requireActual('@/components/layout/ScreenHeading').ScreenHeading),
}));
jest.mock('@/features/iss/IssSection', () => {
  const actualModule = jest.requireActual('@/features/iss/IssSection');
  return { IssSection: jest.fn(() => <actualModule.IssSection />) };
});

const HIDDEN = { includeHiddenElements: true };

/** 23:00, in 5-minute steps from 16:50, the first after sunset on 14 January. */
const STEP_INDEX_AT_23_00 = 74;

const getButton = (name) => screen.getByRole('button', { name });
const getMoonCard = () => getButton(/% lit/);
const getSlider = () => screen.getByRole('slider', { name: 'Time of night' });

async function renderSkyAt(time, coordinates) {
  jest.setSystemTime(new Date(time));
  if (coordinates) useSkySelectionStore.setState({ site: { name: 'Test site', coordinates } });
  await renderApp('Sky');
}

async function moveSlider(stepIndex) {
  fireEvent(screen.getByTestId('time-slider', HIDDEN), 'valueChange', stepIndex);
  await advanceTime(20);
}

describe('tonight', () => {
  it('shows the sky on a first launch with no network', async () => {
    await setNetworkConnected(false);

    await renderApp('Sky');

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(getMoonCard()).toHaveTextContent(/First quarterAbout 44% lit.*Rose09:40.*Now18° W/);
    expect(getButton(/^Jupiter/)).toHaveTextContent(/Visible nowSets Fri 07:5\d · mag −2.526°E/);
    expect(getButton(/^Sirius/)).toHaveTextContent(/44° SE/);
    expect(screen.getByText(/^Darkest after moonset at 22:2[3-7]$/)).toBeOnTheScreen();
  });

  it('calls no planet visible by day, and says when each appears', async () => {
    await renderSkyAt('2027-01-14T14:00+05:30');

    fireEvent.press(screen.getByText('All seven'));

    expect(screen.getAllByText(/ · mag /)).toHaveLength(7);
    expect(screen.queryByText(/^Visible (now|in)/)).not.toBeOnTheScreen();
    expect(getButton(/^Saturn/)).toHaveTextContent(/Appears 17:/);
  });

  it.each([
    ['2027-01-30', /Set10:5[0-4]RisesSun 00:5[1-5]/],
    ['2027-01-16', /Rose10:4[6-9]SetsSun 00:2[0-4]/],
  ])('adds the weekday to a Moon event after midnight on %s', async (date, expectedText) => {
    await renderSkyAt(`${date}T21:00+05:30`);

    expect(getMoonCard()).toHaveTextContent(expectedText);
  });

  it('keeps the night in progress at 00:15', async () => {
    await renderSkyAt('2027-01-08T18:45Z');

    expect(screen.getByText('Fri 8 Jan')).toBeOnTheScreen();
    expect(screen.getByText(/^No Moon, dark from 17:3[2-6]$/)).toBeOnTheScreen();
  });

  it('draws the thin crescent of 11 March with its shadow at the top', async () => {
    await renderSkyAt('2027-03-11T18:15+05:30');

    const [{ rotate }] = screen.getByTestId('moon-shadow', HIDDEN).props.style.at(-1).transform;

    expect(Math.abs(parseFloat(rotate))).toBeLessThan(30);
  });

  it('returns to live time when the night of the slider position has ended', async () => {
    await renderApp('Sky');
    await moveSlider(STEP_INDEX_AT_23_00);
    await setAppState('background');

    jest.setSystemTime(new Date('2027-01-15T09:00+05:30'));
    await setAppState('active');
    await advanceTime(10);

    expect(screen.getByText('Fri 15 Jan')).toBeOnTheScreen();
    expect(getSlider()).toHaveAccessibilityValue({ text: /^09:00.*Daylight/ });
  });
});

describe('high latitudes', () => {
  it.each([
    ['Twilight all night, no darkness', '2027-06-21T20:00Z', STOCKHOLM],
    ['The Sun does not set', '2027-06-21T20:00Z', KIRUNA],
    ['The Sun does not rise here on this day.', '2027-12-18T18:00Z', KIRUNA],
    ['The Moon does not set here on this night.', '2027-12-13T18:00Z', KIRUNA],
  ])('says "%s"', async (expectedText, time, coordinates) => {
    await renderSkyAt(time, coordinates);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Invalid|NaN|undefined/)).not.toBeOnTheScreen();
  });

  it('moves the slider through polar night', async () => {
    await renderSkyAt('2027-12-18T18:00Z', KIRUNA);

    await moveSlider(0);

    expect(getSlider()).toHaveAccessibilityValue({ text: /Bright twilight/ });
  });
});

describe('time slider', () => {
  it('moves the cards without rendering the heading or the ISS section', async () => {
    await renderApp('Sky');
    ScreenHeading.mockClear();
    IssSection.mockClear();

    await moveSlider(STEP_INDEX_AT_23_00);

    expect(getMoonCard()).toHaveTextContent(/Sets22:2\dAt 23:00Not up/);
    expect(getButton(/^Jupiter/)).toHaveTextContent(/53°E/);
    expect(ScreenHeading).not.toHaveBeenCalled();
    expect(IssSection).not.toHaveBeenCalled();
  });

  it('moves 30 minutes on a screen reader increment', async () => {
    await renderApp('Sky');

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTime(20);

    expect(getSlider()).toHaveAccessibilityValue({ text: /^21:30.*Fully dark · Moon\sup$/ });
  });
});

describe('night calendar', () => {
  async function selectFebruaryNewMoon() {
    await pressButton('Choose a night');
    await pressButton('Next month');
    await pressControl('radio', /^Saturday 6 February, New Moon, 11\.\d moonless dark hours$/);
  }

  it('moves the Sky tab to the chosen night', async () => {
    await renderApp('Sky');

    await selectFebruaryNewMoon();

    expect(screen.getByText('Sat 6 Feb')).toBeOnTheScreen();
    expect(getMoonCard()).toHaveTextContent(/New Moon.*At 21:00/);
    expect(screen.queryByText('Visible now')).not.toBeOnTheScreen();
  });

  it('uses no past tense for the moonrise and moonset of a future night', async () => {
    await renderApp('Sky');

    await selectFebruaryNewMoon();

    expect(getMoonCard()).toHaveTextContent(/Sets.*Rises/);
  });

  it('returns to tonight and live time on Now', async () => {
    await renderApp('Sky');
    await selectFebruaryNewMoon();
    await moveSlider(10);

    fireEvent.press(screen.getByText('Now'));

    expect(screen.getByText('Thu 14 Jan')).toBeOnTheScreen();
    expect(getMoonCard()).toHaveTextContent(/Now18° W/);
  });
});

describe('timers', () => {
  it('follows the clock while the tab is visible', async () => {
    await renderApp('Sky');

    await advanceTime(60_000);

    expect(getSlider()).toHaveAccessibilityValue({ text: /^21:01/ });
  });

  it.each([
    ['on a hidden tab', () => fireEvent.press(screen.getByText('Profile'))],
    ['in the background', () => setAppState('background')],
  ])('runs none %s', async (_, hideSkyTab) => {
    await renderApp('Sky');
    expect(screen.getByText('First quarter')).toBeOnTheScreen();

    await hideSkyTab();
    await advanceTime(1000);
    // Past the queries' single stale timeout, and before the clock's next minute.
    await advanceTime(45_000);
    // getTimerCount also counts queued microtasks.
    jest.runAllTicks();

    expect(jest.getTimerCount()).toBe(0);
  });
});
