import type { SyncEngine } from './SyncEngine';

let activeEngine: SyncEngine | null = null;

export function setActiveEngine(engine: SyncEngine | null): void {
  activeEngine = engine;
}

export function findEngine(): SyncEngine | null {
  return activeEngine;
}

/** Returns the signed-in account's engine. */
export function getEngine(): SyncEngine {
  if (!activeEngine) throw new Error('getEngine was called with no signed-in account');
  return activeEngine;
}
