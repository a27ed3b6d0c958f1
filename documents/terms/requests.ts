import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatJobReference } from '@soleboard/core/rules/text';
import type { DocumentRequest } from '../registry';

export function formatTermsFilename({ job }: Parties, suffix: '' | '-signed' | '-scan'): string {
  return `Hire-terms-${formatJobReference(job?.number ?? null)}${suffix}.pdf`;
}

/** `currentParties` is printed only if the terms have been neither sent nor signed. */
export function createHireTermsRequest(terms: RecordOf<'hireTerms'>, currentParties: Parties): DocumentRequest {
  const { termsText, charges, evidence, cancelUntil, scanKeys, scanPdfKey, signedAt } = terms;
  const parties = terms.parties ?? currentParties;
  return {
    kind: 'hireTerms',
    filename: formatTermsFilename(parties, signedAt ? '-signed' : ''),
    data: { termsText, charges, evidence, cancelUntil, scanKeys, hasScanPdf: scanPdfKey !== null, parties },
  };
}
