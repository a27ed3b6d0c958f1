import { Card, Section } from '@/components/common';
import { ChoiceField } from '@/components/fields';
import { BuilderTaxFields } from '@/components/pricing/BuilderTaxFields';
import { listVatOptions } from '@/components/pricing/vatOptions';
import type { DraftForm } from '@/hooks/useDraftForm';
import type { OfferContext } from '@soleboard/core/quotes/offer';
import type { Offer } from '@soleboard/core/records/quotes/quote';
import type { ReactElement } from 'react';

export function TaxSection({ form, context }: { form: DraftForm<Offer>; context: OfferContext }): ReactElement | null {
  const { values, bindField } = form;
  const { company, client } = context;
  const hasBuilderTax = !client.isPrivate || values.reverseCharge || values.cisRate !== null;
  if (!company.vatRegistered && !hasBuilderTax) return null;
  return (
    <Section title="Tax">
      <Card>
        {company.vatRegistered && (
          <ChoiceField
            label="VAT rate"
            options={listVatOptions(company.defaultVatRate, values.vatRate)}
            {...bindField('vatRate')}
          />
        )}
        {hasBuilderTax && (
          <BuilderTaxFields reverseCharge={bindField('reverseCharge')} cisRate={bindField('cisRate')} />
        )}
      </Card>
    </Section>
  );
}
