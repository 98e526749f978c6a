import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { dequal } from 'dequal/lite';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '../../components/controls/Button';
import { TextField } from '../../components/controls/TextField';
import { Card } from '../../components/layout/Card';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppStore } from '../../hooks/store/useAppStore';
import type { StackParams } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { useConfirm } from '../../hooks/useConfirm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import {
  buildCustomLineForm,
  DEFAULT_CUSTOM_UNIT,
  parseCustomLineForm,
  type CustomLineForm,
} from '../../models/form/customLineForm';

export function CustomLineScreen({ route }: NativeStackScreenProps<StackParams, 'CustomLine'>) {
  const store = useAppStore();
  const { createId } = useServices();
  const attemptAction = useAttempt();
  const requestConfirmation = useConfirm();
  const [lineId] = useState(() => route.params.lineId ?? createId());
  const [savedLine] = useState(() =>
    store.data.getState().customLines.find(({ id }) => id === lineId),
  );
  const [form, setForm] = useState(() => buildCustomLineForm(savedLine));
  const closeAfterSave = useDiscardGuard(!dequal(form, buildCustomLineForm(savedLine)));
  const { errors, values } = parseCustomLineForm(form);
  const quantityRef = useRef<TextInput>(null);
  const unitRef = useRef<TextInput>(null);
  const priceRef = useRef<TextInput>(null);

  function updateForm(changes: Partial<CustomLineForm>) {
    setForm((current) => ({ ...current, ...changes }));
  }

  async function saveLine() {
    if (values && (await attemptAction(() => store.saveCustomLine({ id: lineId, ...values }))))
      closeAfterSave();
  }

  async function deleteLine() {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${savedLine?.name}”?`,
      message: 'The line is removed from this job’s list.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed && (await attemptAction(() => store.deleteCustomLine(lineId))))
      closeAfterSave();
  }

  return (
    <StackScreen
      title="Your own line"
      subtitle={form.name.trim() ? 'Listed for this job only' : 'To save, enter a name'}
      action={{ label: 'Save', isDisabled: !values, onPress: saveLine }}
    >
      <Card>
        <TextField
          label="Name"
          placeholder="Labor, leaf guards, extensions…"
          autoFocus={!savedLine}
          value={form.name}
          error={errors.name}
          onChangeText={(name) => updateForm({ name })}
          onNext={() => quantityRef.current?.focus()}
        />
        <TextField
          ref={quantityRef}
          label="Quantity"
          isNumeric
          value={form.quantity}
          error={errors.quantity}
          onChangeText={(quantity) => updateForm({ quantity })}
          onNext={() => unitRef.current?.focus()}
        />
        <TextField
          ref={unitRef}
          label="Unit"
          placeholder={DEFAULT_CUSTOM_UNIT}
          hint="Such as hr, ft or box"
          autoCapitalize="none"
          value={form.unit}
          error={errors.unit}
          onChangeText={(unit) => updateForm({ unit })}
          onNext={() => priceRef.current?.focus()}
        />
        <TextField
          ref={priceRef}
          label="Unit price"
          hint="Optional"
          isNumeric
          prefix="$"
          value={form.price}
          error={errors.price}
          onChangeText={(price) => updateForm({ price })}
        />
      </Card>
      {savedLine && <Button label="Delete line" variant="danger" onPress={deleteLine} />}
    </StackScreen>
  );
}
