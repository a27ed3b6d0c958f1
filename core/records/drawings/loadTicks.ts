import { uniqBy } from 'lodash-es';
import type { LoadTick } from './drawing';

/** Applies `changes` line by line, so two people can load from one list at the same time. */
export function mergeLoadTicks(ticks: readonly LoadTick[], changes: readonly LoadTick[]): LoadTick[] {
  return uniqBy([...changes, ...ticks], 'key').filter((tick) => tick.qty > 0);
}

export function getLoadedQuantity(ticks: readonly LoadTick[], lineKey: string): number {
  return ticks.find((tick) => tick.key === lineKey)?.qty ?? 0;
}

export function isLineLoaded(ticks: readonly LoadTick[], line: { key: string; qty: number }): boolean {
  return getLoadedQuantity(ticks, line.key) >= line.qty;
}
