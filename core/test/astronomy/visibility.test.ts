import { describe, expect, it } from 'vitest';

import { computeNight, computeTonight } from '../../src/astronomy/night';
import { computeObjectSchedule, getAltitudeCurve } from '../../src/astronomy/objectSchedule';
import {
  computeObjectState,
  listBrightStarStates,
  listPlanetStates,
} from '../../src/astronomy/visibility';
import { findSkyObject, SKY_OBJECTS } from '../../src/catalog/catalog';
import { IMPHAL } from '../../src/geography/coordinates';
import { expectTimeNear, parseIst } from '../support/skyFixtures';
import { KIRUNA, STOCKHOLM } from '../support/testSites';

const night = computeNight(IMPHAL, '2027-01-14');
const afternoon = parseIst('2027-01-14T15:00');
const evening = parseIst('2027-01-14T21:00');

function listVisibleIds(states) {
  return states.filter(({ visibility }) => visibility === 'visible').map(({ object }) => object.id);
}

describe('visibility', () => {
  it('calls only the Moon visible by day', () => {
    const states = SKY_OBJECTS.map((object) => computeObjectState(night, object, afternoon));

    expect(listVisibleIds(states)).toEqual(['moon']);
  });

  it.each([
    ['saturn', '15:00', 'daylight'],
    ['saturn', '16:55', 'twilight'],
    ['saturn', '17:20', 'visible'],
    ['uranus', '17:20', 'twilight'],
    ['jupiter', '18:00', 'below_horizon'],
    ['jupiter', '19:08', 'too_low'],
    ['moon', '23:00', 'below_horizon'],
  ])('reports %s at %s as %s', (id, clockTime, expectedVisibility) => {
    const state = computeObjectState(night, findSkyObject(id), parseIst(`2027-01-14T${clockTime}`));

    expect(state.visibility).toBe(expectedVisibility);
  });

  it('gives the start of darkness as the appearance of a faint planet that is up by day', () => {
    const { appearsAt } = computeObjectState(night, findSkyObject('uranus'), afternoon);

    expectTimeNear(appearsAt, parseIst('2027-01-14T17:38'));
  });

  it('gives the instant of moonrise as the appearance of the Moon', () => {
    const lastQuarter = computeNight(IMPHAL, '2027-01-30');

    const state = computeObjectState(lastQuarter, findSkyObject('moon'), lastQuarter.sunsetAt);

    expect(lastQuarter.moonEvents).toContainEqual({ kind: 'rise', time: state.appearsAt });
  });

  it('gives no appearance for Venus at superior conjunction', () => {
    const state = computeObjectState(
      computeNight(IMPHAL, '2027-08-12'),
      findSkyObject('venus'),
      parseIst('2027-08-12T12:00'),
    );

    expect(state.appearsAt).toBeNull();
  });

  it('lists the visible planets first, by brightness', () => {
    const states = listPlanetStates(night, evening);

    expect(states).toHaveLength(7);
    expect(listVisibleIds(states.slice(0, 4))).toEqual(['jupiter', 'mars', 'saturn', 'uranus']);
  });

  it('lists the visible stars first, by brightness', () => {
    const states = listBrightStarStates(night, evening);

    expect(listVisibleIds(states.slice(0, 4))).toEqual(['sirius', 'canopus', 'capella', 'rigel']);
  });

  it('calls the Moon visible when the next sunrise is more than 24 hours away', () => {
    const time = new Date('2027-10-30T17:04Z');
    const tonight = computeTonight({ latitudeDegrees: -75.18, longitudeDegrees: -123.26 }, time);

    expect(computeObjectState(tonight, findSkyObject('moon'), time).visibility).toBe('visible');
  });

  it('lists no stars in polar day', () => {
    const polarDay = computeNight(KIRUNA, '2027-06-21');

    expect(listBrightStarStates(polarDay, new Date('2027-06-21T22:00Z'))).toEqual([]);
  });
});

describe('computeObjectSchedule', () => {
  it('gives the rise, best time and set of the passage that spans the night', () => {
    const { horizonEvents, best, transit } = computeObjectSchedule(night, findSkyObject('jupiter'));

    expectTimeNear(horizonEvents[0].time, parseIst('2027-01-14T19:02'));
    expectTimeNear(horizonEvents[1].time, parseIst('2027-01-15T07:58'));
    expectTimeNear(best.time, parseIst('2027-01-15T01:30'));
    expect(transit.altitudeDegrees).toBeCloseTo(79, 0);
  });

  it('gives dusk as the best time when the transit is in daylight', () => {
    const { best, transit } = computeObjectSchedule(night, findSkyObject('m15'));

    expectTimeNear(best.time, parseIst('2027-01-14T17:38'));
    expect(transit.altitudeDegrees).toBeGreaterThan(best.altitudeDegrees);
  });

  it('has a transit but no rise or set for a circumpolar star', () => {
    const { horizonEvents, transit } = computeObjectSchedule(night, findSkyObject('polaris'));

    expect(horizonEvents).toEqual([]);
    expect(transit.altitudeDegrees).toBeCloseTo(25.4, 1);
  });

  it('is empty for a star that never rises', () => {
    const schedule = computeObjectSchedule(
      computeNight(STOCKHOLM, '2027-01-14'),
      findSkyObject('canopus'),
    );

    expect(schedule).toEqual({ horizonEvents: [], transit: null, best: null });
  });
});

describe('getAltitudeCurve', () => {
  it('starts below the horizon and peaks at the transit altitude for a rising planet', () => {
    const altitudes = getAltitudeCurve(night, findSkyObject('jupiter'));

    expect(altitudes[0]).toBeLessThan(0);
    expect(Math.max(...altitudes)).toBeCloseTo(79, 0);
  });
});
