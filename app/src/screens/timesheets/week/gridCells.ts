import { hoursSchema, sumHours, timeEntriesSchema, type TimeEntry } from '@soleboard/core/records/timesheets/timesheet';
import { formatDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { parseHours } from '@soleboard/core/timesheets/hours';
import { groupBy, mapValues, sortBy } from 'lodash-es';

/** The text in the grid's cells, by `getCellKey`. */
export type CellTexts = Record<string, string>;

export interface CellAddress {
  jobId: string | null;
  date: CalendarDate;
}

export function getCellKey({ jobId, date }: CellAddress): string {
  return `${date}/${jobId ?? ''}`;
}

export function parseCellKey(key: string): CellAddress {
  const [date, jobId] = key.split('/');
  return { date, jobId: jobId || null };
}

export function formatCells(entries: readonly TimeEntry[]): CellTexts {
  return mapValues(groupBy(entries, getCellKey), (cellEntries) => String(sumHours(cellEntries)));
}

export interface ParsedCells {
  /** From the valid cells, in date order. */
  entries: TimeEntry[];
  invalidKeys: string[];
  /** The first reason why the week cannot be saved. */
  error: string | undefined;
}

export function parseCells(texts: CellTexts): ParsedCells {
  const entries: TimeEntry[] = [];
  const cellErrors: Record<string, string> = {};
  for (const [key, text] of Object.entries(texts)) {
    if (text.trim() === '') continue;
    const address = parseCellKey(key);
    const result = hoursSchema.safeParse(parseHours(text));
    if (result.success) entries.push({ ...address, hours: result.data });
    else cellErrors[key] = `${formatDate(address.date, 'dddd')}: ${result.error.issues[0].message}`;
  }
  return {
    entries: sortBy(entries, 'date'),
    invalidKeys: Object.keys(cellErrors),
    error: Object.values(cellErrors)[0] ?? timeEntriesSchema.safeParse(entries).error?.issues[0].message,
  };
}
