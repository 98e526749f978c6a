import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Footnote, Section } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { DISCLAIMER, ROOF_COVER_LABELS } from '../../constants/labels';
import { FINISHES, ROOF_COVERS } from '../../constants/options';
import { ROOF_COVER_NOTES } from '../../constants/profiles';
import { SPACING } from '../../constants/theme';
import { CapacityComparison } from './CapacityComparison';
import { FinishCard } from './FinishCard';

export function ProfilesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Profiles" subtitle="Sizes, finishes and roof coverings" />
      <ScreenScrollView>
        <CapacityComparison />
        <Section title="Finishes">
          {FINISHES.map((finish) => (
            <FinishCard key={finish} finish={finish} />
          ))}
        </Section>
        <Section title="Roof coverings">
          <Card isDivided>
            {ROOF_COVERS.map((roofCover) => (
              <View key={roofCover} style={styles.roofCover}>
                <Text role="heading" variant="heading">
                  {ROOF_COVER_LABELS[roofCover]}
                </Text>
                <Text>{ROOF_COVER_NOTES[roofCover]}</Text>
              </View>
            ))}
          </Card>
        </Section>
        <Footnote>{DISCLAIMER}</Footnote>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ roofCover: { padding: SPACING.lg, gap: SPACING.xs } });
