import { describe, expect, it, vi } from 'vitest';

import { OrbitParseError } from '../../../src/astronomy/iss/orbitFormat';
import { parseOrbitElements } from '../../../src/astronomy/iss/parseOrbitElements';
import { REFERENCE_ELEMENTS } from './referenceOrbit';
import { REFERENCE_TLE } from './referenceTle';

const [, FIRST_LINE, SECOND_LINE] = REFERENCE_TLE.split('\n');

const OMM = {
  OBJECT_NAME: 'ISS (ZARYA)',
  NORAD_CAT_ID: 25544,
  EPOCH: '2026-11-08T04:12:35.430048',
  MEAN_MOTION: 15.49256954,
  ECCENTRICITY: 0.0007219,
  INCLINATION: 51.632,
  RA_OF_ASC_NODE: 307.5621,
  ARG_OF_PERICENTER: 1.6306,
  MEAN_ANOMALY: 358.4705,
  BSTAR: 0.00023266,
};

/** Returns the two reference lines with a replacement made and valid checksums. */
function editTle(searchText, replacement) {
  return [FIRST_LINE, SECOND_LINE]
    .map((line) => {
      const body = line.replace(searchText, replacement).slice(0, -1);
      const values = [...body].map((character) => (character === '-' ? 1 : Number(character) || 0));
      return `${body}${values.reduce((sum, value) => sum + value) % 10}\n`;
    })
    .join('');
}

function editOmm(overrides) {
  return JSON.stringify({ ...OMM, ...overrides });
}

function mapOmm(mapEntry) {
  return JSON.stringify(Object.fromEntries(Object.entries(OMM).map(mapEntry)));
}

describe('parseOrbitElements', () => {
  it.each([
    ['two TLE lines', `${FIRST_LINE}\n${SECOND_LINE}`],
    ['a TLE with a name line', REFERENCE_TLE],
    ['a TLE with a numbered name line', `0 ${REFERENCE_TLE}`],
    ['a TLE with CRLF', REFERENCE_TLE.replaceAll('\n', '\r\n')],
    ['a TLE with trailing spaces', REFERENCE_TLE.replaceAll('\n', '   \n')],
    ['a TLE with blank lines and indentation', REFERENCE_TLE.replaceAll('\n', '\n\n\t')],
    ['a TLE with a byte order mark', `\uFEFF${FIRST_LINE}\n${SECOND_LINE}`],
    ['a TLE with no-break spaces', REFERENCE_TLE.replaceAll(' ', '\u00A0')],
    [
      'the ISS among other TLEs',
      editTle('25544', '48274') + REFERENCE_TLE + editTle('25544', '49044'),
    ],
    [
      'the newest of several TLEs',
      editTle('26312', '26310') + REFERENCE_TLE + editTle('26312', '26311'),
    ],
    ['OMM with numbers as strings', mapOmm(([key, value]) => [key, String(value)])],
    ['OMM with lower-case keys', mapOmm(([key, value]) => [key.toLowerCase(), value])],
    ['OMM with a byte order mark', `\uFEFF${editOmm({})}\r\n`],
    ['an OMM epoch with an offset', editOmm({ EPOCH: '2026-11-08T09:42:35.430+05:30' })],
    ['an OMM epoch with a space', editOmm({ EPOCH: '2026-11-08 04:12:35.430Z' })],
    [
      'the ISS in an OMM array',
      `[${editOmm({ NORAD_CAT_ID: 48274, INCLINATION: 41.5 })},${editOmm({})}]`,
    ],
  ])('reads %s', (_description, text) => {
    expect(parseOrbitElements(text)).toEqual(REFERENCE_ELEMENTS);
  });

  it('reads an OMM epoch without a zone as UTC', ({ onTestFinished }) => {
    vi.stubEnv('TZ', 'Asia/Kolkata');
    onTestFinished(() => vi.unstubAllEnvs());

    expect(parseOrbitElements(editOmm({})).epochAt).toBe('2026-11-08T04:12:35.430Z');
  });

  it('counts 29 February in a TLE epoch', () => {
    const text = editTle('26312.17541007', '28061.50000000');

    expect(parseOrbitElements(text).epochAt).toBe('2028-03-01T12:00:00.000Z');
  });

  it('keeps the sign of a negative drag term', () => {
    const text = editTle(' 23266-3', '-11606-4');

    expect(parseOrbitElements(text).dragTermPerEarthRadius).toBe(-0.000011606);
  });

  it.each([
    [
      'a wrong checksum',
      REFERENCE_TLE.replace('51.6320', '51.6321'),
      /^Line 3: The checksum is 5.* 6/,
    ],
    ['a TLE for another satellite', editTle('25544', '48274'), /^Line 1: .*satellite 48274/],
    ['collapsed spaces', REFERENCE_TLE.replace(/ +/g, ' '), /^Line 2: .*69 characters/],
    ['a letter in a number', REFERENCE_TLE.replace('307.', '3O7.'), /^Line 3: .*column/],
    ['a missing second line', FIRST_LINE, /^Line 1: .*"2 25544" must follow/],
    ['swapped lines', `${SECOND_LINE}\n${FIRST_LINE}`, /^Line 1: .*"1 25544" must come before/],
    ['day 366 of a common year', editTle('26312', '26366'), /^Line 1: .*day 366/],
    [
      'an orbit that the ISS cannot have',
      editTle('15.49', '12.49'),
      /^Lines 1 and 2: The mean motion/,
    ],
    ['empty text', ' \n', /^No orbit was found/],
    ['an empty OMM array', '[]', /^No orbit was found/],
    ['truncated JSON', editOmm({}).slice(0, -5), /^The JSON is incomplete/],
    ['an OMM record that is not an object', '[null]', /^Record 1: NORAD_CAT_ID is missing/],
    ['OMM for another satellite', editOmm({ NORAD_CAT_ID: 48274 }), /^Record 1: .*satellite 48274/],
    ['an empty OMM field', editOmm({ ECCENTRICITY: '' }), /^Record 1: ECCENTRICITY is missing/],
    ['a null OMM field', editOmm({ BSTAR: null }), /^Record 1: BSTAR is missing/],
    [
      'a decimal comma',
      editOmm({ MEAN_ANOMALY: '358,47' }),
      /MEAN_ANOMALY must be a number.*"358,47"/,
    ],
    [
      'an impossible OMM date',
      editOmm({ EPOCH: '2026-02-30T00:00:00' }),
      /^Record 1: EPOCH must be/,
    ],
    ['another time system', editOmm({ TIME_SYSTEM: 'TAI' }), /TIME_SYSTEM must be UTC/],
    ['text over the limit', ' '.repeat(200_001), /limit of 200000 characters/],
  ])('refuses %s and names the cause', (_description, text, expectedMessage) => {
    expect(() => parseOrbitElements(text)).toThrow(OrbitParseError);
    expect(() => parseOrbitElements(text)).toThrow(expectedMessage);
  });
});
