import { createContext, useEffect } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** Adds 1 or −1 to the number of open sheets. */
export const SheetCountContext = createContext<((change: 1 | -1) => void) | null>(null);

/** Hides the screens behind a sheet from screen readers while the caller is mounted. */
export function useSheetPresence(): void {
  const changeSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
}
