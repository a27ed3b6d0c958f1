import { last } from 'lodash-es';

const MAX_UNDO_COUNT = 100;
/** Edits to one field within this interval undo together, so typing `12.5` is one step. */
const MERGE_INTERVAL_MS = 1000;

export interface EditSource {
  /** Null for an edit that never merges with its neighbours. */
  fieldPath: string | null;
  timeMs: number;
}

/** The values before and after the current one. The nearest of each is last. */
export interface EditHistory<Value> {
  past: readonly Value[];
  future: readonly Value[];
  lastEdit: EditSource | null;
}

export const EMPTY_HISTORY: EditHistory<never> = { past: [], future: [], lastEdit: null };

/** Records that `replaced` is being replaced by an edit. */
export function recordEdit<Value>(history: EditHistory<Value>, replaced: Value, edit: EditSource): EditHistory<Value> {
  const { past, lastEdit } = history;
  const isContinuation =
    edit.fieldPath !== null &&
    edit.fieldPath === lastEdit?.fieldPath &&
    edit.timeMs - lastEdit.timeMs < MERGE_INTERVAL_MS;
  return { past: isContinuation ? past : [...past, replaced].slice(-MAX_UNDO_COUNT), future: [], lastEdit: edit };
}

/** Moves one step into `past` (undo) or `future` (redo). Returns null if there is no such step. */
export function stepHistory<Value>(
  history: EditHistory<Value>,
  current: Value,
  direction: 'past' | 'future',
): { history: EditHistory<Value>; value: Value } | null {
  const value = last(history[direction]);
  if (value === undefined) return null;
  const opposite = direction === 'past' ? 'future' : 'past';
  const moved = { [direction]: history[direction].slice(0, -1), [opposite]: [...history[opposite], current] };
  return { history: { ...history, ...moved, lastEdit: null }, value };
}
