import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle } from 'react-native-svg';

import { planetColors } from '@/theme/skyColors';

import { advanceTime, renderApp, setAppState } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const LAYOUT = { x: 0, y: 0, width: 400, height: 600 };
const EAST = { headingDegrees: 90, needsCalibration: false };

async function renderChart(options) {
  const device = await renderApp('SkyChart', options);
  fireEvent(screen.getByTestId('chart-area'), 'layout', { nativeEvent: { layout: LAYOUT } });
  await advanceTime(10);
  return device;
}

function getJupiterPoint() {
  const circles = screen.getByLabelText('Sky chart').findAllByType(Circle);
  const { cx, cy } = circles.find(({ props }) => props.fill === planetColors.jupiter).props;
  return { x: cx, y: cy };
}

async function followCompass() {
  fireEvent.press(screen.getByText('Follow compass'));
  // The first step starts the sensor, and the second delivers a heading.
  await advanceTime(10);
  await advanceTime(200);
}

function createCompassOptions(watchHeading) {
  return {
    device: { locationPermission: 'granted' },
    adapters: { compass: { isAvailable: async () => true, watchHeading } },
  };
}

it('opens centred on the given object at the given time', async () => {
  await renderChart({
    params: { objectId: 'jupiter', nightDate: '2027-01-14', time: '2027-01-15T01:30:00+05:30' },
  });

  expect(getJupiterPoint()).toEqual({ x: expect.closeTo(200), y: expect.closeTo(300) });
  expect(screen.getByText('Visible at 01:30 · 79° up in the south')).toBeOnTheScreen();
});

it('opens the selected object at the time of the chart, not of the Sky tab', async () => {
  const params = { objectId: 'jupiter', nightDate: '2027-02-06', time: '2027-02-06T23:00+05:30' };
  await renderChart({ params });

  await pressButton(/^Jupiter/);

  expect(screen.getByText('Sat 6 Feb · Imphal')).toBeOnTheScreen();
  expect(screen.getByText(/^Visible at 23:00/)).toBeOnTheScreen();
});

it('zooms about the focal point of a pinch', async () => {
  await renderChart();
  const { x, y } = getJupiterPoint();
  const focalPoint = { focalX: x + 10, focalY: y };

  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('chart-pinch'),
      [1, 1, 3, 3].map((scale) => ({ scale, ...focalPoint })),
    ),
  );
  await advanceTime(20);

  expect(getJupiterPoint()).toEqual({ x: expect.closeTo(x - 20), y: expect.closeTo(y) });
});

describe('compass', () => {
  it('has no control on a phone without one', async () => {
    await renderChart({ device: { heading: null } });

    expect(screen.getByLabelText('Zoom in')).toBeOnTheScreen();
    expect(screen.queryByText('Follow compass')).not.toBeOnTheScreen();
  });

  it('turns the direction faced to the bottom of the chart', async () => {
    await renderChart({ device: { heading: EAST, locationPermission: 'granted' } });

    await followCompass();

    // Jupiter is within a few degrees of due east.
    expect(Math.abs(getJupiterPoint().x - 200)).toBeLessThan(15);
    expect(getJupiterPoint().y).toBeGreaterThan(400);
  });

  it('shows a calibration hint when the heading accuracy is low', async () => {
    const heading = { ...EAST, needsCalibration: true };
    await renderChart({ device: { heading, locationPermission: 'granted' } });

    await followCompass();

    expect(screen.getByText(/needs calibrating/)).toBeOnTheScreen();
  });

  it('gives the reason before the permission prompt', async () => {
    const device = await renderChart({ device: { heading: EAST } });

    await followCompass();

    expect(screen.getByText(/to find true north/)).toBeOnTheScreen();
    expect(device.locationPermission).toBe('undetermined');
  });

  it('stops the sensor in the background', async () => {
    const stopWatching = jest.fn();
    await renderChart(createCompassOptions(async () => stopWatching));
    await followCompass();

    await setAppState('background');

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  it('switches off with a message when the sensor fails to start', async () => {
    await renderChart(createCompassOptions(() => Promise.reject(new Error('Sensor failure'))));

    await followCompass();

    expect(screen.getByText(/could not start/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });
});
