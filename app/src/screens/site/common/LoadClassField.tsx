import { SelectField } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { formatLoadClass, formatMaximumLoad, LOAD_CLASS_NUMBERS } from '@soleboard/core/site/loadClass';
import type { ReactElement } from 'react';

const options = LOAD_CLASS_NUMBERS.map((value) => ({
  value,
  label: formatLoadClass(value),
  hint: formatMaximumLoad(value),
}));

export function LoadClassField(binding: FieldBinding<number>): ReactElement {
  return (
    <SelectField
      label="Loading class"
      hint={`Up to ${formatMaximumLoad(binding.value)}`}
      options={options}
      {...binding}
    />
  );
}
