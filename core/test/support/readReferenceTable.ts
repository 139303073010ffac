import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

/** Reads a table in core/test/fixtures as one object of strings per row. */
export function readReferenceTable(fileName) {
  return parse(readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url)), {
    columns: true,
  });
}
