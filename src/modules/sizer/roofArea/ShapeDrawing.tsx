import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { DIAGRAM_COLORS, FONTS, SPACING } from '../../../constants/theme';
import { useTheme } from '../../../hooks/useTheme';
import type { RoofShape } from '../../../models/roofSection';
import { BlueprintPanel } from '../../../components/drawings/BlueprintPanel';

const WIDTH = 250;
const HEIGHT = 128;

interface ShapeFigure {
  outline: string;
  dimensionLines: string;
  labels: { text: string; x: number; y: number }[];
  description: string;
}

const GUTTER_PATH = 'M20 96H180';
const EAVE_AND_DEPTH_LINES = 'M20 107v10m0-5H76M180 107v10m0-5H124M191 30h10m-5 0V92m-5 0h10';
const EAVE_AND_DEPTH_LABELS = [
  { text: 'Eave', x: 100, y: 117 },
  { text: 'Depth', x: 224, y: 66 },
];

const FIGURES: Record<RoofShape, ShapeFigure> = {
  rectangle: {
    outline: 'M20 30H180V92H20Z',
    dimensionLines: EAVE_AND_DEPTH_LINES,
    labels: EAVE_AND_DEPTH_LABELS,
    description:
      'A rectangle seen from above. Measure the eave, and the level depth from eave to ridge.',
  },
  trapezoid: {
    outline: 'M58 30H142L180 92H20Z',
    dimensionLines: `${EAVE_AND_DEPTH_LINES}M58 12v10m0-5H76M142 12v10m0-5H124`,
    labels: [...EAVE_AND_DEPTH_LABELS, { text: 'Ridge', x: 100, y: 21 }],
    description:
      'A trapezoid seen from above. Measure the eave, the ridge, and the level depth between them.',
  },
  triangle: {
    outline: 'M100 30L180 92H20Z',
    dimensionLines: EAVE_AND_DEPTH_LINES,
    labels: EAVE_AND_DEPTH_LABELS,
    description:
      'A triangle seen from above. Measure the eave, and the level depth from eave to peak.',
  },
  upperRoof: {
    outline: 'M45 12H155V50H45Z',
    dimensionLines: 'M45 58H20V92H180V58H155M80 54V80m-4-5l4 5l4-5M120 54V80m-4-5l4 5l4-5',
    labels: [
      { text: 'Upper roof', x: 100, y: 36 },
      { text: 'This edge', x: 100, y: 117 },
    ],
    description: 'An upper roof seen from above, draining onto the roof of this edge.',
  },
};

/** A roof section seen from above, with the lengths to measure. */
export function ShapeDrawing({ shape }: { shape: RoofShape }) {
  const colors = useTheme();
  const { outline, dimensionLines, labels, description } = FIGURES[shape];
  return (
    <BlueprintPanel style={styles.panel}>
      <View accessible role="img" aria-label={description}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={outline}
            fill={DIAGRAM_COLORS.divider}
            stroke={DIAGRAM_COLORS.downspout}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <Path d={GUTTER_PATH} stroke={DIAGRAM_COLORS.gutter} strokeWidth={6} />
          <Path d={dimensionLines} fill="none" stroke={DIAGRAM_COLORS.guide} />
          {labels.map(({ text, x, y }) => (
            <SvgText
              key={text}
              x={x}
              y={y}
              textAnchor="middle"
              fontFamily={FONTS.semiBold}
              fontSize={14}
              fill={colors.diagramText}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      </View>
    </BlueprintPanel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: SPACING.xs, alignItems: 'center' } });
