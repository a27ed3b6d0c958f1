import { useOverlayStore } from '@/stores/overlayStore';
import { useId, useLayoutEffect, type ReactElement } from 'react';
import { ModalPanel, type ModalPanelProps } from './ModalPanel';
import { OverlayHost } from './OverlayProvider';

/** A bottom sheet on a phone and a dialog on a wide screen. Render it only while it is open. */
export function Sheet(props: ModalPanelProps): ReactElement {
  const sheetId = useId();
  // Unlike a passive effect, this is cleaned up when `freezeOnBlur` hides the screen, so toasts move out of the sheet.
  useLayoutEffect(() => {
    useOverlayStore.setState((state) => ({ sheetIds: [...state.sheetIds, sheetId] }));
    return () => useOverlayStore.setState((state) => ({ sheetIds: state.sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return <ModalPanel {...props} overlay={<OverlayHost sheetId={sheetId} />} />;
}
