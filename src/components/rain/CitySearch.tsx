import { memo, useDeferredValue, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { RAINFALL_SOURCE_NOTE } from '../../constants/rainfall';
import { SPACING } from '../../constants/theme';
import { formatNumber } from '../../models/format';
import { searchCities, type City } from '../../models/searchCities';
import { SearchBox } from '../controls/SearchBox';
import { TileGroup, type TileOption } from '../controls/TileGroup';
import { Touchable } from '../controls/Touchable';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';
import { Figure } from '../Figure';
import { KeyboardSpace } from '../layout/KeyboardSpace';
import { List } from '../layout/List';
import { RowLabel, rowStyles } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { Footnote } from '../layout/Section';

type Storm = 'tenYearInHr' | 'hundredYearInHr';

const STORM_OPTIONS: TileOption<Storm>[] = [
  { value: 'tenYearInHr', label: '10-year storm' },
  { value: 'hundredYearInHr', label: '100-year storm' },
];

const STORM_NOTES: Record<Storm, string> = {
  tenYearInHr: 'The usual choice for a house gutter.',
  hundredYearInHr: 'For where an overflow would do real damage.',
};

interface CityRowProps {
  city: City;
  rainInHr: number;
  onSelect(rainInHr: number): void;
}

const CityRow = memo(function CityRow({ city, rainInHr, onSelect }: CityRowProps) {
  return (
    <Touchable onPress={() => onSelect(rainInHr)} style={rowStyles.row}>
      <RowLabel label={city.name} detail={`${city.state} · ${city.source}`} isStrong />
      <Figure measures={[{ value: formatNumber(rainInHr), unit: 'in/hr' }]} />
    </Touchable>
  );
});

function CityList({ query, onSelect }: { query: string; onSelect(rainInHr: number): void }) {
  const [storm, setStorm] = useState<Storm>('tenYearInHr');
  const { cities, unlistedState } = searchCities(query);

  return (
    <List
      data={cities}
      renderRow={(city) => <CityRow city={city} rainInHr={city[storm]} onSelect={onSelect} />}
      header={
        <View style={styles.listHeader}>
          <TileGroup label="Storm" options={STORM_OPTIONS} value={storm} onChange={setStorm} />
          <Footnote>{STORM_NOTES[storm]}</Footnote>
          {unlistedState && (
            <Banner
              tone="info"
              message={`No ${unlistedState} city is listed. These are in neighboring states.`}
            />
          )}
        </View>
      }
      emptyState={
        <EmptyState
          title="No city matches"
          message="The list has a few US cities for each state. Search for your state and pick the nearest one."
        />
      }
      footer={<Footnote>{RAINFALL_SOURCE_NOTE}</Footnote>}
    />
  );
}

interface CitySearchProps {
  onSelect(rainInHr: number): void;
  onClose(): void;
}

/** A full-screen search of the bundled rainfall table. */
export function CitySearch({ onSelect, onClose }: CitySearchProps) {
  const isMotionReduced = useReducedMotion();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'slide'}
      aria-label="Find my city"
      onRequestClose={onClose}
    >
      <Screen>
        <ScreenHeader
          title="Find my city"
          subtitle="Design storm rates, stored on this phone"
          onBack={onClose}
        />
        <SearchBox
          label="City or state"
          placeholder="City or state"
          query={query}
          onChange={setQuery}
          autoFocus
        />
        <KeyboardSpace>
          <CityList query={deferredQuery} onSelect={onSelect} />
        </KeyboardSpace>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md, gap: SPACING.sm },
});
