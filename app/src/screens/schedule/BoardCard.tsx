import { AppText, Icon, Inline, Touchable } from '@/components/common';
import { useRecord, useRecordMap } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { colors, radii, shadows, sizes, space, tones } from '@/theme';
import type { Booking } from '@soleboard/core/schedule/bookings';
import type { ReactElement } from 'react';
import { Animated, StyleSheet, View, type GestureResponderHandlers } from 'react-native';
import { BookingWarning } from './BookingRow';
import { formatGang, getBookingStatus } from './bookingText';

interface BoardCardProps {
  booking: Booking;
  /** Absent for a booking that cannot be dragged. */
  dragHandlers?: GestureResponderHandlers;
  /** Set while this card is being dragged. */
  dragOffset?: Animated.ValueXY;
}

export function BoardCard({ booking, dragHandlers, dragOffset }: BoardCardProps): ReactElement {
  const navigation = useAppNavigation();
  const job = useRecord('jobs', booking.jobId);
  const users = useRecordMap('users');
  const status = getBookingStatus(booking);
  const openBooking = (): void => {
    if (!dragOffset) navigation.navigate('Booking', { bookingId: booking.id });
  };

  return (
    <Animated.View
      {...dragHandlers}
      style={dragOffset && [styles.lifted, { transform: dragOffset.getTranslateTransform() }]}
    >
      <Touchable style={styles.card} onPress={openBooking}>
        <Inline gap="xs" wraps isSpread style={[styles.header, { backgroundColor: tones[status.tone].tint }]}>
          <AppText variant="strong">{booking.arrivalTime}</AppText>
          <Inline gap="xs">
            <Icon name={status.icon} size={sizes.iconSmall} color={tones[status.tone].color} />
            <AppText variant="caption" tone={status.tone}>
              {status.label}
            </AppText>
          </Inline>
        </Inline>
        <View style={styles.body}>
          <AppText variant="strong" numberOfLines={3}>
            {job?.siteAddress}
          </AppText>
          <AppText variant="small">{job?.postcode}</AppText>
          <AppText variant="label" color={colors.ink} numberOfLines={3}>
            {formatGang(booking.gangUserIds, users)}
          </AppText>
          <BookingWarning booking={booking} />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  lifted: { zIndex: 1, borderRadius: radii.field, backgroundColor: colors.card, boxShadow: shadows.floating },
  header: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  body: { padding: space.sm, gap: space.xs / 2 },
});
