// The colours of the dashboard's drawings. Home is dark in both themes.

export const DIAL_COLORS = {
  face: '#0B0D14',
  // Darker lines vanish under glare, and leave the G dot without a scale.
  rim: '#565D78',
  ring: '#5F6784',
  tick: '#7A819C',
  label: '#A0A5B8',
  north: '#FF7A70',
} as const;

export const CAR_COLORS = {
  paint: '#4C8DFF',
  paintLight: '#7FB0FF',
  paintEdge: '#3672E3',
  flank: '#1F4699',
  highlight: '#B5D2FF',
  glass: '#101A30',
  tyre: '#8F97AD',
  headlight: '#FFF4CF',
  tailLight: '#8E2230',
  brakeLight: '#FF453A',
  brakeLightCore: '#FFB4A8',
} as const;
