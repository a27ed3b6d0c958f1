import { AppText, ListRow, RowCard } from '@/components/common';
import { ChoiceField } from '@/components/fields';
import { Sheet } from '@/components/frame';
import { getDevice } from '@/device/current';
import { useRecords } from '@/hooks/useRecords';
import { UserError } from '@/services/errors';
import { addCurrentNames } from '@/services/timesheetService';
import { addDays, type CalendarDate } from '@soleboard/core/rules/calendar';
import { createCsvFile } from '@soleboard/core/rules/csv';
import { formatDateRange } from '@soleboard/core/money/hireWeeks';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { buildJobHoursCsv, buildWeeklyTotalsCsv, type NamedTimesheet } from '@soleboard/core/timesheets/payroll';
import { useState, type ReactElement } from 'react';

const periodOptions = [1, 2, 4, 13].map((value) => ({ value, label: formatCount(value, 'week') }));

/** Exports a period that ends with the week of `weekStart`. */
export function PayrollExportSheet({ weekStart, onClose }: { weekStart: CalendarDate; onClose(): void }): ReactElement {
  const [weekCount, setWeekCount] = useState(1);
  const firstWeekStart = addDays(weekStart, -7 * (weekCount - 1));
  const period = formatDateRange(firstWeekStart, addDays(weekStart, 6));
  const timesheets = useRecords('timesheets').filter(
    (timesheet) => !timesheet.voidedAt && timesheet.weekStart >= firstWeekStart && timesheet.weekStart <= weekStart,
  );
  const unsignedCount = timesheets.filter(({ signedAt }) => !signedAt).length;

  const saveCsv = (name: string, buildText: (timesheets: NamedTimesheet[]) => string): Promise<void> => {
    if (timesheets.length === 0) throw new UserError('There are no hours in these dates. Choose a longer period.');
    const filename = `${name} ${period}.csv`.replace(/ /g, '-');
    return getDevice().share.saveFile(createCsvFile(filename, buildText(timesheets.map(addCurrentNames))));
  };

  return (
    <Sheet title="Export hours" onClose={onClose}>
      <ChoiceField label="Period" options={periodOptions} value={weekCount} onChange={setWeekCount} />
      <AppText variant="small">
        {joinParts([
          period,
          formatCount(timesheets.length, 'timesheet'),
          unsignedCount > 0 && `${unsignedCount} not signed off`,
        ])}
      </AppText>
      <RowCard>
        <ListRow
          title="For payroll"
          subtitle="A row for each person’s week, with hours and days"
          icon="account-cash-outline"
          tone="good"
          onPress={() => saveCsv('Timesheets', buildWeeklyTotalsCsv)}
        />
        <ListRow
          title="For job costing"
          subtitle="A row for each person, day and job"
          icon="briefcase-outline"
          tone="info"
          onPress={() => saveCsv('Hours by job', buildJobHoursCsv)}
        />
      </RowCard>
    </Sheet>
  );
}
