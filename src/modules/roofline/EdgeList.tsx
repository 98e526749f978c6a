import { useScrollToTop } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { ActionSheet } from '../../components/layout/ActionSheet';
import { List, type ListRef } from '../../components/layout/List';
import { Footnote, Stack } from '../../components/layout/Section';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useSizedEdges } from '../../hooks/store/useActiveJob';
import { useAppData } from '../../hooks/store/useAppStore';
import { useJobNotices } from '../../hooks/store/useJobNotices';
import type { Edge } from '../../models/edge';
import { calculateTotals, type SizedEdge } from '../../models/sizing/sizedEdges';
import { EdgeRow } from './EdgeRow';
import { TotalsPanel } from './TotalsPanel';
import { useAddedEdgeIds } from './useAddedEdgeIds';
import { useEdgeActions } from './useEdgeActions';

function ListHeader() {
  const sizedEdges = useSizedEdges();
  const notices = useJobNotices(sizedEdges);
  return (
    <Stack>
      <TotalsPanel {...calculateTotals(sizedEdges)} edgeCount={sizedEdges.length} />
      {notices.map((notice) => (
        <Banner key={notice.message} {...notice} />
      ))}
      <SectionHeader title="Edges" />
    </Stack>
  );
}

export function EdgeList() {
  const sizedEdges = useSizedEdges();
  const addedIds = useAddedEdgeIds(useAppData((data) => data.edges));
  const actions = useEdgeActions();
  const [menuEdge, setMenuEdge] = useState<Edge | null>(null);
  const listRef = useRef<ListRef<SizedEdge>>(null);
  useScrollToTop(listRef);

  const jobId = useAppData((data) => data.activeJobId);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [jobId]);

  return (
    <>
      <List
        ref={listRef}
        data={sizedEdges}
        keyExtractor={({ edge }) => edge.id}
        renderRow={(sizedEdge) => (
          <EdgeRow
            sizedEdge={sizedEdge}
            isAdded={addedIds.includes(sizedEdge.edge.id)}
            actions={actions}
            onOpenMenu={setMenuEdge}
          />
        )}
        header={<ListHeader />}
        footer={
          <Footnote>Swipe right to copy or left to delete, or touch and hold an edge.</Footnote>
        }
      />
      {menuEdge && (
        <ActionSheet
          title={menuEdge.name}
          actions={[
            { label: 'Open in Sizer', icon: Ruler, onPress: () => actions.openEdge(menuEdge) },
            { label: 'Copy', icon: Copy, onPress: () => actions.copyEdge(menuEdge) },
            {
              label: 'Delete',
              icon: Trash,
              isDestructive: true,
              onPress: () => actions.deleteEdge(menuEdge),
            },
          ]}
          onClose={() => setMenuEdge(null)}
        />
      )}
    </>
  );
}
