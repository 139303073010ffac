export const colors = {
  background: '#030816',
  backgroundEnd: '#071225',
  backgroundGlow: '#182654',
  bar: '#070A13',
  card: '#121C36',
  cardEnd: '#0B152B',
  cardRaised: '#1C2750',
  border: '#C0C6D41F',
  inputBorder: '#C0C6D466',
  accentBorder: '#D9A84E57',

  accent: '#D9A84E',
  accentText: '#EBC67F',
  accentFill: '#D9A84E21',
  onAccent: '#030816',
  highlight: '#FFF6D6',

  text: '#F8F4EA',
  bodyText: '#C0C6D4',
  secondaryText: '#A8AFBF',
  neutralFill: '#C0C6D41F',

  success: '#6FDB9A',
  successFill: '#6FDB9A24',
  error: '#FF8A80',
  errorFill: '#FF8A8021',

  daylight: '#33466B',
  sunset: '#B9805A',
  civilTwilight: '#5B4F86',
  nauticalTwilight: '#25305F',
  night: '#0D1733',
  cloud: '#8193BD',

  scrim: '#030816CC',
  transparent: '#03081600',
  redFilter: '#FF0000',
  translucentRedFilter: '#500000B8',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { tiny: 4, small: 8, medium: 12, card: 16, screen: 18, large: 24 } as const;

export const radii = { tile: 12, button: 14, card: 22, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 50 } as const;
