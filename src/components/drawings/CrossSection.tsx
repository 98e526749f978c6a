import { useEffect, useId } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import { ANIMATION_DURATION_MS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const HEIGHT = 46;

/** `interior` is the outline closed at the rim. Water stands between `rimY` and `floorY`. */
const SHAPES = {
  kStyle: {
    width: 62,
    outline: 'M6 4V42H34V36C34 28 52 28 52 16V12H57V7H50',
    interior: 'M6 12V42H34V36C34 28 52 28 52 16V12Z',
    rimY: 12,
    floorY: 42,
  },
  halfRound: {
    width: 62,
    outline: 'M5 10V14A26 26 0 0 0 57 14V10',
    interior: 'M5 10V14A26 26 0 0 0 57 14V10Z',
    rimY: 10,
    floorY: 40,
  },
  downspout: {
    width: 36,
    outline: 'M5 2V31L20 44M31 33L21 25V2',
    interior: 'M5 2V31L20 44L31 33L21 25V2Z',
    rimY: 2,
    floorY: 44,
  },
};

export type CrossSectionShape = keyof typeof SHAPES;

interface CrossSectionProps {
  shape: CrossSectionShape;
  /** 0 is empty; 1 and above are full. */
  fillFraction: number;
  waterColor: string;
  scale?: number;
}

/** A gutter or downspout in section, with a water level that eases to each new value. */
export function CrossSection({ shape, fillFraction, waterColor, scale = 1 }: CrossSectionProps) {
  const colors = useTheme();
  const clipId = `water${useId().replace(/\W/g, '')}${shape}`;
  const { width, outline, interior, rimY, floorY } = SHAPES[shape];
  const targetY = floorY - (floorY - rimY) * Math.min(1, fillFraction);
  const levelY = useSharedValue(targetY);

  useEffect(() => {
    levelY.set(withTiming(targetY, { duration: ANIMATION_DURATION_MS }));
  }, [levelY, targetY]);

  const waterProps = useAnimatedProps(() => ({ d: `M0 ${levelY.get()}H${width}V${HEIGHT}H0Z` }));

  return (
    <Svg
      width={width * scale}
      height={HEIGHT * scale}
      viewBox={`0 0 ${width} ${HEIGHT}`}
      aria-hidden
    >
      <Defs>
        <ClipPath id={clipId}>
          <Path d={interior} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath animatedProps={waterProps} fill={waterColor} />
      </G>
      <Path
        d={outline}
        fill="none"
        stroke={colors.textPrimary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
