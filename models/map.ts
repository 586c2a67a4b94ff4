export const MAP_MODES = [
  'standard',
  'satellite',
  'terrain',
  'hybrid',
] as const;

export type MapMode = (typeof MAP_MODES)[number];
