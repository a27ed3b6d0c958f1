import { Columns, Notice, Section, Stack } from '@/components/common';
import { ChoiceField, MultiChoiceField, SelectField, TextField } from '@/components/fields';
import type { DraftForm, FieldBinding } from '@/hooks/useDraftForm';
import { useRecordsWhere } from '@/hooks/useRecords';
import { createId } from '@/services/ids';
import { sizes } from '@/theme';
import { joinParts } from '@soleboard/core/rules/text';
import { createScaffoldFromDrawing, listDrawingDifferences } from '@soleboard/core/safety/rams/fromDrawing';
import {
  designBases,
  layherSystemGroups,
  LOAD_CLASSES,
  scaffoldSystems,
  scaffoldTypeGroups,
  TIE_METHODS,
} from '@soleboard/core/safety/rams/options';
import { scaffoldSchema, type RamsScaffold } from '@soleboard/core/safety/rams/schemas';
import { useMemo, type ReactElement } from 'react';
import { createOptions } from '../form/options';
import { EntryListField } from './EntryListField';
import { ScaffoldCard } from './RamsCards';

function TickGroups({
  title,
  groups,
  ...binding
}: FieldBinding<string[]> & { title: string; groups: Record<string, readonly string[]> }): ReactElement {
  return (
    <Section title={title}>
      <Stack>
        {Object.entries(groups).map(([label, ticks]) => (
          <MultiChoiceField key={label} label={label} options={createOptions(ticks)} {...binding} />
        ))}
      </Stack>
    </Section>
  );
}

function ScaffoldFields({ form: { values, bindField } }: { form: DraftForm<RamsScaffold> }): ReactElement {
  const changeSystem = (system: string): void => {
    bindField('system').onChange(system);
    if (system !== scaffoldSystems.layher) bindField('layherSystems').onChange([]);
  };
  return (
    <>
      <Columns minWidth={sizes.sidebar}>
        <TextField label="Name" placeholder="Front elevation" {...bindField('name')} />
        <ChoiceField
          label="System"
          options={createOptions(Object.values(scaffoldSystems))}
          value={values.system}
          onChange={changeSystem}
        />
      </Columns>
      {values.system === scaffoldSystems.layher && (
        <TickGroups title="Layher systems" groups={layherSystemGroups} {...bindField('layherSystems')} />
      )}
      <TickGroups title="Types" groups={scaffoldTypeGroups} {...bindField('types')} />
      <Section title="Design">
        <Stack>
          <MultiChoiceField label="Held stable by" options={createOptions(TIE_METHODS)} {...bindField('tieMethods')} />
          <ChoiceField
            label="Built to"
            options={createOptions(Object.values(designBases))}
            {...bindField('designBasis')}
          />
          <Columns minWidth={sizes.sidebar}>
            <TextField label="Design or sheet reference" {...bindField('designReference')} />
            <TextField label="Size" placeholder="12 m long, 3 lifts" {...bindField('size')} />
            <SelectField label="Load class" options={createOptions(LOAD_CLASSES)} {...bindField('loadClass')} />
          </Columns>
          <TextField label="Notes" lineCount={2} {...bindField('notes')} />
        </Stack>
      </Section>
    </>
  );
}

function DrawingNotice({ scaffold, drawn }: { scaffold?: RamsScaffold; drawn: RamsScaffold }): ReactElement | null {
  if (!scaffold) return null;
  const differences = listDrawingDifferences(scaffold, drawn);
  if (differences.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${scaffold.name} differs from its drawing`}
      message={`The drawing says: ${differences.join('; ')}. Edit this scaffold, or remove it and add it again.`}
    />
  );
}

export function ScaffoldsField({
  jobId,
  ...binding
}: FieldBinding<RamsScaffold[]> & { jobId: string | null }): ReactElement {
  const drawings = useRecordsWhere('drawings', 'jobId', jobId);
  const presets = useMemo(
    () =>
      drawings.map(createScaffoldFromDrawing).map((entry) => ({
        entry,
        label: entry.name,
        hint: joinParts(['From the drawing', entry.system, entry.size]),
      })),
    [drawings],
  );
  return (
    <Stack>
      {presets.map(({ entry }) => (
        <DrawingNotice key={entry.id} scaffold={binding.value.find(({ id }) => id === entry.id)} drawn={entry} />
      ))}
      <EntryListField
        {...binding}
        noun="scaffold"
        schema={scaffoldSchema}
        presets={presets}
        blankLabel="Add by hand"
        createBlank={() =>
          scaffoldSchema.parse({
            id: createId(),
            name: `Scaffold ${binding.value.length + 1}`,
            system: scaffoldSystems.tube,
          })
        }
        insertEntry={(scaffolds, scaffold) => [...scaffolds, scaffold]}
        EntryCard={ScaffoldCard}
        EntryFields={ScaffoldFields}
      />
    </Stack>
  );
}
