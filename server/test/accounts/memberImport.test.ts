import { beforeEach, expect, it } from 'vitest';

import { insertApplication } from '../support/accounts';
import { insertAdmin } from '../support/insertMember';
import { EMAIL, setUpAccountBackend } from './setUpAccountBackend';

const { database, listRows, postSignUp, runJobs, sendRequest } = await setUpAccountBackend();

const HEADER = 'Name,Email,Membership number';
const CLEAN_FILE = `${HEADER}\nꯇꯣꯝꯕꯥ,${EMAIL},007\n`;

let admin;
beforeEach(async () => {
  admin = await insertAdmin(database);
});

function postPreview(text) {
  return sendRequest('POST', '/admin/member-import/preview', { member: admin, body: { text } });
}

function postImport(text) {
  return sendRequest('POST', '/admin/member-import', { member: admin, body: { text } });
}

function createFile(...rows) {
  return [HEADER, ...rows].join('\n');
}

function createLargeFile(rowCount) {
  return createFile(...Array.from({ length: rowCount }, (_, index) => `M,m${index}@example.org`));
}

it('changes nothing on a preview', async () => {
  const { rows } = (await postPreview(CLEAN_FILE)).json();

  expect(rows).toMatchObject([{ rowNumber: 2, outcome: 'new' }]);
  expect(await listRows('applications')).toEqual([]);
});

it('lets an imported member sign up with the number 007, and emails nobody', async () => {
  await postImport(CLEAN_FILE);

  expect(await runJobs()).toEqual([]);
  expect((await postSignUp()).json().member.membershipNo).toBe('007');
});

it.each([
  ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs and CRLF', CLEAN_FILE.replaceAll(',', '\t').replaceAll('\n', '\r\n')],
  ['a title row and empty rows', `Members 2027,,\n\n${CLEAN_FILE},,\n`],
  ['the header E-mail', CLEAN_FILE.replace('Email', 'E-mail')],
  ['other columns', `Sl. No.,MEMBER NO.,Email ID,Full Name\n1,007, Member@Example.ORG ,ꯇꯣꯝꯕꯥ`],
])('reads a file with %s as the clean one', async (_variant, text) => {
  await postImport(text);

  expect(await listRows('applications')).toMatchObject([
    { name: 'ꯇꯣꯝꯕꯥ', email: EMAIL, membershipNo: '007', status: 'approved', decidedBy: admin.id },
  ]);
});

it('makes one application of an address in two letter cases, and the preview says so', async () => {
  const text = createFile('A,a@example.org', 'A,A@Example.org');

  const { rows } = (await postPreview(text)).json();
  await postImport(text);

  expect(rows[1]).toMatchObject({ outcome: 'duplicate', reason: 'Same email as row 2' });
  expect(await listRows('applications')).toHaveLength(1);
});

it('changes nothing when the same file is imported again', async () => {
  const text = createFile('A,a@example.org,007', 'B,b@example.org');
  await postImport(text);
  const applications = await listRows('applications');

  const { rows } = (await postImport(text)).json();

  expect(rows.map(({ outcome }) => outcome)).toEqual(['existing', 'existing']);
  expect(await listRows('applications')).toEqual(applications);
});

it('imports a file once when it is sent twice in parallel', async () => {
  const responses = await Promise.all([postImport(CLEAN_FILE), postImport(CLEAN_FILE)]);

  const outcomes = responses.map((response) => response.json().rows[0].outcome);
  expect(outcomes.sort()).toEqual(['existing', 'new']);
});

it.each([
  [',b@example.org', 'Name is empty'],
  ['B,', 'Email is empty'],
  ['B,b@example', 'Email: Enter a valid email address'],
  ['B,b@example.org,7', 'Membership number 7 belongs to a@example.org'],
  ['B,b@example.org,1.2E+11', 'Membership number: Use only letters, digits, spaces, "/" and "-"'],
])('names the fault of the row "%s" and imports the rest', async (row, reason) => {
  const { rows } = (await postImport(createFile('A,a@example.org,007', row))).json();

  expect(rows[1]).toMatchObject({ rowNumber: 3, outcome: 'invalid', reason });
  expect(await listRows('applications')).toMatchObject([{ email: 'a@example.org' }]);
});

it("refuses a row with an earlier member's number", async () => {
  await insertApplication(database, { status: 'approved', membershipNo: '0007' });

  expect((await postPreview(CLEAN_FILE)).json().rows).toMatchObject([{ outcome: 'invalid' }]);
});

it('numbers a row without a number after every number in the file', async () => {
  await postImport(createFile('A,a@example.org', 'B,b@example.org,0001', 'C,c@example.org,41'));

  expect(await listRows('applications')).toContainEqual(
    expect.objectContaining({ name: 'A', membershipNo: '0042' }),
  );
});

it('approves and emails a pending applicant who is on the list', async () => {
  const { id } = await insertApplication(database, { email: EMAIL });

  await postImport(CLEAN_FILE);

  expect(await listRows('applications')).toMatchObject([
    { id, status: 'approved', membershipNo: '007' },
  ]);
  expect(await runJobs()).toMatchObject([{ recipient: EMAIL }]);
});

it('gives the first admin their number from the list', async () => {
  await postImport(createFile(`Admin,${admin.email},012`));

  expect(await listRows('members')).toMatchObject([{ membershipNo: '012' }]);
});

it('imports 5000 rows', async () => {
  await postImport(createLargeFile(5000));

  expect(await listRows('applications')).toHaveLength(5000);
});

it.each([
  ['at most 5000 rows', createLargeFile(5001)],
  ['the columns: Name, Email', 'Name,Phone\nA,1'],
  ['no rows below the header', HEADER],
])('refuses a file with the message "… %s"', async (expectedText, text) => {
  const response = await postImport(text);

  expect(response.statusCode).toBe(400);
  expect(response.json().fieldErrors.text).toContain(expectedText);
});
