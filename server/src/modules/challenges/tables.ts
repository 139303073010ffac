export type ChallengeTables = object;
