import { AppText, Fill, Icon, Inline, StatusTag, Touchable } from '@/components/common';
import { useRecord, useRecordMap } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { hoverColors, sizes, space, tones } from '@/theme';
import { scheduleSizes } from '@/theme/schedule';
import { joinParts } from '@soleboard/core/rules/text';
import type { Booking } from '@soleboard/core/schedule/bookings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { bookingTypes, formatGang, formatShortDay, getBookingStatus } from './bookingText';
import { useBookingWarning } from './useBookings';

export function BookingWarning({ booking }: { booking: Booking }): ReactElement | null {
  const warning = useBookingWarning(booking);
  if (!warning) return null;
  return (
    <Inline gap="xs">
      <Icon name="alert" size={sizes.iconSmall} color={tones.warning.color} />
      <Fill>
        <AppText variant="caption" tone="warning">
          {warning}
        </AppText>
      </Fill>
    </Inline>
  );
}

interface BookingRowProps {
  booking: Booking;
  /** What the surrounding list already says, which the row leaves out. */
  listedBy?: 'day' | 'job';
}

export function BookingRow({ booking, listedBy }: BookingRowProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const job = useRecord('jobs', booking.jobId);
  const details = joinParts([
    !listedBy && formatShortDay(booking.date, today),
    booking.status !== 'planned' && bookingTypes[booking.type].label,
    listedBy === 'day' && booking.status === 'planned' && job?.postcode,
    formatGang(booking.gangUserIds, useRecordMap('users')),
  ]);
  return (
    <Touchable
      hoverColor={hoverColors.plain}
      style={styles.row}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    >
      <AppText variant="strong" style={styles.time}>
        {booking.arrivalTime}
      </AppText>
      <Fill>
        <Inline>
          <Fill>
            <AppText variant="strong" numberOfLines={2}>
              {listedBy === 'job' ? formatShortDay(booking.date, today) : job?.siteAddress}
            </AppText>
          </Fill>
          <StatusTag {...getBookingStatus(booking)} />
        </Inline>
        <AppText variant="small" numberOfLines={2}>
          {details}
        </AppText>
        <BookingWarning booking={booking} />
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md - 2 * sizes.border,
  },
  time: { minWidth: scheduleSizes.timeColumn },
});
