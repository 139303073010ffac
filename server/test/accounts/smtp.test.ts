import { expect, it } from 'vitest';

import { enqueueMail } from '../../src/jobs/mailQueue';
import { deliverQueuedMail } from '../support/deliverQueuedMail';
import { EMAIL, setUpAccountBackend } from './setUpAccountBackend';

const backend = await setUpAccountBackend();

it('delivers a code that verifies the account', async () => {
  const member = await backend.signUpApplicant();

  const [message] = await deliverQueuedMail(backend);
  const body = { code: message.text.match(/\d{6}/)[0] };
  const response = await backend.sendRequest('POST', '/auth/verify', { member, body });

  expect([message.to.text, message.replyTo.text]).toEqual([EMAIL, 'society@example.org']);
  expect(response.json().emailVerified).toBe(true);
});

it('keeps a subject with a line break inside its header', async () => {
  const subject = 'ꯑꯇꯤꯌꯥ <b>night</b>\r\nCc: other@example.org';
  await enqueueMail(backend.database, { recipient: EMAIL, subject, body: '<b>Body</b>' });

  const [message] = await deliverQueuedMail(backend);

  expect(message.subject).toBe('ꯑꯇꯤꯌꯥ <b>night</b> Cc: other@example.org');
  expect(message.cc).toBeUndefined();
  expect(message.html).toBe(false);
});
