import type {
  DownspoutSize,
  GutterChoice,
  GutterProfile,
  GutterSize,
  PitchBand,
  SizingMethod,
} from './options';

/** Multiplier on the roof footprint for wind-driven rain, in percent so that it stays an integer. */
export const PITCH_FACTOR_PCT: Record<PitchBand, number> = {
  low: 100,
  p4_5: 105,
  p6_8: 110,
  p9_11: 120,
  p12plus: 130,
};

/**
 * Effective roof area in sq ft that a gutter drains at 1 in/hr.
 *
 * - `capacityTable`: the trade's rule-of-thumb table.
 * - `flowBased` K-style: SMACNA's level-gutter formula,
 *   width = 0.1272 · M^(−4/7) · L^(3/28) · (I·A)^(5/14), at L = 40 ft with M = depth ÷ width, for
 *   assumed mean sections of 4.25 × 3.25 in and 5.125 × 4 in, rounded down.
 * - `flowBased` half-round: Uniform Plumbing Code table 1103.3 at its flattest slope.
 */
export const GUTTER_CAPACITY_SQ_FT: Record<SizingMethod, Record<GutterSize, number>> = {
  capacityTable: { k5: 5520, k6: 7960, hr5: 2500, hr6: 3840 },
  flowBased: { k5: 3950, k6: 6900, hr5: 2500, hr6: 3840 },
};

/**
 * Effective roof area in sq ft that one downspout drains at 1 in/hr.
 *
 * - `capacityTable`: the trade's rule-of-thumb table.
 * - `flowBased`: orifice flow, Q = 0.65 · A · √(2gh), with the paired gutter half full, to the
 *   nearest 50.
 */
export const DOWNSPOUT_CAPACITY_SQ_FT: Record<SizingMethod, Record<DownspoutSize, number>> = {
  capacityTable: { r2x3: 1200, r3x4: 2400, round3: 1100, round4: 1950 },
  flowBased: { r2x3: 3450, r3x4: 7650, round3: 3550, round4: 6950 },
};

export const GUTTER_PROFILE: Record<GutterSize, GutterProfile> = {
  k5: 'kStyle',
  k6: 'kStyle',
  hr5: 'halfRound',
  hr6: 'halfRound',
};

/** The sizes that each choice permits, smallest first. */
export const PERMITTED_GUTTERS: Record<GutterChoice, readonly [GutterSize, ...GutterSize[]]> = {
  auto: ['k5', 'k6'],
  autoHalfRound: ['hr5', 'hr6'],
  k5: ['k5'],
  k6: ['k6'],
  hr5: ['hr5'],
  hr6: ['hr6'],
};

export const PAIRED_DOWNSPOUT: Record<GutterSize, DownspoutSize> = {
  k5: 'r2x3',
  k6: 'r3x4',
  hr5: 'round3',
  hr6: 'round4',
};

export const LARGER_GUTTER: Partial<Record<GutterSize, GutterSize>> = { k5: 'k6', hr5: 'hr6' };

export const LARGER_DOWNSPOUT: Partial<Record<DownspoutSize, DownspoutSize>> = {
  r2x3: 'r3x4',
  round3: 'round4',
};

export const NEAR_LIMIT_FILL_PCT = 75;
export const AUTO_MAX_TROUGH_FILL_PCT = 85;
export const FULL_FILL_PCT = 100;

/** An Auto count above this moves an Auto downspout up one size. */
export const AUTO_MAX_SMALL_DOWNSPOUT_COUNT = 4;

/** Exponent of the capacity reduction on long sections: (3/28) ÷ (5/14) in SMACNA's formula. */
export const LONG_SECTION_EXPONENT = 0.3;
