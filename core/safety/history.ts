/** Orders signed documents by when their checks were made, so that an old draft cannot clear a newer warning. */
import { findLast, maxBy, sortBy } from 'lodash-es';
import type { SafetyKind } from '../records/safety/safetyDoc';
import { getLondonDate, getLondonTime, type CalendarDate } from '../rules/calendar';
import { getAnswer } from './answers';
import { getOutcome, isStanding, isWarning, readSafetyDoc, type SafetyDoc } from './safetyDoc';

const END_OF_DAY = '23:59';

export function getCheckDate(check: SafetyDoc): CalendarDate {
  const signedDate = getLondonDate(check.signedAt ?? check.createdAt);
  const date = getAnswer(readSafetyDoc(check), 'date', 'date');
  return date && date < signedDate ? date : signedDate;
}

/** A pass counts from its stated time. A warning, or a check with no time, counts from the latest possible time. */
function getCheckTime(check: SafetyDoc): string {
  const signedAt = check.signedAt ?? check.createdAt;
  const latestTime = getLondonDate(signedAt) === getCheckDate(check) ? getLondonTime(signedAt) : END_OF_DAY;
  const time = getAnswer(readSafetyDoc(check), 'time', 'time');
  return time && time < latestTime && !isWarning(getOutcome(check)) ? time : latestTime;
}

/** Returns the signed documents of `safetyDocs`, void ones included, oldest check first. */
export function sortSignedChecks(safetyDocs: readonly SafetyDoc[]): SafetyDoc[] {
  return sortBy(
    safetyDocs.filter(({ signedAt }) => signedAt),
    [getCheckDate, getCheckTime, 'signedAt'],
  );
}

/** A voided warning leaves no check in force, so that an earlier pass does not return. */
function findCheckInForce(checks: readonly SafetyDoc[]): SafetyDoc | undefined {
  const latest = findLast(sortSignedChecks(checks), (check) => !check.voidedAt || isWarning(getOutcome(check)));
  return latest?.voidedAt ? undefined : latest;
}

/** Returns the job's signed document of `kind` for `date`, or else a draft. A RAMS covers every date. */
export function findCurrentDoc(
  jobDocs: readonly SafetyDoc[],
  kind: SafetyKind,
  date: CalendarDate,
): SafetyDoc | undefined {
  const candidates = jobDocs.filter(
    (safetyDoc) => safetyDoc.kind === kind && (kind === 'rams' || safetyDoc.data.date === date),
  );
  const signedDoc = kind === 'rams' ? maxBy(candidates.filter(isStanding), 'signedAt') : findCheckInForce(candidates);
  return signedDoc ?? candidates.find(({ signedAt }) => !signedAt);
}
