import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { insertMember } from '../support/insertMember';
import {
  ARTICLE_INPUT,
  DIGEST_INPUT,
  FEATURED_IMAGE_INPUT,
  setUpPublishing,
} from './setUpPublishing';

const {
  database,
  clock,
  sendRequest,
  sendAdminRequest,
  listRowsAs,
  runAsMember,
  putItem,
  uploadImage,
} = await setUpPublishing();

async function getDigest() {
  return (await sendRequest('GET', '/digest')).json().digest;
}

async function listTitles(url, member?) {
  return (await sendRequest('GET', url, { member })).json().map(({ title }) => title);
}

describe('digest', () => {
  it('is null for an empty database', async () => {
    expect(await getDigest()).toBeNull();
  });

  it('is the latest one when today has none', async () => {
    for (const date of ['2027-01-02', '2027-01-11', '2027-01-20']) {
      await putItem('digests', { ...DIGEST_INPUT, date });
    }

    expect(await getDigest()).toMatchObject({ date: '2027-01-11', imageUrl: null });
  });

  it.each([
    ['2027-01-14T18:29:59Z', undefined, 0],
    ['2027-01-14T18:30:00Z', '2027-01-15', 1],
  ])(
    'is hidden by route and policy until midnight IST (now %s)',
    async (now, expectedDate, expectedRowCount) => {
      await putItem('digests', { ...DIGEST_INPUT, date: '2027-01-15' });

      clock.setNow(now);

      expect((await getDigest())?.date).toBe(expectedDate);
      expect(await listRowsAs(null, 'digests')).toHaveLength(expectedRowCount);
    },
  );

  it('refuses a second digest for one date, naming the field', async () => {
    await putItem('digests', DIGEST_INPUT);

    const response = await putItem('digests', DIGEST_INPUT);

    expect(response.statusCode).toBe(409);
    expect(response.json().fieldErrors).toEqual({ date: 'This date already has a digest' });
  });

  it('updates the same row when a save is repeated with one id', async () => {
    const id = randomUUID();
    await putItem('digests', DIGEST_INPUT, id);

    await putItem('digests', { ...DIGEST_INPUT, title: 'Edited' }, id);

    expect(await getDigest()).toMatchObject({ id, title: 'Edited' });
  });

  it('is listed for admins in pages, scheduled ones first', async () => {
    const dates = Array.from(
      { length: 31 },
      (_, index) => `2027-01-${String(31 - index).padStart(2, '0')}`,
    );
    await database
      .insertInto('digests')
      .values(dates.map((date) => ({ ...DIGEST_INPUT, date })))
      .execute();

    const firstPage = (await sendAdminRequest('GET', '/admin/digests')).json();
    const secondPage = (
      await sendAdminRequest('GET', `/admin/digests?cursor=${firstPage.nextCursor}`)
    ).json();

    expect([...firstPage.items, ...secondPage.items].map(({ date }) => date)).toEqual(dates);
  });
});

describe('featured images', () => {
  it('lists the eight latest whose date has begun', async () => {
    const imageId = await uploadImage();
    for (let day = 5; day <= 15; day += 1) {
      const date = `2027-01-${String(day).padStart(2, '0')}`;
      await putItem('featured-images', { ...FEATURED_IMAGE_INPUT, imageId, date, title: `${day}` });
    }

    expect(await listTitles('/featured-images')).toEqual('14 13 12 11 10 9 8 7'.split(' '));
  });

  it('shows a scheduled image to admins only', async () => {
    const imageId = await uploadImage();
    await putItem('featured-images', { ...FEATURED_IMAGE_INPUT, imageId, date: '2027-02-01' });

    expect(await listRowsAs(null, 'featuredImages')).toEqual([]);
    expect((await sendAdminRequest('GET', '/admin/featured-images')).json().items).toHaveLength(1);
  });
});

describe('articles', () => {
  it('lists public items by position for a guest', async () => {
    await putItem('content', { ...ARTICLE_INPUT, title: 'Second', position: 20 });
    await putItem('content', { ...ARTICLE_INPUT, title: 'First', position: 5 });
    await putItem('content', { ...ARTICLE_INPUT, title: 'Restricted', public: false });

    expect(await listTitles('/content')).toEqual(['First', 'Second']);
  });

  it('serves a non-public item to a verified member by the member route only', async () => {
    await putItem('content', { ...ARTICLE_INPUT, public: false });
    const member = await insertMember(database);

    expect(await listTitles('/content', member)).toEqual([]);
    expect(await listTitles('/content/members-only', member)).toEqual(['Test article']);
  });

  it.each([{ emailVerified: false }, { status: 'suspended' }])(
    'hides a non-public item by route and policy from a member with %o',
    async (overrides) => {
      await putItem('content', { ...ARTICLE_INPUT, public: false });
      const member = await insertMember(database, overrides);

      expect((await sendRequest('GET', '/content/members-only', { member })).statusCode).toBe(403);
      expect(await listRowsAs(member, 'contentItems')).toEqual([]);
    },
  );

  it('keeps quotes, commas and braces in a source', async () => {
    const sources = ['"Stars", {vol. 2}: https://example.org/a,b', 'NULL'];
    await putItem('content', { ...ARTICLE_INPUT, sources });

    expect((await sendRequest('GET', '/content')).json()[0].sources).toEqual(sources);
  });

  it.each([
    ['title', ' ', 'Enter a title'],
    ['title', 'a\0b', 'Remove the unreadable character'],
    ['body', 'a'.repeat(20_001), 'Use at most 20000 characters'],
    ['position', 2 ** 40, 'Enter a whole number from 0 to 99999'],
    ['sources', Array(31).fill('A book'), 'List at most 30 sources'],
    ['imageId', randomUUID(), 'This image is no longer available. Choose it again.'],
  ])('refuses an invalid %s, naming the field', async (field, value, expectedMessage) => {
    const response = await putItem('content', { ...ARTICLE_INPUT, [field]: value });

    expect(response.statusCode).toBe(400);
    expect(response.json().fieldErrors).toEqual({ [field]: expectedMessage });
  });
});

describe.each([
  ['digests', 'digests', DIGEST_INPUT],
  ['featured-images', 'featuredImages', FEATURED_IMAGE_INPUT],
  ['content', 'contentItems', ARTICLE_INPUT],
])('writing %s as a member who is not an admin', (resource, table, input) => {
  it.each(['PUT', 'DELETE'])('gets 403 for %s', async (method) => {
    const member = await insertMember(database);

    const response = await sendRequest(method, `/admin/${resource}/${randomUUID()}`, {
      member,
      body: input,
    });

    expect(response.statusCode).toBe(403);
  });

  it('cannot insert under the policy', async () => {
    const row = { ...input, imageId: await uploadImage() };

    const insertion = runAsMember(await insertMember(database), (transaction) =>
      transaction.insertInto(table).values(row).execute(),
    );

    await expect(insertion).rejects.toThrow('row-level security');
  });

  it('cannot update or delete under the policy', async () => {
    await putItem(resource, { ...input, imageId: await uploadImage() });

    await runAsMember(await insertMember(database), async (transaction) => {
      await transaction.updateTable(table).set({ title: 'Changed' }).execute();
      await transaction.deleteFrom(table).execute();
    });

    expect(await listRowsAs(null, table)).toMatchObject([{ title: input.title }]);
  });
});
