import { useDraftForm } from '@/hooks/useDraftForm';
import { askToConfirm } from '@/stores/overlayStore';
import { lineSchema, type Line } from '@soleboard/core/records/lines';
import { isDiscountLine } from '@soleboard/core/rules/discounts';
import { formatPence } from '@soleboard/core/rules/money';
import { calculateLinePence } from '@soleboard/core/rules/totals';
import { isEqual } from 'lodash-es';
import type { ReactElement } from 'react';
import { Columns, FactRow } from '../common';
import { ChoiceField, MoneyField, NumberField, SwitchField, TextField } from '../fields';
import { Sheet } from '../frame';
import { listVatOptions } from './vatOptions';

export interface LineTaxOptions {
  /** The document's rate, or null if a line cannot have its own. */
  vatRate: number | null;
  offersMaterials: boolean;
}

interface LineSheetProps {
  title: string;
  submitLabel: string;
  /** A NaN `unitPence` shows as an empty field. */
  line: Line;
  tax: LineTaxOptions;
  onSave(line: Line): void;
  onClose(): void;
}

export function LineSheet({ title, submitLabel, line, tax, onSave, onClose }: LineSheetProps): ReactElement {
  // A phone's decimal pad has no minus key, so a discount is edited as a positive amount.
  const isDiscount = isDiscountLine(line);
  const applySign = (values: Line): Line =>
    isDiscount ? { ...values, unitPence: 0 - Math.abs(values.unitPence) } : values;
  const initialValues = { ...line, unitPence: Math.abs(line.unitPence) };
  const form = useDraftForm({ schema: lineSchema, initialValues });
  const amounts = lineSchema.pick({ qty: true, unitPence: true }).safeParse(applySign(form.values));

  const saveLine = form.createSubmit((values) => {
    onSave(applySign(values));
    onClose();
  });

  const confirmClose = async (): Promise<void> => {
    const request = {
      title: 'Discard what you typed?',
      message: 'This line has not been saved.',
      confirmLabel: 'Discard',
    };
    if (isEqual(form.values, initialValues) || (await askToConfirm(request))) onClose();
  };

  return (
    <Sheet title={title} onClose={confirmClose} actions={[{ label: submitLabel, onPress: saveLine }]}>
      <TextField label="Description" lineCount={2} autoFocus={line.desc === ''} {...form.bindField('desc')} />
      <Columns>
        <NumberField label="Quantity" {...form.bindField('qty')} />
        <MoneyField label={isDiscount ? 'Amount off' : 'Price each'} {...form.bindField('unitPence')} />
      </Columns>
      <TextField label="Unit" placeholder="Optional, like m² or hours" {...form.bindField('unit')} />
      {tax.vatRate !== null && (
        <ChoiceField
          label="VAT on this line"
          options={listVatOptions(tax.vatRate, line.vatRate ?? tax.vatRate)}
          value={form.values.vatRate ?? tax.vatRate}
          onChange={(rate) => form.bindField('vatRate').onChange(rate === tax.vatRate ? null : rate)}
        />
      )}
      {tax.offersMaterials && (
        <SwitchField
          label="Materials"
          hint="Bought or hired in, so no CIS is deducted. Your own scaffold does not count."
          {...form.bindField('isMaterials')}
        />
      )}
      <FactRow
        label="Amount"
        value={formatPence(amounts.success ? calculateLinePence(amounts.data) : 0)}
        isEmphasised
      />
    </Sheet>
  );
}
