import type { SectionDimension } from '../../../models/form/roofSectionForm';
import type { RoofShape } from '../../../models/roofSection';

interface ShapeDescription {
  label: string;
  usage: string;
  dimensions: readonly SectionDimension[];
}

export const ROOF_SHAPES: readonly RoofShape[] = [
  'rectangle',
  'trapezoid',
  'triangle',
  'upperRoof',
];

export const SHAPE_DESCRIPTIONS: Record<RoofShape, ShapeDescription> = {
  rectangle: { label: 'Rectangle', usage: 'A gable or shed roof', dimensions: ['eave', 'depth'] },
  trapezoid: {
    label: 'Trapezoid',
    usage: 'The side of a hip roof, or beside a valley',
    dimensions: ['eave', 'ridge', 'depth'],
  },
  triangle: {
    label: 'Triangle',
    usage: 'The end of a hip roof, or beside a valley',
    dimensions: ['eave', 'depth'],
  },
  upperRoof: {
    label: 'Upper roof',
    usage: 'A higher roof that drains onto this one',
    dimensions: [],
  },
};

export const DIMENSION_LABELS: Record<SectionDimension, string> = {
  eave: 'Eave',
  ridge: 'Ridge',
  depth: 'Depth',
};
