import type { OrbitElements } from '../../schemas/orbitElements';
import { OrbitParseError } from './orbitFormat';
import { parseOmmSets } from './parseOmmSets';
import { parseTleSets } from './parseTleSets';

const MAX_ORBIT_TEXT_LENGTH = 200_000;

/**
 * Reads TLE or OMM JSON text and returns its ISS element set with the newest epoch.
 *
 * @throws OrbitParseError naming the line or record, and the cause.
 */
export function parseOrbitElements(text: string): OrbitElements {
  if (text.length > MAX_ORBIT_TEXT_LENGTH) {
    throw new OrbitParseError(
      `The text is over the limit of ${MAX_ORBIT_TEXT_LENGTH} characters. Use only the part for the ISS.`,
    );
  }
  const trimmedText = text.trim();
  const elementSets = /^[[{]/.test(trimmedText) ? parseOmmSets(trimmedText) : parseTleSets(text);
  return elementSets.reduce((newest, elements) =>
    elements.epochAt > newest.epochAt ? elements : newest,
  );
}
