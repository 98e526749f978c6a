import type { PitchBand } from './options';

export const INCHES_PER_FOOT = 12;

/** The longest run with one slope, and the longest stretch that one outlet should drain. */
export const MAX_SINGLE_SLOPE_FT = 40;

/** ¼ in per 10 ft is ⅛ in per 60 in. */
export const RUN_INCHES_PER_EIGHTH_OF_DROP = 60;

export const HANGER_SPACING_IN = 24;
export const SNOW_HANGER_SPACING_IN = 18;
export const MIN_HANGER_COUNT = 2;
export const MIN_END_HANGER_INSET_IN = 3;

export const PIPE_ALLOWANCE_FT = 1;
export const CLOSE_DOWNSPOUT_GAP_FT = 10;
export const MIN_BUILDABLE_DOWNSPOUT_GAP_FT = 5;
export const METAL_EXPANSION_LENGTH_FT = 50;
export const VINYL_JOINT_SPACING_FT = 40;

/** Depth of the front lip below the line of the roof at the high point, in inches. */
export const LIP_CLEARANCE_IN: Record<PitchBand, number> = {
  low: 1,
  p4_5: 0.75,
  p6_8: 0.5,
  p9_11: 0.25,
  p12plus: 0.25,
};
export const METAL_ROOF_LIP_CLEARANCE_IN = 1;

export const CORNER_ALLOWANCE_FT = 1;
export const GUTTER_WASTE_FACTOR_PCT = 105;
export const PIPE_STOCK_LENGTH_FT = 10;
export const ELBOWS_PER_DOWNSPOUT = 3;
export const STRAP_SPACING_FT = 6;
export const EDGES_PER_SEALANT_TUBE = 3;
export const GUTTER_FT_PER_SOLDER_LB = 50;
export const FASTENERS_PER_PACK = 100;
