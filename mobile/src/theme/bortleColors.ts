/** The tint of the night sky in each Bortle class. Index 0 is class 1. */
export const BORTLE_SKY_COLORS = [
  '#02040D',
  '#080F28',
  '#111C45',
  '#232D5E',
  '#3A3F70',
  '#544E78',
  '#6C5A73',
  '#7E6362',
  '#8A684B',
] as const;
