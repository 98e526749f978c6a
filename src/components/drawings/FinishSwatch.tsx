import { useId } from 'react';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import type { Finish } from '../../constants/options';
import { FINISH_SWATCH_COLORS } from '../../constants/theme';

const RIM_COLOR = 'rgba(0, 0, 0, 0.2)';

export function FinishSwatch({ value, size = 24 }: { value: Finish; size?: number }) {
  const gradientId = `finish${useId().replace(/\W/g, '')}`;
  const [lightColor, darkColor] = FINISH_SWATCH_COLORS[value];
  return (
    <Svg width={size} height={size} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0.1" stopColor={lightColor} />
          <Stop offset="0.9" stopColor={darkColor} />
        </LinearGradient>
      </Defs>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={size / 2 - 0.5}
        fill={`url(#${gradientId})`}
        stroke={RIM_COLOR}
      />
    </Svg>
  );
}
