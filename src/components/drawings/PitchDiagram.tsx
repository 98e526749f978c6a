import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DIAGRAM_COLORS, FONTS } from '../../constants/theme';
import { useStableValue } from '../../hooks/useStableValue';
import { useTheme } from '../../hooks/useTheme';
import { DIAGRAM_METRICS, type Diagram } from '../../models/diagram/buildDiagram';
import type { DiagramLabel } from '../../models/diagram/diagramLabels';
import { Text } from '../Text';
import { AnimatedRun } from './AnimatedRun';

const { height, margin, gutterWidth, labelBaseline, cornerBaseline, dimensionLine } =
  DIAGRAM_METRICS;

/** Labels keep their size at every text setting, because their layout is part of the drawing. */
const Label = memo(function Label({ kind, text, suffix, left, width, align }: DiagramLabel) {
  const kindStyle = kind === 'drop' ? styles.dropLabel : styles.highPointLabel;
  return (
    <Text
      color="diagramText"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.label, kindStyle, { left, width, textAlign: align }]}
    >
      {text}
      {suffix && (
        <Text color="diagramTextSecondary" allowFontScaling={false} style={styles.suffix}>
          {` ${suffix}`}
        </Text>
      )}
    </Text>
  );
});

function CornerLabel({ text, side }: { text: string | undefined; side: 'left' | 'right' }) {
  if (!text) return null;
  return (
    <Text
      color="diagramTextSecondary"
      allowFontScaling={false}
      style={[styles.cornerLabel, { [side]: margin + 4 }]}
    >
      {text}
    </Text>
  );
}

interface PitchDiagramProps {
  diagram: Diagram;
  /** Draws `diagram` as a faint example with this message in place of its labels. */
  placeholderMessage?: string;
  isEased?: boolean;
}

export function PitchDiagram({ diagram, placeholderMessage, isEased = true }: PitchDiagramProps) {
  const colors = useTheme();
  const shape = useStableValue(diagram.shape);
  const isPlaceholder = placeholderMessage !== undefined;

  return (
    <View
      accessible
      role="img"
      aria-label={placeholderMessage ?? diagram.description}
      style={styles.diagram}
    >
      <View style={isPlaceholder && styles.placeholder}>
        <Svg width={diagram.width} height={height}>
          <Path d={diagram.levelPath} stroke={DIAGRAM_COLORS.guide} strokeDasharray="3 4" />
          <AnimatedRun
            shape={shape}
            pipeWidth={diagram.pipeWidth}
            hasDroplets={diagram.hasDroplets}
            isEased={isEased}
          />
          <Path
            d={diagram.cornerPath}
            fill="none"
            stroke={DIAGRAM_COLORS.gutter}
            strokeWidth={gutterWidth}
            strokeLinejoin="round"
          />
          <Path d={diagram.hangerPath} stroke={colors.diagramBackground} strokeOpacity={0.4} />
          <Path
            d={diagram.arrowPath}
            fill="none"
            stroke={DIAGRAM_COLORS.gutter}
            strokeWidth={1.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path d={isPlaceholder ? '' : diagram.dimensionPath} stroke={DIAGRAM_COLORS.guide} />
        </Svg>
      </View>
      {!isPlaceholder && diagram.labels.map((label, index) => <Label key={index} {...label} />)}
      <CornerLabel text={diagram.leftCornerLabel} side="left" />
      <CornerLabel text={diagram.rightCornerLabel} side="right" />
      <Text
        variant="bodyStrong"
        color="diagramText"
        allowFontScaling={false}
        style={styles.lengthLabel}
      >
        {placeholderMessage ?? diagram.lengthLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { height },
  placeholder: { opacity: 0.25 },
  label: { position: 'absolute', top: labelBaseline - 17, lineHeight: 22 },
  dropLabel: { fontFamily: FONTS.display, fontSize: 19 },
  highPointLabel: { fontFamily: FONTS.semiBold, fontSize: 13, color: DIAGRAM_COLORS.highPoint },
  suffix: { fontFamily: FONTS.semiBold, fontSize: 13 },
  cornerLabel: { position: 'absolute', top: cornerBaseline - 12, fontSize: 12, lineHeight: 16 },
  lengthLabel: {
    position: 'absolute',
    top: dimensionLine - 12,
    left: 0,
    right: 0,
    textAlign: 'center',
  },
});
