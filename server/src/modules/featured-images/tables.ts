export type FeaturedImageTables = object;
