import { encodeImage } from '../../../src/media/encodeImage';
import { storeImage } from '../../../src/media/imageFiles';
import { insertApplication, insertMemberWithPassword } from '../../support/accounts';
import { insertEvent, insertRegistration } from '../../support/insertEvent';
import { insertMember } from '../../support/insertMember';
import { insertReply, insertThread } from '../../support/insertPosts';
import { insertRow } from '../../support/insertRow';
import {
  createImage,
  insertChallenge,
  insertJournalEntry,
  insertPhoto,
} from '../../support/observations';

/** Inserts a photo, a journal entry and a challenge entry. Returns the images' storage paths. */
async function insertObservations({ database, mediaStorage }, member, challenge) {
  const [storagePath, photoPath] = await Promise.all(
    [createImage(64, 48), createImage(48, 64)].map(async (image) =>
      storeImage(mediaStorage, await encodeImage(await image.toBuffer())),
    ),
  );
  const photo = await insertPhoto(database, member, { storagePath });
  await insertJournalEntry(database, member, { photoPath });
  const entry = { challengeId: challenge.id, memberId: member.id, photoId: photo.id };
  await insertRow(database, 'challengeEntries', entry);
  return [storagePath, photoPath];
}

/** The text of each post is its author's name, so that a search for the name finds it. */
async function insertLinks({ database, sendRequest }, member, otherMember) {
  const { id, email, name } = member;
  await insertApplication(database, { email, name, status: 'approved', decidedBy: otherMember.id });
  await insertRow(database, 'blocks', { memberId: id, blockedMemberId: otherMember.id });

  const body = { title: name, body: name };
  const thread = (await sendRequest('POST', '/threads', { member, body })).json();
  await insertReply(database, member, thread, { body: name });
  await insertReply(database, otherMember, thread, { body: otherMember.name });
}

/**
 * Returns two admins who each have queued mail, image files at `storagePaths`, and a row for every
 * foreign key to `members`. Each approved, blocked and replied to the other.
 */
export async function insertLinkedMembers(backend) {
  const { database, sendRequest } = backend;
  const event = await insertEvent(database);
  const challenge = await insertChallenge(database, { month: '2020-01', deadline: '2199-01-01' });
  const reportedThread = await insertThread(database, await insertMember(database));
  const first = await insertMemberWithPassword(database, { name: 'First Admin', role: 'admin' });
  const second = await insertMemberWithPassword(database, { name: 'Second Admin', role: 'admin' });

  async function insertMemberRows(member, otherMember) {
    const report = { reporterId: member.id, targetType: 'thread', targetId: reportedThread.id };
    await insertRow(database, 'reports', report);
    await insertRegistration(database, { eventId: event.id, memberId: member.id });
    await insertLinks(backend, member, otherMember);
    await sendRequest('POST', '/auth/forgot-password', { body: { email: member.email } });
    return { ...member, storagePaths: await insertObservations(backend, member, challenge) };
  }
  return [await insertMemberRows(first, second), await insertMemberRows(second, first)];
}
