import { Button, Stack } from '@/components/common';
import { FieldFrame, PickerSheet, type Option } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { useState, type ComponentType, type ReactElement } from 'react';
import type { RamsCardProps } from './RamsCards';
import { EntrySheet, type EntryEditor } from './EntrySheet';

interface EntryListFieldProps<Entry extends { id: string }> extends FieldBinding<Entry[]>, EntryEditor<Entry> {
  /** Ready-made entries, offered before a blank one. Those already in `value` are left out. */
  presets: readonly (Omit<Option<string>, 'value'> & { entry: Entry })[];
  blankLabel: string;
  createBlank(): Entry;
  insertEntry(entries: Entry[], entry: Entry): Entry[];
  EntryCard: ComponentType<RamsCardProps<Entry>>;
}

/** An editable list of scaffolds, hazards or method stages. */
export function EntryListField<Entry extends { id: string }>({
  value,
  onChange,
  error,
  presets,
  blankLabel,
  createBlank,
  insertEntry,
  EntryCard,
  ...editor
}: EntryListFieldProps<Entry>): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const [editedEntry, setEditedEntry] = useState<Entry | null>(null);
  const isListed = ({ id }: Entry): boolean => value.some((entry) => entry.id === id);
  const unusedPresets = presets.filter(({ entry }) => !isListed(entry));
  const addLabel = `Add ${editor.noun}`;

  const startBlankEntry = (): void => setEditedEntry(createBlank());
  const saveEntry = (saved: Entry): void =>
    onChange(
      isListed(saved) ? value.map((entry) => (entry.id === saved.id ? saved : entry)) : insertEntry(value, saved),
    );

  return (
    <Stack>
      {value.map((entry, index) => (
        <EntryCard key={entry.id} entry={entry} index={index} onEdit={() => setEditedEntry(entry)} />
      ))}
      <FieldFrame label={addLabel} hidesLabel error={error}>
        <Button
          variant="secondary"
          icon="plus"
          label={addLabel}
          onPress={() => (unusedPresets.length > 0 ? setIsChoosing(true) : startBlankEntry())}
        />
      </FieldFrame>
      {isChoosing && (
        <PickerSheet
          title={addLabel}
          options={unusedPresets.map((preset, index) => ({ ...preset, value: index }))}
          onSelect={(index) => saveEntry(unusedPresets[index].entry)}
          onClose={() => setIsChoosing(false)}
          addAction={{ label: blankLabel, onPress: startBlankEntry }}
        />
      )}
      {editedEntry && (
        <EntrySheet
          {...editor}
          entry={editedEntry}
          onSave={saveEntry}
          onRemove={isListed(editedEntry) ? () => onChange(value.filter(({ id }) => id !== editedEntry.id)) : undefined}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Stack>
  );
}
