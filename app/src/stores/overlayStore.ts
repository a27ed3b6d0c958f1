import { create } from 'zustand';

const DISMISSAL_DELAY_MS = 50;

export interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Adds a required text field with this label. */
  inputLabel?: string;
}

export interface ToastContent {
  message: string;
  isError: boolean;
  /** In epoch milliseconds. */
  shownAt: number;
}

interface OverlayState {
  toast: ToastContent | null;
  /** `resolve` receives the typed text, or null if cancelled. */
  confirmation: (ConfirmRequest & { resolve(answer: string | null): void }) | null;
  /** Ids of the open sheets, innermost last. */
  sheetIds: string[];
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, confirmation: null, sheetIds: [] }));

export function showToast(message: string, isError: boolean = false): void {
  useOverlayStore.setState({ toast: { message, isError, shownAt: Date.now() } });
}

/**
 * Resolves once a modal that was just closed has gone. Until then, iOS drops a picker or share sheet that is presented,
 * and closing the sheet underneath leaves an empty modal that blocks every touch.
 */
export function waitForDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
}

/** Resolves with the typed text, or null if the user cancels. */
export async function askForText(request: ConfirmRequest): Promise<string | null> {
  useOverlayStore.getState().confirmation?.resolve(null);
  const answer = await new Promise<string | null>((resolvePromise) => {
    const resolve = (text: string | null): void => {
      useOverlayStore.setState({ confirmation: null });
      resolvePromise(text);
    };
    useOverlayStore.setState({ confirmation: { ...request, resolve } });
  });
  if (useOverlayStore.getState().sheetIds.length > 0) await waitForDismissal();
  return answer;
}

export async function askToConfirm(request: Omit<ConfirmRequest, 'inputLabel'>): Promise<boolean> {
  return (await askForText(request)) !== null;
}
