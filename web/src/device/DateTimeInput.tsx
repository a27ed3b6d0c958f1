import type { DateTimeInputProps } from '@/device/types';
import type { ReactElement } from 'react';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactElement {
  return (
    <input
      type={mode}
      className="date-time-input"
      aria-label={label}
      // Uncontrolled, so that a half-typed year is not reset; the value is copied in on focus.
      defaultValue={value ?? ''}
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2199-12-31' : undefined}
      onFocus={({ currentTarget }) => (currentTarget.value = value ?? '')}
      onClick={({ currentTarget }) => currentTarget.showPicker()}
      onChange={({ currentTarget }) =>
        currentTarget.value && currentTarget.validity.valid && onChange(currentTarget.value)
      }
    />
  );
}
