export type ImageTables = object;
