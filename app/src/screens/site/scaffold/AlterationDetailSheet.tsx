import { AppText } from '@/components/common';
import { TextField } from '@/components/fields';
import { Sheet, type ScreenAction } from '@/components/frame';
import { buildVoidItem } from '@/components/records/recordMenu';
import { VoidNotice } from '@/components/records/VoidNotice';
import { useIsOffice } from '@/hooks/useAccount';
import { saveRecord } from '@/services/recordService';
import type { RecordOf } from '@soleboard/core/records/registry';
import { alterationLabels } from '@soleboard/core/site/tagWording';
import { useState, type ReactElement } from 'react';

const VOID_MESSAGE =
  'It stays in the history, marked void. This does not clear the tag: only an inspection does. It cannot be undone.';

interface AlterationDetailSheetProps {
  alteration: RecordOf<'alterations'>;
  onClose(): void;
}

/** Edits an alteration's note or voids it. Once it is void, shows who voided it, when and why. */
export function AlterationDetailSheet({ alteration, onClose }: AlterationDetailSheetProps): ReactElement {
  const { id, kind, note, voidedAt } = alteration;
  const isOffice = useIsOffice();
  const [editedNote, setEditedNote] = useState(note);
  const saveNote = async (): Promise<void> => {
    await saveRecord('alterations', id, { note: editedNote });
    onClose();
  };
  const actions: ScreenAction[] = [
    isOffice && { label: 'Void', onPress: buildVoidItem('alterations', id, VOID_MESSAGE).onPress },
    { label: 'Save', onPress: saveNote },
  ];

  return (
    <Sheet title={alterationLabels[kind]} onClose={onClose} actions={voidedAt ? [] : actions}>
      <VoidNotice record={alteration} />
      {voidedAt ? (
        note !== '' && <AppText>{note}</AppText>
      ) : (
        <TextField label="Details" lineCount={2} value={editedNote} onChange={setEditedNote} />
      )}
      {!voidedAt && !isOffice && <AppText variant="small">Entered by mistake? Ask the office to void it.</AppText>}
    </Sheet>
  );
}
