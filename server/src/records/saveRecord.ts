import { isSigned } from '@soleboard/core/records/definition';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import {
  getDefinition,
  omitHiddenFields,
  type Collection,
  type InputOf,
  type RecordOf,
} from '@soleboard/core/records/registry';
import { isOfficeRole } from '@soleboard/core/records/roles';
import { difference } from 'lodash-es';
import { ApiError, createLockedError, parseOrRefuse } from '../http/errors';
import { assertMediaVisible } from '../media/access';
import { listBehaviours, type Body, type Patch } from './behaviour';
import type { RecordTransaction } from './RecordTransaction';
import { assertReferencesVisible, type RecordAddress } from './references';
import { getVisibleRecord, type Viewer } from './visibility';

/** Returns the stored record, or null for a new id. Throws if it is hidden, signed or deleted. */
async function findWritableRecord<Name extends Collection>(
  transaction: RecordTransaction,
  viewer: Viewer,
  { collection, id, body }: RecordAddress<Name> & { body: Body },
): Promise<RecordOf<Name> | null> {
  const { label } = getDefinition(collection);
  const record = await transaction.find(collection, id);
  if (!record) {
    const deleted = await transaction.find(collection, id, { isDeleted: true });
    if (!deleted) return null;
    for (const behaviour of listBehaviours(transaction.services, collection)) {
      if (await behaviour.canRecreate?.(transaction, deleted, body)) return transaction.restore(collection, id, {});
    }
    throw new ApiError(409, 'deleted', `This ${label} has been deleted, so the change was not saved.`);
  }
  if (!isOfficeRole(viewer.user.role)) await getVisibleRecord(transaction, viewer, collection, id);
  if (isSigned(record)) throw createLockedError(label);
  return record;
}

/** Creates or updates a record for a user. Fields absent from `body` keep their stored values; managed fields in it are ignored. */
export async function saveRecord<Name extends Collection>(
  transaction: RecordTransaction,
  viewer: Viewer,
  request: RecordAddress<Name> & { body: Body; isSigning?: boolean },
): Promise<RecordOf<Name>> {
  const { collection, id, body, isSigning = false } = request;
  const previous = await findWritableRecord(transaction, viewer, request);
  const merged = { ...previous, ...omitHiddenFields(collection, viewer.user.role, body) };
  const input = parseOrRefuse(getDefinition(collection).input, merged) as InputOf<Name>;
  await assertReferencesVisible(transaction, viewer, collection, input, previous);
  await assertMediaVisible(transaction, viewer, difference(collectMediaKeys(input), collectMediaKeys(previous)));

  const values = { ...input } as Patch<Name>;
  for (const behaviour of listBehaviours(transaction.services, collection)) {
    Object.assign(values, await behaviour.prepareWrite?.(transaction, { id, input, previous, body, isSigning }));
  }
  const record = previous
    ? await transaction.update(collection, id, values)
    : await transaction.insert(collection, { ...values, id });
  // Rolls back a write that would leave the record outside a site role's scope.
  return isOfficeRole(viewer.user.role) ? record : getVisibleRecord(transaction, viewer, collection, id);
}
