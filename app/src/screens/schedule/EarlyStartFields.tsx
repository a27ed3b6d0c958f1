import { Notice } from '@/components/common';
import { CheckboxField, ChoiceField } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { CONSENT_METHODS, type ConsentMethod } from '@soleboard/core/records/schedule/booking';
import { formatDate, formatInstant } from '@soleboard/core/rules/calendar';
import type { CancellationPeriod } from '@soleboard/core/schedule/cancellationPeriod';
import type { ReactElement } from 'react';
import { consentMethodLabels } from './bookingText';

const methodOptions = CONSENT_METHODS.map((value) => ({ value, label: consentMethodLabels[value] }));

/** Explains a cancellation period that does not stand in a booking's way. */
export function PeriodNotice({
  period: { cancelUntil, earlyStartRequest },
}: {
  period: CancellationPeriod;
}): ReactElement {
  const cancelText = `can cancel until midnight on ${formatDate(cancelUntil)}.`;
  if (!earlyStartRequest) return <Notice tone="info" message={`The client ${cancelText}`} />;
  const { signerName, signedAt } = earlyStartRequest;
  return (
    <Notice
      tone="good"
      title="Client asked to start early"
      message={`${signerName} asked when signing on ${formatInstant(signedAt, 'D MMM YYYY')}, and ${cancelText}`}
    />
  );
}

interface EarlyStartFieldsProps {
  period: CancellationPeriod;
  consent: FieldBinding<boolean>;
  method: FieldBinding<ConsentMethod | null>;
}

export function EarlyStartFields({ period, consent, method }: EarlyStartFieldsProps): ReactElement {
  if (!period.needsConsent) return <PeriodNotice period={period} />;
  return (
    <>
      <Notice
        tone="warning"
        title={`They can cancel until ${formatDate(period.cancelUntil)}`}
        message="If you start sooner without being asked and they cancel, they owe you nothing."
      />
      <CheckboxField label="Client asked to start early" hint="Your name and the time are recorded." {...consent} />
      {consent.value && (
        <ChoiceField<ConsentMethod>
          label="How they asked"
          hint="Get it in writing and keep it. If they agreed the job at home, word of mouth is not enough in law."
          options={methodOptions}
          {...method}
        />
      )}
    </>
  );
}
