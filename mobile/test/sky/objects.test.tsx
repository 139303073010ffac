import { fireEvent, screen } from '@testing-library/react-native';

import { useSkySelectionStore } from '@/state/skySelectionStore';

import { STOCKHOLM } from '../../../core/test/support/testSites';
import { renderApp } from '../support/renderApp';

function openObject(objectId) {
  return renderApp('ObjectDetail', { params: { objectId } });
}

describe('Object Detail', () => {
  it("shows Jupiter's position, best time, rise, set and image credit", async () => {
    await openObject('jupiter');

    const expectedTexts = [
      'Planet · in Leo',
      'Visible now · 26° up in the east',
      /^Best around 01:(29|30), 79° high$/,
      /^19:0[12]$/,
      /^Fri 07:5[78]$/,
      '−2.5',
      /^Image: /,
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("shows the Moon's Meiteilon name and its next quarters in order", async () => {
    await openObject('moon');

    const quarters = screen.getAllByText(/^(New Moon|First quarter|Full Moon|Last quarter)$/);
    expect(quarters.map((quarter) => quarter.props.children)).toEqual([
      'First quarter',
      'Full Moon',
      'Last quarter',
      'New Moon',
    ]);
    expect(screen.getByText('ꯊꯥ · Tha')).toBeOnTheScreen();
  });

  it('advises the morning passage of an object that has set and rises again', async () => {
    jest.setSystemTime(new Date('2027-03-27T21:00+05:30'));

    await openObject('m31');

    expect(screen.getByText(/^Best around 04:2\d/)).toBeOnTheScreen();
    expect(screen.getByText('Rises')).toBeOnTheScreen();
  });

  it('uses the past tense for an object that has set for the night', async () => {
    jest.setSystemTime(new Date('2027-01-15T00:15+05:30'));

    await openObject('saturn');

    expect(screen.getByText(/^Was best around 17:/)).toBeOnTheScreen();
    expect(screen.getByText(/^Where it was at 17:/)).toBeOnTheScreen();
  });

  it.each([
    ['m31', 'Best now, 31° high'],
    ['polaris', /^It does not set from here/],
    ['miaplacidus', 'It does not rise from here'],
    ['pluto', 'This object is not in the catalogue'],
  ])('describes %s with "%s"', async (objectId, expectedText) => {
    await openObject(objectId);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it.each([
  ['ObjectDetail', 'The sky does not get dark enough'],
  ['TelescopeHelper', 'No darkness on this night'],
])('%s says "%s" in Stockholm on 21 June', async (screenName, expectedText) => {
  useSkySelectionStore.setState({
    site: { name: 'Stockholm', coordinates: STOCKHOLM },
    nightDate: '2027-06-21',
  });

  await renderApp(screenName, { params: { objectId: 'm13' } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['M 31', 'Andromeda Galaxy'],
  ['m111', 'Nothing by that name'],
])('answers a search for "%s" with "%s"', async (searchText, expectedText) => {
  await renderApp('ObjectSearch');

  fireEvent.changeText(screen.getByPlaceholderText('Name or number'), searchText);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
