import { AppText } from '@/components/common';
import { ChoiceField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useDraftForm } from '@/hooks/useDraftForm';
import type { ScaffoldRow } from '@/hooks/useScaffoldRows';
import { alterationDefinition, type AlterationKind } from '@soleboard/core/records/site/alteration';
import { alterationLabels } from '@soleboard/core/site/tagWording';
import type { ReactElement } from 'react';
import { recordAlteration } from './scaffoldActions';

const schema = alterationDefinition.input.pick({ kind: true, note: true });
const kindOptions = (['alteration', 'weather', 'incident'] as const).map((value) => ({
  value,
  label: alterationLabels[value],
}));

export function AlterationSheet({ row, onClose }: { row: ScaffoldRow; onClose(): void }): ReactElement {
  const form = useDraftForm({
    schema,
    initialValues: { kind: 'alteration', note: '' },
    draftKey: `alteration/${row.scaffold.id}`,
  });
  const saveAlteration = form.createSubmit(async ({ kind, note }) => {
    await recordAlteration(row, kind, note);
    onClose();
  });
  return (
    <Sheet
      title="Record an alteration"
      onClose={onClose}
      actions={[{ label: 'Make an inspection due', onPress: saveAlteration }]}
    >
      <ChoiceField<AlterationKind> label="What happened?" options={kindOptions} {...form.bindField('kind')} />
      <TextField label="Details" lineCount={3} placeholder="Third lift added" {...form.bindField('note')} />
      <AppText variant="small">The tag tells people to keep off until the scaffold has been inspected.</AppText>
    </Sheet>
  );
}
