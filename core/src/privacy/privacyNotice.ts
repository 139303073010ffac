import type { Society } from '../schemas/society';
import { formatCalendarDate } from '../time/formatting';
import type { CalendarDate } from '../time/timeZone';

export type NoticeSection = { title: string; paragraphs: string[] };

/** Sign-up records this version, so change it whenever the text below changes. */
export const TERMS_VERSION: CalendarDate = '2027-01-07';

export const TERMS_VERSION_LABEL = `Last changed ${formatCalendarDate(TERMS_VERSION, 'date')}`;

export const PRIVACY_SUMMARY =
  'Your name and email are linked to your membership. Your location never is. Atiya has no adverts and no analytics.';

export const PRIVACY_SECTIONS = {
  linked: {
    title: 'Linked to you',
    paragraphs: [
      'Your name, email address, membership number and application. Admins see these. Other people see only your name, beside what you share.',
      'Your event registrations and attendance, photos, challenge entries, posts, reports and the members you block. Admins see who is coming to an event. Members see your posts, and an approved photo is public.',
      'Your journal, with any place names you write in it. Only you can read it in the app. Admins cannot, except for an entry you submit to a challenge, which shows without its location.',
      'Your password, kept only in a scrambled form that cannot be read back.',
    ],
  },
  unlinked: {
    title: 'Not linked to you',
    paragraphs: [
      'Location is optional and approximate, and is read only while the app is open. The sky is worked out on your phone.',
      'To fetch a forecast, the app sends a position rounded to about 1 km, without your name or login. The server does not keep it. Turning location off erases it from your phone.',
      'Every photo is stripped of its location and camera details.',
      'The server’s logs hold no email address, IP address or position.',
      'Street maps come from Apple or Google, who see which area of the map you look at.',
    ],
  },
  control: {
    title: 'Export or delete your data',
    paragraphs: [
      'For a copy of your data, open Profile and choose “Export my data”. It is one JSON file, with your photos inside it.',
      'To delete your account, open Profile and choose “Delete account”. This removes your membership, application, registrations, photos, posts and journal. A thread that others have replied to stays as an empty “Deleted post”.',
      'If the email was never verified, deleting removes the login and leaves the approved application.',
      'A backup made before you delete keeps your data until the society discards that backup.',
      'Signing out clears your account’s data and event reminders from the phone. Settings, Space Station reminders and entries you added to your calendar stay.',
    ],
  },
  rules: {
    title: 'Community rules',
    paragraphs: [
      'Be kind. No harassment, hate, threats, sexual content or spam.',
      'Share only photos that you took, and say so when one is a composite.',
      'Never post another person’s contact details or whereabouts.',
      'Report what breaks these rules, and block anyone you would rather not hear from. Admins can remove posts and suspend members.',
    ],
  },
} satisfies Record<string, NoticeSection>;

export function createContactSection({ name, contactEmail }: Society): NoticeSection {
  return {
    title: 'Who holds your data',
    paragraphs: [
      `${name} runs Atiya on its own server, and whoever looks after that server can read what it stores, journals included. Write to ${contactEmail} with any question, or to have an application or account deleted without the app.`,
    ],
  };
}
