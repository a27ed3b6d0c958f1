import { AppText, Button, Grid, GridCell, Inline, LinkButton, Stack } from '@/components/common';
import { FieldFrame, SelectField } from '@/components/fields';
import { RANGES } from '@soleboard/core/scaffold/options';
import type { ScaffoldParams } from '@soleboard/core/scaffold/params';
import { last } from 'lodash-es';
import type { ReactElement } from 'react';
import type { CustomFieldProps } from './paramForm';
import { OptionalRangeField, RangeStepper } from './RangeFields';

const INITIAL_LEVEL_CHANGE = 300;

interface EntryListProps<Entry> extends CustomFieldProps {
  noun: string;
  addLabel: string;
  /** Null if no more can be added. */
  nextEntry: Entry | null;
  renderFields(entryPath: string): [ReactElement, ReactElement];
}

/** Edits a list parameter whose entries have two fields each. */
function EntryList<Entry>({
  form,
  path,
  noun,
  addLabel,
  nextEntry,
  renderFields,
}: EntryListProps<Entry>): ReactElement {
  const { value: entries, error, onChange } = form.bindParam<Entry[]>(path);
  return (
    <FieldFrame label={noun} hidesLabel error={error}>
      <Stack>
        {entries.map((entry, index) => (
          <Stack key={index} gap="xs">
            <Inline isSpread>
              <AppText variant="strong">{`${noun} ${index + 1}`}</AppText>
              <LinkButton
                label="Remove"
                accessibilityLabel={`Remove ${noun.toLowerCase()} ${index + 1}`}
                onPress={() => onChange(entries.filter((other) => other !== entry))}
              />
            </Inline>
            <Grid>
              {renderFields(`${path}.${index}`).map((field, column) => (
                <GridCell key={column} columnCount={2}>
                  {field}
                </GridCell>
              ))}
            </Grid>
          </Stack>
        ))}
        {nextEntry !== null && (
          <Button label={addLabel} icon="plus" variant="secondary" onPress={() => onChange([...entries, nextEntry])} />
        )}
      </Stack>
    </FieldFrame>
  );
}

export function GroundStepsField({ form, path }: CustomFieldProps): ReactElement {
  const steps = form.bindParam<ScaffoldParams['groundSteps']>(path).value;
  const face = form.model.layout.faces[form.elevationIndex];
  const midpoint = ((last(steps)?.distance ?? 0) + (face?.wall?.length ?? face?.length ?? 0)) / 2;
  return (
    <EntryList
      form={form}
      path={path}
      noun="Step"
      addLabel="Add a step in the ground"
      nextEntry={{ distance: Math.round(midpoint / 100) * 100, drop: INITIAL_LEVEL_CHANGE }}
      renderFields={(entryPath) => [
        <RangeStepper
          label="From the left"
          range={RANGES.groundStepDistance}
          {...form.bindParam<number>(`${entryPath}.distance`)}
        />,
        <RangeStepper
          label="Drops by"
          range={RANGES.groundStepDrop}
          {...form.bindParam<number>(`${entryPath}.drop`)}
        />,
      ]}
    />
  );
}

export function LegLevelsField({ form, path }: CustomFieldProps): ReactElement {
  const labels = form.model.layout.legs.map((leg) => leg.label);
  const freeLabels = labels.filter((label) => !form.params.legLevels.some(({ leg }) => leg === label));
  const renderLegSelect = (legPath: string): ReactElement => {
    const binding = form.bindParam<string>(legPath);
    const options = [binding.value, ...freeLabels].map((label) => ({ value: label, label }));
    return <SelectField label="Leg on the plan" options={options} {...binding} />;
  };
  return (
    <EntryList
      form={form}
      path={path}
      noun="Leg level"
      addLabel="Stand a leg at its own level"
      nextEntry={freeLabels.length > 0 ? { leg: freeLabels[0], level: INITIAL_LEVEL_CHANGE } : null}
      renderFields={(entryPath) => [
        renderLegSelect(`${entryPath}.leg`),
        <RangeStepper
          label="Above the floor"
          range={RANGES.legLevel}
          {...form.bindParam<number>(`${entryPath}.level`)}
        />,
      ]}
    />
  );
}

export function PlantLegCapacityField({ form, path }: CustomFieldProps): ReactElement {
  return (
    <OptionalRangeField label="It can take, per leg" range={RANGES.force} {...form.bindParam<number | null>(path)} />
  );
}
