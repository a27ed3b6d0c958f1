import { groupBy, sumBy } from 'lodash-es';
import * as z from 'zod';
import { formatDate, getWeekStart } from '../../rules/calendar';
import { signedShape, type RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES, OFFICE_ROLES, type Role } from '../roles';

export const MAX_DAILY_HOURS = 24;
export const TIMESHEET_SIGNERS: readonly Role[] = [...OFFICE_ROLES, 'lead'];
const MAX_ENTRY_COUNT = 200;
const HOURS_MESSAGE = `Enter hours from 0 to ${MAX_DAILY_HOURS}, like 8, 7.5 or 7:30.`;

export const hoursSchema = z
  .number(HOURS_MESSAGE)
  .min(0, HOURS_MESSAGE)
  .max(MAX_DAILY_HOURS, HOURS_MESSAGE)
  .refine((hours) => fields.hasMaxDecimals(hours, 2), 'Use two decimal places at most.');

/** `jobId` is null for time that belongs to no job. */
const entrySchema = z.object({ date: fields.date, hours: hoursSchema, jobId: fields.allowBlank(fields.id) });
export type TimeEntry = z.output<typeof entrySchema>;

/** Adds whole hundredths, so floating-point error cannot push a total past a limit. */
export function sumHours(entries: readonly TimeEntry[]): number {
  return sumBy(entries, ({ hours }) => Math.round(hours * 100)) / 100;
}

export const timeEntriesSchema = z
  .array(entrySchema)
  .max(MAX_ENTRY_COUNT, `A week holds ${MAX_ENTRY_COUNT} entries at most.`)
  .superRefine((entries, context) => {
    for (const [date, dayEntries] of Object.entries(groupBy(entries, 'date'))) {
      const total = sumHours(dayEntries);
      if (total > MAX_DAILY_HOURS) {
        context.addIssue(
          `${formatDate(date, 'dddd')} adds up to ${total} hours. A day has ${MAX_DAILY_HOURS} at most.`,
        );
      }
    }
  });

/** Fields of a sign request beside the record's own. */
export const timesheetSigningSchema = z.object({ signatureKey: fields.allowBlank(fields.mediaKey) });

export const timesheetDefinition = {
  label: 'timesheet',
  input: z
    .object({
      userId: fields.id,
      weekStart: fields.date,
      days: timeEntriesSchema.default([]),
      note: fields.longText.default(''),
    })
    .superRefine(({ weekStart, days }, context) => {
      // Zod also runs this after a format issue, and calendar arithmetic throws on a malformed date.
      if (context.issues.length > 0) return;
      if (getWeekStart(weekStart) !== weekStart) {
        context.addIssue({ code: 'custom', path: ['weekStart'], message: 'A week starts on a Monday.' });
      } else if (days.some(({ date }) => getWeekStart(date) !== weekStart)) {
        context.addIssue({ code: 'custom', path: ['days'], message: 'Every day must be in this timesheet’s week.' });
      }
    }),
  managed: z.object({
    ...signedShape,
    ...timesheetSigningSchema.shape,
    status: z.enum(['open', 'signed']).default('open'),
    signedBy: fields.allowBlank(fields.id),
    /** Names as they were at signing. */
    workerName: fields.allowBlank(z.string()),
    signerName: fields.allowBlank(z.string()),
    /** By job id, as of the last write that gave the job hours. It may since have been renamed or deleted. */
    jobNames: z.record(z.string(), z.string()).default({}),
  }),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
  references: { userId: { collection: 'users', onDelete: 'restrict' } },
  signing: { signers: TIMESHEET_SIGNERS },
} satisfies RecordDefinition;
