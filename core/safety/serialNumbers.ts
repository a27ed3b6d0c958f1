import type { RecordOf } from '../records/registry';
import { buildSearchText } from '../rules/search';

type Identity = Pick<RecordOf<'equipmentItems'>, 'type' | 'serialNumber'>;

export const DUPLICATE_SERIAL_MESSAGE = 'That serial number is already on the register.';

/** An item is identified by its type and serial number, ignoring case, spaces and punctuation. */
export function isSameEquipment(first: Identity, second: Identity): boolean {
  return first.type === second.type && buildSearchText([first.serialNumber]) === buildSearchText([second.serialNumber]);
}

/** An edit that keeps the identity of `previous` is allowed, even if the register already holds that identity twice. */
export function isDuplicateEquipment(input: Identity, previous: Identity | null, items: readonly Identity[]): boolean {
  if (previous && isSameEquipment(input, previous)) return false;
  return items.some((item) => isSameEquipment(input, item));
}
