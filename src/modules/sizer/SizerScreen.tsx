import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Footnote } from '../../components/layout/Section';
import { DISCLAIMER } from '../../constants/labels';
import { useAppStore, useDraft } from '../../hooks/store/useAppStore';
import { useDraftGuard } from '../../hooks/store/useEdgeEditor';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import type { TabParams } from '../../hooks/useAppNavigation';
import type { EdgeForm } from '../../models/form/edgeForm';
import { DiagramCard } from './DiagramCard';
import { GutterSection } from './form/GutterSection';
import { InstallationSection } from './form/InstallationSection';
import { MeasurementsCard } from './form/MeasurementsCard';
import { RainSection } from './form/RainSection';
import { GaugeCard } from './GaugeCard';
import { LinksCard } from './LinksCard';
import { NotesSection } from './NotesSection';
import { SizerHeader } from './SizerHeader';
import { CapacityStatusSection } from './CapacityStatusSection';

/** Keeps the controls in view still when the capacity status above them changes its height. */
const KEEP_SCROLL_POSITION = { minIndexForVisible: 0 };

export function SizerScreen({ navigation, route }: BottomTabScreenProps<TabParams, 'Sizer'>) {
  const { draft } = useAppStore();
  const isFocused = useIsFocused();
  const runAfterDiscard = useDraftGuard();
  const edgeId = useDraft((state) => state.edgeId);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const lengthInputRef = useRef<TextInput>(null);
  // The capacity status is frozen during a drag, so that the slider below it does not move.
  const [frozenForm, setFrozenForm] = useState<EdgeForm | null>(null);
  const shouldFocusLength = isFocused && route.params?.shouldFocusLength === true;

  useAndroidBack(() => runAfterDiscard(() => navigation.navigate('Roofline')), isFocused);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [edgeId]);

  useEffect(() => {
    if (!shouldFocusLength) return undefined;
    // The native input can take focus only once its tab is attached, which is on the next frame.
    const frameId = requestAnimationFrame(() => {
      lengthInputRef.current?.focus();
      navigation.setParams({ shouldFocusLength: false });
    });
    return () => cancelAnimationFrame(frameId);
  }, [shouldFocusLength, navigation]);

  return (
    <Screen>
      <SizerHeader />
      <GaugeCard />
      <ScreenScrollView ref={scrollViewRef} maintainVisibleContentPosition={KEEP_SCROLL_POSITION}>
        <DiagramCard />
        <MeasurementsCard lengthInputRef={lengthInputRef} />
        <CapacityStatusSection frozenForm={frozenForm} />
        <RainSection
          onSlidingChange={(isSliding) =>
            setFrozenForm(isSliding ? draft.state.getState().form : null)
          }
        />
        <GutterSection />
        <InstallationSection />
        <NotesSection />
        <LinksCard />
        <Footnote>{DISCLAIMER}</Footnote>
      </ScreenScrollView>
    </Screen>
  );
}
