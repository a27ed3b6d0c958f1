import { Columns } from '@/components/common';
import { DraftNotice, NumberField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import { saveRecord } from '@/services/recordService';
import type { RecordOf } from '@soleboard/core/records/registry';
import { extraLineSchema, type ExtraLine } from '@soleboard/core/scaffold/extraLine';
import type { ReactElement } from 'react';

const EMPTY_LINE: ExtraLine = { code: '', name: '', qty: 1, unitWeightKg: 0 };

interface ExtraLineSheetProps {
  drawing: RecordOf<'drawings'>;
  /** An index in `drawing.extraLines`, or its length to add a line. */
  lineIndex: number;
  onClose(): void;
}

export function ExtraLineSheet({ drawing: { id, extraLines }, lineIndex, onClose }: ExtraLineSheetProps): ReactElement {
  const isNew = lineIndex >= extraLines.length;
  const form = useDraftForm({
    schema: extraLineSchema,
    initialValues: extraLines[lineIndex] ?? EMPTY_LINE,
    draftKey: isNew ? `drawingExtraLine/${id}` : undefined,
  });
  const replaceLine = async (replacements: ExtraLine[]): Promise<void> => {
    await saveRecord('drawings', id, {
      extraLines: [...extraLines.slice(0, lineIndex), ...replacements, ...extraLines.slice(lineIndex + 1)],
    });
    onClose();
  };

  return (
    <Sheet
      title={isNew ? 'Add a line' : 'Edit line'}
      onClose={onClose}
      actions={[
        !isNew && { label: 'Remove', onPress: () => replaceLine([]) },
        { label: 'Save line', onPress: form.createSubmit((line) => replaceLine([line])) },
      ]}
    >
      <DraftNotice form={form} />
      <TextField label="What to load" placeholder="Gin wheel and rope" autoFocus={isNew} {...form.bindField('name')} />
      <Columns>
        <NumberField label="Quantity" {...form.bindField('qty')} />
        <NumberField label="Weight of one" suffix="kg" {...form.bindField('unitWeightKg')} />
      </Columns>
      <TextField label="Stock code" kind="code" placeholder="Optional" {...form.bindField('code')} />
    </Sheet>
  );
}
