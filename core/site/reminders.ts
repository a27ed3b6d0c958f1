import { groupBy, sortBy, uniq } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { addDays, getLondonDate, getLondonInstant, type CalendarDate } from '../rules/calendar';
import type { Tag } from './tagState';

const REMINDER_TIME = '08:00';
const SUMMARY_ID_PREFIX = 'due-list/';
/** A busier day gets one summary. Due dates span eight days at most, so the total stays under the 64 that iOS keeps. */
const MAX_REMINDERS_PER_DAY = 5;

interface RemindedScaffold {
  scaffold: RecordOf<'scaffolds'>;
  job: RecordOf<'jobs'>;
  tag: Tag;
}

export interface Reminder {
  /** The scaffold's id, unless `isSummaryReminder(id)`. */
  id: string;
  when: Date;
  title: string;
  body: string;
}

export function isSummaryReminder(id: string): boolean {
  return id.startsWith(SUMMARY_ID_PREFIX);
}

function planDay(date: CalendarDate, scaffolds: RemindedScaffold[]): Reminder[] {
  const when = getLondonInstant(date, REMINDER_TIME);
  if (scaffolds.length > MAX_REMINDERS_PER_DAY) {
    const body = uniq(scaffolds.map(({ job }) => job.siteAddress)).join(' · ');
    return [{ id: SUMMARY_ID_PREFIX + date, when, title: `${scaffolds.length} inspections due`, body }];
  }
  return scaffolds.map(({ scaffold, job, tag }) => ({
    id: scaffold.id,
    when,
    title: tag.dueDate === date ? 'Inspection due today' : 'Inspection overdue',
    body: `${job.siteAddress} · ${scaffold.description}`,
  }));
}

/** Plans a reminder for 08:00 London time on each due date or, if that has passed, for the next 08:00. Soonest first. */
export function planReminders(scaffolds: readonly RemindedScaffold[], now: Date): Reminder[] {
  const today = getLondonDate(now);
  const firstDate = getLondonInstant(today, REMINDER_TIME) > now ? today : addDays(today, 1);
  const scaffoldsByDate = groupBy(
    scaffolds.filter(({ tag }) => tag.dueDate !== null),
    ({ tag }) => (tag.dueDate && tag.dueDate > firstDate ? tag.dueDate : firstDate),
  );
  return sortBy(
    Object.entries(scaffoldsByDate).flatMap(([date, group]) => planDay(date, group)),
    'when',
  );
}
