import { TextField } from '@/components/fields';
import type { DraftForm, FieldBinding } from '@/hooks/useDraftForm';
import { createId } from '@/services/ids';
import { methodLibrary } from '@soleboard/core/safety/rams/method';
import { methodSectionSchema, type MethodSection } from '@soleboard/core/safety/rams/schemas';
import { insertMethodSection } from '@soleboard/core/safety/rams/suggestions';
import type { ReactElement } from 'react';
import { EntryListField } from './EntryListField';
import { MethodCard } from './RamsCards';

const presets = methodLibrary.map(({ entry }) => ({ entry, label: entry.title }));

function MethodFields({ form: { bindField } }: { form: DraftForm<MethodSection> }): ReactElement {
  return (
    <>
      <TextField label="Heading" {...bindField('title')} />
      <TextField label="Steps" hint="One on each line. The PDF numbers them." lineCount={12} {...bindField('steps')} />
    </>
  );
}

export function MethodField(binding: FieldBinding<MethodSection[]>): ReactElement {
  return (
    <EntryListField
      {...binding}
      noun="stage"
      schema={methodSectionSchema}
      presets={presets}
      blankLabel="Write my own"
      createBlank={() => ({ id: createId(), title: '', steps: '' })}
      insertEntry={insertMethodSection}
      EntryCard={MethodCard}
      EntryFields={MethodFields}
    />
  );
}
