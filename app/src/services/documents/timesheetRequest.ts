import { copyParties } from '@soleboard/core/records/parties';
import type { Timesheet } from '@soleboard/core/timesheets/hours';
import type { DocumentRequest } from '@soleboard/documents/registry';
import { createTimesheetRequest } from '@soleboard/documents/timesheets/requests';
import { findRecord } from '../recordService';
import { addCurrentNames } from '../timesheetService';

/** Builds the PDF request from the device's own records. */
export function buildTimesheetRequest(timesheet: Timesheet): DocumentRequest | null {
  const company = findRecord('companies', timesheet.companyId);
  return company ? createTimesheetRequest(addCurrentNames(timesheet), copyParties(company).company) : null;
}
