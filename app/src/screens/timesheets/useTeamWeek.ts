import type { Status } from '@/components/common';
import { useUser } from '@/hooks/useAccount';
import { useRecordIndex, useRecords, useRecordsWhere } from '@/hooks/useRecords';
import type { RecordOf } from '@soleboard/core/records/registry';
import { isOfficeRole } from '@soleboard/core/records/roles';
import { TIMESHEET_SIGNERS, type TimeEntry } from '@soleboard/core/records/timesheets/timesheet';
import { listWeekDates, type CalendarDate } from '@soleboard/core/rules/calendar';
import type { Booking } from '@soleboard/core/schedule/bookings';
import type { Timesheet } from '@soleboard/core/timesheets/hours';
import { deriveTimesheetId } from '@soleboard/core/timesheets/ids';
import { sortBy } from 'lodash-es';
import { listScheduled } from '../schedule/useBookings';

export interface WorkerWeek {
  worker: RecordOf<'users'>;
  weekStart: CalendarDate;
  /** The id of `timesheet`, or the id to create it with. */
  timesheetId: string;
  timesheet: Timesheet | undefined;
  entries: TimeEntry[];
  /** Newest first. */
  voidedTimesheets: Timesheet[];
  bookings: Booking[];
}

export function getWeekStatus({ timesheet, entries, voidedTimesheets }: WorkerWeek): Status {
  if (timesheet?.signedAt) return { label: 'Signed off', tone: 'good', icon: 'lock-outline' };
  if (entries.length > 0) return { label: 'To sign off', tone: 'warning', icon: 'draw-pen' };
  if (voidedTimesheets.length > 0) return { label: 'Void', tone: 'danger', icon: 'cancel' };
  return { label: 'No hours', tone: 'neutral', icon: 'clock-outline' };
}

export function useCanSignOff(): boolean {
  return TIMESHEET_SIGNERS.includes(useUser().role);
}

/** Returns, by name, the week of everyone whose timesheet the signed-in user may open. */
export function useTeamWeek(weekStart: CalendarDate): WorkerWeek[] {
  const user = useUser();
  const users = useRecords('users');
  const timesheets = useRecordsWhere('timesheets', 'weekStart', weekStart);
  const bookingsByDate = useRecordIndex('bookings', 'date');
  const weekBookings = listWeekDates(weekStart).flatMap((date) => listScheduled(bookingsByDate.get(date)));

  const buildWorkerWeek = (worker: RecordOf<'users'>): WorkerWeek => {
    const workerTimesheets = timesheets.filter(({ userId }) => userId === worker.id);
    const voidedTimesheets = workerTimesheets.filter(({ voidedAt }) => voidedAt);
    const timesheet = workerTimesheets.find(({ voidedAt }) => !voidedAt);
    return {
      worker,
      weekStart,
      timesheet,
      voidedTimesheets,
      timesheetId: timesheet?.id ?? deriveTimesheetId(worker.id, weekStart, voidedTimesheets.length),
      entries: timesheet?.days ?? [],
      bookings: weekBookings.filter(({ gangUserIds }) => gangUserIds.includes(worker.id)),
    };
  };
  const isOnStaff = ({ worker, timesheet, voidedTimesheets, bookings }: WorkerWeek): boolean =>
    worker.active || timesheet !== undefined || voidedTimesheets.length > 0 || bookings.length > 0;
  const isVisible = ({ worker, bookings }: WorkerWeek): boolean =>
    isOfficeRole(user.role) ||
    worker.id === user.id ||
    (user.role === 'lead' && bookings.some(({ gangUserIds }) => gangUserIds.includes(user.id)));

  return sortBy(users.map(buildWorkerWeek).filter(isOnStaff).filter(isVisible), ({ worker }) =>
    worker.name.toLowerCase(),
  );
}
