import { beforeEach, describe, expect, it } from 'vitest';

import { insertAdmin, insertMember } from '../support/insertMember';
import { countMediaFiles, insertPhoto, uploadPhoto } from '../support/observations';
import { setUpTestBackend } from '../support/setUpTestBackend';

const backend = await setUpTestBackend();
const { database, sendRequest, runAsMember } = backend;

let owner, admin;

beforeEach(async () => {
  [owner, admin] = await Promise.all([insertMember(database), insertAdmin(database)]);
});

async function listTitles(url = '/photos?status=approved', member) {
  const { items } = (await sendRequest('GET', url, { member })).json();
  return items.map(({ title }) => title);
}

function approvePhoto({ id, revision }, member = admin) {
  return sendRequest('PUT', `/admin/photos/${id}/review`, {
    member,
    body: { status: 'approved', revision },
  });
}

function setTitle({ id }, title, member = owner) {
  return sendRequest('PUT', `/photos/${id}`, { member, body: { title } });
}

describe.each([
  { status: 'pending' },
  { status: 'rejected' },
  { status: 'approved', hidden: true },
])('a photo with %o', (state) => {
  it.each(['', '/image/full', '/image/thumbnail'])(
    'is served at /photos/:id%s to its owner and admins only',
    async (suffix) => {
      const { id } = (await uploadPhoto(backend, owner)).json();
      await database.updateTable('photos').set(state).execute();
      const callers = [owner, admin, await insertMember(database), undefined];

      const responses = await Promise.all(
        callers.map((member) => sendRequest('GET', `/photos/${id}${suffix}`, { member })),
      );

      expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 404, 404]);
    },
  );

  it("is in its owner's list and not in the gallery", async () => {
    await insertPhoto(database, owner, state);

    expect(await listTitles('/me/photos', owner)).toEqual(['Orion']);
    expect(await listTitles('/photos', admin)).toEqual([]);
  });
});

it('moves an approved photo from the queue to the gallery, and serves it to guests', async () => {
  const photo = (await uploadPhoto(backend, owner)).json();
  await uploadPhoto(backend, owner, { title: 'Moon' });

  await approvePhoto(photo);

  expect(await listTitles()).toEqual(['Orion']);
  expect(await listTitles('/admin/photos/pending', admin)).toEqual(['Moon']);
  expect((await sendRequest('GET', photo.imageUrl)).headers['content-type']).toBe('image/jpeg');
});

it("shows the owner's name and not their email", async () => {
  await insertPhoto(database, owner);

  const { body } = await sendRequest('GET', '/photos?status=approved');

  expect(body).toContain(owner.name);
  expect(body).not.toContain(owner.email);
});

it('pages the gallery without gaps when photos share a timestamp', async () => {
  const createdAt = '2027-01-01T00:00:00Z';
  await Promise.all(Array.from({ length: 31 }, () => insertPhoto(database, owner, { createdAt })));

  const firstPage = (await sendRequest('GET', '/photos')).json();
  const lastPage = (await sendRequest('GET', `/photos?cursor=${firstPage.nextCursor}`)).json();

  expect(new Set([...firstPage.items, ...lastPage.items].map(({ id }) => id)).size).toBe(31);
  expect(lastPage.nextCursor).toBeNull();
});

it.each(['approved', 'rejected'])('returns an edited %s photo to pending', async (status) => {
  const photo = await insertPhoto(database, owner, { status });

  const response = await setTitle(photo, 'Unreviewed');

  expect(response.json().status).toBe('pending');
  expect(await listTitles()).toEqual([]);
});

it('keeps a photo approved when a save changes nothing', async () => {
  const photo = await insertPhoto(database, owner);

  await setTitle(photo, photo.title);

  expect(await listTitles()).toEqual(['Orion']);
});

it('keeps a hidden photo out of the gallery after an edit and an approval', async () => {
  const photo = await insertPhoto(database, owner, { hidden: true });

  const response = await approvePhoto((await setTitle(photo, 'Edited')).json());

  expect(response.json()).toMatchObject({ status: 'approved', hidden: true });
  expect(await listTitles()).toEqual([]);
});

it('refuses the approval of a photo that was edited after the admin read it', async () => {
  const photo = await insertPhoto(database, owner, { status: 'pending' });
  await setTitle(photo, 'Unreviewed');

  const response = await approvePhoto(photo);

  expect(response.json().code).toBe('PHOTO_EDITED');
  expect(await listTitles()).toEqual([]);
});

it('refuses the approval of a photo that was replaced under the same id', async () => {
  const photo = (await uploadPhoto(backend, owner)).json();
  await sendRequest('DELETE', `/photos/${photo.id}`, { member: owner });
  await uploadPhoto(backend, owner, { id: photo.id });

  const response = await approvePhoto(photo);

  expect(response.json().code).toBe('PHOTO_EDITED');
});

it("refuses an edit of another member's photo, by an admin too", async () => {
  const photo = await insertPhoto(database, owner);

  const memberResponse = await setTitle(photo, 'Edited', await insertMember(database));
  const adminResponse = await setTitle(photo, 'Edited', admin);

  expect([memberResponse.statusCode, adminResponse.statusCode]).toEqual([404, 403]);
});

it("refuses the deletion of another member's photo", async () => {
  const { id } = await insertPhoto(database, admin);

  await sendRequest('DELETE', `/photos/${id}`, { member: owner });

  expect(await listTitles()).toEqual(['Orion']);
});

it('deletes the files with the photo', async () => {
  const { id } = (await uploadPhoto(backend, owner)).json();

  await sendRequest('DELETE', `/photos/${id}`, { member: owner });

  expect(await countMediaFiles(backend)).toBe(0);
});

it.each([{ status: 'approved' }, { hidden: false }])(
  'refuses an update to %o by the owner as the restricted role',
  async (changes) => {
    await insertPhoto(database, owner, { status: 'pending', hidden: true });

    const update = runAsMember(owner, (transaction) =>
      transaction.updateTable('photos').set(changes).execute(),
    );

    await expect(update).rejects.toMatchObject({ code: '42501' });
  },
);

it('refuses an insert by an unverified member as the restricted role', async () => {
  const member = await insertMember(database, { emailVerified: false });

  const insert = runAsMember(member, (transaction) =>
    insertPhoto(transaction, member, { status: undefined }),
  );

  await expect(insert).rejects.toThrow('row-level security');
});
