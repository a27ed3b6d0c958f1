import { getLatestTime, type Tag } from '@soleboard/core/site/tagState';

/**
 * Returns the time for a warning raised now. It is never before the last check that this device knows of, so a slow
 * clock cannot file the warning behind it and leave the tag green.
 */
export function getWarningTime({ latestInspection, handedOverAt }: Tag): string {
  return getLatestTime([new Date().toISOString(), latestInspection?.date, handedOverAt]);
}
