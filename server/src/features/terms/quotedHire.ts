/** Stops a client from signing, by link, hire charges that an accepted quote has replaced. */
import { getHireCharges, listHireQuotes } from '@soleboard/core/quotes/agreedHire';
import type { RecordOf } from '@soleboard/core/records/registry';
import { isEqual } from 'lodash-es';
import { getCompanyEmail, queueCompanyMail } from '../../mail/companyMail';
import type { RecordBehaviour } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { termsLinks, UNSENT_FIELDS } from './links';

type HireTerms = RecordOf<'hireTerms'>;

/** True if the job has an accepted quote with hire terms, and its charges differ from `terms.charges`. */
export async function hasOutdatedCharges(records: CompanyRecords, { jobId, charges }: HireTerms): Promise<boolean> {
  const quotes = listHireQuotes(await records.list('quotes', { jobId }));
  if (quotes.length === 0) return false;
  return !isEqual(charges, getHireCharges(await records.get('jobs', jobId), await records.getCompany(), quotes));
}

/** Closes the link and tells the office, which has to send the terms again. */
async function closeOutdatedLink(transaction: RecordTransaction, { id, jobId, parties }: HireTerms): Promise<void> {
  await termsLinks.close(transaction, id, 'replaced');
  await transaction.update('hireTerms', id, UNSENT_FIELDS);
  const to = await getCompanyEmail(transaction);
  if (!to) return;
  const url = `${transaction.services.settings.publicUrl}/app/jobs/${jobId}/hire-terms/${id}`;
  await queueCompanyMail(transaction, {
    to,
    subject: `Send the hire terms again for ${parties?.job?.siteAddress}`,
    paragraphs: [
      'The accepted quote changed this job’s hire, so the hire terms link you sent has stopped working. Send the terms again with the new charges.',
    ],
    action: { label: 'Open the hire terms', url },
  });
}

export const quoteAcceptanceBehaviour: RecordBehaviour<'quotes'> = {
  async handleChange(transaction, { previous, current }) {
    if (!current?.signedAt || !previous || previous.signedAt) return;
    for (const terms of await transaction.list('hireTerms', { jobId: current.jobId })) {
      if (terms.signUrl && (await hasOutdatedCharges(transaction, terms))) await closeOutdatedLink(transaction, terms);
    }
  },
};
