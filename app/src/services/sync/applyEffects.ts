import type { QueueItem } from '@/stores/queueStore';
import type { RecordTables } from '@/stores/recordStore';
import type { Collection } from '@soleboard/core/records/registry';

/** Returns `confirmed` with the effects of every unrefused item applied in order. Untouched maps keep their identity. */
export function applyEffects(confirmed: RecordTables, items: readonly QueueItem[]): RecordTables {
  const copies: Partial<Record<Collection, Map<string, object>>> = {};
  for (const item of items) {
    if (item.state === 'refused') continue;
    for (const { collection, id, patch, fallback } of item.effects) {
      const table = (copies[collection] ??= new Map<string, object>(confirmed[collection]));
      const record = table.get(id) ?? fallback;
      if (patch === null) table.delete(id);
      else if (record) table.set(id, { ...record, ...patch });
    }
  }
  return { ...confirmed, ...copies } as RecordTables;
}
