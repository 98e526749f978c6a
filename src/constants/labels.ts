import type {
  DownspoutChoice,
  EndType,
  Finish,
  GutterChoice,
  OutletEnd,
  PitchBand,
  RoofCover,
  SizingMethod,
  StockLength,
} from './options';

export const APP_NAME = 'Eaveline';

export const PITCH_LABELS: Record<PitchBand, string> = {
  low: 'Low',
  p4_5: '4–5/12',
  p6_8: '6–8/12',
  p9_11: '9–11/12',
  p12plus: '12/12+',
};

export const GUTTER_LABELS: Record<GutterChoice, string> = {
  auto: 'Auto',
  autoHalfRound: 'Auto half-round',
  k5: '5″ K-style',
  k6: '6″ K-style',
  hr5: '5″ half-round',
  hr6: '6″ half-round',
};

export const DOWNSPOUT_LABELS: Record<DownspoutChoice, string> = {
  auto: 'Auto',
  r2x3: '2×3″',
  r3x4: '3×4″',
  round3: '3″ round',
  round4: '4″ round',
};

export const FINISH_LABELS: Record<Finish, string> = {
  aluminum: 'Aluminum',
  copper: 'Copper',
  vinyl: 'Vinyl',
  galvalume: 'Galvalume',
};

/** The finish as it reads inside a sentence; Galvalume is a trade name. */
export const FINISH_INLINE_LABELS: Record<Finish, string> = {
  aluminum: 'aluminum',
  copper: 'copper',
  vinyl: 'vinyl',
  galvalume: 'Galvalume',
};

export const ROOF_COVER_LABELS: Record<RoofCover, string> = {
  asphalt: 'Asphalt',
  cedar: 'Cedar shake',
  slate: 'Slate',
  metal: 'Standing-seam metal',
};

export const OUTLET_END_LABELS: Record<OutletEnd, string> = { left: 'Left', right: 'Right' };

export const END_TYPE_LABELS: Record<EndType, string> = {
  cap: 'End cap',
  insideCorner: 'Inside corner',
  outsideCorner: 'Outside corner',
};

export const STOCK_LENGTH_LABELS: Record<StockLength, string> = {
  10: '10 ft',
  20: '20 ft',
  seamless: 'Seamless',
};

export const SIZING_METHOD_LABELS: Record<SizingMethod, string> = {
  capacityTable: 'Rule of thumb',
  flowBased: 'Flow-based',
};

export const SIZING_METHOD_DESCRIPTIONS: Record<SizingMethod, string> = {
  capacityTable:
    'Sizes the gutter as if all the roof’s water met at one spot. It is safe but generous, so it often asks for more downspouts.',
  flowBased:
    'Sizes each stretch of gutter for the water that actually reaches it. It has no built-in margin, so it needs your local storm rate.',
};

export const DISCLAIMER =
  'These are rule-of-thumb planning figures. Confirm them against local code and manufacturer tables.';

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";
