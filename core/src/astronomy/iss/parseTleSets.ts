import { millisecondsInDay } from 'date-fns/constants';
import { radiansToDegrees, twoline2satrec } from 'satellite.js';

import type { OrbitElements } from '../../schemas/orbitElements';
import {
  OrbitParseError,
  type SatelliteRecord,
  selectIssRecords,
  validateOrbitElements,
} from './orbitFormat';

type TleLine = SatelliteRecord & { text: string; lineNumber: number };

const LINE_LENGTH = 69;
const LINE_PREFIX = /^[12] +([A-Z]?\d{1,5})[A-Z]? /;

// The checksum ignores letters, spaces and points, and satellite.js reads a damaged field up to its
// first bad character, so the columns are checked too.
const FIRST_LINE_LAYOUT =
  /^1 \d{5}[A-Z ] .{8} \d\d[ \d]{2}\d\.\d{8} [ +\-0]\.\d{8}( [ +-]\d{5}[ +-]\d){2} [ \d] [ \d]{5}$/;
const SECOND_LINE_LAYOUT =
  /^2 \d{5}( +\d{1,3}\.\d{4}){2} [ \d]{7}( +\d{1,3}\.\d{4}){2} [ \d]\d\.\d{8}[ \d]{6}$/;

function findDataLines(text: string): TleLine[] {
  return text.split(/\r\n|\r|\n/).flatMap((rawLine, index) => {
    // Text copied from a web page has no-break spaces between the columns.
    const line = rawLine.trim().replace(/\s/g, ' ');
    const catalogNumber = LINE_PREFIX.exec(line)?.[1];
    if (!catalogNumber) return [];
    return { text: line, lineNumber: index + 1, location: `Line ${index + 1}`, catalogNumber };
  });
}

function computeChecksum(text: string): number {
  const digits = text.slice(0, -1).replace(/-/g, '1').replace(/\D/g, '');
  return [...digits].reduce((sum, digit) => sum + Number(digit), 0) % 10;
}

function validateLine({ text, location }: TleLine, layout: RegExp): void {
  if (text.length !== LINE_LENGTH) {
    throw new OrbitParseError(
      `${location}: A TLE line has ${LINE_LENGTH} characters, but this one has ${text.length}. Copy it again with its spaces.`,
    );
  }
  const checksum = computeChecksum(text);
  if (!text.endsWith(String(checksum))) {
    throw new OrbitParseError(
      `${location}: The checksum is ${text.slice(-1)}, but the line adds up to ${checksum}. Copy it again.`,
    );
  }
  if (!layout.test(text)) {
    throw new OrbitParseError(
      `${location}: A character does not fit its TLE column. Copy the line again.`,
    );
  }
}

function convertToDegrees(radians: number): number {
  return Number(radiansToDegrees(radians).toFixed(4));
}

function parseLinePair(firstLine: TleLine, secondLine: TleLine | undefined): OrbitElements {
  if (!firstLine.text.startsWith('1')) {
    throw new OrbitParseError(
      `${firstLine.location}: The line that starts with "1 25544" must come before this one.`,
    );
  }
  validateLine(firstLine, FIRST_LINE_LAYOUT);
  if (!secondLine?.text.startsWith('2')) {
    throw new OrbitParseError(
      `${firstLine.location}: The line that starts with "2 25544" must follow this one.`,
    );
  }
  validateLine(secondLine, SECOND_LINE_LAYOUT);

  const record = twoline2satrec(firstLine.text, secondLine.text);
  // Two-digit TLE years run from 1957 to 2056.
  const year = record.epochyr + (record.epochyr < 57 ? 2000 : 1900);
  const epoch = new Date(Date.UTC(year, 0, 0) + Math.round(record.epochdays * millisecondsInDay));
  if (epoch.getUTCFullYear() !== year) {
    throw new OrbitParseError(
      `${firstLine.location}: The epoch is day ${Math.floor(record.epochdays)}, which ${year} does not have.`,
    );
  }
  return validateOrbitElements(
    {
      epochAt: epoch.toISOString(),
      // SGP4's initialisation overwrites `record.no` with the Brouwer mean motion.
      meanMotionRevolutionsPerDay: Number(secondLine.text.slice(52, 63)),
      eccentricity: record.ecco,
      inclinationDegrees: convertToDegrees(record.inclo),
      ascendingNodeDegrees: convertToDegrees(record.nodeo),
      argumentOfPerigeeDegrees: convertToDegrees(record.argpo),
      meanAnomalyDegrees: convertToDegrees(record.mo),
      dragTermPerEarthRadius: record.bstar,
    },
    `Lines ${firstLine.lineNumber} and ${secondLine.lineNumber}`,
  );
}

/** Returns every ISS element set in `text`. Names, blank lines and other satellites are skipped. */
export function parseTleSets(text: string): OrbitElements[] {
  const lines = selectIssRecords(findDataLines(text));
  return lines.flatMap((line, index) =>
    index % 2 === 0 ? parseLinePair(line, lines[index + 1]) : [],
  );
}
