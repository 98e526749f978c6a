import Svg, { Path } from 'react-native-svg';

import { DIAGRAM_COLORS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const VIEW_WIDTH = 232;
const VIEW_HEIGHT = 120;

const HOUSE_PATH = [
  'M2 117H230',
  'M20 60L52 14H180L212 60',
  'M148 14V3H164V14',
  'M32 64V117M200 64V117',
  'M103 117V80H129V117',
  'M54 77H80V99H54ZM67 77V99',
  'M152 77H178V99H152ZM165 77V99',
].join('');
const GUTTER_PATH = 'M15 63L116 59L217 63';
const DOWNSPOUT_PATH = 'M19 64V72L28 80V109L20 114M213 64V72L204 80V109L212 114';

interface HouseDrawingProps {
  width: number;
  isOnBlueprint?: boolean;
}

export function HouseDrawing({ width, isOnBlueprint }: HouseDrawingProps) {
  const colors = useTheme();
  const lineColor = isOnBlueprint ? DIAGRAM_COLORS.guide : colors.textSecondary;
  const gutterColor = isOnBlueprint ? DIAGRAM_COLORS.gutter : colors.accent;
  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path d={HOUSE_PATH} stroke={lineColor} strokeOpacity={0.6} strokeWidth={2} />
      <Path d={DOWNSPOUT_PATH} stroke={gutterColor} strokeWidth={4} />
      <Path d={GUTTER_PATH} stroke={gutterColor} strokeWidth={5.5} />
    </Svg>
  );
}
