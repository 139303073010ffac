export type DiscussionTables = object;
