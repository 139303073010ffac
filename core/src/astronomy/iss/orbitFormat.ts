import { type OrbitElements, orbitElementsSchema } from '../../schemas/orbitElements';

const ISS_CATALOG_NUMBER = 25544;

/** Its message is written for the person who supplied the text. */
export class OrbitParseError extends Error {
  override name = 'OrbitParseError';
}

/** `location` starts an error message: "Line 2" or "Record 1". */
export type SatelliteRecord = { location: string; catalogNumber: string };

export function selectIssRecords<T extends SatelliteRecord>(records: T[]): T[] {
  const [firstRecord] = records;
  if (!firstRecord) {
    throw new OrbitParseError(
      'No orbit was found. Use the two TLE lines, which start with "1 25544" and "2 25544", or OMM in JSON format.',
    );
  }
  const issRecords = records.filter(
    (record) => Number(record.catalogNumber) === ISS_CATALOG_NUMBER,
  );
  if (issRecords.length === 0) {
    throw new OrbitParseError(
      `${firstRecord.location}: This orbit is for satellite ${firstRecord.catalogNumber}. None was found for the ISS (${ISS_CATALOG_NUMBER}).`,
    );
  }
  return issRecords;
}

export function validateOrbitElements(elements: OrbitElements, location: string): OrbitElements {
  const result = orbitElementsSchema.safeParse(elements);
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => issue.message);
  throw new OrbitParseError(`${location}: ${causes.join('. ')}.`);
}
