import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Tag from 'lucide-react-native/icons/tag';

import { LinkRow } from '../../components/controls/LinkRow';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Card } from '../../components/layout/Card';
import { ControlRow } from '../../components/layout/Row';
import { Footnote, Stack } from '../../components/layout/Section';
import { Text } from '../../components/Text';
import { DISCLAIMER } from '../../constants/labels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatPrice } from '../../models/format';
import {
  calculateOrderTotal,
  describeUnpricedLines,
  type OrderLine,
} from '../../models/materials/orderLines';

interface OrderFooterProps {
  lines: readonly OrderLine[];
  isSharingPrices: boolean;
  onSharingPricesChange(isSharingPrices: boolean): void;
}

/** The total, once any line has a price, and the ways to adjust the list. */
export function OrderFooter({ lines, isSharingPrices, onSharingPricesChange }: OrderFooterProps) {
  const navigation = useAppNavigation();
  const total = calculateOrderTotal(lines);
  const hasPrices = total.pricedCount > 0;
  return (
    <Stack>
      {hasPrices && (
        <Card isDivided>
          <ControlRow label="Total" detail={describeUnpricedLines(total)} isStrong>
            <Text variant="title" isTabular>
              {formatPrice(total.totalCents)}
            </Text>
          </ControlRow>
          <SwitchRow
            label="Include prices when sharing"
            isOn={isSharingPrices}
            onChange={onSharingPricesChange}
          />
        </Card>
      )}
      <Card isDivided>
        <LinkRow
          icon={Ruler}
          label="Stock lengths"
          onPress={() => navigation.navigate('StockLengths')}
        />
        <LinkRow
          icon={Tag}
          label={hasPrices ? 'Edit prices' : 'Add prices'}
          onPress={() => navigation.navigate('Prices')}
        />
        <LinkRow
          icon={Plus}
          label="Add your own line"
          onPress={() => navigation.navigate('CustomLine', {})}
        />
      </Card>
      <Footnote>{DISCLAIMER}</Footnote>
    </Stack>
  );
}
