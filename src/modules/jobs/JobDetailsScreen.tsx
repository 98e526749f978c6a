import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { dequal } from 'dequal/lite';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '../../components/controls/TextField';
import { Card } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppStore } from '../../hooks/store/useAppStore';
import type { StackParams } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { buildJobForm, parseJobForm } from '../../models/form/jobForm';
import type { JobDetails } from '../../models/job';

export function JobDetailsScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackParams, 'JobDetails'>) {
  const store = useAppStore();
  const { createId } = useServices();
  const attemptAction = useAttempt();
  const isNew = route.params.jobId === undefined;
  const [jobId] = useState(() => route.params.jobId ?? createId());
  const [initialForm] = useState(() =>
    buildJobForm(store.data.getState().jobs.find(({ id }) => id === jobId)),
  );
  const [form, setForm] = useState(initialForm);
  const closeAfterSave = useDiscardGuard(!dequal(form, initialForm));
  const { errors, details } = parseJobForm(form);
  const addressRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);

  function updateForm(changes: Partial<JobDetails>) {
    setForm((current) => ({ ...current, ...changes }));
  }

  async function saveJob() {
    if (!details || !(await attemptAction(() => store.saveJob(jobId, details)))) return;
    closeAfterSave(isNew ? () => navigation.popTo('Tabs', { screen: 'Roofline' }) : undefined);
  }

  return (
    <StackScreen
      title={isNew ? 'New job' : 'Job details'}
      subtitle={form.name.trim() ? 'Printed on the job sheet' : 'To save, enter a name'}
      action={{ label: 'Save', isDisabled: !details, onPress: saveJob }}
    >
      <Card>
        <TextField
          label="Job name"
          autoFocus={isNew}
          autoCapitalize="words"
          value={form.name}
          error={errors.name}
          onChangeText={(name) => updateForm({ name })}
          onNext={() => addressRef.current?.focus()}
        />
        <TextField
          ref={addressRef}
          label="Address"
          placeholder="Optional"
          autoCapitalize="words"
          value={form.address}
          error={errors.address}
          onChangeText={(address) => updateForm({ address })}
          onNext={() => noteRef.current?.focus()}
        />
        <TextField
          ref={noteRef}
          label="Note"
          placeholder="Optional"
          multiline
          value={form.note}
          error={errors.note}
          onChangeText={(note) => updateForm({ note })}
        />
      </Card>
    </StackScreen>
  );
}
