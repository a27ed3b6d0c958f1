import { useQueueStore } from '@/stores/queueStore';
import type { ReactNode } from 'react';
import { LoadingState } from '../common';

/** Holds `children` back while the record store has only the current work. Everything but Home needs every record. */
export function HistoryGate({ children, isExempt = false }: { children: ReactNode; isExempt?: boolean }): ReactNode {
  const isWaiting = useQueueStore((state) => state.isHistoryLoading && !isExempt);
  return isWaiting ? <LoadingState /> : children;
}
