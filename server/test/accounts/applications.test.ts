import { beforeEach, expect, it } from 'vitest';

import { insertApplication } from '../support/accounts';
import { insertAdmin } from '../support/insertMember';
import { EMAIL, setUpAccountBackend } from './setUpAccountBackend';

const { advanceClock, database, listRows, runJobs, sendRequest, server, signUpApplicant } =
  await setUpAccountBackend();

let admin;
beforeEach(async () => {
  admin = await insertAdmin(database);
});

function postApplication() {
  const body = { name: 'New Name', email: ' Member@Example.ORG ' };
  return sendRequest('POST', '/applications', { body });
}

function patchApplication({ id }, status) {
  return sendRequest('PATCH', `/admin/applications/${id}`, { member: admin, body: { status } });
}

function deleteApplication({ id }) {
  return sendRequest('DELETE', `/admin/applications/${id}`, { member: admin });
}

async function approveNewApplication() {
  return (await patchApplication(await insertApplication(database), 'approved')).json();
}

async function getPage(query) {
  return (await sendRequest('GET', `/admin/applications?${query}`, { member: admin })).json();
}

it("puts a guest's application in the admin queue", async () => {
  const response = await postApplication();

  expect(response.statusCode).toBe(204);
  expect((await getPage('')).items).toMatchObject([{ name: 'New Name', email: EMAIL }]);
});

it.each(['pending', 'approved'])(
  'answers an address whose application is %s like a new one, and changes nothing',
  async (status) => {
    const application = await insertApplication(database, { email: EMAIL, status });

    const response = await postApplication();

    expect(response.statusCode).toBe(204);
    expect(await listRows('applications')).toEqual([application]);
  },
);

it.each([
  ['192.0.2.1', '192.0.2.1', 429],
  ['192.0.2.2', '192.0.2.3', 204],
])(
  'after 600 applications from %s, answers %s with %i',
  async (firstIp, nextIp, expectedStatus) => {
    const request = { method: 'POST', url: '/applications', body: { name: 'Name', email: EMAIL } };
    await Promise.all(
      Array.from({ length: 600 }, () => server.inject({ ...request, remoteAddress: firstIp })),
    );

    const response = await server.inject({ ...request, remoteAddress: nextIp });

    expect(response.statusCode).toBe(expectedStatus);
  },
);

it.each([
  [23, 429],
  [25, 204],
])('%i hours after 2000 pending applications, answers with %i', async (hours, expectedStatus) => {
  const rows = Array.from({ length: 2000 }, (_, index) => ({
    name: 'Name',
    email: `${index}@example.org`,
  }));
  await database.insertInto('applications').values(rows).execute();

  advanceClock(hours * 3600);

  expect((await postApplication()).statusCode).toBe(expectedStatus);
});

it('lets a rejected applicant apply again', async () => {
  await insertApplication(database, { email: EMAIL, status: 'rejected' });

  await postApplication();

  expect((await getPage('status=pending')).items).toHaveLength(1);
});

it.each([
  ['approved', '0001', 'Your membership number is 0001'],
  ['rejected', null, 'was not approved'],
])('records and emails the decision "%s" once', async (status, membershipNo, expectedText) => {
  const application = await insertApplication(database, { email: EMAIL });

  const responses = await Promise.all([1, 2].map(() => patchApplication(application, status)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200]);
  expect(await listRows('applications')).toMatchObject([
    { status, membershipNo, decidedBy: admin.id, decidedAt: expect.any(String) },
  ]);
  expect(await runJobs()).toMatchObject([
    { recipient: EMAIL, body: expect.stringContaining(expectedText) },
  ]);
});

it('returns 409 for a decision that contradicts an earlier one', async () => {
  const response = await patchApplication(await approveNewApplication(), 'rejected');

  expect(response.statusCode).toBe(409);
});

it('assigns the number after the highest one', async () => {
  for (const membershipNo of ['0142', '007', 'LIFE-900']) {
    await insertApplication(database, { status: 'approved', membershipNo });
  }

  expect((await approveNewApplication()).membershipNo).toBe('0143');
});

it('keeps a number that the application brought', async () => {
  const application = await insertApplication(database, { membershipNo: '007' });

  expect((await patchApplication(application, 'approved')).json().membershipNo).toBe('007');
});

it('assigns distinct numbers to parallel approvals', async () => {
  const applications = await Promise.all(Array.from({ length: 4 }, approveNewApplication));

  const numbers = applications.map(({ membershipNo }) => membershipNo);
  expect(numbers.sort()).toEqual(['0001', '0002', '0003', '0004']);
});

it("does not reuse a deleted application's number", async () => {
  await deleteApplication(await approveNewApplication());

  await approveNewApplication();

  expect(await listRows('applications')).toMatchObject([{ membershipNo: '0002' }]);
});

it('neither lists nor deletes the approved application behind an account', async () => {
  await signUpApplicant();
  const [application] = await listRows('applications');

  expect((await getPage('status=approved')).items).toEqual([]);
  expect((await deleteApplication(application)).statusCode).toBe(404);
});

it('lists an approved application again when its unverified account is deleted', async () => {
  await sendRequest('DELETE', '/me', { member: await signUpApplicant() });

  expect((await getPage('status=approved&search=PLICATION')).items).toMatchObject([
    { email: EMAIL },
  ]);
});

it('does not list an application that is approved after its account was made', async () => {
  await patchApplication(await insertApplication(database, { email: admin.email }), 'approved');

  expect((await getPage('status=approved')).items).toEqual([]);
});

it('pages through pending applications, oldest first', async () => {
  for (let day = 31; day >= 1; day -= 1) {
    await insertApplication(database, { name: `Day ${day}`, createdAt: new Date(2027, 0, day) });
  }

  const firstPage = await getPage('');
  const secondPage = await getPage(`cursor=${firstPage.nextCursor}`);

  expect(firstPage.items[0].name).toBe('Day 1');
  expect(secondPage).toMatchObject({ items: [{ name: 'Day 31' }], nextCursor: null });
});

it.each(['not-an-id', '%00', '00000000-0000-4000-8000-000000000000'])(
  'returns 404 for the id %s',
  async (id) => {
    expect((await patchApplication({ id }, 'approved')).statusCode).toBe(404);
  },
);
