import { ChoiceField, MoneyField, MultiChoiceField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useRecords } from '@/hooks/useRecords';
import { createId } from '@/services/ids';
import { saveRecord } from '@/services/recordService';
import { canPriceUse, priceUnits, priceUses } from '@soleboard/core/quotes/priceUses';
import {
  PRICE_UNITS,
  PRICE_USES,
  priceDefinition,
  type PriceUnit,
  type PriceUse,
} from '@soleboard/core/records/quotes/price';
import type { RecordOf } from '@soleboard/core/records/registry';
import { difference, upperFirst } from 'lodash-es';
import type { ReactElement } from 'react';

const unitOptions = PRICE_UNITS.map((value) => ({ value, label: upperFirst(priceUnits[value].label) }));

export interface RateTarget {
  /** Omitted for a new rate. */
  rate?: RecordOf<'prices'>;
  /** What a new rate prices on a drawing. */
  use?: PriceUse;
}

export function RateSheet({ rate, use, onClose }: RateTarget & { onClose(): void }): ReactElement {
  const rates = useRecords('prices');
  const { values, bindField, createSubmit } = useDraftForm({
    schema: priceDefinition.input,
    draftKey: `rate/${rate?.id ?? use ?? 'new'}`,
    initialValues: rate ?? {
      name: use ? priceUses[use].label : '',
      unit: (use && PRICE_UNITS.find((unit) => canPriceUse(unit, use))) ?? 'item',
      unitPence: NaN,
      layherUnitPence: null,
      uses: use ? [use] : [],
    },
  });
  const useOptions = PRICE_USES.filter((value) => canPriceUse(values.unit, value)).map((value) => ({
    value,
    label: priceUses[value].label,
  }));

  const changeUnit = (unit: PriceUnit): void => {
    bindField('unit').onChange(unit);
    bindField('uses').onChange(values.uses.filter((value) => canPriceUse(unit, value)));
  };

  const saveRate = createSubmit(async (input) => {
    for (const other of rates.filter(({ id }) => id !== rate?.id)) {
      await saveRecord('prices', other.id, { uses: difference(other.uses, input.uses) });
    }
    await saveRecord('prices', rate?.id ?? createId(), input);
    onClose();
  });

  return (
    <Sheet
      title={rate ? 'Edit rate' : 'New rate'}
      onClose={onClose}
      actions={[
        rate && buildDeleteItem('prices', rate.id, onClose, 'Quotes already priced with it do not change.'),
        { label: 'Save rate', onPress: saveRate },
      ]}
    >
      <TextField label="Name" placeholder="Like pavement licence" {...bindField('name')} />
      <ChoiceField label="Charged" options={unitOptions} {...bindField('unit')} onChange={changeUnit} />
      <MoneyField label="Rate" suffix={priceUnits[values.unit].label} {...bindField('unitPence')} />
      {values.uses.length > 0 && (
        <MoneyField
          label="Rate in Layher"
          placeholder="The same"
          suffix={priceUnits[values.unit].label}
          {...bindField('layherUnitPence')}
        />
      )}
      {useOptions.length > 0 && (
        <MultiChoiceField label="Use it to price these on a drawing" options={useOptions} {...bindField('uses')} />
      )}
    </Sheet>
  );
}
