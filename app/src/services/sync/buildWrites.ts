/** Builds the queued request and the on-screen effects of each kind of write. */
import type { Effect, QueuedWrite, QueueItem } from '@/stores/queueStore';
import type { RecordTables } from '@/stores/recordStore';
import { isSigned } from '@soleboard/core/records/definition';
import { getFieldMessages } from '@soleboard/core/records/protocol';
import {
  getDefinition,
  getRecordPath,
  listDependents,
  omitHiddenFields,
  type Collection,
  type RecordOf,
} from '@soleboard/core/records/registry';
import { isEqual, pick, pickBy, upperFirst } from 'lodash-es';
import { UserError } from '../errors';

export interface WriteContext {
  user: RecordOf<'users'>;
  /** The records on screen. */
  visible: RecordTables;
  /** The records that the server is known to have. */
  confirmed: RecordTables;
  queueItems: readonly QueueItem[];
  now: string;
}

type Fields = Record<string, unknown>;

function findFields(tables: RecordTables, collection: Collection, id: string): Fields | undefined {
  return tables[collection].get(id);
}

/** Validates `values` merged over the record on screen, with the server's own schema. */
function parseInput({ user, visible }: WriteContext, collection: Collection, id: string, values: object): Fields {
  const result = getDefinition(collection).input.safeParse({ ...findFields(visible, collection, id), ...values });
  if (result.success) return omitHiddenFields(collection, user.role, result.data);
  const fields = getFieldMessages(result.error);
  throw new UserError(Object.values(fields)[0], fields);
}

/** The server-set fields that a new record shows until it has synced. */
function buildFallback({ user, now }: WriteContext, collection: Collection, id: string): object {
  return {
    ...getDefinition(collection).managed.parse({}),
    id,
    companyId: user.companyId,
    syncRevision: 0,
    createdAt: now,
    updatedAt: now,
    createdBy: user.id,
  };
}

function assertUnsigned(collection: Collection, record: object | undefined): void {
  if (record && isSigned(record)) {
    throw new UserError(`This ${getDefinition(collection).label} is signed, so it cannot be changed or deleted.`);
  }
}

/** An update sends only the changed fields. Returns null if nothing changed. */
export function buildSave(
  context: WriteContext,
  collection: Collection,
  id: string,
  values: object,
  preview: object = {},
): QueuedWrite | null {
  const { label } = getDefinition(collection);
  const existing = findFields(context.visible, collection, id);
  assertUnsigned(collection, existing);
  const input = parseInput(context, collection, id, values);
  const body = existing ? pickBy(input, (value, field) => !isEqual(value, existing[field])) : input;
  if (Object.keys(body).length === 0) return null;
  return {
    label: existing ? `${upperFirst(label)} changed` : `New ${label}`,
    method: 'PUT',
    path: getRecordPath(collection, id),
    body,
    effects: [
      {
        collection,
        id,
        patch: { ...body, ...preview, updatedAt: context.now },
        fallback: existing ? undefined : buildFallback(context, collection, id),
      },
    ],
  };
}

/** Rebuilds a record from the queue. One whose creation was refused is in neither of the context's tables. */
function findQueuedFields({ queueItems }: WriteContext, id: string): Fields | undefined {
  const effects = queueItems.flatMap((item) => item.effects).filter((effect) => effect.id === id);
  if (!effects.some((effect) => effect.fallback)) return undefined;
  return Object.assign({}, ...effects.map((effect) => effect.patch));
}

/** Collects the referenced records that the server has not confirmed, at any depth. */
function collectRelated(context: WriteContext, collection: Collection, input: Fields): Record<string, Fields> {
  const related: Record<string, Fields> = {};
  for (const [field, reference] of Object.entries(getDefinition(collection).references ?? {})) {
    const target = reference.collection as Collection;
    const id = String(input[field]);
    const record = findFields(context.visible, target, id) ?? findQueuedFields(context, id);
    if (!record || context.confirmed[target].has(id)) continue;
    related[id] = pick(record, Object.keys(getDefinition(target).input.shape));
    Object.assign(related, collectRelated(context, target, record));
  }
  return related;
}

/** The request carries the whole record, so it succeeds even if earlier writes to it were refused. */
export function buildSign(
  context: WriteContext,
  collection: Collection,
  id: string,
  values: object,
  preview: object = {},
): QueuedWrite {
  const input = parseInput(context, collection, id, values);
  const signedAt = findFields(context.visible, collection, id)?.signedAt ?? context.now;
  return {
    label: `Signed ${getDefinition(collection).label}`,
    method: 'POST',
    path: `${getRecordPath(collection, id)}/sign`,
    body: { ...values, ...input, signedAt: context.now, related: collectRelated(context, collection, input) },
    effects: [
      { collection, id, patch: { ...input, signedAt, ...preview }, fallback: buildFallback(context, collection, id) },
    ],
  };
}

/** A quote's `invoiceId` is not a declared reference. The server clears it when the invoice is deleted. */
function planQuoteRelease(tables: RecordTables, invoiceId: string): Effect[] {
  const quote = tables.quotes.get(tables.invoices.get(invoiceId)?.quoteId ?? '');
  return quote?.invoiceId === invoiceId ? [{ collection: 'quotes', id: quote.id, patch: { invoiceId: null } }] : [];
}

/** Returns the effects of deleting this record, or null if a signed or restricting dependent prevents it. */
export function planDeletion(tables: RecordTables, collection: Collection, id: string): Effect[] | null {
  const effects: Effect[] = [{ collection, id, patch: null }];
  if (collection === 'invoices') effects.push(...planQuoteRelease(tables, id));
  for (const dependent of listDependents(collection)) {
    const children: Iterable<Fields> = tables[dependent.collection].values();
    for (const child of children) {
      if (child[dependent.field] !== id) continue;
      const childId = String(child.id);
      if (dependent.onDelete === 'restrict' || isSigned(child)) return null;
      const childEffects = dependent.onDelete === 'cascade' ? planDeletion(tables, dependent.collection, childId) : [];
      if (!childEffects) return null;
      effects.push(...childEffects);
    }
  }
  return effects;
}

export function buildDelete(context: WriteContext, collection: Collection, id: string): QueuedWrite {
  const { label } = getDefinition(collection);
  assertUnsigned(collection, findFields(context.visible, collection, id));
  const effects = planDeletion(context.visible, collection, id);
  if (!effects) throw new UserError(`This ${label} cannot be deleted because other records depend on it.`);
  return { label: `${upperFirst(label)} deleted`, method: 'DELETE', path: getRecordPath(collection, id), effects };
}
