import { Card, Columns, Section } from '@/components/common';
import { ChoiceField, DraftNotice, MoneyField, NumberField } from '@/components/fields';
import { Screen } from '@/components/frame';
import { basisOptions } from '@/components/pricing/DiscountSheet';
import { useCompany } from '@/hooks/useAccount';
import { useDraftForm } from '@/hooks/useDraftForm';
import { useGoBack } from '@/navigation/hooks';
import { saveRecord } from '@/services/recordService';
import { showToast } from '@/stores/overlayStore';
import { companyDefinition } from '@soleboard/core/records/company/company';
import type { ReactElement } from 'react';
import { TermsField } from '../TermsField';

const schema = companyDefinition.input.pick({
  minimumChargePence: true,
  quoteValidityDays: true,
  defaultIncludedWeeks: true,
  extraHireBasis: true,
  extraHirePence: true,
  extraHirePercent: true,
  paymentDays: true,
  firstQuoteNumber: true,
  firstInvoiceNumber: true,
  termsText: true,
  businessTermsText: true,
});

export function QuoteSettingsScreen(): ReactElement {
  const company = useCompany();
  const goBack = useGoBack();
  const form = useDraftForm({ schema, initialValues: company, draftKey: 'quote-settings' });
  const { values, bindField } = form;

  /** Resets the field that is being hidden, so that it cannot hold an error out of sight. */
  const changeBasis = (basis: 'sum' | 'percent'): void => {
    const hiddenField = basis === 'sum' ? 'extraHirePercent' : 'extraHirePence';
    bindField(hiddenField).onChange(company[hiddenField]);
    bindField('extraHireBasis').onChange(basis);
  };

  const saveSettings = form.createSubmit(async (input) => {
    await saveRecord('companies', company.id, input);
    showToast('Settings saved');
    goBack();
  });

  return (
    <Screen
      title="Quotes and invoices"
      subtitle="What each new one starts with"
      layout="form"
      onSubmit={saveSettings}
      actions={[{ label: 'Save settings', onPress: saveSettings }]}
    >
      <DraftNotice form={form} />
      <Section title="Price and hire">
        <Card>
          <Columns>
            <MoneyField label="Minimum charge" hint="For any one scaffold." {...bindField('minimumChargePence')} />
            <NumberField label="Hire included" suffix="weeks" {...bindField('defaultIncludedWeeks')} />
          </Columns>
          <ChoiceField
            label="Each extra week costs"
            options={basisOptions}
            value={values.extraHireBasis}
            onChange={changeBasis}
          />
          {values.extraHireBasis === 'percent' ? (
            <NumberField label="Percentage of the subtotal" suffix="%" {...bindField('extraHirePercent')} />
          ) : (
            <MoneyField label="Weekly rate" suffix="a week" {...bindField('extraHirePence')} />
          )}
        </Card>
      </Section>
      <Section title="Dates and numbers" hint="A starting number below the last one used has no effect.">
        <Card>
          <Columns>
            <NumberField label="Quotes are valid for" suffix="days" {...bindField('quoteValidityDays')} />
            <NumberField label="Invoices are due in" suffix="days" {...bindField('paymentDays')} />
          </Columns>
          <Columns>
            <NumberField label="Quotes start at" prefix="Q-" {...bindField('firstQuoteNumber')} />
            <NumberField label="Invoices start at" prefix="INV-" {...bindField('firstInvoiceNumber')} />
          </Columns>
        </Card>
      </Section>
      <Section title="Quote terms" hint="Copied into each new quote, word for word.">
        <TermsField clientKind="private" {...bindField('termsText')} />
      </Section>
      <Section title="Terms for business clients" hint="Leave this empty to use the terms above for everyone.">
        <TermsField clientKind="business" {...bindField('businessTermsText')} />
      </Section>
    </Screen>
  );
}
