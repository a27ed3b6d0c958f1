import { AppText, Icon, Touchable } from '@/components/common';
import { useIsOffice } from '@/hooks/useAccount';
import { showError } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { useRecordIndex } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { colors, radii, sizes, space, tones } from '@/theme';
import { scheduleSizes } from '@/theme/schedule';
import { formatDate, listWeekDates, type CalendarDate } from '@soleboard/core/rules/calendar';
import type { Booking } from '@soleboard/core/schedule/bookings';
import { sum } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardCard } from './BoardCard';
import { moveBooking } from './bookingActions';
import { formatDay } from './bookingText';
import { listScheduled } from './useBookings';
import { useColumnDrag } from './useColumnDrag';
import { DayNumber } from './WeekNavigator';

const SATURDAY_INDEX = 5;

/** The week that holds `date`, a column a day. The office drags a planned booking to move it. */
export function WeekBoard({
  date,
  onOpenDay,
}: {
  date: CalendarDate;
  onOpenDay(date: CalendarDate): void;
}): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const { isDesk } = useLayout();
  const today = useToday();
  const bookingsByDate = useRecordIndex('bookings', 'date');
  const [boardWidth, setBoardWidth] = useState(0);

  const days = listWeekDates(date).map((day, index) => {
    const bookings = listScheduled(bookingsByDate.get(day));
    return { day, bookings, flex: index >= SATURDAY_INDEX && bookings.length === 0 ? scheduleSizes.quietDayFlex : 1 };
  });
  const totalFlex = sum(days.map(({ flex }) => flex));
  const columnWidths = days.map(({ flex }) => (boardWidth * flex) / totalFlex);

  const drag = useColumnDrag<Booking>(columnWidths, (booking, targetIndex) => {
    moveBooking(navigation, booking, days[targetIndex].day).catch(showError);
  });

  return (
    <View
      {...drag.containerHandlers}
      style={styles.board}
      onLayout={({ nativeEvent }) => setBoardWidth(nativeEvent.layout.width)}
    >
      {days.map(({ day, bookings, flex }, index) => (
        <View
          key={day}
          role="group"
          aria-label={formatDay(day, today)}
          style={[
            styles.column,
            { flex },
            index > 0 && styles.divided,
            index === drag.active?.sourceIndex && styles.source,
            index === drag.active?.targetIndex && index !== drag.active.sourceIndex && styles.target,
          ]}
        >
          <Touchable aria-label={`Open ${formatDay(day, today)}`} style={styles.header} onPress={() => onOpenDay(day)}>
            <AppText variant="label" tone={day === today ? 'brand' : 'neutral'}>
              {formatDate(day, 'ddd')}
            </AppText>
            <DayNumber date={day} isFilled={day === today} />
          </Touchable>
          <View style={[styles.cards, isDesk && styles.deskCards]}>
            {bookings.map((booking) => (
              <BoardCard
                key={booking.id}
                booking={booking}
                dragHandlers={
                  isOffice && booking.status === 'planned' ? drag.getItemHandlers(booking, index) : undefined
                }
                dragOffset={booking.id === drag.active?.item.id ? drag.offset : undefined}
              />
            ))}
            {isOffice && (
              <Touchable
                aria-label={`Add a booking on ${formatDay(day, today)}`}
                style={styles.add}
                onPress={() => navigation.navigate('BookingForm', { date: day })}
              >
                <Icon name="plus" color={colors.secondary} />
              </Touchable>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    flexGrow: 1,
    minHeight: scheduleSizes.boardMinHeight,
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: 'hidden',
    userSelect: 'none',
  },
  column: { minWidth: 0 },
  divided: { borderLeftWidth: sizes.border, borderLeftColor: colors.border },
  source: { zIndex: 1 },
  target: { backgroundColor: tones.info.tint },
  header: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  cards: { gap: space.sm, paddingVertical: space.sm, paddingHorizontal: space.xs },
  deskCards: { paddingHorizontal: space.sm },
  add: {
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
});
