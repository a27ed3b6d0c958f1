import type { CalendarDate } from '../rules/calendar';
import { hashContent } from '../signing/contentHash';

/** RFC 9562 reserves version 8 for application-defined UUIDs. */
const UUID_VERSION = '8';
const UUID_VERSION_INDEX = 14;

/**
 * Returns the id that every device gives to a person's week, so that two devices working offline write one record.
 * `voidedCount` is the number of that week's timesheets that have been voided.
 */
export function deriveTimesheetId(userId: string, weekStart: CalendarDate, voidedCount: number): string {
  const hex = hashContent({ userId, weekStart, voidedCount });
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    UUID_VERSION + hex.slice(13, 16),
    `8${hex.slice(17, 20)}`,
    hex.slice(20, 32),
  ].join('-');
}

export function isDerivedTimesheetId(id: string): boolean {
  return id[UUID_VERSION_INDEX] === UUID_VERSION;
}
