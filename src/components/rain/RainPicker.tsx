import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RAIN_PRESETS } from '../../constants/defaults';
import { SPACING } from '../../constants/theme';
import { formatNumber, formatRain } from '../../models/format';
import { Button } from '../controls/Button';
import { TileGroup, type TileGraphicProps } from '../controls/TileGroup';
import { Figure } from '../Figure';
import { Card } from '../layout/Card';
import { Text } from '../Text';
import { CitySearch } from './CitySearch';
import { RainSlider, type RainSliderProps } from './RainSlider';

const PRESET_OPTIONS = RAIN_PRESETS.map(({ rainInHr, label }) => ({
  value: rainInHr as number,
  label: label.replace(' ', '\n'),
  spokenLabel: `${label}, ${formatRain(rainInHr)}`,
}));

function PresetRate({ value, color }: TileGraphicProps<number>) {
  return (
    <Text variant="heading" color={color}>
      {value}
    </Text>
  );
}

/** A rain rate, chosen on a slider, from presets or by city. */
export function RainPicker({ rainInHr, onChange, onSlidingChange }: RainSliderProps) {
  const [isSearching, setIsSearching] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Figure measures={[{ value: formatNumber(rainInHr), unit: 'in/hr' }]} variant="title" />
        <Button
          label="Find my city"
          icon={MapPin}
          variant="plain"
          onPress={() => setIsSearching(true)}
          style={styles.link}
        />
      </View>
      <RainSlider rainInHr={rainInHr} onChange={onChange} onSlidingChange={onSlidingChange} />
      <TileGroup
        label="Rainfall presets"
        options={PRESET_OPTIONS}
        value={rainInHr}
        onChange={onChange}
        Graphic={PresetRate}
      />
      {isSearching && (
        <CitySearch
          onSelect={(cityRainInHr) => {
            onChange(cityRainInHr);
            setIsSearching(false);
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, gap: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  link: { paddingHorizontal: 0 },
});
