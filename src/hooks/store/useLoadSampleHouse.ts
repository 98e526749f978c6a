import { useExclusiveTask } from '../useExclusiveTask';
import { useAppStore } from './useAppStore';
import { useUndoableChange } from './useUndoableChange';

export function useLoadSampleHouse() {
  const store = useAppStore();
  const runUndoableChange = useUndoableChange();
  const { runTask } = useExclusiveTask();
  return () => runTask(() => runUndoableChange(store.addSampleEdges, 'Added the sample house'));
}
