import { Grid, GridCell, Stack } from '@/components/common';
import { MultiChoiceField, SelectField, SwitchField } from '@/components/fields';
import { ROSETTE_SPACING } from '@soleboard/core/scaffold/layher/sizes';
import { OPTION_LABELS, RANGES } from '@soleboard/core/scaffold/options';
import type { ScaffoldParams } from '@soleboard/core/scaffold/params';
import { range, sortBy, sum, uniq } from 'lodash-es';
import type { ReactElement } from 'react';
import { LAYHER_LIFT_RANGE, layherTopDeckOptions } from './layherOptions';
import { fitLiftsToHeight, listLiftHeights } from './paramEdits';
import { listOptions } from './paramFields';
import type { CustomFieldProps, ParamForm } from './paramForm';
import { RangeStepper } from './RangeFields';

const boardedLiftOptions = listOptions({ ...OPTION_LABELS.boardedLifts, chosen: 'Chosen lifts' });
const bracketLiftOptions = listOptions({ ...OPTION_LABELS.bracketLifts, chosen: 'Chosen lifts' });

function listBoardedLifts({ model }: ParamForm): number[] {
  const levels = model.layout.faces.flatMap((face) => face.levels);
  return sortBy(uniq(levels.filter(({ isBoarded }) => isBoarded).map(({ lift }) => lift)));
}

/** The lifts of the tallest elevation, without its gable. */
function countLifts({ lifts, elevations }: ScaffoldParams): number {
  return Math.max(...elevations.map((elevation) => elevation.lifts ?? lifts));
}

export function TopDeckField({ form: { system, params, model, changeParams } }: CustomFieldProps): ReactElement {
  const { lowestZ } = model.layout;
  const heights = listLiftHeights(params, lowestZ);
  if (system === 'layher') {
    return (
      <SelectField
        label="Top deck"
        options={layherTopDeckOptions}
        value={sum(heights)}
        onChange={(height) => changeParams(fitLiftsToHeight(params, height, lowestZ, ROSETTE_SPACING))}
      />
    );
  }
  const minHeight = RANGES.liftHeight.min + (params.pavementLift ? heights[0] : 0);
  return (
    <RangeStepper
      label="Top deck"
      range={{ ...RANGES.height, min: minHeight, max: RANGES.lifts.max * params.liftHeight }}
      value={sum(heights)}
      onChange={(height) => changeParams(fitLiftsToHeight(params, height, lowestZ), 'topDeck')}
    />
  );
}

export function OwnHeightField({ form, path }: CustomFieldProps): ReactElement {
  const { value, onChange } = form.bindParam<number | null>(path);
  return (
    <SwitchField
      label="Its own height"
      hint="Off: all walls share one height"
      value={value !== null}
      onChange={(isOn) => onChange(isOn ? form.params.lifts : null)}
    />
  );
}

export function LiftHeightsField({ form, path }: CustomFieldProps): ReactElement {
  const { params, changeParams } = form;
  const liftCount = Math.max(...params.elevations.map(({ lifts, gableLifts }) => (lifts ?? params.lifts) + gableLifts));
  const heights = listLiftHeights({ ...params, lifts: liftCount }, form.model.layout.lowestZ);
  const isOn = params.liftHeights.length > 0;
  const changeHeight = (changedIndex: number, height: number): void => {
    const liftHeights = heights.map((_height, index) =>
      index === changedIndex ? height : (params.liftHeights[index] ?? null),
    );
    changeParams({ liftHeights }, `${path}.${changedIndex}`);
  };
  return (
    <Stack gap="sm">
      <SwitchField
        label="Set each lift"
        value={isOn}
        onChange={() => changeParams({ liftHeights: isOn ? [] : [null] })}
      />
      {isOn && (
        <Grid>
          {heights.map((height, index) => (
            <GridCell key={index} columnCount={2}>
              <RangeStepper
                label={`Lift ${index + 1}`}
                range={form.system === 'layher' ? LAYHER_LIFT_RANGE : RANGES.liftHeight}
                value={height}
                error={form.bindParam(`${path}.${index}`).error}
                onChange={(changed) => changeHeight(index, changed)}
              />
            </GridCell>
          ))}
        </Grid>
      )}
    </Stack>
  );
}

export function PavementLiftField({ form: { params, changeParams } }: CustomFieldProps): ReactElement {
  // A height set for the first lift would override the pavement lift's.
  const liftHeights = params.liftHeights.map((height, index) => (index === 0 ? null : height));
  return (
    <SwitchField
      label="Pavement lift"
      hint="A tall first lift to walk under"
      value={params.pavementLift}
      onChange={(pavementLift) => changeParams({ pavementLift, liftHeights })}
    />
  );
}

export function BoardedLiftsField({ form, path }: CustomFieldProps): ReactElement {
  const { value, error, onChange } = form.bindParam<ScaffoldParams['boardedLifts']>(path);
  const liftCount = countLifts(form.params);
  const listDrawnLifts = (): number[] => listBoardedLifts(form).filter((lift) => lift <= liftCount);
  return (
    <Stack>
      <SelectField
        label="Boarded lifts"
        options={boardedLiftOptions}
        error={error}
        value={Array.isArray(value) ? 'chosen' : value}
        onChange={(choice) => onChange(choice === 'chosen' ? listDrawnLifts() : choice)}
      />
      {Array.isArray(value) && (
        <MultiChoiceField
          label="Lifts to board"
          hint="The top lift is always boarded."
          options={range(1, liftCount).map((lift) => ({ value: lift, label: `Lift ${lift}` }))}
          value={value}
          onChange={(lifts) => onChange(sortBy(lifts))}
        />
      )}
    </Stack>
  );
}

export function BracketLiftsField({ form, path }: CustomFieldProps): ReactElement {
  const { value, error, onChange } = form.bindParam<ScaffoldParams['insideBracketLifts']>(path);
  const side = path === 'insideBracketLifts' ? 'Inside' : 'Outside';
  const boardedLifts = listBoardedLifts(form);
  const drawnLifts = value === 'top' ? boardedLifts.slice(-1) : boardedLifts;
  return (
    <Stack>
      <SelectField
        label={`${side} brackets at`}
        options={bracketLiftOptions}
        error={error}
        value={Array.isArray(value) ? 'chosen' : value}
        onChange={(choice) => onChange(choice === 'chosen' ? drawnLifts : choice)}
      />
      {Array.isArray(value) && (
        <MultiChoiceField
          label={`Lifts with ${side.toLowerCase()} brackets`}
          options={boardedLifts.map((lift) => ({ value: lift, label: `Lift ${lift}` }))}
          value={value}
          onChange={(lifts) => onChange(sortBy(lifts))}
        />
      )}
    </Stack>
  );
}
