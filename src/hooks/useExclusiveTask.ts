import { useRef, useState } from 'react';

/** Runs one task at a time and ignores requests meanwhile, so that a double tap acts once. */
export function useExclusiveTask() {
  const isRunningRef = useRef(false);
  const [runningTaskName, setRunningTaskName] = useState<string>();

  /** `taskName` becomes `runningTaskName`, for a control that shows it is busy. */
  async function runTask(task: () => Promise<unknown>, taskName?: string): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTaskName(taskName);
    await task().finally(() => {
      isRunningRef.current = false;
      setRunningTaskName(undefined);
    });
  }

  return { runningTaskName, runTask };
}
