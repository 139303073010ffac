import { describe, expect, it } from 'vitest';

import { findSkyObject, SKY_OBJECTS } from '../../src/catalog/catalog';
import { searchSkyObjects } from '../../src/catalog/search';
import { SHOWPIECE_DESCRIPTIONS } from '../../src/catalog/showpieces';

describe('SKY_OBJECTS', () => {
  const ids = SKY_OBJECTS.map(({ id }) => id);

  it('has unique URL-safe ids', () => {
    expect([...new Set(ids)].filter((id) => /^[a-z0-9]+$/.test(id))).toEqual(ids);
  });

  it('contains all 110 Messier objects and every showpiece', () => {
    const messierIds = Array.from({ length: 110 }, (_, index) => `m${index + 1}`);

    expect(ids).toEqual(
      expect.arrayContaining([...messierIds, ...Object.keys(SHOWPIECE_DESCRIPTIONS)]),
    );
  });

  it('keeps every magnitude within the limit of its minInstrument', () => {
    const limits = { eye: 6, binocular: 9, telescope: 12 };

    for (const object of SKY_OBJECTS.filter((candidate) => 'magnitude' in candidate)) {
      expect(object.magnitude, object.id).toBeLessThanOrEqual(limits[object.minInstrument]);
    }
  });

  it('has a complete description for every object', () => {
    for (const { description } of SKY_OBJECTS) expect(description).toMatch(/^[A-Z].+\.$/);
  });

  it('composes a description from category and constellation', () => {
    expect(findSkyObject('m49').description).toMatch(/^An elliptical galaxy in Virgo\./);
  });

  it('has Meiteilon names for the Moon and the Pleiades only', () => {
    const names = SKY_OBJECTS.flatMap(({ meiteilonName }) => meiteilonName?.romanized ?? []);

    expect(names).toEqual(['Tha', 'Khongjomnubi']);
  });
});

describe('searchSkyObjects', () => {
  it.each([
    ['m31', 'm31'],
    [' M 31 ', 'm31'],
    ['Messier 31', 'm31'],
    ['andromeda', 'm31'],
    ['ngc 869', 'ngc869'],
    ['NGC884', 'ngc869'],
    ['m2', 'm2'],
    ['saturn', 'saturn'],
    ["bode's", 'm81'],
    ['bootes', 'arcturus'],
    ['khongjomnubi', 'm45'],
    ['ꯊꯥ', 'moon'],
  ])('ranks first for "%s" the object %s', (query, expectedId) => {
    expect(searchSkyObjects(query)[0].id).toBe(expectedId);
  });

  it.each(['', '  ', 'm111', '(*'])('finds nothing for "%s"', (query) => {
    expect(searchSkyObjects(query)).toEqual([]);
  });
});
