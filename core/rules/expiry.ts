import type { Tone } from '../brand/tokens';
import { countDaysBetween, type CalendarDate } from './calendar';

export const EXPIRY_WARNING_DAYS = 30;

export const expiryStates = {
  expired: { label: 'Expired', tone: 'danger' },
  expiring: { label: 'Expires soon', tone: 'warning' },
  valid: { label: 'In date', tone: 'good' },
} satisfies Record<string, { label: string; tone: Tone }>;
export type ExpiryState = keyof typeof expiryStates;

/** `expires` is the last valid day, or null for something that never expires. Day 30 counts as expiring. */
export function getExpiryState(expires: CalendarDate | null, today: CalendarDate): ExpiryState {
  if (expires === null) return 'valid';
  if (expires < today) return 'expired';
  return countDaysBetween(today, expires) <= EXPIRY_WARNING_DAYS ? 'expiring' : 'valid';
}
