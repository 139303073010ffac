export type IssTables = object;
