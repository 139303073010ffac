import { instantSchema } from '../../schemas/fields';
import type { OrbitElements } from '../../schemas/orbitElements';
import { OrbitParseError, selectIssRecords, validateOrbitElements } from './orbitFormat';

type OmmRecord = { location: string; fields: Map<string, unknown> };

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const MAX_QUOTED_LENGTH = 40;

/** Optional fields. With any other value the elements would not be valid input for SGP4. */
const SUPPORTED_METADATA = {
  TIME_SYSTEM: ['UTC'],
  REF_FRAME: ['TEME'],
  MEAN_ELEMENT_THEORY: ['SGP4', 'SGP/SGP4'],
};

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new OrbitParseError(`The JSON is incomplete or damaged: ${error.message}`);
  }
}

function createRecord(value: unknown, index: number): OmmRecord {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return {
    location: `Record ${index + 1}`,
    fields: new Map(entries.map(([key, field]) => [key.trim().toUpperCase(), field])),
  };
}

function readOptionalText(record: OmmRecord, key: string): string {
  const value = record.fields.get(key) ?? '';
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}

function createFieldError(record: OmmRecord, key: string, expected: string): OrbitParseError {
  const text = readOptionalText(record, key).slice(0, MAX_QUOTED_LENGTH);
  const cause = text === '' ? 'is missing' : `must be ${expected}, but is "${text}"`;
  return new OrbitParseError(`${record.location}: ${key} ${cause}.`);
}

function readNumber(record: OmmRecord, key: string): number {
  const text = readOptionalText(record, key);
  if (!DECIMAL_NUMBER.test(text)) throw createFieldError(record, key, 'a number');
  return Number(text);
}

function readEpoch(record: OmmRecord): string {
  const text = readOptionalText(record, 'EPOCH').toUpperCase().replace(' ', 'T');
  const instant = /(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`;
  if (!instantSchema.safeParse(instant).success) {
    throw createFieldError(record, 'EPOCH', 'a UTC time such as 2027-01-31T18:30:00');
  }
  return new Date(instant).toISOString();
}

function parseRecord(record: OmmRecord): OrbitElements {
  for (const [key, supportedValues] of Object.entries(SUPPORTED_METADATA)) {
    const text = readOptionalText(record, key).toUpperCase();
    if (text !== '' && !supportedValues.includes(text)) {
      throw createFieldError(record, key, supportedValues.join(' or '));
    }
  }
  return validateOrbitElements(
    {
      epochAt: readEpoch(record),
      meanMotionRevolutionsPerDay: readNumber(record, 'MEAN_MOTION'),
      eccentricity: readNumber(record, 'ECCENTRICITY'),
      inclinationDegrees: readNumber(record, 'INCLINATION'),
      ascendingNodeDegrees: readNumber(record, 'RA_OF_ASC_NODE'),
      argumentOfPerigeeDegrees: readNumber(record, 'ARG_OF_PERICENTER'),
      meanAnomalyDegrees: readNumber(record, 'MEAN_ANOMALY'),
      dragTermPerEarthRadius: readNumber(record, 'BSTAR'),
    },
    record.location,
  );
}

/** Returns every ISS element set in `text`, which holds one OMM object or an array of them. */
export function parseOmmSets(text: string): OrbitElements[] {
  const records = [parseJson(text)]
    .flat()
    .map(createRecord)
    .map((record) => ({ ...record, catalogNumber: String(readNumber(record, 'NORAD_CAT_ID')) }));
  return selectIssRecords(records).map(parseRecord);
}
