import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import sharp from 'sharp';

import { insertRow } from './insertRow';

/** 21:00 in Imphal, during the challenge that `insertChallenge` creates. */
export const CHALLENGE_TIME = '2027-01-14T15:30:00.000Z';

export const JOURNAL_DETAILS = {
  target: 'Saturn',
  observedAt: '2027-01-10T13:00:00.000Z',
  locationName: 'My rooftop',
  seeing: 4,
  notes: 'Titan to the east.',
};

export const CHALLENGE_INPUT = {
  month: '2027-01',
  goal: 'Photograph the Orion Nebula',
  deadline: '2027-01-31T18:29:00.000Z',
};

/** Returns a sharp pipeline that produces a plain JPEG. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } }).jpeg();
}

export async function createUploadBody(fields = {}, bytes) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('image', new Blob([bytes ?? (await createImage().toBuffer())]), 'photo.jpg');
  return body;
}

function sendUpload({ server }, member, request) {
  return server.inject({ ...request, headers: { authorization: `Bearer ${member.token}` } });
}

export async function uploadPhoto(backend, member, fields = {}, bytes) {
  const body = await createUploadBody({ title: 'Orion', ...fields }, bytes);
  return sendUpload(backend, member, { method: 'POST', url: '/photos', body });
}

export async function uploadJournalPhoto(backend, member, entryId) {
  const body = await createUploadBody();
  return sendUpload(backend, member, { method: 'PUT', url: `/journal/${entryId}/image`, body });
}

/** Runs the queued deletions first. An image has two files. */
export async function countMediaFiles(backend) {
  await backend.runJobs();
  return (await readdir(backend.mediaDirectory)).length;
}

/** Inserts an approved photo that has no files. */
export function insertPhoto(database, member, overrides = {}) {
  const values = { memberId: member.id, title: 'Orion', storagePath: randomUUID() };
  return insertRow(database, 'photos', { ...values, status: 'approved', ...overrides });
}

export function insertJournalEntry(database, member, overrides = {}) {
  return insertRow(database, 'journalEntries', {
    memberId: member.id,
    ...JOURNAL_DETAILS,
    ...overrides,
  });
}

export function insertChallenge(database, overrides = {}) {
  return insertRow(database, 'challenges', { ...CHALLENGE_INPUT, ...overrides });
}
