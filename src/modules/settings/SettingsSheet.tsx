import Archive from 'lucide-react-native/icons/archive';
import Droplets from 'lucide-react-native/icons/droplets';
import House from 'lucide-react-native/icons/house';
import Trash from 'lucide-react-native/icons/trash';

import { LinkRow } from '../../components/controls/LinkRow';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Card } from '../../components/layout/Card';
import { Footnote, Section } from '../../components/layout/Section';
import { Sheet } from '../../components/layout/Sheet';
import { RainPicker } from '../../components/rain/RainPicker';
import { APP_NAME, SIZING_METHOD_LABELS } from '../../constants/labels';
import { useSizingMethod } from '../../hooks/store/useActiveJob';
import { useAppData, useAppStore } from '../../hooks/store/useAppStore';
import { useLoadSampleHouse } from '../../hooks/store/useLoadSampleHouse';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useServices } from '../../hooks/useServices';

const DELETE_REQUEST = {
  title: 'Delete all data?',
  message: 'Every job, edge, tick and price on this phone will be deleted. This can’t be undone.',
  confirmLabel: 'Delete everything',
  cancelLabel: 'Cancel',
};

function DefaultsSection() {
  const store = useAppStore();
  const attemptAction = useAttempt();
  const { defaultRainInHr, defaultSnowIce } = useAppData((data) => data.settings);
  return (
    <Section title="Default rain and snow">
      <RainPicker
        rainInHr={defaultRainInHr}
        onChange={(rainInHr) =>
          attemptAction(() => store.updateSettings({ defaultRainInHr: rainInHr }))
        }
      />
      <Card isDivided>
        <SwitchRow
          label="Snow and ice by default"
          isOn={defaultSnowIce}
          onChange={(isOn) => attemptAction(() => store.updateSettings({ defaultSnowIce: isOn }))}
        />
      </Card>
      <Footnote>
        A job’s first edge starts from these. Later edges follow the one you saved last.
      </Footnote>
    </Section>
  );
}

export function SettingsSheet({ onClose }: { onClose(): void }) {
  const store = useAppStore();
  const { files, appVersion } = useServices();
  const navigation = useAppNavigation();
  const sizingMethod = useSizingMethod();
  const attemptAction = useAttempt();
  const requestConfirmation = useConfirm();
  const loadSampleHouse = useLoadSampleHouse();

  function closeSheetAndRun(action: () => void) {
    onClose();
    action();
  }

  async function deleteAllData() {
    if (!(await requestConfirmation(DELETE_REQUEST))) return;
    await attemptAction(
      () => files.deleteTemporaryFiles().then(() => store.deleteAllData()),
      'Couldn’t delete — try again',
    );
  }

  return (
    <Sheet title="Settings" onClose={onClose}>
      <DefaultsSection />
      <Section title="This job">
        <Card isDivided>
          <LinkRow
            icon={Droplets}
            label="Sizing method"
            value={SIZING_METHOD_LABELS[sizingMethod]}
            onPress={() => closeSheetAndRun(() => navigation.navigate('SizingMethod'))}
          />
          <LinkRow
            icon={House}
            kind="action"
            label="Load sample house"
            onPress={() => closeSheetAndRun(loadSampleHouse)}
          />
        </Card>
      </Section>
      <Section title="Your data">
        <Card isDivided>
          <LinkRow
            icon={Archive}
            label="Backup and restore"
            onPress={() => closeSheetAndRun(() => navigation.navigate('Backup'))}
          />
          <LinkRow
            icon={Trash}
            kind="destructiveAction"
            label="Delete all data"
            onPress={deleteAllData}
          />
        </Card>
      </Section>
      <Footnote>{`${APP_NAME} ${appVersion}. No account, no ads, no tracking. Your data leaves this phone only when you share it.`}</Footnote>
    </Sheet>
  );
}
