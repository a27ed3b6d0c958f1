import { NumberField, TextField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { useCompany } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { saveRecord } from '@/services/recordService';
import { partOverrideSchema, type PartOverride } from '@soleboard/core/records/company/partOverride';
import type { CatalogueItem } from '@soleboard/core/scaffold/system';
import type { ReactElement } from 'react';

export interface CompanyPart {
  item: CatalogueItem;
  override: PartOverride | undefined;
}

export function formatWeight(kilograms: number): string {
  return `${kilograms} kg`;
}

export function PartSheet({ item, override, onClose }: CompanyPart & { onClose(): void }): ReactElement {
  const company = useCompany();
  const blank: PartOverride = { catalogueCode: item.code, code: null, weightKg: null };
  const form = useDraftForm<PartOverride>({ schema: partOverrideSchema, initialValues: override ?? blank });

  const saveOverride = async (values: PartOverride): Promise<void> => {
    const others = company.partOverrides.filter(({ catalogueCode }) => catalogueCode !== item.code);
    const isBlank = values.code === null && values.weightKg === null;
    await saveRecord('companies', company.id, { partOverrides: isBlank ? others : [...others, values] });
    onClose();
  };

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      actions={[
        override && { label: 'Use Layher’s', onPress: () => saveOverride(blank) },
        { label: 'Save part', onPress: form.createSubmit(saveOverride) },
      ]}
    >
      <TextField label="Your part number" kind="code" hint={`Blank keeps ${item.code}`} {...form.bindField('code')} />
      <NumberField
        label="Weight of one"
        suffix="kg"
        hint={`Blank keeps ${formatWeight(item.weightKg)}`}
        {...form.bindField('weightKg')}
      />
    </Sheet>
  );
}
