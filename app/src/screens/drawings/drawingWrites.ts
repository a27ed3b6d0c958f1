import { createId } from '@/services/ids';
import { findRecord, queueAction, saveRecord } from '@/services/recordService';
import type { DrawingContent, LoadTick } from '@soleboard/core/records/drawings/drawing';
import { createUniqueName, getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import { mergeLoadTicks } from '@soleboard/core/records/drawings/loadTicks';
import { deriveRevision } from '@soleboard/core/records/drawings/revisions';
import type { InputOf, RecordOf } from '@soleboard/core/records/registry';

type Drawing = RecordOf<'drawings'>;

/** Saves a new drawing under a name that none of `siblings` has, and resolves with its id. */
export async function createDrawing(
  values: DrawingContent & Partial<InputOf<'drawings'>>,
  siblings: readonly Drawing[],
): Promise<string> {
  const id = createId();
  await saveRecord('drawings', id, {
    ...values,
    name: createUniqueName(getDrawingTitle(values), siblings.map(getDrawingTitle)),
  });
  return id;
}

/** Shows the resulting revision at once, also offline. Does nothing if the drawing has been deleted. */
export async function updateDrawing(id: string, changes: Partial<DrawingContent>): Promise<void> {
  const drawing = findRecord('drawings', id);
  if (drawing) await saveRecord('drawings', id, changes, deriveRevision({ ...drawing, ...changes }, drawing.finals));
}

let lastTickWrite: Promise<unknown> = Promise.resolve();

/** Calls run one after another, so that each preview includes the tick made just before it. */
export function tickLoadLines(id: string, ticks: LoadTick[]): Promise<unknown> {
  const queueTicks = (): Promise<unknown> =>
    queueAction('drawings', id, {
      action: 'tick',
      label: 'Load list ticked',
      body: { ticks },
      preview: { loadTicks: mergeLoadTicks(findRecord('drawings', id)?.loadTicks ?? [], ticks) },
    });
  lastTickWrite = lastTickWrite.then(queueTicks, queueTicks);
  return lastTickWrite;
}
