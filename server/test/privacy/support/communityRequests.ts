import { insertMember } from '../../support/insertMember';
import { insertReply, insertThread } from '../../support/insertPosts';
import { insertRow } from '../../support/insertRow';
import {
  insertChallenge,
  insertJournalEntry,
  insertPhoto,
  JOURNAL_DETAILS,
} from '../../support/observations';
import { database } from './routeBackend';
import { createImageInput, createRowInput, createUniqueMonth, storeTestImage } from './rows';

const PHOTO_DETAILS = { title: 'M42', target: 'M42', equipment: 'Phone', capturedAt: '2026-11-01' };
const THREAD_INPUT = { title: 'New title', body: 'New message' };
const REPLY_INPUT = { body: 'New reply' };

async function insertStoredPhoto(member, overrides = {}) {
  return insertPhoto(database, member, { storagePath: await storeTestImage(), ...overrides });
}

async function insertOtherMemberPhoto(overrides = {}) {
  return insertStoredPhoto(await insertMember(database), overrides);
}

async function insertEntryWithPhoto(member) {
  return insertJournalEntry(database, member, { photoPath: await storeTestImage() });
}

function createChallengeInput() {
  return { month: createUniqueMonth(), goal: 'Find Saturn', deadline: '2199-01-01T00:00:00Z' };
}

function insertOpenChallenge() {
  return insertChallenge(database, createChallengeInput());
}

async function insertJoinedChallenge(memberId, photoId = null) {
  const challenge = await insertOpenChallenge();
  await insertRow(database, 'challengeEntries', { challengeId: challenge.id, memberId, photoId });
  return challenge;
}

/** The challenge has another member's entry. */
async function createChallengeUrlInput() {
  const photo = await insertOtherMemberPhoto();
  return createRowInput(await insertJoinedChallenge(photo.memberId, photo.id));
}

async function insertOtherMemberThread() {
  const thread = await insertThread(database, await insertMember(database));
  await insertReply(database, await insertMember(database), thread);
  return thread;
}

async function insertOwnReply(caller) {
  return insertReply(database, caller, await insertOtherMemberThread());
}

async function insertBlockedMember(caller) {
  const member = await insertMember(database);
  await insertRow(database, 'blocks', { memberId: caller.id, blockedMemberId: member.id });
  return member;
}

async function insertReportTarget() {
  return { targetType: 'thread', targetId: (await insertOtherMemberThread()).id };
}

export const COMMUNITY_REQUESTS = {
  'GET /photos': async () => {
    await insertOtherMemberPhoto();
  },
  'GET /photos/:id': async () => createRowInput(await insertOtherMemberPhoto()),
  'GET /photos/:id/image/:variant': async () => createImageInput(await insertOtherMemberPhoto()),
  'GET /me/photos': async (caller) => {
    await insertStoredPhoto(caller);
  },
  'POST /photos': () => ({ uploadFields: { ...PHOTO_DETAILS, id: crypto.randomUUID() } }),
  'PUT /photos/:id': async (caller) =>
    createRowInput(await insertStoredPhoto(caller), PHOTO_DETAILS),
  'DELETE /photos/:id': async (caller) => createRowInput(await insertStoredPhoto(caller)),
  'PUT /admin/photos/:id/review': async () => {
    const photo = await insertOtherMemberPhoto({ status: 'pending' });
    return createRowInput(photo, { status: 'approved', revision: photo.revision });
  },

  'GET /journal': async (caller) => {
    await insertEntryWithPhoto(caller);
  },
  'PUT /journal/:id': async (caller) =>
    createRowInput(await insertEntryWithPhoto(caller), JOURNAL_DETAILS),
  'DELETE /journal/:id': async (caller) => createRowInput(await insertEntryWithPhoto(caller)),
  'GET /journal/:id/image/:variant': async (caller) =>
    createImageInput(await insertEntryWithPhoto(caller)),
  'PUT /journal/:id/image': async (caller) => ({
    ...createRowInput(await insertEntryWithPhoto(caller)),
    uploadFields: {},
  }),
  'DELETE /journal/:id/image': async (caller) => createRowInput(await insertEntryWithPhoto(caller)),

  'GET /challenges': async () => {
    await createChallengeUrlInput();
  },
  'GET /challenges/:id': createChallengeUrlInput,
  'GET /challenges/:id/entries': createChallengeUrlInput,
  'GET /challenges/:id/entry': async (caller) =>
    createRowInput(await insertJoinedChallenge(caller.id)),
  'POST /challenges/:id/entry': createChallengeUrlInput,
  'PUT /challenges/:id/entry': async (caller) => {
    const photo = await insertStoredPhoto(caller);
    return createRowInput(await insertJoinedChallenge(caller.id), { photoId: photo.id });
  },
  'PUT /admin/challenges/:id': async () =>
    createRowInput(await insertOpenChallenge(), createChallengeInput()),
  'DELETE /admin/challenges/:id': createChallengeUrlInput,
  'GET /admin/challenges/:id/entries': createChallengeUrlInput,

  'GET /threads': async () => {
    await insertOtherMemberThread();
  },
  'POST /threads': () => ({ body: THREAD_INPUT }),
  'GET /threads/:id': async () => createRowInput(await insertOtherMemberThread()),
  'PUT /threads/:id': async (caller) =>
    createRowInput(await insertThread(database, caller), THREAD_INPUT),
  'DELETE /threads/:id': async (caller) => createRowInput(await insertThread(database, caller)),
  'GET /threads/:id/replies': async () => createRowInput(await insertOtherMemberThread()),
  'POST /threads/:id/replies': async () =>
    createRowInput(await insertOtherMemberThread(), REPLY_INPUT),
  'PUT /replies/:id': async (caller) => createRowInput(await insertOwnReply(caller), REPLY_INPUT),
  'DELETE /replies/:id': async (caller) => createRowInput(await insertOwnReply(caller)),

  'GET /blocks': async (caller) => {
    await insertBlockedMember(caller);
  },
  'PUT /blocks/:id': async () => createRowInput(await insertMember(database)),
  'DELETE /blocks/:id': async (caller) => createRowInput(await insertBlockedMember(caller)),
  'POST /reports': async () => ({ body: await insertReportTarget() }),
  'POST /admin/reported-posts/:id/review': async () => {
    const values = { ...(await insertReportTarget()), reportedAt: '2026-11-01' };
    return createRowInput(await insertRow(database, 'reportedPosts', values), {
      decision: 'remove',
    });
  },
};
