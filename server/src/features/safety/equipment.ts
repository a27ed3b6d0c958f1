import * as fields from '@soleboard/core/records/fields';
import { equipmentItemDefinition } from '@soleboard/core/records/safety/equipmentItem';
import { DUPLICATE_SERIAL_MESSAGE, isDuplicateEquipment, isSameEquipment } from '@soleboard/core/safety/serialNumbers';
import { get, merge } from 'lodash-es';
import { createInvalidError, createRuleError } from '../../http/errors';
import type { Body, RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { buildRegisterSource } from './documents';

export const equipmentItemBehaviour: RecordBehaviour<'equipmentItems'> = {
  buildDocument: buildRegisterSource,

  async prepareWrite(transaction, { id, input, previous }) {
    if (isDuplicateEquipment(input, previous, await transaction.list('equipmentItems', { type: input.type }))) {
      throw createRuleError('duplicateSerialNumber', DUPLICATE_SERIAL_MESSAGE, {
        fields: { serialNumber: DUPLICATE_SERIAL_MESSAGE },
      });
    }
    if (!previous || previous.type === input.type) return;
    const history = await transaction.list('safetyDocs', { equipmentItemId: id });
    if (history.some((safetyDoc) => safetyDoc.signedAt)) {
      throw createInvalidError({ type: 'This item has signed checks, so its type cannot be changed.' });
    }
  },
};

/**
 * Points a sign request at the registered item, if the one it names was refused as a duplicate, or deleted and added
 * again. One item then has one history, so a failed check cannot sit on a copy while the original shows as in date.
 */
export async function redirectToRegisteredItem(transaction: RecordTransaction, body: Body): Promise<Body> {
  const itemId = fields.id.safeParse(body.equipmentItemId).data;
  if (!itemId || (await transaction.find('equipmentItems', itemId))) return body;
  const namedItem =
    (await transaction.find('equipmentItems', itemId, { isDeleted: true })) ??
    equipmentItemDefinition.input.safeParse(get(body, ['related', itemId])).data;
  if (!namedItem) return body;
  const items = await transaction.list('equipmentItems', { type: namedItem.type });
  const registeredItem = items.find((item) => isSameEquipment(item, namedItem));
  if (!registeredItem) return body;

  const redirected = { ...body, equipmentItemId: registeredItem.id };
  const isNamedInAnswers = get(body, 'data.item.id') === itemId;
  return isNamedInAnswers ? merge({}, redirected, { data: { item: { id: registeredItem.id } } }) : redirected;
}
