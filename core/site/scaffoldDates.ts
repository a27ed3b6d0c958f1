import type { RecordOf } from '../records/registry';
import { formatDate, getLondonDate, type CalendarDate } from '../rules/calendar';
import type { FieldError } from './reports';

type EnteredDates = Pick<RecordOf<'scaffolds'>, 'handedOverAt' | 'priorInspectionDate'>;

/**
 * Entered dates describe the time before the scaffold was recorded. Correcting one cannot move it past that day, which
 * would restart the inspection clock without an inspection.
 */
export function findScaffoldDateError(
  { handedOverAt, priorInspectionDate }: EnteredDates,
  previous: RecordOf<'scaffolds'> | null,
  today: CalendarDate,
): FieldError | null {
  const recordedDate = previous ? getLondonDate(previous.createdAt) : today;
  const latestHandoverDate = previous?.wasHandedOver ? recordedDate : today;
  if (handedOverAt && handedOverAt !== previous?.handedOverAt && getLondonDate(handedOverAt) > latestHandoverDate) {
    return { field: 'handedOverAt', message: `The handover date cannot be after ${formatDate(latestHandoverDate)}.` };
  }
  if (priorInspectionDate && priorInspectionDate > recordedDate) {
    const message = `This date cannot be after ${formatDate(recordedDate)}. Sign a report for any later inspection.`;
    return { field: 'priorInspectionDate', message };
  }
  return null;
}
