import type { Generated, Selectable } from 'kysely';

import type { JournalTables } from '../journal/tables';

export type ChallengeTables = {
  challenges: {
    id: Generated<string>;
    month: string;
    goal: string;
    description: Generated<string>;
    deadline: string;
    imageId: string | null;
    imageCredit: Generated<string>;
    participantCount: Generated<number>;
    entryCount: Generated<number>;
  };
  challengeEntries: {
    id: Generated<string>;
    challengeId: string;
    memberId: string;
    photoId: string | null;
    journalEntryId: string | null;
    createdAt: Generated<string>;
    submittedAt: string | null;
  };
  submittedJournalEntries: Omit<
    Selectable<JournalTables['journalEntries']>,
    'memberId' | 'locationName' | 'createdAt'
  >;
};
