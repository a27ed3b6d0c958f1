import { getDefinition, type Collection } from '@soleboard/core/records/registry';
import { ApiError } from '../http/errors';
import { listBehaviours, type Body } from './behaviour';
import type { RecordTransaction } from './RecordTransaction';
import { buildVisibilityFilter, type Viewer } from './visibility';

export interface RecordAddress<Name extends Collection = Collection> {
  collection: Name;
  id: string;
}

/** Lists the records that `values` points at. */
export function listReferences(collection: Collection, values: object): (RecordAddress & { field: string })[] {
  return Object.entries(getDefinition(collection).references ?? {}).flatMap(([field, reference]) => {
    const id = (values as Body)[field];
    return typeof id === 'string' ? [{ field, collection: reference.collection as Collection, id }] : [];
  });
}

/** Throws 404 if a reference that differs from `previous` is missing, deleted or hidden from `viewer`. */
export async function assertReferencesVisible(
  transaction: RecordTransaction,
  viewer: Viewer,
  collection: Collection,
  input: object,
  previous: object | null,
): Promise<void> {
  for (const reference of listReferences(collection, input)) {
    if (previous && (previous as Body)[reference.field] === reference.id) continue;
    const where = buildVisibilityFilter(transaction.services, reference.collection, viewer);
    if (await transaction.find(reference.collection, reference.id, { where })) continue;
    const message = `That ${getDefinition(reference.collection).label} could not be found. It may have been deleted.`;
    throw new ApiError(404, 'notFound', message, { fields: { [reference.field]: message } });
  }
}

/** Restores the record and everything it points at, if deleted. */
export async function restoreIfDeleted(
  transaction: RecordTransaction,
  { collection, id }: RecordAddress,
): Promise<void> {
  const record = await transaction.find(collection, id, { isDeleted: true });
  if (!record) return;
  for (const reference of listReferences(collection, record)) await restoreIfDeleted(transaction, reference);
  const patches = listBehaviours(transaction.services, collection).map((behaviour) => behaviour.restoredFields);
  await transaction.restore(collection, id, Object.assign({}, ...patches));
}
