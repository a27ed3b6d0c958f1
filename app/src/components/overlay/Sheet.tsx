import { useOverlayStore } from '@/stores/overlayStore';
import { useEffect, useId, type ReactElement } from 'react';
import { ModalPanel, type ModalPanelProps } from './ModalPanel';
import { OverlayHost } from './OverlayProvider';

/** A bottom sheet on a phone and a dialog on a wide screen. Render it only while it is open. */
export function Sheet(props: ModalPanelProps): ReactElement {
  const sheetId = useId();
  useEffect(() => {
    useOverlayStore.setState((state) => ({ sheetIds: [...state.sheetIds, sheetId] }));
    return () => useOverlayStore.setState((state) => ({ sheetIds: state.sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return <ModalPanel {...props} overlay={<OverlayHost sheetId={sheetId} />} />;
}
