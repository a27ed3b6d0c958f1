import { MissingRecordScreen } from '@/components/frame';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import * as fields from '@soleboard/core/records/fields';
import { getWeekStart } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { useTeamWeek } from '../useTeamWeek';
import { SignedTimesheet } from './SignedTimesheet';
import { TimesheetEditor } from './TimesheetEditor';

export function TimesheetScreen({ route: { params } }: ScreenProps<'Timesheet'>): ReactElement {
  const today = useToday();
  const weekStart = getWeekStart(fields.date.safeParse(params.weekStart).data ?? today);
  const week = useTeamWeek(weekStart).find(({ worker }) => worker.id === params.userId);
  if (!week) return <MissingRecordScreen label="timesheet" />;
  return week.timesheet?.signedAt ? (
    <SignedTimesheet week={week} timesheet={week.timesheet} />
  ) : (
    <TimesheetEditor key={week.timesheetId} week={week} />
  );
}
