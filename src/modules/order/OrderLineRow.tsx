import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../components/controls/CheckMark';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { Figure } from '../../components/Figure';
import { rowStyles } from '../../components/layout/Row';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/theme';
import { useAppData, useAppStore } from '../../hooks/store/useAppStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useServices';
import { formatNumber, formatPrice } from '../../models/format';
import {
  calculateLineTotal,
  formatQuantity,
  type OrderLine,
} from '../../models/materials/orderLines';
import { getTickedQuantity, isTickCurrent } from '../../models/materials/ticks';

function EditButton({ lineId, name }: { lineId: string; name: string }) {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Pencil}
      label={`Edit ${name}`}
      onPress={() => navigation.navigate('CustomLine', { lineId })}
    />
  );
}

export const OrderLineRow = memo(function OrderLineRow(line: OrderLine) {
  const {
    itemKey,
    name,
    detail,
    description,
    quantity,
    unit,
    priceUnit,
    unitPriceCents,
    customLineId,
  } = line;
  const store = useAppStore();
  const { haptics } = useServices();
  const { isLargeText } = useLayout();
  const attemptAction = useAttempt();
  const tickedQuantity = useAppData((data) => getTickedQuantity(data.ticks, itemKey));
  const isTicked = isTickCurrent(tickedQuantity, quantity);
  const color = isTicked ? 'textSecondary' : 'textPrimary';
  const unitPrice =
    unitPriceCents === null ? undefined : `${formatPrice(unitPriceCents)} / ${priceUnit}`;
  const lineTotal =
    unitPriceCents === null ? undefined : formatPrice(calculateLineTotal(quantity, unitPriceCents));

  function toggleTick() {
    haptics.playTick();
    attemptAction(() => store.toggleTick(itemKey, quantity));
  }

  const amounts = (
    <View style={!isLargeText && styles.amounts}>
      <Figure measures={[{ value: formatNumber(quantity), unit }]} color={color} />
      {lineTotal && (
        <Text variant="captionStrong" color={color} isTabular>
          {lineTotal}
        </Text>
      )}
    </View>
  );

  return (
    <View style={styles.container}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={[description, formatQuantity(line), lineTotal].filter(Boolean).join(', ')}
        onPress={toggleTick}
        style={[rowStyles.row, styles.row, customLineId !== undefined && styles.editableRow]}
      >
        <CheckMark shape="checkbox" isChecked={isTicked} />
        <View style={styles.text}>
          <Text variant="bodyStrong" color={color} style={isTicked && styles.tickedName}>
            {name}
          </Text>
          {[detail, unitPrice].filter(Boolean).map((caption) => (
            <Text key={caption} variant="caption" color="textSecondary">
              {caption}
            </Text>
          ))}
          {tickedQuantity !== undefined && !isTicked && (
            <Text variant="captionStrong" color="accent">
              {`${formatNumber(quantity - tickedQuantity)} more than you ticked`}
            </Text>
          )}
          {isLargeText && amounts}
        </View>
        {!isLargeText && amounts}
      </Touchable>
      {customLineId !== undefined && <EditButton lineId={customLineId} name={name} />}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  editableRow: { paddingRight: SPACING.xs },
  text: { flex: 1 },
  amounts: { maxWidth: '45%', alignItems: 'flex-end' },
  tickedName: { textDecorationLine: 'line-through' },
});
