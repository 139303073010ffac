import { loadFixtures } from '../../dev/fixtures/loadFixtures';
import { TEST_EMAILS } from '../../dev/fixtures/testLogins';
import { createSession, MEMBER_COLUMNS } from '../../server/src/modules/auth/sessions';

/** 21:00 in Imphal. */
const SCREENSHOT_TIME = '2027-01-14T15:30:00Z';

/** Loads the development fixtures. Returns the options of `app.open` for three kinds of user. */
export async function loadScreenshotFixtures(backend) {
  const { database, clock } = backend;
  clock.setNow(SCREENSHOT_TIME);
  await loadFixtures(backend);

  async function createSignedInOptions(email) {
    const member = await database
      .selectFrom('members')
      .select(MEMBER_COLUMNS)
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    const token = await createSession(database, member.id, clock.getNow());
    return { now: SCREENSHOT_TIME, member: { ...member, token } };
  }

  return {
    asGuest: { now: SCREENSHOT_TIME },
    asMember: await createSignedInOptions(TEST_EMAILS.member),
    asAdmin: await createSignedInOptions(TEST_EMAILS.admin),
  };
}
