import { useDraftForm } from '@/hooks/useDraftForm';
import { UserError } from '@/services/errors';
import * as fields from '@soleboard/core/records/fields';
import type { Line } from '@soleboard/core/records/lines';
import { buildDiscountLines } from '@soleboard/core/rules/discounts';
import { calculatePercentage, formatPence } from '@soleboard/core/rules/money';
import { calculateLinePence } from '@soleboard/core/rules/totals';
import { sumBy } from 'lodash-es';
import type { ReactElement } from 'react';
import * as z from 'zod';
import { ChoiceField, MoneyField, NumberField, TextField, type Option } from '../fields';
import { Sheet } from '../frame';

const desc = fields.requireText('Say what the discount is for.');
const discountSchema = z.discriminatedUnion('basis', [
  z.object({ basis: z.literal('sum'), desc, pence: fields.pence }),
  z.object({ basis: z.literal('percent'), desc, percent: fields.percent }),
]);

export const basisOptions: Option<'sum' | 'percent'>[] = [
  { value: 'sum', label: 'A sum' },
  { value: 'percent', label: 'A percentage' },
];

interface DiscountSheetProps {
  lines: readonly Line[];
  onAdd(discountLines: Line[]): void;
  onClose(): void;
}

export function DiscountSheet({ lines, onAdd, onClose }: DiscountSheetProps): ReactElement {
  const form = useDraftForm({ schema: discountSchema, initialValues: { basis: 'sum', desc: 'Discount', pence: NaN } });
  const subtotalPence = sumBy(lines, calculateLinePence);
  const hint = `Taken off the subtotal of ${formatPence(subtotalPence)}`;

  const addDiscount = form.createSubmit((values) => {
    const isSum = values.basis === 'sum';
    const amountPence = isSum ? values.pence : calculatePercentage(subtotalPence, values.percent);
    if (amountPence <= 0 || amountPence > subtotalPence) {
      const message = `The discount must come to between £0.01 and ${formatPence(subtotalPence)}.`;
      throw new UserError(message, { [isSum ? 'pence' : 'percent']: message });
    }
    onAdd(
      buildDiscountLines(
        lines,
        isSum ? values.desc : `${values.desc} (${values.percent}% of ${formatPence(subtotalPence)})`,
        amountPence,
      ),
    );
    onClose();
  });

  return (
    <Sheet title="Discount" onClose={onClose} actions={[{ label: 'Add discount', onPress: addDiscount }]}>
      <TextField label="Description" {...form.bindField('desc')} />
      <ChoiceField label="Take off" options={basisOptions} {...form.bindField('basis')} />
      {form.values.basis === 'sum' ? (
        <MoneyField label="Amount off" hint={hint} {...form.bindField('pence')} />
      ) : (
        <NumberField label="Percentage off" suffix="%" hint={hint} {...form.bindField('percent')} />
      )}
    </Sheet>
  );
}
