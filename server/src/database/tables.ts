import type { MailTables } from '../jobs/mailQueue';
import type { AccountTables } from '../modules/auth/tables';
import type { ChallengeTables } from '../modules/challenges/tables';
import type { ConditionsTables } from '../modules/conditions/tables';
import type { ContentTables } from '../modules/content/tables';
import type { DigestTables } from '../modules/digests/tables';
import type { EventTables } from '../modules/events/tables';
import type { FeaturedImageTables } from '../modules/featured-images/tables';
import type { ImageTables } from '../modules/images/tables';
import type { IssTables } from '../modules/iss/tables';
import type { JournalTables } from '../modules/journal/tables';
import type { PhotoTables } from '../modules/photos/tables';
import type { ReportTables } from '../modules/reports/tables';
import type { SkyEventTables } from '../modules/sky-events/tables';
import type { SpotTables } from '../modules/spots/tables';
import type { DiscussionTables } from '../modules/threads/tables';

/** The schema of server/migrations, with names in camelCase. */
export type Tables = MailTables &
  AccountTables &
  ChallengeTables &
  ConditionsTables &
  ContentTables &
  DigestTables &
  EventTables &
  FeaturedImageTables &
  ImageTables &
  IssTables &
  JournalTables &
  PhotoTables &
  ReportTables &
  SkyEventTables &
  SpotTables &
  DiscussionTables;
