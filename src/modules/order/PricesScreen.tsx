import { createRef, memo, useState, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { FieldError } from '../../components/controls/Field';
import { InputBox } from '../../components/controls/InputBox';
import { Card } from '../../components/layout/Card';
import { ControlRow } from '../../components/layout/Row';
import { Footnote, Section } from '../../components/layout/Section';
import { StackScreen } from '../../components/layout/StackScreen';
import { SPACING } from '../../constants/theme';
import { useAppStore } from '../../hooks/store/useAppStore';
import { useAttempt } from '../../hooks/useAttempt';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { parsePrice } from '../../models/form/parsePrice';
import { buildPriceFields, parsePriceTexts, type PriceField } from '../../models/form/priceForm';
import { groupLines } from '../../models/materials/orderLines';
import { getErrorMessage } from '../../models/parseNumber';
import { useOrderLines } from './useOrderLines';

interface LinkedField extends PriceField {
  inputRef: RefObject<TextInput | null>;
  nextInputRef?: RefObject<TextInput | null>;
}

function linkFields(fields: PriceField[]): LinkedField[] {
  const fieldsWithRefs = fields.map((field) => ({ ...field, inputRef: createRef<TextInput>() }));
  return fieldsWithRefs.map((field, index) => ({
    ...field,
    nextInputRef: fieldsWithRefs[index + 1]?.inputRef,
  }));
}

interface PriceRowProps extends LinkedField {
  onChange(priceKey: string, text: string): void;
}

/** Holds its own text, so that a keystroke renders one row however long the list is. */
function PriceRow({
  priceKey,
  group,
  name,
  priceUnit,
  initialText,
  inputRef,
  nextInputRef,
  onChange,
}: PriceRowProps) {
  const [text, setText] = useState(initialText);
  const error = getErrorMessage(parsePrice(text));
  return (
    <View>
      <ControlRow label={name} detail={`per ${priceUnit === 'pc' ? 'piece' : priceUnit}`} isStrong>
        <InputBox
          ref={inputRef}
          label={`Price of ${name}, ${group}`}
          isNumeric
          prefix="$"
          value={text}
          hasError={error !== undefined}
          onChangeText={(nextText) => {
            setText(nextText);
            onChange(priceKey, nextText);
          }}
          onNext={nextInputRef && (() => nextInputRef.current?.focus())}
          style={styles.input}
        />
      </ControlRow>
      {error && (
        <View style={styles.error}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const PriceGroups = memo(function PriceGroups({
  fields,
  onChange,
}: Pick<PriceRowProps, 'onChange'> & { fields: LinkedField[] }) {
  return groupLines(fields).map((group) => (
    <Section key={group.title} title={group.title}>
      <Card isDivided>
        {group.lines.map((field) => (
          <PriceRow key={field.priceKey} {...field} onChange={onChange} />
        ))}
      </Card>
    </Section>
  ));
});

export function PricesScreen() {
  const store = useAppStore();
  const attemptAction = useAttempt();
  const lines = useOrderLines();
  const [fields] = useState(() => linkFields(buildPriceFields(lines)));
  const [textByKey, setTextByKey] = useState<Record<string, string>>({});
  const centsByKey = parsePriceTexts(textByKey);
  const closeAfterSave = useDiscardGuard(
    fields.some(
      ({ priceKey, initialText }) => (textByKey[priceKey] ?? initialText) !== initialText,
    ),
  );

  async function savePrices() {
    if (centsByKey && (await attemptAction(() => store.setUnitPrices(centsByKey))))
      closeAfterSave();
  }

  return (
    <StackScreen
      title="Prices"
      subtitle={centsByKey ? 'Kept for all your jobs' : 'Fix the marked price'}
      action={{ label: 'Save', isDisabled: !centsByKey, onPress: savePrices }}
    >
      <PriceGroups
        fields={fields}
        onChange={(priceKey, text) => setTextByKey((current) => ({ ...current, [priceKey]: text }))}
      />
      <Footnote>Leave a price empty to go without it.</Footnote>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  input: { width: 136 },
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
