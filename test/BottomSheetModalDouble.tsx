import { Portal } from '@gorhom/portal';
import { useImperativeHandle } from 'react';

const { useBottomSheetModalInternal } = jest.requireActual('@gorhom/bottom-sheet');

/**
 * Renders where the real sheet does, but appears and disappears at once: the real one animates only
 * after a layout, which Jest does not have. The browser tests cover the real one.
 */
export function BottomSheetModalDouble({ ref, children }) {
  const { hostName } = useBottomSheetModalInternal();
  useImperativeHandle(ref, () => ({ present: () => undefined }));
  return <Portal hostName={hostName}>{children}</Portal>;
}
