/** Switches that browser tests set on `window.previewControls` to reach rare states. */
export interface PreviewControls {
  fontScale?: number;
  isReadFailing?: boolean;
  isReadStalled?: boolean;
  isWriteFailing?: boolean;
  /** Makes the Settings sheet throw while it renders. */
  isRenderFailing?: boolean;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

export function getPreviewControls(): PreviewControls {
  return window.previewControls ?? {};
}
