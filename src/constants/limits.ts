export interface NumberRange {
  min: number;
  max: number;
}

export const LENGTH_RANGE_FT: NumberRange = { min: 1, max: 200 };
export const AREA_RANGE_SQ_FT: NumberRange = { min: 10, max: 10_000 };
export const EAVE_HEIGHT_RANGE_FT: NumberRange = { min: 6, max: 60 };
export const MITER_COUNT_RANGE: NumberRange = { min: 0, max: 10 };
export const DOWNSPOUT_COUNT_RANGE: NumberRange = { min: 1, max: 20 };
export const SECTION_DIMENSION_RANGE_FT: NumberRange = { min: 1, max: 200 };
export const CUSTOM_QUANTITY_RANGE: NumberRange = { min: 0.01, max: 99_999 };
export const PRICE_RANGE_CENTS: NumberRange = { min: 0, max: 9_999_999 };

/** A city's design rate may pass the slider's maximum. */
export const RAIN_RANGE_IN_HR: NumberRange = { min: 1, max: 20 };
export const RAIN_SLIDER_RANGE_IN_HR: NumberRange = { min: 1, max: 12 };
export const RAIN_STEP_IN_HR = 0.5;

export const MIN_PLACED_OUTLET_GAP_FT = 1;

/** Text limits, in UTF-16 code units. The job limits keep the `jobs` value under 2 MB. */
export const MAX_EDGE_NAME_LENGTH = 30;
export const MAX_JOB_NAME_LENGTH = 40;
export const MAX_JOB_ADDRESS_LENGTH = 100;
export const MAX_JOB_NOTE_LENGTH = 300;
export const MAX_CUSTOM_LINE_NAME_LENGTH = 40;
export const MAX_CUSTOM_LINE_UNIT_LENGTH = 12;
export const MAX_NUMBER_TEXT_LENGTH = 24;

export const MAX_ROOF_SECTIONS = 8;
export const MAX_CUSTOM_LINES_PER_JOB = 20;
export const MAX_EDGES_PER_JOB = 200;
export const MAX_JOBS = 1_000;
export const MAX_TOTAL_EDGES = 20_000;
export const MAX_BACKUP_MB = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1024 * 1024;
