import { expect, it } from 'vitest';

import { readCsvTable } from '../../src/imports/readCsvTable';

const COLUMNS = {
  name: { headers: ['name'], isRequired: true },
  email: { headers: ['email'], isRequired: true },
};

it.each([
  ['a byte order mark', '\uFEFFname,email\n"A, B",a@example.org'],
  ['semicolons', 'name;email\nA, B;a@example.org'],
  ['quoted cells and semicolons', '"name";"email"\n"A, B";"a@example.org"'],
  ['tabs', 'name\temail\nA, B\ta@example.org'],
  ['a title row and empty rows', 'Members, 2027\n\nname,email\n,\n"A, B",a@example.org\n\n'],
  ['another header spelling and order', 'E-mail , NAME\r\na@example.org , "A, B"\r\n'],
])('reads a file with %s as the clean one', (_description, text) => {
  const rows = readCsvTable(text, COLUMNS, 10);

  expect(rows.map((row) => row.cells)).toEqual([{ name: 'A, B', email: 'a@example.org' }]);
});

it('numbers rows as a spreadsheet does', () => {
  const [row] = readCsvTable('Title\n\nname,email\n\nA,a@example.org', COLUMNS, 10);

  expect(row.rowNumber).toBe(5);
});

it.each([
  ['name,phone\nA,1', 'No header row was found with the columns: name, email'],
  ['name,email,Email\nA,a,b', 'Row 1 has two columns for email'],
  ['name,email\nA,B,a@example.org', 'Row 2 has more cells than the header row'],
  ['name,email\n"A,a@example.org', 'Row 2 has an unmatched quotation mark'],
  ['name,email\nA,a\nB,b\nC,c', 'at most 2 rows'],
  ['n\0a\0m\0e\0', 'not UTF-8'],
])('refuses %j with "%s"', (text, expectedMessage) => {
  expect(() => readCsvTable(text, COLUMNS, 2)).toThrow(expectedMessage);
});
