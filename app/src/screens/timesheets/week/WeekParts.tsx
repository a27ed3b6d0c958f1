import { AppText, Fill, Inline, ListRow, RowCard, Section, StatusTag } from '@/components/common';
import { Avatar } from '@/components/staff/Avatar';
import { useRecordMap } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { addDays, formatInstant } from '@soleboard/core/rules/calendar';
import { formatDateRange } from '@soleboard/core/money/hireWeeks';
import { joinParts } from '@soleboard/core/rules/text';
import { formatWeekTotals, type Timesheet } from '@soleboard/core/timesheets/hours';
import type { ReactElement } from 'react';
import { getWeekStatus, type WorkerWeek } from '../useTeamWeek';

export function WeekHeading({ week }: { week: WorkerWeek }): ReactElement {
  const name = week.timesheet?.workerName ?? week.worker.name;
  return (
    <Inline gap="md">
      <Avatar name={name} />
      <Fill>
        <AppText variant="title" role="heading" aria-level={2}>
          {name}
        </AppText>
        <AppText variant="small">{formatDateRange(week.weekStart, addDays(week.weekStart, 6))}</AppText>
      </Fill>
      {week.timesheet && <StatusTag {...getWeekStatus(week)} />}
    </Inline>
  );
}

/** Renders nothing if `timesheets` is empty. `onCopy` offers the latest one's hours as a starting point. */
export function VoidedVersions({
  timesheets,
  onCopy,
}: {
  timesheets: readonly Timesheet[];
  onCopy?(): void;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const users = useRecordMap('users');
  if (timesheets.length === 0) return null;
  return (
    <Section title="Voided" link={onCopy && { label: 'Copy its hours', onPress: onCopy }}>
      <RowCard>
        {timesheets.map(({ id, days, voidedAt, voidedBy, voidReason }) => (
          <ListRow
            key={id}
            icon="cancel"
            tone="danger"
            title={formatWeekTotals(days)}
            subtitle={joinParts([
              voidedBy && users.get(voidedBy)?.name,
              voidedAt && formatInstant(voidedAt),
              voidReason,
            ])}
            onPress={() => navigation.navigate('Document', { collection: 'timesheets', id })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
