import type { RecordOf } from '@soleboard/core/records/registry';
import type { DrawingInput } from '@soleboard/core/scaffold/model';
import { useAsyncValue } from './useAsyncValue';

async function countFailedChecks(drawing: DrawingInput): Promise<number | undefined> {
  const result = (await import('@soleboard/core/scaffold/build')).buildScaffold(drawing);
  return result.ok ? result.model.summary.failCount : undefined;
}

/**
 * Runs the checks on the device, because the stored `checkResults` lag behind an edit that has not synced. The scaffold
 * engine is imported on demand, and the stored results stand in until it loads or if it cannot build the drawing.
 */
export function useFailedCheckCount(drawing: RecordOf<'drawings'> | undefined): number {
  const key = JSON.stringify([drawing?.type, drawing?.system, drawing?.params]);
  const { value } = useAsyncValue(key, async () => drawing && countFailedChecks(drawing));
  return value ?? drawing?.checkResults.filter(({ pass }) => !pass).length ?? 0;
}
