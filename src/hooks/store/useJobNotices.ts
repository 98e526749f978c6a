import { GUTTER_LABELS } from '../../constants/labels';
import { countMixedSamples } from '../../models/edge';
import { formatCount } from '../../models/format';
import { findCornerProblems } from '../../models/sizing/cornerProblems';
import type { SizedEdge } from '../../models/sizing/sizedEdges';
import { useAppData, useAppStore } from './useAppStore';
import { useUndoableChange } from './useUndoableChange';

export interface JobNotice {
  tone: 'info' | 'warning';
  message: string;
  action?: { label: string; onPress(): void };
}

/** Samples mixed with the user's own edges, and corners of `sizedEdges` that do not match up. */
export function useJobNotices(sizedEdges: readonly SizedEdge[]): JobNotice[] {
  const store = useAppStore();
  const runUndoableChange = useUndoableChange();
  const sampleCount = useAppData((data) => countMixedSamples(data.edges));
  const samples = formatCount(sampleCount, 'sample edge');

  const sampleNotice: JobNotice = {
    tone: 'info',
    message: `This job still has ${samples}.`,
    action: {
      label: 'Remove samples',
      onPress: () => runUndoableChange(store.removeSampleEdges, `Removed ${samples}`),
    },
  };
  const cornerNotices = findCornerProblems(sizedEdges).map(({ message, sizeFix }): JobNotice => {
    if (!sizeFix) return { tone: 'warning', message };
    const size = GUTTER_LABELS[sizeFix.gutter];
    const changedMessage = `Changed ${formatCount(sizeFix.edgeIds.length, 'edge')} to ${size}`;
    const onPress = () =>
      runUndoableChange(() => store.applyGutterSizeFix(sizeFix), changedMessage);
    return { tone: 'warning', message, action: { label: `Make them all ${size}`, onPress } };
  });

  return sampleCount > 0 ? [sampleNotice, ...cornerNotices] : cornerNotices;
}
