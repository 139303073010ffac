import { countDrafts } from '@/state/journalDraftStore';

import { addRefusedDraft } from '../support/addRefusedDraft';
import { refetchOnForeground } from '../support/refetchOnForeground';
import { apiMock, renderApp, TEST_MEMBER } from '../support/renderApp';
import { pressButton } from '../support/userActions';

async function answerNextProfileRequest(statusCode, body) {
  apiMock.onGet('/me').reply(statusCode, body);
  await refetchOnForeground();
}

describe('after a request to delete the account gets no response', () => {
  beforeEach(async () => {
    addRefusedDraft();
    apiMock.onDelete('/me').timeout();
    await renderApp('Profile', { member: TEST_MEMBER });
    await pressButton('Delete account');
    await pressButton(/^Delete/);
  });

  it('discards the journal drafts once a 401 shows that the account is gone', async () => {
    await answerNextProfileRequest(401);

    expect(countDrafts(TEST_MEMBER.id)).toBe(0);
  });

  it('keeps the journal drafts through a later 401 if the account still existed', async () => {
    await answerNextProfileRequest(200, TEST_MEMBER);

    await answerNextProfileRequest(401);

    expect(countDrafts(TEST_MEMBER.id)).toBe(1);
  });
});
