import { AppText, Fill, Inline, RowCard } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { colors, sizes, space } from '@/theme';
import { timesheetSizes } from '@/theme/timesheets';
import { MAX_DAILY_HOURS, sumHours, type TimeEntry } from '@soleboard/core/records/timesheets/timesheet';
import { formatDate, listWeekDates, type CalendarDate } from '@soleboard/core/rules/calendar';
import { formatDaysWorked, getJobName, type Timesheet } from '@soleboard/core/timesheets/hours';
import { filter } from 'lodash-es';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HoursText } from '../HoursText';
import type { CellAddress } from './gridCells';

interface GridRowProps {
  weekStart: CalendarDate;
  label?: string;
  total?: ReactNode;
  isShaded?: boolean;
  renderDay(date: CalendarDate): ReactNode;
}

/** On a phone, `label` and `total` take a line above the seven days. */
function GridRow({ weekStart, label, total, isShaded, renderDay }: GridRowProps): ReactElement {
  const { isWide, isDesk } = useLayout();
  const wideDayStyle = { width: isDesk ? timesheetSizes.deskGridDay : timesheetSizes.gridDay };
  const labelCell = (
    <Fill>
      {label ? (
        <AppText variant="strong" numberOfLines={3}>
          {label}
        </AppText>
      ) : null}
    </Fill>
  );
  const totalCell = <View style={styles.total}>{total}</View>;
  const dayCells = (
    <View style={[styles.days, isWide && styles.wideDays]}>
      {listWeekDates(weekStart).map((date) => (
        <View key={date} style={[styles.day, isWide ? wideDayStyle : styles.phoneDay]}>
          {renderDay(date)}
        </View>
      ))}
    </View>
  );
  if (isWide) {
    return (
      <Inline style={[styles.wideRow, isShaded && styles.shaded]}>
        {labelCell}
        {dayCells}
        {totalCell}
      </Inline>
    );
  }
  return (
    <View style={[styles.phoneRow, isShaded && styles.shaded]}>
      {label ? (
        <Inline style={styles.phoneLabel}>
          {labelCell}
          {totalCell}
        </Inline>
      ) : null}
      {dayCells}
    </View>
  );
}

function DayHeading({ date }: { date: CalendarDate }): ReactElement {
  const isToday = date === useToday();
  return (
    <>
      <AppText variant="caption" tone={isToday ? 'brand' : 'neutral'} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'ddd')}
      </AppText>
      <AppText variant="strong" tone={isToday ? 'brand' : undefined} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'D')}
      </AppText>
    </>
  );
}

interface HoursGridProps {
  weekStart: CalendarDate;
  entries: readonly TimeEntry[];
  jobIds: readonly (string | null)[];
  jobNames: Timesheet['jobNames'];
  /** Without it, the grid is read-only. */
  renderInput?(address: CellAddress): ReactElement;
  /** Shown between the jobs and the totals. */
  children?: ReactNode;
}

/** Jobs against the days of one week, with totals both ways. */
export function HoursGrid({
  weekStart,
  entries,
  jobIds,
  jobNames,
  renderInput,
  children,
}: HoursGridProps): ReactElement {
  const renderCell = (address: CellAddress): ReactElement =>
    renderInput?.(address) ?? (
      <HoursText
        hours={sumHours(entries.filter(({ date, jobId }) => date === address.date && jobId === address.jobId))}
      />
    );
  const renderDayTotal = (date: CalendarDate): ReactElement => {
    const hours = sumHours(filter(entries, { date }));
    return <HoursText hours={hours} variant="strong" isInvalid={hours > MAX_DAILY_HOURS} />;
  };
  return (
    <RowCard>
      <GridRow
        isShaded
        weekStart={weekStart}
        total={
          <AppText variant="caption" tone="neutral">
            Hours
          </AppText>
        }
        renderDay={(date) => <DayHeading date={date} />}
      />
      {jobIds.map((jobId) => (
        <GridRow
          key={String(jobId)}
          weekStart={weekStart}
          label={getJobName(jobNames, jobId)}
          total={<HoursText hours={sumHours(filter(entries, { jobId }))} variant="heading" />}
          renderDay={(date) => renderCell({ jobId, date })}
        />
      ))}
      {children}
      <GridRow
        isShaded
        weekStart={weekStart}
        label={formatDaysWorked(entries)}
        total={<HoursText hours={sumHours(entries)} variant="heading" />}
        renderDay={renderDayTotal}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  wideRow: { minHeight: sizes.header, paddingHorizontal: space.lg, paddingVertical: space.sm },
  phoneRow: { gap: space.sm, padding: space.sm },
  phoneLabel: { paddingHorizontal: space.xs, paddingTop: space.xs },
  shaded: { backgroundColor: colors.page },
  days: { flexDirection: 'row', gap: sizes.rule },
  wideDays: { gap: space.sm },
  day: { alignItems: 'center', justifyContent: 'center' },
  phoneDay: { flex: 1, minWidth: 0 },
  total: { width: timesheetSizes.gridTotal, alignItems: 'flex-end' },
});
