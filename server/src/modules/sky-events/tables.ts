export type SkyEventTables = object;
