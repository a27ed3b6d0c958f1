import { useOverlayStore } from '@/stores/overlayStore';
import type { ReactElement, ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { Toast } from './Toast';

/** Shows the toast and confirmation inside the innermost open sheet, because iOS cannot present sibling modals. */
export function OverlayHost({ sheetId }: { sheetId?: string }): ReactElement | null {
  const { toast, confirmation, sheetIds } = useOverlayStore();
  if (sheetIds[sheetIds.length - 1] !== sheetId) return null;
  return (
    <>
      {toast && <Toast key={toast.shownAt} {...toast} />}
      {confirmation && <ConfirmDialog {...confirmation} />}
    </>
  );
}

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <OverlayHost />
    </>
  );
}
