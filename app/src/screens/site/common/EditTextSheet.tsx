import { TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useState, type ReactElement } from 'react';

interface EditTextSheetProps {
  title: string;
  label: string;
  initialText: string;
  onSave(text: string): Promise<unknown>;
  onClose(): void;
}

export function EditTextSheet({ title, label, initialText, onSave, onClose }: EditTextSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const saveText = async (): Promise<void> => {
    await onSave(text);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose} actions={[{ label: 'Save', onPress: saveText }]}>
      <TextField label={label} lineCount={2} value={text} onChange={setText} autoFocus />
    </Sheet>
  );
}
