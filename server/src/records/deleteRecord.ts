import { isSigned } from '@soleboard/core/records/definition';
import { getDefinition, listDependents, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { createLockedError, createRuleError } from '../http/errors';
import { listBehaviours } from './behaviour';
import type { RecordTransaction } from './RecordTransaction';

/** Returns the collection of the first signed or restricting dependent, at any depth, or null if there is none. */
async function findBlockingCollection(
  transaction: RecordTransaction,
  collection: Collection,
  id: string,
): Promise<Collection | null> {
  for (const dependent of listDependents(collection)) {
    for (const child of await transaction.list(dependent.collection, { [dependent.field]: id })) {
      const childId = child.id;
      if (dependent.onDelete === 'restrict' || isSigned(child)) return dependent.collection;
      const blocking =
        dependent.onDelete === 'cascade' && (await findBlockingCollection(transaction, dependent.collection, childId));
      if (blocking) return blocking;
    }
  }
  return null;
}

async function deleteWithDependents(
  transaction: RecordTransaction,
  collection: Collection,
  record: RecordOf<Collection>,
): Promise<void> {
  for (const behaviour of listBehaviours(transaction.services, collection)) {
    await behaviour.prepareDelete?.(transaction, record);
  }
  for (const dependent of listDependents(collection)) {
    for (const child of await transaction.list(dependent.collection, { [dependent.field]: record.id })) {
      if (dependent.onDelete === 'cascade') await deleteWithDependents(transaction, dependent.collection, child);
      else await transaction.update(dependent.collection, child.id, { [dependent.field]: null });
    }
  }
  await transaction.markDeleted(collection, record.id);
}

/** Deletes `record` with its unsigned dependents. Returns false if `handleBlockedDelete` ran instead. */
export async function deleteRecord(
  transaction: RecordTransaction,
  collection: Collection,
  record: RecordOf<Collection>,
): Promise<boolean> {
  const { label } = getDefinition(collection);
  const blockingCollection = await findBlockingCollection(transaction, collection, record.id);
  const isLocked: boolean = isSigned(record);
  if (isLocked) throw createLockedError(label);
  if (!blockingCollection) {
    await deleteWithDependents(transaction, collection, record);
    return true;
  }
  const behaviour = listBehaviours(transaction.services, collection).find((candidate) => candidate.handleBlockedDelete);
  if (!behaviour?.handleBlockedDelete) {
    throw createRuleError(
      'inUse',
      `This ${label} cannot be deleted because at least one ${getDefinition(blockingCollection).label} depends on it.`,
    );
  }
  await behaviour.handleBlockedDelete(transaction, record);
  return false;
}
