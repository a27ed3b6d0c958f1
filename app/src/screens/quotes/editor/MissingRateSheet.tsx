import { AppText, FactRow } from '@/components/common';
import { ChoiceField, MoneyField, SwitchField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useUser } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { usePriceList } from '@/hooks/useDrawingPrice';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { priceDrawing, type Rate } from '@soleboard/core/quotes/priceDrawing';
import { canPriceUse, measureQuantity, priceUnits, priceUses } from '@soleboard/core/quotes/priceUses';
import type { Line } from '@soleboard/core/records/lines';
import { PRICE_UNITS, priceDefinition } from '@soleboard/core/records/quotes/price';
import type { QuotedDrawing } from '@soleboard/core/records/quotes/quote';
import { canWrite } from '@soleboard/core/records/registry';
import { formatPence } from '@soleboard/core/rules/money';
import { calculateLinePence } from '@soleboard/core/rules/totals';
import type { Measures } from '@soleboard/core/scaffold/model';
import { sumBy, upperFirst } from 'lodash-es';
import type { ReactElement } from 'react';
import * as z from 'zod';

const schema = priceDefinition.input.extend({ isKept: z.boolean() });

interface MissingRateSheetProps {
  drawing: QuotedDrawing;
  measures: Measures;
  onPriced(lines: Line[]): unknown;
  onCancel(): void;
}

/** Asks for the one rate that `drawing` needs, and offers an owner to keep it. */
export function MissingRateSheet({ drawing, measures, onPriced, onCancel }: MissingRateSheetProps): ReactElement {
  const priceList = usePriceList();
  const canKeep = canWrite('prices', useUser().role);
  const { type } = drawing;
  const form = useDraftForm({
    schema,
    initialValues: {
      name: priceUses[type].label,
      unit: type === 'birdcage' ? 'cubicMetre' : 'squareMetre',
      unitPence: NaN,
      layherUnitPence: null,
      uses: [type],
      isKept: canKeep,
    },
  });
  const { unit } = form.values;
  const buildLines = (rate: Rate): Line[] =>
    priceDrawing(drawing, measures, { ...priceList, rates: [rate, ...priceList.rates] }) ?? [];
  const typedRate = schema.safeParse(form.values).data;

  const submitRate = form.createSubmit(async ({ isKept, ...rate }) => {
    if (isKept) await saveRecord('prices', createId(), rate);
    await onPriced(buildLines(rate));
  });

  return (
    <Sheet title="What do you charge?" onClose={onCancel} actions={[{ label: 'Use this rate', onPress: submitRate }]}>
      <AppText>{`${priceUses[type].label} is not in your prices yet.`}</AppText>
      <ChoiceField
        label="Charged"
        options={PRICE_UNITS.filter((value) => canPriceUse(value, type)).map((value) => ({
          value,
          label: value === 'item' ? 'One price' : upperFirst(priceUnits[value].label),
        }))}
        {...form.bindField('unit')}
      />
      <MoneyField
        label="Rate"
        autoFocus
        suffix={priceUnits[unit].label}
        hint={
          unit === 'item'
            ? undefined
            : `This drawing measures ${measureQuantity(measures, type, unit)} ${priceUnits[unit].symbol}.`
        }
        {...form.bindField('unitPence')}
      />
      {canKeep && <SwitchField label="Keep it in my prices" {...form.bindField('isKept')} />}
      <FactRow
        label="Subtotal"
        value={formatPence(typedRate ? sumBy(buildLines(typedRate), calculateLinePence) : 0)}
        isEmphasised
      />
    </Sheet>
  );
}
