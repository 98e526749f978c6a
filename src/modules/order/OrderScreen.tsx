import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';

import { Button } from '../../components/controls/Button';
import { HouseDrawing } from '../../components/drawings/HouseDrawing';
import { EmptyState } from '../../components/feedback/EmptyState';
import { List, type ListRef } from '../../components/layout/List';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { useActiveJob } from '../../hooks/store/useActiveJob';
import { useAppData, useAppStore } from '../../hooks/store/useAppStore';
import { useEdgeEditor } from '../../hooks/store/useEdgeEditor';
import { useUndoableChange } from '../../hooks/store/useUndoableChange';
import type { OrderLine } from '../../models/materials/orderLines';
import { describeIncludedEdges, EdgeToggles } from './EdgeToggles';
import { OrderFooter } from './OrderFooter';
import { OrderLineRow } from './OrderLineRow';
import { OrderSummary } from './OrderSummary';
import { ShareBar } from './ShareBar';
import { useOrderLines } from './useOrderLines';

function OrderHeader({ hasLines }: { hasLines: boolean }) {
  const store = useAppStore();
  const job = useActiveJob();
  const runUndoableChange = useUndoableChange();
  const edgeSummary = useAppData(({ edges }) =>
    edges.length > 0 ? ` · ${describeIncludedEdges(edges)}` : '',
  );
  const hasTicks = useAppData((data) => data.ticks.length > 0);
  return (
    <ScreenHeader title="Order" subtitle={job.name + edgeSummary}>
      {hasLines && (
        <Button
          label="Reset ticks"
          variant="plain"
          isPinned
          isDisabled={!hasTicks}
          onPress={() => runUndoableChange(store.resetTicks, 'Ticks cleared')}
        />
      )}
    </ScreenHeader>
  );
}

function EmptyOrder() {
  const { addEdge } = useEdgeEditor();
  const hasEdges = useAppData((data) => data.edges.length > 0);
  const message = hasEdges
    ? 'Every edge is left out. Include one above, or add another.'
    : 'Everything the supply yard needs to know will be listed here.';
  return (
    <ScreenScrollView>
      {hasEdges && <EdgeToggles />}
      <EmptyState
        illustration={<HouseDrawing width={232} />}
        title="Save an edge to build a list"
        message={message}
      >
        <Button label="Add edge" icon={Plus} onPress={addEdge} />
      </EmptyState>
    </ScreenScrollView>
  );
}

function OrderList({ lines }: { lines: OrderLine[] }) {
  const [isSharingPrices, setIsSharingPrices] = useState(false);
  const listRef = useRef<ListRef<OrderLine>>(null);
  useScrollToTop(listRef);
  const hasPrices = lines.some((line) => line.unitPriceCents !== null);
  return (
    <>
      <List
        ref={listRef}
        data={lines}
        keyExtractor={(line) => line.itemKey}
        getGroupTitle={(line) => line.group}
        renderRow={(line) => <OrderLineRow {...line} />}
        header={<OrderSummary lines={lines} />}
        footer={
          <OrderFooter
            lines={lines}
            isSharingPrices={isSharingPrices}
            onSharingPricesChange={setIsSharingPrices}
          />
        }
      />
      <ShareBar lines={lines} includePrices={hasPrices && isSharingPrices} />
    </>
  );
}

export function OrderScreen() {
  const lines = useOrderLines();
  const jobId = useAppData((data) => data.activeJobId);
  return (
    <Screen>
      <OrderHeader hasLines={lines.length > 0} />
      {/* Keyed by job, so that asking to share one job's prices never shares another's. */}
      {lines.length > 0 ? <OrderList key={jobId} lines={lines} /> : <EmptyOrder />}
    </Screen>
  );
}
