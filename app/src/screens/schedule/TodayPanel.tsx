import { Card, Fill, RowCard, Section } from '@/components/common';
import { JobPicture } from '@/components/jobs/JobPicture';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { colors, sizes, space } from '@/theme';
import { scheduleSizes } from '@/theme/schedule';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingRow } from './BookingRow';
import { NoBookingsRow } from './NoBookings';
import { useDayBookings, useUpcomingBookings } from './useBookings';

const MAX_TODAY_ROW_COUNT = 6;
const UPCOMING_ROW_COUNT = 3;

/** Today's bookings, or the next few on a day with none. When there is room, the next scaffold is pictured beside them. */
export function TodayPanel(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [panelWidth, setPanelWidth] = useState(0);
  const todayBookings = useDayBookings(useToday());
  const upcoming = useUpcomingBookings();
  const showsUpcoming = todayBookings.length === 0 && upcoming.length > 0;
  const bookings = showsUpcoming ? upcoming.slice(0, UPCOMING_ROW_COUNT) : todayBookings.slice(0, MAX_TODAY_ROW_COUNT);
  const pictureWidth = Math.min(scheduleSizes.panelPicture, panelWidth - sizes.panelColumn);
  const showsPicture = isWide && pictureWidth >= sizes.fieldColumn;
  const pictured = bookings.find((booking) => booking.status === 'planned') ?? bookings.at(-1);

  return (
    <Section
      title={showsUpcoming ? 'Coming up' : 'Today'}
      style={showsPicture && styles.stretched}
      link={{
        label: todayBookings.length > bookings.length ? `All ${todayBookings.length}` : 'Schedule',
        accessibilityLabel: 'Open the schedule',
        onPress: () => openSection(navigation, 'Schedule'),
      }}
    >
      {pictured ? (
        <Card style={styles.card}>
          <View style={styles.panel} onLayout={({ nativeEvent }) => setPanelWidth(nativeEvent.layout.width)}>
            {showsPicture && (
              <View style={[styles.picture, { width: pictureWidth }]}>
                <JobPicture jobId={pictured.jobId} />
              </View>
            )}
            <Fill>
              {bookings.map((booking, index) => (
                <View key={booking.id} style={[styles.row, index > 0 && styles.divided]}>
                  <BookingRow booking={booking} listedBy={showsUpcoming ? undefined : 'day'} />
                </View>
              ))}
            </Fill>
          </View>
        </Card>
      ) : (
        <NoBookingsRow title="Nothing booked today" />
      )}
    </Section>
  );
}

/** A lead's next bookings after today. On a day with none, `TodayPanel` already lists them. */
export function LaterPanel(): ReactElement | null {
  const today = useToday();
  const hasBookingsToday = useDayBookings(today).length > 0;
  const later = useUpcomingBookings().filter(({ date }) => date > today);
  if (!hasBookingsToday || later.length === 0) return null;
  return (
    <Section title="Coming up">
      <RowCard>
        {later.slice(0, UPCOMING_ROW_COUNT).map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  stretched: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 0 },
  panel: { flexGrow: 1, flexDirection: 'row' },
  picture: { minHeight: scheduleSizes.scene, padding: space.sm, backgroundColor: colors.scene },
  row: { flexGrow: 1, justifyContent: 'center' },
  divided: { borderTopWidth: sizes.border, borderTopColor: colors.border },
});
