export type JournalTables = object;
