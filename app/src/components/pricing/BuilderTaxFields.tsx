import { useCompany } from '@/hooks/useAccount';
import type { FieldBinding } from '@/hooks/useDraftForm';
import type { ReactElement } from 'react';
import { ChoiceField, SwitchField, type Option } from '../fields';

const cisOptions: Option<number | null>[] = [
  { value: null, label: 'No CIS' },
  { value: 20, label: '20%' },
  { value: 30, label: '30%' },
  { value: 0, label: 'Gross' },
];

/** The reverse charge and CIS settings of a business client or of one of its documents. */
export function BuilderTaxFields({
  reverseCharge,
  cisRate,
}: {
  reverseCharge: FieldBinding<boolean>;
  cisRate: FieldBinding<number | null>;
}): ReactElement {
  const { vatRegistered } = useCompany();
  return (
    <>
      {vatRegistered && (
        <SwitchField
          label="VAT reverse charge"
          hint="The client pays the VAT to HMRC, not to you. Not for end users."
          {...reverseCharge}
        />
      )}
      <ChoiceField label="CIS deduction" options={cisOptions} {...cisRate} />
    </>
  );
}
