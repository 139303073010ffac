export const mapColors = {
  sea: '#070F24',
  land: '#1F2C55',
  coastline: '#3B4B7C',
  surroundings: '#091127',
  neighbor: '#0E1833',
  neighborBorder: '#2B3860',
  stateCenter: '#2A3870',
  stateEdge: '#141F47',
} as const;
