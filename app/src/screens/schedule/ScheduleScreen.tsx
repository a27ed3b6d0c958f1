import { AppText, IconButton, Stack, TabStrip } from '@/components/common';
import { Screen } from '@/components/frame';
import { useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecordIndex } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import type { SectionRoute, SectionRoutes } from '@/navigation/types';
import { colors, space } from '@/theme';
import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import * as fields from '@soleboard/core/records/fields';
import { listWeekDates, type CalendarDate } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AgendaView } from './AgendaView';
import { formatDay } from './bookingText';
import { DaySection } from './DaySection';
import { NoBookings, NoBookingsRow } from './NoBookings';
import { listScheduled, useDayBookings } from './useBookings';
import { WeekBoard } from './WeekBoard';
import { DayStrip, WeekNavigator } from './WeekNavigator';

const views = [
  { value: 'agenda', label: 'Agenda' },
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

function DayView({ date }: { date: CalendarDate }): ReactElement {
  const today = useToday();
  const hasBookings = useDayBookings(date).length > 0;
  return hasBookings ? (
    <DaySection date={date} />
  ) : (
    <NoBookings title={`Nothing on ${formatDay(date, today)}`} date={date} />
  );
}

function WeekView({ date, onOpenDay }: { date: CalendarDate; onOpenDay(date: CalendarDate): void }): ReactElement {
  const { isWide } = useLayout();
  const isOffice = useIsOffice();
  const bookingsByDate = useRecordIndex('bookings', 'date');
  const hasBookings = listWeekDates(date).some((day) => listScheduled(bookingsByDate.get(day)).length > 0);
  if (!isWide) {
    return (
      <Stack gap="xl">
        {listWeekDates(date).map((day) => (
          <DaySection key={day} date={day} />
        ))}
      </Stack>
    );
  }
  return (
    <>
      {!hasBookings && <NoBookingsRow title="Nothing booked this week" date={date} />}
      <WeekBoard date={date} onOpenDay={onOpenDay} />
      {isOffice && hasBookings && <AppText variant="small">Drag a booking to move it to another day.</AppText>}
    </>
  );
}

export function ScheduleScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { setParams } = useNavigation<NavigationProp<SectionRoutes>>();
  const { params } = useRoute<SectionRoute>();
  const { isWide } = useLayout();
  const isOffice = useIsOffice();
  const today = useToday();
  const view = views.find(({ value }) => value === params?.view)?.value ?? (isWide ? 'week' : 'agenda');
  const date = fields.date.safeParse(params?.date).data ?? today;

  const changeDate = (value: CalendarDate): void => setParams({ date: value });
  const addAction = {
    label: 'Add booking',
    icon: 'plus' as const,
    onPress: () => navigation.navigate('BookingForm', view === 'agenda' ? {} : { date }),
  };

  return (
    <Screen
      title="Schedule"
      layout={view === 'agenda' ? 'fill' : 'page'}
      headerRight={isOffice && !isWide && <IconButton {...addAction} color={colors.brand} />}
      actions={[isOffice && isWide && addAction]}
      top={<TabStrip tabs={views} value={view} onChange={(value) => setParams({ view: value })} placement="page" />}
    >
      {view === 'agenda' ? (
        <AgendaView />
      ) : (
        <Stack style={styles.navigator}>
          <WeekNavigator date={date} onChange={changeDate} />
        </Stack>
      )}
      {view === 'day' && <DayStrip date={date} onChange={changeDate} />}
      {view === 'day' && <DayView date={date} />}
      {view === 'week' && <WeekView date={date} onOpenDay={(day) => setParams({ view: 'day', date: day })} />}
    </Screen>
  );
}

// The navigator's touch targets supply its spacing.
const styles = StyleSheet.create({ navigator: { marginVertical: -space.md } });
