import * as v from 'valibot';

import {
  AREA_RANGE_SQ_FT,
  MAX_EDGE_NAME_LENGTH,
  SECTION_DIMENSION_RANGE_FT,
} from '../constants/limits';
import { convertToInches, sumBy } from './arithmetic';
import { createNameSchema, createNumberSchema } from './schemas';

const SQUARE_INCHES_PER_SQUARE_FOOT = 144;

const dimensionSchema = createNumberSchema(SECTION_DIMENSION_RANGE_FT);

/** Every dimension is horizontal, as seen from above. */
export const roofSectionSchema = v.variant('shape', [
  v.object({
    shape: v.picklist(['rectangle', 'triangle']),
    eaveFt: dimensionSchema,
    depthFt: dimensionSchema,
  }),
  v.object({
    shape: v.literal('trapezoid'),
    eaveFt: dimensionSchema,
    ridgeFt: dimensionSchema,
    depthFt: dimensionSchema,
  }),
  v.object({
    shape: v.literal('upperRoof'),
    areaSqFt: createNumberSchema(AREA_RANGE_SQ_FT),
    sourceEdgeName: v.optional(createNameSchema(MAX_EDGE_NAME_LENGTH)),
  }),
]);

export type RoofSection = v.InferOutput<typeof roofSectionSchema>;
export type RoofShape = RoofSection['shape'];

function calculateTrapezoidArea(eaveFt: number, ridgeFt: number, depthFt: number): number {
  const doubleAreaSqIn =
    (convertToInches(eaveFt) + convertToInches(ridgeFt)) * convertToInches(depthFt);
  return Math.round(doubleAreaSqIn / (2 * SQUARE_INCHES_PER_SQUARE_FOOT));
}

/** The footprint of `section`, to the nearest square foot. */
export function calculateSectionArea(section: RoofSection): number {
  switch (section.shape) {
    case 'rectangle':
      return calculateTrapezoidArea(section.eaveFt, section.eaveFt, section.depthFt);
    case 'trapezoid':
      return calculateTrapezoidArea(section.eaveFt, section.ridgeFt, section.depthFt);
    case 'triangle':
      return calculateTrapezoidArea(section.eaveFt, 0, section.depthFt);
    case 'upperRoof':
      return Math.round(section.areaSqFt);
  }
}

export function calculateRoofArea(sections: readonly RoofSection[]): number {
  return sumBy(sections, calculateSectionArea);
}
