import { NumberField, StepperField } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import type { Range } from '@soleboard/core/scaffold/options';
import type { ReactElement } from 'react';

interface RangeFieldProps<Value> extends FieldBinding<Value> {
  label: string;
  hint?: string;
  range: Range;
}

interface DisplayUnit {
  symbol: string;
  toDisplay(stored: number): number;
  toStored(displayed: number): number;
}

/** Millimetres are shown and typed as metres. */
function getDisplayUnit({ unit }: Range): DisplayUnit {
  if (unit === 'mm') {
    return { symbol: 'm', toDisplay: (stored) => stored / 1000, toStored: (displayed) => Math.round(displayed * 1000) };
  }
  return { symbol: unit === 'count' || unit === 'ratio' ? '' : unit, toDisplay: Number, toStored: Number };
}

export function RangeStepper({ range, value, onChange, ...frameProps }: RangeFieldProps<number>): ReactElement {
  const { symbol, toDisplay, toStored } = getDisplayUnit(range);
  return (
    <StepperField
      {...frameProps}
      unit={symbol}
      min={toDisplay(range.min)}
      max={toDisplay(range.max)}
      step={toDisplay(range.step)}
      value={toDisplay(value)}
      onChange={(displayed) => onChange(toStored(displayed))}
    />
  );
}

/** A number that may be left blank. Its range is checked by the schema that receives it. */
export function OptionalRangeField({
  range,
  value,
  onChange,
  ...frameProps
}: RangeFieldProps<number | null>): ReactElement {
  const { symbol, toDisplay, toStored } = getDisplayUnit(range);
  return (
    <NumberField
      {...frameProps}
      suffix={symbol}
      value={value === null ? null : toDisplay(value)}
      onChange={(displayed) => onChange(displayed === null ? null : toStored(displayed))}
    />
  );
}
