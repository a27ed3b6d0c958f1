import { TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { drawingContentSchema } from '@soleboard/core/records/drawings/drawing';
import { getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ReactElement } from 'react';
import { updateDrawing } from '../drawingWrites';

const nameSchema = drawingContentSchema.pick({ name: true });

export function RenameSheet({ drawing, onClose }: { drawing: RecordOf<'drawings'>; onClose(): void }): ReactElement {
  const form = useDraftForm({ schema: nameSchema, initialValues: { name: getDrawingTitle(drawing) } });
  const saveName = form.createSubmit(async (values) => {
    await updateDrawing(drawing.id, values);
    onClose();
  });
  const hint = drawing.pdfKey ? 'The name is on the sheet, so changing it starts the next revision.' : undefined;
  return (
    <Sheet title="Rename drawing" onClose={onClose} actions={[{ label: 'Save', onPress: saveName }]}>
      <TextField label="Name" hint={hint} autoFocus selectTextOnFocus {...form.bindField('name')} />
    </Sheet>
  );
}
