import type { JournalDetails } from '@atiya/core/schemas/journalEntry';
import type { Generated } from 'kysely';

export type JournalTables = {
  journalEntries: JournalDetails & {
    id: Generated<string>;
    memberId: string;
    photoPath: string | null;
    createdAt: Generated<string>;
  };
};
