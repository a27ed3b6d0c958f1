import { AppText, FigureTile, Inline, Notice, Stack } from '@/components/common';
import { PickerSheet } from '@/components/fields';
import { Screen } from '@/components/frame';
import { useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import type { SectionRoute, SectionRoutes } from '@/navigation/types';
import type { TimesheetWrite } from '@/services/timesheetService';
import { space } from '@/theme';
import { useNavigation, useRoute, type NavigationProp } from '@react-navigation/native';
import * as fields from '@soleboard/core/records/fields';
import { sumHours } from '@soleboard/core/records/timesheets/timesheet';
import { getWeekStart } from '@soleboard/core/rules/calendar';
import { formatCount } from '@soleboard/core/rules/text';
import { countDaysWorked, listJobIds } from '@soleboard/core/timesheets/hours';
import { compact, sortBy, sumBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WeekNavigator } from '../../schedule/WeekNavigator';
import { SignOffSheet } from '../SignOffSheet';
import { useCanSignOff, useTeamWeek, type WorkerWeek } from '../useTeamWeek';
import { PayrollExportSheet } from './PayrollExportSheet';
import { TeamCards, TeamTable } from './TeamViews';

function listUnsignedWrites(weeks: readonly WorkerWeek[]): TimesheetWrite[] {
  return compact(weeks.map(({ timesheet }) => timesheet))
    .filter(({ signedAt, days }) => !signedAt && days.length > 0)
    .map(({ id, userId, weekStart, days, note }) => ({ id, input: { userId, weekStart, days, note } }));
}

function TeamTiles({ workedWeeks }: { workedWeeks: readonly WorkerWeek[] }): ReactElement {
  const { isWide } = useLayout();
  const entries = workedWeeks.flatMap((week) => week.entries);
  const dayCount = sumBy(workedWeeks, (week) => countDaysWorked(week.entries));
  const unsignedCount = listUnsignedWrites(workedWeeks).length;
  return (
    <Inline wraps gap="md" style={styles.tiles}>
      <FigureTile
        figure={String(sumHours(entries))}
        label="Hours"
        detail={
          isWide
            ? `On ${formatCount(compact(listJobIds(entries)).length, 'job')}`
            : `${formatCount(dayCount, 'day')} worked`
        }
        icon="clock-outline"
        tone="info"
      />
      {isWide && (
        <FigureTile
          figure={String(dayCount)}
          label="Days worked"
          detail={`By ${formatCount(workedWeeks.length, 'person', 'people')}`}
          icon="account-hard-hat-outline"
          tone="hire"
        />
      )}
      <FigureTile
        figure={`${workedWeeks.length - unsignedCount} of ${workedWeeks.length}`}
        label="Signed off"
        detail={unsignedCount > 0 ? `${unsignedCount} still open` : 'Ready for payroll'}
        icon="draw-pen"
        tone={unsignedCount > 0 ? 'warning' : 'good'}
      />
    </Inline>
  );
}

export function TimesheetsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { setParams } = useNavigation<NavigationProp<SectionRoutes>>();
  const { params } = useRoute<SectionRoute>();
  const { isWide } = useLayout();
  const { role } = useUser();
  const canSignOff = useCanSignOff();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'export' | 'worker' | null>(null);
  const [writesToSign, setWritesToSign] = useState<TimesheetWrite[] | null>(null);
  const date = fields.date.safeParse(params?.date).data ?? today;
  const weekStart = getWeekStart(date);
  // People with neither hours nor bookings, such as office staff, go last.
  const weeks = sortBy(useTeamWeek(weekStart), ({ entries, bookings }) => entries.length + bookings.length === 0);
  const workedWeeks = weeks.filter(({ entries }) => entries.length > 0);
  const unsignedWrites = canSignOff ? listUnsignedWrites(weeks) : [];
  const TeamView = isWide ? TeamTable : TeamCards;

  const openTimesheet = (userId: string): void => navigation.navigate('Timesheet', { userId, weekStart });
  const addHours = (): void => (weeks.length === 1 ? openTimesheet(weeks[0].worker.id) : setOpenSheet('worker'));
  const closeSheet = (): void => setOpenSheet(null);
  const exportAction = {
    label: 'Export CSV',
    icon: 'download-outline' as const,
    onPress: () => setOpenSheet('export'),
  };

  return (
    <Screen
      title="Timesheets"
      menu={[!isWide && exportAction]}
      actions={[
        isWide && exportAction,
        { label: 'Add hours', icon: 'plus', onPress: addHours },
        unsignedWrites.length > 0 && {
          label: `Sign off ${unsignedWrites.length}`,
          icon: 'draw-pen',
          onPress: () => setWritesToSign(unsignedWrites),
        },
      ]}
    >
      <Stack style={styles.navigator}>
        <WeekNavigator date={date} onChange={(value) => setParams({ date: value })} />
      </Stack>
      {workedWeeks.length > 0 ? (
        <TeamTiles workedWeeks={workedWeeks} />
      ) : (
        <Notice
          tone="info"
          icon="clock-outline"
          title="No hours for this week yet"
          message="Choose a name to enter hours. Booked days can be filled in from the schedule."
        />
      )}
      <TeamView weeks={weeks} onOpen={openTimesheet} />
      {role === 'lead' && <AppText variant="small">Your gang is everyone booked with you this week.</AppText>}
      {openSheet === 'export' && <PayrollExportSheet weekStart={weekStart} onClose={closeSheet} />}
      {openSheet === 'worker' && (
        <PickerSheet
          title="Whose hours?"
          options={weeks.map(({ worker }) => ({ value: worker.id, label: worker.name }))}
          onSelect={openTimesheet}
          onClose={closeSheet}
        />
      )}
      {writesToSign && <SignOffSheet writes={writesToSign} onClose={() => setWritesToSign(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The navigator's touch targets supply its spacing.
  navigator: { marginVertical: -space.md },
  tiles: { alignItems: 'stretch' },
});
