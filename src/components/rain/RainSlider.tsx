import Slider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { RAIN_SLIDER_RANGE_IN_HR, RAIN_STEP_IN_HR } from '../../constants/limits';
import { TOUCH_TARGET } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { clampNumber } from '../../models/arithmetic';

const { min, max } = RAIN_SLIDER_RANGE_IN_HR;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface RainSliderProps {
  rainInHr: number;
  onChange(rainInHr: number): void;
  onSlidingChange?(isSliding: boolean): void;
}

/** A rate above the slider's range shows at its end, and is kept until the thumb is moved. */
export function RainSlider({ rainInHr, onChange, onSlidingChange }: RainSliderProps) {
  const colors = useTheme();
  const sliderValue = Math.min(rainInHr, max);

  function handleValueChange(value: number) {
    const steppedValue = clampNumber(
      Math.round(value / RAIN_STEP_IN_HR) * RAIN_STEP_IN_HR,
      min,
      max,
    );
    if (steppedValue !== sliderValue) onChange(steppedValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    handleValueChange(sliderValue + direction * RAIN_STEP_IN_HR);
  }

  // The platform sliders announce a percentage, so the wrapper is the accessible control. Its
  // numeric values are step indexes, because Android accepts only integers.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Rainfall"
      aria-valuemin={min / RAIN_STEP_IN_HR}
      aria-valuemax={max / RAIN_STEP_IN_HR}
      aria-valuenow={sliderValue / RAIN_STEP_IN_HR}
      aria-valuetext={`${rainInHr} inches an hour`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          testID="rain-slider"
          value={sliderValue}
          minimumValue={min}
          maximumValue={max}
          step={RAIN_STEP_IN_HR}
          tapToSeek
          thumbSize={26}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          onValueChange={handleValueChange}
          onSlidingStart={() => onSlidingChange?.(true)}
          onSlidingComplete={() => onSlidingChange?.(false)}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
