import { AppText, Card, Fill, Inline, Stack, StatusTag, Table, type TableColumn } from '@/components/common';
import { Avatar } from '@/components/staff/Avatar';
import { useLayout } from '@/hooks/useLayout';
import { colors, radii, space, tones } from '@/theme';
import { timesheetSizes } from '@/theme/timesheets';
import { sumHours } from '@soleboard/core/records/timesheets/timesheet';
import { formatDate, listWeekDates } from '@soleboard/core/rules/calendar';
import { formatCount } from '@soleboard/core/rules/text';
import { formatWeekTotals, listDailyHours } from '@soleboard/core/timesheets/hours';
import { compact, uniqBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HoursText } from '../HoursText';
import { getWeekStatus, type WorkerWeek } from '../useTeamWeek';

interface TeamViewProps {
  weeks: readonly WorkerWeek[];
  onOpen(userId: string): void;
}

function describeBookings({ bookings }: WorkerWeek): string {
  const dayCount = uniqBy(bookings, 'date').length;
  return dayCount > 0 ? `Booked on ${formatCount(dayCount, 'day')}` : 'Not booked';
}

function WorkerLabel({ week }: { week: WorkerWeek }): ReactElement {
  return (
    <Fill>
      <AppText variant="strong" numberOfLines={2}>
        {week.worker.name}
      </AppText>
      <AppText variant="small">
        {week.entries.length > 0 ? formatWeekTotals(week.entries) : describeBookings(week)}
      </AppText>
    </Fill>
  );
}

function DailyHoursStrip({ week: { entries, weekStart } }: { week: WorkerWeek }): ReactElement {
  const dailyHours = listDailyHours(entries, weekStart);
  return (
    <Inline gap="xs">
      {listWeekDates(weekStart).map((date, dayIndex) => (
        <View key={date} style={[styles.day, dailyHours[dayIndex] > 0 && styles.workedDay]}>
          <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={1.2}>
            {formatDate(date, 'ddd')}
          </AppText>
          <HoursText hours={dailyHours[dayIndex]} variant="strong" />
        </View>
      ))}
    </Inline>
  );
}

export function TeamTable({ weeks, onOpen }: TeamViewProps): ReactElement {
  const { isDesk } = useLayout();
  const columns = compact<TableColumn<WorkerWeek>>([
    {
      title: 'Name',
      render: (week) => (
        <Inline gap="md">
          {isDesk && <Avatar name={week.worker.name} isMuted={!week.worker.active} />}
          <WorkerLabel week={week} />
        </Inline>
      ),
    },
    {
      title: 'Hours by day',
      width: isDesk ? timesheetSizes.deskTeamWeek : timesheetSizes.teamWeek,
      render: (week) => <DailyHoursStrip week={week} />,
    },
    isDesk && {
      title: 'Total',
      width: timesheetSizes.teamTotal,
      isRightAligned: true,
      render: ({ entries }) => <HoursText hours={sumHours(entries)} variant="heading" />,
    },
    {
      title: 'Status',
      width: timesheetSizes.teamStatus,
      isRightAligned: true,
      render: (week) => <StatusTag {...getWeekStatus(week)} />,
    },
  ]);
  return (
    <Table
      columns={columns}
      items={weeks}
      getKey={({ worker }) => worker.id}
      onPress={({ worker }) => onOpen(worker.id)}
    />
  );
}

export function TeamCards({ weeks, onOpen }: TeamViewProps): ReactElement {
  return (
    <Stack>
      {weeks.map((week) => {
        const { worker, entries } = week;
        return (
          <Card key={worker.id} style={styles.card} onPress={() => onOpen(worker.id)}>
            <Inline gap="md">
              <Avatar name={worker.name} isMuted={!worker.active} />
              <WorkerLabel week={week} />
              <StatusTag {...getWeekStatus(week)} />
            </Inline>
            {entries.length > 0 && <DailyHoursStrip week={week} />}
          </Card>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.field,
    backgroundColor: colors.page,
  },
  workedDay: { backgroundColor: tones.info.tint },
});
