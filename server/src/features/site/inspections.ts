import { isOfficeRole, roleLabels } from '@soleboard/core/records/roles';
import { copyInspectionDetails, findInspectionError, isOpenDefect } from '@soleboard/core/site/reports';
import { createInspectionRequest } from '@soleboard/documents/site/requests';
import type { RecordBehaviour, Write } from '../../records/behaviour';
import { assertNoFieldError, getWriter } from './assertions';
import { capAtNow, getScaffoldAsSigned, refreshScaffold } from './tags';

/** A request that has no `safeExplanation` field can explain each open defect in that item's note. */
function isExplainedByNotes({ body, input }: Write<'inspections'>): boolean {
  return body.safeExplanation === undefined && input.items.filter(isOpenDefect).every((item) => item.note !== '');
}

export const inspectionBehaviour: RecordBehaviour<'inspections'> = {
  async prepareWrite(transaction, write) {
    const { input } = write;
    if (!isExplainedByNotes(write)) assertNoFieldError('openDefect', findInspectionError(input));
    const writer = getWriter(transaction);
    const inspector =
      input.inspectorId && isOfficeRole(writer.role) ? await transaction.get('users', input.inspectorId) : writer;
    return {
      ...copyInspectionDetails(await getScaffoldAsSigned(transaction, input.scaffoldId, write.body), inspector),
      inspectorPosition: input.inspectorPosition || roleLabels[inspector.role],
      date: capAtNow(transaction, input.date),
    };
  },

  async buildDocument(records, inspection) {
    return createInspectionRequest(inspection, await records.getParties(inspection.jobId));
  },

  async handleChange(transaction, { current }) {
    if (current?.signedAt) await refreshScaffold(transaction, current.scaffoldId);
  },
};
