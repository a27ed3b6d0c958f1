import { Grid, GridCell, Stack } from '@/components/common';
import { SelectField, SwitchField, TextField } from '@/components/fields';
import { describeOverrun, formatMetres } from '@soleboard/core/scaffold/format';
import { RANGES } from '@soleboard/core/scaffold/options';
import { last, range, sum } from 'lodash-es';
import type { ReactElement } from 'react';
import { layherBayOptions } from './layherOptions';
import type { CustomFieldProps, ParamForm } from './paramForm';
import { RangeStepper } from './RangeFields';

/** On every type but an independent, the front is face 0 and the side is face 1. */
const SIDE_FACE_INDEX = 1;
const SET_BY_BAYS_HINT = 'Set by its bays';

function DerivedLength({ label, hint, length }: { label: string; hint: string; length: number }): ReactElement {
  return <TextField label={label} hint={hint} value={formatMetres(length)} onChange={() => undefined} readOnly />;
}

/** Tube is cut to fit, so only a system's fixed bays over- or under-run. */
function describeFit({ system, model }: ParamForm, faceIndex: number): string | undefined {
  const face = model.layout.faces[faceIndex];
  return face && system === 'layher' ? `Bays: ${describeOverrun(face.overrun)}` : undefined;
}

function BayLengthField({ form, path, label }: CustomFieldProps & { label: string }): ReactElement {
  const binding = form.bindParam<number>(path);
  if (form.system === 'layher') return <SelectField label={label} options={layherBayOptions} {...binding} />;
  return <RangeStepper label={label} range={RANGES.bayLength} {...binding} />;
}

export function WallLengthField({ form, path }: CustomFieldProps): ReactElement {
  const { params, model, elevationIndex } = form;
  const elevation = params.elevations[elevationIndex];
  const length = model.layout.faces[elevationIndex]?.wall?.length ?? elevation.length;
  const closesLoop = params.allRound && elevationIndex >= params.elevations.length - 2;
  if (closesLoop) return <DerivedLength label="Wall length" hint="Set by the other walls" length={length} />;
  if (elevation.bayLengths.length > 0 && form.system === 'tube') {
    return <DerivedLength label="Wall length" hint={SET_BY_BAYS_HINT} length={length} />;
  }
  return (
    <RangeStepper
      label="Wall length"
      hint={describeFit(form, elevationIndex)}
      range={RANGES.elevationLength}
      {...form.bindParam<number>(path)}
    />
  );
}

export function GridLengthField({ form, path }: CustomFieldProps): ReactElement {
  const { bayLengths } = form.params;
  if (bayLengths.length > 0) return <DerivedLength label="Length" hint={SET_BY_BAYS_HINT} length={sum(bayLengths)} />;
  return (
    <RangeStepper label="Length" hint={describeFit(form, 0)} range={RANGES.length} {...form.bindParam<number>(path)} />
  );
}

export function GridWidthField({ form, path }: CustomFieldProps): ReactElement {
  const { bayWidths } = form.params;
  if (bayWidths.length > 0) return <DerivedLength label="Width" hint={SET_BY_BAYS_HINT} length={sum(bayWidths)} />;
  return (
    <RangeStepper
      label="Width"
      hint={describeFit(form, SIDE_FACE_INDEX)}
      range={RANGES.width}
      {...form.bindParam<number>(path)}
    />
  );
}

function BayList({
  form,
  path,
  noun,
  faceIndex,
}: CustomFieldProps & { noun: string; faceIndex: number }): ReactElement {
  const { value: lengths, error, onChange } = form.bindParam<number[]>(path);
  const drawnLengths = form.model.layout.faces[faceIndex]?.bayLengths ?? [form.params.bayLength];
  const changeCount = (count: number): void => onChange(range(count).map((index) => lengths[index] ?? last(lengths)));
  return (
    <Stack gap="sm">
      <SwitchField
        label={`Set each ${noun.toLowerCase()}`}
        hint={form.type === 'independent' ? describeFit(form, faceIndex) : undefined}
        error={error}
        value={lengths.length > 0}
        onChange={(isOn) => onChange(isOn ? drawnLengths : [])}
      />
      {lengths.length > 0 && (
        <Grid>
          <GridCell columnCount={1}>
            <RangeStepper label={`${noun}s`} range={RANGES.ladderBay} value={lengths.length} onChange={changeCount} />
          </GridCell>
          {lengths.map((_length, index) => (
            <GridCell key={index} columnCount={2}>
              <BayLengthField form={form} path={`${path}.${index}`} label={`${noun} ${index + 1}`} />
            </GridCell>
          ))}
        </Grid>
      )}
    </Stack>
  );
}

export function BayLengthsField(props: CustomFieldProps): ReactElement {
  return <BayList {...props} noun="Bay" faceIndex={props.form.elevationIndex} />;
}

export function BayWidthsField(props: CustomFieldProps): ReactElement {
  return <BayList {...props} noun="Side bay" faceIndex={SIDE_FACE_INDEX} />;
}

export function LadderBayField({ form, path }: CustomFieldProps): ReactElement {
  const binding = form.bindParam<number | null>(path);
  const bayLengths = form.model.layout.faces[form.elevationIndex]?.bayLengths ?? [];
  const bayCount = Math.max(bayLengths.length, binding.value ?? 0);
  const options = [
    { value: null, label: 'Automatic' },
    ...range(1, bayCount + 1).map((bay) => ({
      value: bay,
      label: `Bay ${bay}`,
      hint: bayLengths.slice(bay - 1, bay).map(formatMetres)[0],
    })),
  ];
  const label = form.params.access === 'stair' ? 'Stairtower bay' : 'Ladder bay';
  return <SelectField<number | null> label={label} options={options} {...binding} />;
}
