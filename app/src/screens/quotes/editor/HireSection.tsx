import { Card, Columns, Section } from '@/components/common';
import { ChoiceField, DateField, MoneyField, NumberField, StepperField } from '@/components/fields';
import { basisOptions } from '@/components/pricing/DiscountSheet';
import { useCompany } from '@/hooks/useAccount';
import type { DraftForm } from '@/hooks/useDraftForm';
import { calculateWeeklyHireRate } from '@soleboard/core/quotes/offer';
import * as fields from '@soleboard/core/records/fields';
import { MAX_INCLUDED_WEEKS, type Offer } from '@soleboard/core/records/quotes/quote';
import { formatPence } from '@soleboard/core/rules/money';
import type { ReactElement } from 'react';

export function HireSection({ form: { values, bindField } }: { form: DraftForm<Offer> }): ReactElement {
  const company = useCompany();
  const percentField = bindField('extraHirePercent');
  const isPercent = percentField.value !== null;
  const derivedPence = fields.percent.safeParse(percentField.value).success ? calculateWeeklyHireRate(values) : 0;

  const changeBasis = (basis: 'sum' | 'percent'): void => {
    if (isPercent === (basis === 'percent')) return;
    bindField('weeklyHireRate').onChange(derivedPence);
    percentField.onChange(isPercent ? null : company.extraHirePercent);
  };

  return (
    <Section title="Hire">
      <Card>
        <Columns>
          <StepperField label="Weeks included" min={0} max={MAX_INCLUDED_WEEKS} {...bindField('includedWeeks')} />
          <DateField label="Quote valid until" {...bindField('validUntil')} />
        </Columns>
        <ChoiceField
          label="Each extra week costs"
          options={basisOptions}
          value={isPercent ? 'percent' : 'sum'}
          onChange={changeBasis}
        />
        {isPercent ? (
          <NumberField
            label="Percentage of the subtotal"
            suffix="%"
            hint={`${formatPence(derivedPence)} a week`}
            {...percentField}
            // Null would switch the basis while the field is being retyped.
            onChange={(percent) => percentField.onChange(percent ?? NaN)}
          />
        ) : (
          <MoneyField label="Weekly rate" suffix="a week" {...bindField('weeklyHireRate')} />
        )}
      </Card>
    </Section>
  );
}
