/** When the Reporting of Injuries, Diseases and Dangerous Occurrences Regulations 2013 may apply. */
import { addDays, formatDate, type CalendarDate } from '../rules/calendar';
import { getAnswer, type Answers } from './answers';
import type { Outcome } from './questions';

export const personStatuses = {
  employee: 'Our employee',
  selfEmployed: 'Self-employed',
  otherWorker: 'Another firm’s worker',
  public: 'Public or visitor',
} as const;

export const treatments = {
  none: 'None needed',
  firstAid: 'First aid on site',
  laterCare: 'Saw a doctor later',
  hospital: 'Taken straight to hospital',
  fatal: 'The person died',
} as const;

export const absences = {
  none: 'None',
  upToThreeDays: '1 to 3 days',
  overThreeDays: '4 to 7 days',
  overSevenDays: 'More than 7 days',
  unknown: 'Not known yet',
} as const;

export const SPECIFIED_INJURIES = [
  'Broken bone, other than a finger, thumb or toe',
  'Amputation',
  'Lasting loss or damage of sight',
  'Crush injury to the brain or internal organs',
  'Serious burn or scald',
  'Scalping that needs hospital treatment',
  'Unconscious from a head injury or lack of air',
  'Hypothermia, heat illness, resuscitation or over 24 hours in hospital after work in an enclosed space',
];

export const DANGEROUS_OCCURRENCES = [
  'A substantial part of a scaffold over 5 m high collapsed, buckled or overturned',
  'A suspended scaffold’s support failed and a platform fell',
  'Part of a scaffold collapsed where someone falling could drown',
  'Lifting equipment collapsed, overturned or failed',
  'Equipment touched a bare overhead line above 200 V, or drew an arc from it',
];

const IMMEDIATE_REPORT_DAYS = 10;
const ABSENCE_REPORT_DAYS = 15;
/** The day of the accident is not counted, so an absence passes seven days on the eighth day after it. */
const FIRST_REPORTABLE_ABSENCE_DAY = 8;
const NOT_SENT_NOTE = 'Saving this report does not tell HSE.';

function formatDeadline(date: CalendarDate | null, dayCount: number): string {
  return date ? formatDate(addDays(date, dayCount)) : `day ${dayCount} after it`;
}

function findImmediateTrigger(answers: Answers): string | null {
  const isWorker = answers.personStatus !== personStatuses.public;
  if (answers.treatment === treatments.fatal) return 'A death';
  if (isWorker && getAnswer(answers, 'specifiedInjuries', 'ticks').length > 0) return 'A specified injury to a worker';
  if (!isWorker && answers.treatment === treatments.hospital) {
    return 'An injury that takes a member of the public straight to hospital for treatment';
  }
  return getAnswer(answers, 'dangerousOccurrences', 'ticks').length > 0 ? 'A dangerous occurrence' : null;
}

/** Reads the answers of an accident or near-miss report. Returns null if none of them points to RIDDOR. */
export function getRiddorOutcome(answers: Answers): Outcome | null {
  const date = getAnswer(answers, 'date', 'date');
  const trigger = findImmediateTrigger(answers);
  if (trigger) {
    return {
      tone: 'danger',
      label: 'RIDDOR',
      title: `RIDDOR may apply: tell HSE now and report by ${formatDeadline(date, IMMEDIATE_REPORT_DAYS)}`,
      detail: `${trigger} must be notified without delay, and reported within 10 days. ${NOT_SENT_NOTE}`,
    };
  }
  const deadline = formatDeadline(date, ABSENCE_REPORT_DAYS);
  switch (answers.absence) {
    case absences.overSevenDays:
      return {
        tone: 'danger',
        label: 'RIDDOR',
        title: `RIDDOR may apply: report by ${deadline}`,
        detail: `More than 7 days in a row off normal work must be reported within 15 days of the accident. ${NOT_SENT_NOTE}`,
      };
    case absences.unknown:
      return {
        tone: 'warning',
        label: 'Check RIDDOR',
        title: 'RIDDOR depends on the time off',
        detail: `If they are still off normal work on ${formatDeadline(date, FIRST_REPORTABLE_ABSENCE_DAY)}, report it by ${deadline}. ${NOT_SENT_NOTE}`,
      };
    case absences.overThreeDays:
      return {
        tone: 'info',
        label: 'Recorded',
        title: 'Keep this record for three years',
        detail: `More than 3 days off must be recorded. If it runs past 7 days, report it to HSE by ${deadline}.`,
      };
    default:
      return null;
  }
}
