import { Sheet } from '@/components/frame';
import { useDraftForm, type DraftForm } from '@/hooks/useDraftForm';
import { askToConfirm } from '@/stores/overlayStore';
import { isEqual } from 'lodash-es';
import type { ComponentType, ReactElement } from 'react';
import type * as z from 'zod';

export interface EntryEditor<Entry extends object> {
  /** What one entry is called on screen, in lower case. */
  noun: string;
  schema: z.ZodType<Entry>;
  EntryFields: ComponentType<{ form: DraftForm<Entry> }>;
}

interface EntrySheetProps<Entry extends object> extends EntryEditor<Entry> {
  entry: Entry;
  onSave(entry: Entry): void;
  /** Absent for an entry that is not in the list yet. */
  onRemove?(): void;
  onClose(): void;
}

export function EntrySheet<Entry extends object>({
  noun,
  schema,
  EntryFields,
  entry,
  onSave,
  onRemove,
  onClose,
}: EntrySheetProps<Entry>): ReactElement {
  const form = useDraftForm<Entry>({ schema, initialValues: entry });

  const saveEntry = form.createSubmit((saved) => {
    onSave(saved);
    onClose();
  });
  const removeEntry = async (): Promise<void> => {
    if (
      !(await askToConfirm({
        title: `Remove this ${noun}?`,
        message: 'It will be taken out of this RAMS.',
        confirmLabel: `Remove ${noun}`,
        isDestructive: true,
      }))
    ) {
      return;
    }
    onRemove?.();
    onClose();
  };
  const closeSheet = async (): Promise<void> => {
    const canClose =
      isEqual(form.values, entry) ||
      (await askToConfirm({
        title: 'Discard your changes?',
        message: `This ${noun} has changes that are not saved.`,
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (canClose) onClose();
  };

  return (
    <Sheet
      title={`${onRemove ? 'Edit' : 'New'} ${noun}`}
      isLarge
      onClose={closeSheet}
      actions={[
        onRemove && { label: 'Remove', icon: 'trash-can-outline', onPress: removeEntry },
        { label: `Save ${noun}`, onPress: saveEntry },
      ]}
    >
      <EntryFields form={form} />
    </Sheet>
  );
}
