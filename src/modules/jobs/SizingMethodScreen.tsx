import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { CheckRow } from '../../components/controls/CheckRow';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Card } from '../../components/layout/Card';
import { Footnote, Section } from '../../components/layout/Section';
import { StackScreen } from '../../components/layout/StackScreen';
import { RainPicker } from '../../components/rain/RainPicker';
import { SIZING_METHOD_DESCRIPTIONS, SIZING_METHOD_LABELS } from '../../constants/labels';
import { SIZING_METHODS } from '../../constants/options';
import { useActiveJob } from '../../hooks/store/useActiveJob';
import { useAppStore } from '../../hooks/store/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { hasChanges } from '../../models/form/edgeDraft';
import type { AppStore } from '../../models/storage/openAppStore';
import { MethodChanges } from './MethodChanges';

/** The highest rate in use, so that accepting the suggestion never lowers an edge's rain. */
function suggestStormRate(store: AppStore): number {
  const { settings, edges } = store.data.getState();
  const draftRainInHr = store.draft.state.getState().form.choices.rainInHr;
  return Math.max(settings.defaultRainInHr, draftRainInHr, ...edges.map((edge) => edge.rainInHr));
}

export function SizingMethodScreen() {
  const store = useAppStore();
  const job = useActiveJob();
  const navigation = useAppNavigation();
  const attemptAction = useAttempt();
  const { runTask } = useExclusiveTask();
  const [method, setMethod] = useState(job.sizingMethod);
  const [rainInHr, setRainInHr] = useState(() => suggestStormRate(store));
  const [appliesToEdges, setAppliesToEdges] = useState(true);

  const isSwitching = method !== job.sizingMethod;
  const stormRainInHr = method === 'flowBased' ? rainInHr : undefined;
  const nextRainInHr = appliesToEdges ? stormRainInHr : undefined;
  const deferredRainInHr = useDeferredValue(nextRainInHr);

  async function switchMethod() {
    const change = { sizingMethod: method, stormRainInHr, appliesToEdges };
    if (!(await attemptAction(() => store.changeSizingMethod(change)))) return;
    // A form without changes follows the data by itself.
    if (nextRainInHr !== undefined && hasChanges(store.draft.state.getState())) {
      store.draft.updateChoices({ rainInHr: nextRainInHr });
    }
    navigation.goBack();
  }

  return (
    <StackScreen title="Sizing method" subtitle={job.name}>
      <View role="radiogroup" aria-label="Sizing method">
        <Card isDivided>
          {SIZING_METHODS.map((option) => (
            <CheckRow
              key={option}
              role="radio"
              label={SIZING_METHOD_LABELS[option]}
              detail={SIZING_METHOD_DESCRIPTIONS[option]}
              isChecked={option === method}
              onPress={() => setMethod(option)}
            />
          ))}
        </Card>
      </View>
      {isSwitching && method === 'flowBased' && (
        <Section title="Your local storm rate">
          <RainPicker rainInHr={rainInHr} onChange={setRainInHr} />
          <Card isDivided>
            <SwitchRow
              label="Use it for this job’s edges"
              isOn={appliesToEdges}
              onChange={setAppliesToEdges}
            />
          </Card>
        </Section>
      )}
      {isSwitching && (
        <>
          <MethodChanges nextMethod={method} nextRainInHr={deferredRainInHr} />
          <Button
            label={`Switch to ${SIZING_METHOD_LABELS[method].toLowerCase()}`}
            onPress={() => runTask(switchMethod)}
          />
        </>
      )}
      <Footnote>
        Neither method is a plumbing-code calculation. Confirm against local code and manufacturer
        tables.
      </Footnote>
    </StackScreen>
  );
}
