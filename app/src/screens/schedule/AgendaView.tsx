import { RowCard, Section } from '@/components/common';
import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { useRecordIndex, useRecordsWhere } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme';
import { addDays } from '@soleboard/core/rules/calendar';
import { sortBookings } from '@soleboard/core/schedule/bookings';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { BookingRow } from './BookingRow';
import { DaySection } from './DaySection';
import { NoBookings } from './NoBookings';
import { listScheduled } from './useBookings';

/** Covers a weekend, without burying the agenda of a firm that never marks bookings done. */
const UNFINISHED_DAY_COUNT = 3;

/** Every booked day from today on, after any recent bookings that were not marked done. */
export function AgendaView(): ReactElement {
  const pageWidthStyle = usePageWidthStyle();
  const today = useToday();
  const bookingsByDate = useRecordIndex('bookings', 'date');
  const dates = useMemo(
    () =>
      [...bookingsByDate.keys()]
        .map(String)
        .filter((date) => date >= today && listScheduled(bookingsByDate.get(date)).length > 0)
        .sort(),
    [bookingsByDate, today],
  );
  const firstUnfinishedDate = addDays(today, -UNFINISHED_DAY_COUNT);
  const unfinished = useRecordsWhere('bookings', 'status', 'planned').filter(
    ({ date }) => date >= firstUnfinishedDate && date < today,
  );
  const unfinishedSection = (
    <Section title="Not marked done">
      <RowCard>
        {sortBookings(unfinished).map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </RowCard>
    </Section>
  );

  return (
    <FlatList
      data={dates}
      keyExtractor={(date) => date}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageWidthStyle, styles.content]}
      ListHeaderComponent={unfinished.length > 0 ? unfinishedSection : null}
      ListEmptyComponent={<NoBookings title="Nothing coming up" />}
      renderItem={({ item }) => <DaySection date={item} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, paddingTop: space.lg, paddingBottom: space.xxxl },
});
