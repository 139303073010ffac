export const starColors = {
  blue: '#CFE0FF',
  white: '#FFFBF2',
  yellow: '#FFEDB8',
  orange: '#FFCB9E',
} as const;

/** By object id. */
export const planetColors: Record<string, string> = {
  mercury: '#DAD2C6',
  venus: '#FFFBEA',
  mars: '#FF9B73',
  jupiter: '#FFF6D6',
  saturn: '#EED39C',
  uranus: '#B5E3EA',
  neptune: '#A9C0FF',
};

/** The chart's sky at the zenith and at the horizon, by light level. */
export const skyGradients = {
  day: ['#1D3560', '#3A5788'],
  civil_twilight: ['#182650', '#5B4763'],
  nautical_twilight: ['#0E1A3C', '#33356C'],
  astronomical_twilight: ['#09142E', '#212F60'],
  full_darkness: ['#071229', '#1B2D58'],
} as const;

export const moonColors = { lit: '#F1EBD8', unlit: '#28314A', shadow: '#070D1D' } as const;

export const milkyWayColor = '#B9C4F0';
