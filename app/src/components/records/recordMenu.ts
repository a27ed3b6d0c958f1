import { deleteRecord, voidRecord } from '@/services/recordService';
import { askForText, askToConfirm, showToast } from '@/stores/overlayStore';
import { getDefinition, type Collection } from '@soleboard/core/records/registry';
import { upperFirst } from 'lodash-es';
import type { MenuItem } from '../overlay/MenuSheet';

/** A menu item that asks, deletes the record and then calls `onDeleted`. */
export function buildDeleteItem(
  collection: Collection,
  id: string,
  onDeleted?: () => void,
  message: string = 'This cannot be undone.',
): MenuItem {
  const { label } = getDefinition(collection);
  const onPress = async (): Promise<void> => {
    if (
      !(await askToConfirm({ title: `Delete this ${label}?`, message, confirmLabel: 'Delete', isDestructive: true }))
    ) {
      return;
    }
    await deleteRecord(collection, id);
    onDeleted?.();
    showToast(`${upperFirst(label)} deleted`);
  };
  return { label: `Delete ${label}`, icon: 'trash-can-outline', isDestructive: true, onPress };
}

/** A menu item that asks for a reason and voids a signed record. Only office roles may void. */
export function buildVoidItem(
  collection: Collection,
  id: string,
  message: string = 'It is kept with its PDF and marked void. This cannot be undone.',
): MenuItem {
  const { label } = getDefinition(collection);
  const onPress = async (): Promise<void> => {
    const reason = await askForText({
      title: `Void this ${label}?`,
      message,
      inputLabel: 'Reason',
      confirmLabel: 'Void',
      isDestructive: true,
    });
    if (reason !== null) await voidRecord(collection, id, reason);
  };
  return { label: `Void ${label}`, icon: 'cancel', isDestructive: true, onPress };
}
