import { create } from 'zustand';

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Adds a required text field with this label. */
  inputLabel?: string;
}

interface OverlayState {
  toast: { id: number; message: string; isError: boolean } | null;
  /** `resolve` receives the typed text, or null if cancelled. */
  confirmation: (ConfirmRequest & { resolve(answer: string | null): void }) | null;
  /** Ids of the open sheets, innermost last. */
  sheetIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, confirmation: null, sheetIds: [] }));

export function showToast(message: string, isError: boolean = false): void {
  useOverlayStore.setState({ toast: { id: Date.now(), message, isError } });
}

/** Resolves with the typed text, or null if the user cancels. */
export function askForText(request: ConfirmRequest): Promise<string | null> {
  useOverlayStore.getState().confirmation?.resolve(null);
  return new Promise((resolvePromise) => {
    const resolve = (answer: string | null): void => {
      useOverlayStore.setState({ confirmation: null });
      resolvePromise(answer);
    };
    useOverlayStore.setState({ confirmation: { ...request, resolve } });
  });
}

export async function askToConfirm(request: Omit<ConfirmRequest, 'inputLabel'>): Promise<boolean> {
  return (await askForText(request)) !== null;
}
