import { getDevice } from '@/device/current';
import { getErrorMessage, UserError } from '@/services/errors';
import { showToast } from '@/stores/overlayStore';
import { useRef, useState } from 'react';

/** A press handler. It may be async, and may throw a `UserError`. */
export type Action = () => unknown;

export function showError(error: unknown): void {
  if (!(error instanceof UserError)) getDevice().crashReporter.reportError(error);
  showToast(getErrorMessage(error), true);
}

/** Runs `action`, ignores presses while it is running, and shows any failure. */
export function useAction(action: Action | undefined): { run(): Promise<void>; isRunning: boolean } {
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  const run = async (): Promise<void> => {
    if (isLocked.current) return;
    isLocked.current = true;
    try {
      const result = action?.();
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      showError(error);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  };
  return { run, isRunning };
}
