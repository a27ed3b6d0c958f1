import { Columns, PanelColumns } from '@/components/common';
import { TextField } from '@/components/fields';
import type { DraftForm, FieldBinding } from '@/hooks/useDraftForm';
import { createId } from '@/services/ids';
import { sizes } from '@/theme';
import { hazardLibrary } from '@soleboard/core/safety/rams/hazards';
import { hazardSchema, type Hazard } from '@soleboard/core/safety/rams/schemas';
import { insertInOrder } from '@soleboard/core/safety/rams/suggestions';
import type { ReactElement } from 'react';
import { EntryListField } from './EntryListField';
import { HazardCard } from './RamsCards';
import { RiskMatrixField } from './RiskMatrixField';

const presets = hazardLibrary.map(({ entry }) => ({ entry, label: entry.title }));

function createBlankHazard(): Hazard {
  return {
    id: createId(),
    title: '',
    peopleAtRisk: 'Scaffolders',
    controls: '',
    before: { likelihood: 3, severity: 3 },
    after: { likelihood: 3, severity: 3 },
  };
}

function HazardFields({ form: { bindField } }: { form: DraftForm<Hazard> }): ReactElement {
  return (
    <>
      <Columns minWidth={sizes.minPanel}>
        <TextField label="Hazard" {...bindField('title')} />
        <TextField label="Who is at risk" {...bindField('peopleAtRisk')} />
      </Columns>
      <TextField label="Controls" hint="One on each line." lineCount={7} {...bindField('controls')} />
      <PanelColumns>
        <RiskMatrixField label="Before controls" {...bindField('before')} />
        <RiskMatrixField label="After controls" {...bindField('after')} />
      </PanelColumns>
    </>
  );
}

export function HazardsField(binding: FieldBinding<Hazard[]>): ReactElement {
  return (
    <EntryListField
      {...binding}
      noun="hazard"
      schema={hazardSchema}
      presets={presets}
      blankLabel="Write my own"
      createBlank={createBlankHazard}
      insertEntry={(hazards, hazard) => insertInOrder(hazardLibrary, hazards, hazard)}
      EntryCard={HazardCard}
      EntryFields={HazardFields}
    />
  );
}
