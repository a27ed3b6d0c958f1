import { AppText, Fill, Icon, IconButton, Inline, LinkButton, Touchable } from '@/components/common';
import { getDevice } from '@/device/current';
import { useToday } from '@/hooks/useToday';
import { colors, radii, sizes, space, tones } from '@/theme';
import { scheduleSizes } from '@/theme/schedule';
import { addDays, formatDate, getWeekStart, listWeekDates, type CalendarDate } from '@soleboard/core/rules/calendar';
import { formatCount } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDay, getBookingStatus } from './bookingText';
import { useDayBookings } from './useBookings';

const WEEK_LENGTH = 7;
const MAX_DOT_COUNT = 4;

interface DateChoiceProps {
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}

function formatWeek(date: CalendarDate): string {
  const monday = getWeekStart(date);
  const sunday = addDays(monday, WEEK_LENGTH - 1);
  const isOneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  return `${formatDate(monday, isOneMonth ? 'D' : 'D MMM')} – ${formatDate(sunday)}`;
}

/** Steps a week at a time. Pressing the week's dates opens the date picker. */
export function WeekNavigator({ date, onChange }: DateChoiceProps): ReactElement {
  const { DateTimeInput } = getDevice();
  const today = useToday();
  return (
    <Inline gap="xs">
      <View style={styles.weekTitle}>
        <AppText variant="heading">{formatWeek(date)}</AppText>
        <Icon name="menu-down" color={colors.secondary} />
        <DateTimeInput mode="date" label="Go to date" value={date} onChange={onChange} />
      </View>
      <Fill />
      {date !== today && <LinkButton label="Today" onPress={() => onChange(today)} />}
      <IconButton icon="chevron-left" label="Previous week" onPress={() => onChange(addDays(date, -WEEK_LENGTH))} />
      <IconButton icon="chevron-right" label="Next week" onPress={() => onChange(addDays(date, WEEK_LENGTH))} />
    </Inline>
  );
}

export function DayNumber({ date, isFilled }: { date: CalendarDate; isFilled: boolean }): ReactElement {
  const color = date === useToday() ? colors.brand : colors.ink;
  return (
    <View style={[styles.dayNumber, isFilled && { backgroundColor: color }]}>
      <AppText variant="heading" color={isFilled ? colors.card : color} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'D')}
      </AppText>
    </View>
  );
}

function DayButton({ date, isSelected, onChange }: DateChoiceProps & { isSelected: boolean }): ReactElement {
  const bookings = useDayBookings(date);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDay(date, useToday())}, ${formatCount(bookings.length, 'booking')}`}
      style={styles.dayButton}
      onPress={() => onChange(date)}
    >
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'ddd')}
      </AppText>
      <DayNumber date={date} isFilled={isSelected} />
      <View style={styles.dots}>
        {bookings.slice(0, MAX_DOT_COUNT).map((booking) => (
          <View
            key={booking.id}
            style={[styles.dot, { backgroundColor: tones[getBookingStatus(booking).tone].color }]}
          />
        ))}
      </View>
    </Touchable>
  );
}

/** The seven days around `date`, each with a dot for every booking. */
export function DayStrip({ date, onChange }: DateChoiceProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Day" style={styles.strip}>
      {listWeekDates(date).map((day) => (
        <DayButton key={day} date={day} isSelected={day === date} onChange={onChange} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekTitle: { flexShrink: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center' },
  strip: {
    flexDirection: 'row',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  dayButton: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  dayNumber: {
    width: scheduleSizes.dayMarker,
    height: scheduleSizes.dayMarker,
    borderRadius: radii.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dots: { height: scheduleSizes.dot, flexDirection: 'row', gap: sizes.rule },
  dot: { width: scheduleSizes.dot, borderRadius: radii.capsule },
});
