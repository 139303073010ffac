export type ConditionsTables = object;
