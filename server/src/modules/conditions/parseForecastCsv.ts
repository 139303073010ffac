import { cloudPctSchema, forecastSeeingSchema } from '@atiya/core/schemas/conditions';
import { latitudeSchema, longitudeSchema } from '@atiya/core/schemas/fields';
import * as z from 'zod';

import { createFieldError } from '../../http/HttpError';
import { type CsvColumn, type CsvRow, readCsvTable } from '../../imports/readCsvTable';
import { CellError } from './CellError';
import { parseForecastTime } from './parseForecastTime';
import type { ForecastRow } from './saveForecast';

type SitePosition = Pick<ForecastRow, 'lat' | 'lng'>;
type KnownSite = SitePosition & { name: string };

const MAX_ROW_COUNT = 5000;

const COLUMNS = {
  site: { headers: ['site', 'site name', 'location', 'place', 'spot', 'name'], isRequired: false },
  lat: { headers: ['lat', 'latitude'], isRequired: false },
  lng: { headers: ['lng', 'lon', 'long', 'longitude'], isRequired: false },
  date: { headers: ['date'], isRequired: false },
  time: {
    headers: ['time', 'time IST', 'hour', 'hour at', 'date time', 'date and time', 'timestamp'],
    isRequired: true,
  },
  zone: { headers: ['zone', 'time zone', 'tz'], isRequired: false },
  cloud: {
    headers: ['cloud', 'clouds', 'cloud pct', 'cloud percent', 'cloud cover'],
    isRequired: true,
  },
  seeing: { headers: ['seeing', 'seeing 1-5'], isRequired: true },
} satisfies Record<string, CsvColumn>;

type FileRow = CsvRow<keyof typeof COLUMNS>;

const roundedCloudSchema = z.number().nonnegative().transform(Math.round).pipe(cloudPctSchema);

/** Returns NaN for other text. No valid value reaches 1,000, so a comma is a decimal separator. */
function parseDecimal(text: string): number {
  const normalizedText = text.replace('−', '-').replace(',', '.');
  return /^[+-]?(\d+(\.\d+)?|\.\d+)(e[+-]?\d+)?$/i.test(normalizedText)
    ? Number(normalizedText)
    : NaN;
}

const NUMBER_FORMATS = {
  latitude: { schema: latitudeSchema, unit: /\s?°?\s?N?$/i, range: 'a number from −90 to 90' },
  longitude: { schema: longitudeSchema, unit: /\s?°?\s?E?$/i, range: 'a number from −180 to 180' },
  cloud: { schema: roundedCloudSchema, unit: /\s?%$/, range: 'a percentage from 0 to 100' },
  seeing: { schema: forecastSeeingSchema, unit: /\/5$/, range: 'a whole number from 1 to 5' },
};

function readNumber(columnName: keyof typeof NUMBER_FORMATS, text: string): number {
  const { schema, unit, range } = NUMBER_FORMATS[columnName];
  const result = schema.safeParse(parseDecimal(text.replace(unit, '')));
  if (!result.success) throw new CellError(columnName, text, `is not ${range}`);
  return result.data;
}

function normalizeSiteName(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ');
}

function readSite({ site, lat, lng }: FileRow['cells'], knownSites: KnownSite[]): SitePosition {
  if (lat !== '' || lng !== '') {
    return { lat: readNumber('latitude', lat), lng: readNumber('longitude', lng) };
  }
  if (site === '') throw new CellError('site, or its lat and lng,', site, '');
  const siteName = normalizeSiteName(site);
  const [match, otherMatch] = knownSites.filter(({ name }) => name === siteName);
  if (match && !otherMatch) return { lat: match.lat, lng: match.lng };
  const cause = match ? 'is the name of two places' : 'is not Imphal or a dark-sky spot';
  throw new CellError('site', site, `${cause}. Check the name, or give lat and lng`);
}

function readRow({ rowNumber, cells }: FileRow, knownSites: KnownSite[], now: Date): ForecastRow {
  try {
    return {
      rowNumber,
      ...readSite(cells, knownSites),
      hourAt: parseForecastTime(`${cells.date} ${cells.time} ${cells.zone}`.trim(), now),
      cloudPct: readNumber('cloud', cells.cloud),
      seeing: readNumber('seeing', cells.seeing),
    };
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    throw createFieldError('text', `Row ${rowNumber}: ${error.message}`);
  }
}

/** A spreadsheet can save 80% as 0.8, which would turn an overcast night into a clear one. */
function assertCloudIsNotFraction(rows: FileRow[]): void {
  if (rows.some(({ cells }) => parseDecimal(cells.cloud) > 1)) return;
  const row = rows.find(({ cells }) => parseDecimal(cells.cloud) % 1 > 0);
  if (!row) return;
  const fraction = parseDecimal(row.cells.cloud);
  throw createFieldError(
    'text',
    `Row ${row.rowNumber}: The cloud could be ${fraction}% or ${Math.round(fraction * 100)}%. Write it with a % sign.`,
  );
}

/** @throws HttpError on `text`, naming the first faulty row and the cause. */
export function parseForecastCsv(text: string, sites: KnownSite[], now: Date): ForecastRow[] {
  const rows = readCsvTable(text, COLUMNS, MAX_ROW_COUNT);
  assertCloudIsNotFraction(rows);
  const knownSites = sites.map((site) => ({ ...site, name: normalizeSiteName(site.name) }));
  return rows.map((row) => readRow(row, knownSites, now));
}
