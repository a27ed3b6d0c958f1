import { formatPence, parsePounds } from '@soleboard/core/rules/money';
import { parseDecimal } from '@soleboard/core/rules/numbers';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useParsedText } from './useParsedText';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onBlur' | 'kind' | 'lineCount'> {
  value: number | null | undefined;
  /** Receives null for a blank field and NaN for unreadable text. */
  onChange(value: number | null): void;
}

export function NumberField({ value, onChange, ...fieldProps }: NumberFieldProps): ReactElement {
  const text = useParsedText({ value, onChange, parse: parseDecimal, format: String });
  return <TextField keyboardType="decimal-pad" selectTextOnFocus {...fieldProps} {...text} />;
}

/** `value` is integer pence; the user types pounds. */
export function MoneyField({ value, onChange, ...fieldProps }: NumberFieldProps): ReactElement {
  const text = useParsedText({
    value,
    onChange,
    parse: parsePounds,
    format: (pence) => formatPence(pence).replace('£', ''),
  });
  return <TextField keyboardType="decimal-pad" prefix="£" selectTextOnFocus {...fieldProps} {...text} />;
}
