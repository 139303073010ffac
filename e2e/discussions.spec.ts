import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../dev/fixtures/testLogins';
import { insertApplication, readEmailedCode } from '../server/test/support/accounts';
import { insertEvent } from '../server/test/support/insertEvent';
import { insertAdmin, insertMember } from '../server/test/support/insertMember';
import { insertThread } from '../server/test/support/insertPosts';
import { test } from './support/test';

async function postThread(app, title) {
  await app.getButton('New thread').click();
  await app.getField('Title').fill(title);
  await app.getField('Message').fill('Who is going out?');
  await app.getButton('Post thread').click();
}

async function postReply(app, body) {
  await app.getField('Your reply').fill(body);
  await app.getButton('Send').click();
  await expect(app.getField('Your reply')).toHaveValue('');
}

test('acceptance 6: Discussions is locked until the emailed code is entered', async ({
  app,
  backend,
}) => {
  const { email } = await insertApplication(backend.database, { status: 'approved' });
  const signUpResponse = await backend.server.inject({
    method: 'POST',
    url: '/auth/signup',
    payload: { name: 'Test Member', email, password: TEST_PASSWORD },
  });
  const { token, member } = signUpResponse.json();
  const thread = await insertThread(backend.database, await insertMember(backend.database));

  await app.open('Discussions', { member: { ...member, token } });
  await expect(app.getText('For verified members')).toBeVisible();
  await app.getButton('Verify your email').click();
  await app.getField('6-digit code').fill(await readEmailedCode(backend, email));

  await expect(app.getText(thread.title)).toBeVisible();
});

test('acceptance 9: posting a thread in airplane mode shows "Needs internet"', async ({
  app,
  backend,
}) => {
  const event = await insertEvent(backend.database);
  await app.open('Events', { member: await insertMember(backend.database) });
  await expect(app.getText(event.title)).toBeVisible();
  await app.openTab('Community');

  await app.setOffline(true);
  await app.openTab('Events');
  await expect(app.getText(event.title)).toBeVisible();
  await app.openTab('Community');
  await app.getText('Discussions').click();
  await postThread(app, 'Geminids');

  await expect(app.getText('Needs internet')).toBeVisible();
  await expect(app.getField('Title')).toHaveValue('Geminids');
});

test('a member posts, replies, edits and deletes', async ({ app, backend }) => {
  await app.open('Discussions', { member: await insertMember(backend.database) });

  await postThread(app, 'Geminids');
  await app.getText('Geminids').click();
  await postReply(app, 'I am');

  await app.getButton('Options for reply by Test Member').click();
  await app.pressDialogButton('Edit');
  await app.getField('Reply').fill('I am, at nine');
  await app.getButton('Save changes').click();
  await expect(app.getText(/ · edited$/)).toBeVisible();

  await app.getButton('Options for thread by Test Member').click();
  await app.pressDialogButton('Delete thread');
  await app.pressDialogButton('Delete');
  await expect(app.getText('No threads yet')).toBeVisible();
});

test('a new reply is shown in a thread with unloaded pages', async ({ app, backend }) => {
  const { database } = backend;
  const author = await insertMember(database, { name: 'Test Author' });
  const thread = await insertThread(database, author);
  const earlierReplies = Array.from({ length: 100 }, (_, index) => ({
    threadId: thread.id,
    memberId: author.id,
    body: `Reply ${index + 1}`,
    createdAt: new Date(Date.UTC(2020, 0, 1, 0, index)).toISOString(),
  }));
  await database.insertInto('replies').values(earlierReplies).execute();
  await app.open('Thread', {
    member: await insertMember(database),
    params: { threadId: thread.id },
  });

  await postReply(app, 'I am');
  await postReply(app, 'At nine');

  await expect(app.getText('I am')).toBeInViewport();
  await expect(app.getText('At nine')).toBeInViewport();
  await app.getButton('Show earlier replies').click();
  await expect(app.getText('Reply 1')).toBeVisible();
});

test('the third report hides a thread until an admin restores it', async ({ app, backend }) => {
  const { database } = backend;
  const thread = await insertThread(
    database,
    await insertMember(database, { name: 'Test Author' }),
  );
  const [member, ...earlierReporters] = await Promise.all(
    [1, 2, 3].map(() => insertMember(database)),
  );
  await database
    .insertInto('reports')
    .values(
      earlierReporters.map(({ id }) => ({
        targetType: 'thread',
        targetId: thread.id,
        reporterId: id,
      })),
    )
    .execute();

  await app.open('Thread', { member, params: { threadId: thread.id } });
  await app.getButton('Options for thread by Test Author').click();
  await app.pressDialogButton('Report thread');
  await app.pressDialogButton('Report');
  await expect(app.getText('This is no longer available')).toBeVisible();

  await app.open('AdminQueue', { member: await insertAdmin(database) });
  await app.getButton('Restore').click();
  await expect(app.getText('No reports are waiting')).toBeVisible();

  await app.open('Discussions', { member });
  await expect(app.getText(thread.title)).toBeVisible();
});
