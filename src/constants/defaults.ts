export const DEFAULT_JOB_NAME = 'My house';

export const DEFAULT_SETTINGS = { defaultRainInHr: 4, defaultSnowIce: false } as const;

export const DEFAULT_STOCK_LENGTHS = {
  aluminum: 10,
  copper: 10,
  vinyl: 10,
  galvalume: 10,
} as const;

export const DEFAULT_EDGE_CHOICES = {
  pitchBand: 'p6_8',
  rainInHr: DEFAULT_SETTINGS.defaultRainInHr,
  eaveHeightFt: 10,
  snowIce: DEFAULT_SETTINGS.defaultSnowIce,
  finish: 'aluminum',
  roofCover: 'asphalt',
  gutterChoice: 'auto',
  downspoutChoice: 'auto',
  downspoutCountChoice: 'auto',
  outletEnd: 'right',
  leftEnd: 'cap',
  rightEnd: 'cap',
  insideMiters: 0,
  outsideMiters: 0,
} as const;

export const SAMPLE_HOUSE = [
  { name: 'Front', lengthFt: 42, roofAreaSqFt: 650 },
  { name: 'Rear', lengthFt: 42, roofAreaSqFt: 650 },
  { name: 'Garage', lengthFt: 22, roofAreaSqFt: 300 },
  { name: 'Porch', lengthFt: 14, roofAreaSqFt: 120, pitchBand: 'low' },
] as const;

export const EDGE_NAME_SUGGESTIONS = ['Front', 'Rear', 'Left', 'Right', 'Garage', 'Porch'] as const;

export const RAIN_PRESETS = [
  { rainInHr: 2, label: 'Dry' },
  { rainInHr: 4, label: 'Moderate' },
  { rainInHr: 6, label: 'Wet' },
  { rainInHr: 8, label: 'Heavy' },
  { rainInHr: 10, label: 'Tropical storm' },
] as const;
