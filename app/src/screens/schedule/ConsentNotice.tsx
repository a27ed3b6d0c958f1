import { Button, Notice } from '@/components/common';
import { useRecord } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import type { Booking } from '@soleboard/core/schedule/bookings';
import { formatConsentRefusal } from '@soleboard/core/schedule/cancellationPeriod';
import type { ReactElement } from 'react';
import { consentMethodLabels } from './bookingText';
import { PeriodNotice } from './EarlyStartFields';
import { useCancellationPeriod } from './useBookings';

/** Says who recorded a booking's early-start consent, or that it lacks one because the client signed after it was made. */
export function ConsentNotice({ booking }: { booking: Booking }): ReactElement | null {
  const navigation = useAppNavigation();
  const period = useCancellationPeriod(booking);
  const recorder = useRecord('users', booking.earlyStartRecordedBy);
  const { earlyStartMethod, earlyStartRecordedAt } = booking;
  if (booking.earlyStartConsent) {
    const sentences = [
      earlyStartMethod && `${consentMethodLabels[earlyStartMethod]}.`,
      recorder && earlyStartRecordedAt && `Recorded by ${recorder.name} on ${formatInstant(earlyStartRecordedAt)}.`,
    ];
    return <Notice tone="good" title="Client asked to start early" message={joinParts(sentences, ' ')} />;
  }
  if (!period || booking.status !== 'planned') return null;
  if (!period.needsConsent) return <PeriodNotice period={period} />;
  return (
    <Notice tone="warning" title="Needs the client’s consent" message={formatConsentRefusal(period)}>
      <Button
        variant="secondary"
        label="Move it or record consent"
        onPress={() => navigation.navigate('BookingForm', { bookingId: booking.id })}
      />
    </Notice>
  );
}
