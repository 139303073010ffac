export type SpotTables = object;
