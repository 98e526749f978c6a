/** The enumerations of the data model. These identifiers are stored, so they never change. */

export const PITCH_BANDS = ['low', 'p4_5', 'p6_8', 'p9_11', 'p12plus'] as const;
export const FINISHES = ['aluminum', 'copper', 'vinyl', 'galvalume'] as const;
export const ROOF_COVERS = ['asphalt', 'cedar', 'slate', 'metal'] as const;
export const GUTTER_SIZES = ['k5', 'k6', 'hr5', 'hr6'] as const;
export const GUTTER_CHOICES = ['auto', 'autoHalfRound', ...GUTTER_SIZES] as const;
export const DOWNSPOUT_SIZES = ['r2x3', 'r3x4', 'round3', 'round4'] as const;
export const DOWNSPOUT_CHOICES = ['auto', ...DOWNSPOUT_SIZES] as const;
export const OUTLET_ENDS = ['left', 'right'] as const;
export const END_TYPES = ['cap', 'insideCorner', 'outsideCorner'] as const;
export const SIZING_METHODS = ['capacityTable', 'flowBased'] as const;
export const STOCK_LENGTHS = [10, 20, 'seamless'] as const;

export type PitchBand = (typeof PITCH_BANDS)[number];
export type Finish = (typeof FINISHES)[number];
export type RoofCover = (typeof ROOF_COVERS)[number];
export type GutterSize = (typeof GUTTER_SIZES)[number];
export type GutterChoice = (typeof GUTTER_CHOICES)[number];
export type DownspoutSize = (typeof DOWNSPOUT_SIZES)[number];
export type DownspoutChoice = (typeof DOWNSPOUT_CHOICES)[number];
export type OutletEnd = (typeof OUTLET_ENDS)[number];
export type EndType = (typeof END_TYPES)[number];
export type SizingMethod = (typeof SIZING_METHODS)[number];
export type StockLength = (typeof STOCK_LENGTHS)[number];
export type GutterProfile = 'kStyle' | 'halfRound';
