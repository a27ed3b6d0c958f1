import { getHireCharges } from '@soleboard/core/quotes/agreedHire';
import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import type { InputOf } from '@soleboard/core/records/registry';
import { hireTermsDefinition } from '@soleboard/core/records/terms/hireTerms';
import { listTemplatesFor } from '@soleboard/core/terms/templates';
import { createHireTermsRequest, formatTermsFilename } from '@soleboard/documents/terms/requests';
import { difference, isMatch, pick } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { createLockedError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { signRecord } from '../../records/signRecord';
import { termsLinks, UNSENT_FIELDS } from './links';
import { mailSignedCopy, prepareStaffSigning } from './signing';

type Content = Pick<InputOf<'hireTerms'>, 'jobId' | 'templateName' | 'termsText' | 'charges'>;

/** Returns what the client agrees to, with blank wording and charges filled in from the company and the job. */
async function completeContent(transaction: RecordTransaction, input: Content): Promise<Content> {
  const company = await transaction.getCompany();
  const job = await transaction.get('jobs', input.jobId);
  const charges = input.charges ?? getHireCharges(job, company, await transaction.list('quotes', { jobId: job.id }));
  if (input.termsText.trim() !== '') return { ...pick(input, 'jobId', 'templateName', 'termsText'), charges };
  const client = await transaction.get('clients', job.clientId);
  const [template] = listTemplatesFor(client, await transaction.list('termsTemplates'), company.termsText);
  return { jobId: job.id, templateName: template.name, termsText: template.text, charges };
}

export const hireTermsBehaviour: RecordBehaviour<'hireTerms'> = {
  async prepareWrite(transaction, { id, input, previous, isSigning }) {
    const content = await completeContent(transaction, input);
    if (!previous?.signUrl || isSigning || isMatch(previous, content)) return content;
    // Nobody can sign wording that they were not sent.
    await termsLinks.close(transaction, id, 'replaced');
    return { ...content, ...UNSENT_FIELDS };
  },

  prepareSigning: prepareStaffSigning,

  /** A signature or scan made offline, on terms since signed another way, is kept as a second record. */
  async handleRepeatSigning(transaction, terms, { body, ipAddress }) {
    const hasNewProof = difference(collectMediaKeys(body), collectMediaKeys(terms)).length > 0;
    if (!hasNewProof || !transaction.user) throw createLockedError(hireTermsDefinition.label);
    await signRecord(transaction, transaction.user, { collection: 'hireTerms', id: randomUUID(), body, ipAddress });
  },

  async handleChange(transaction, { previous, current }) {
    if (previous && !current) await termsLinks.close(transaction, previous.id, 'revoked');
    if (!current?.signedAt || !previous || previous.signedAt) return;
    await termsLinks.close(transaction, current.id, 'spent');
    await mailSignedCopy(transaction, current);
  },

  async buildDocument(records, terms, query) {
    const parties = await records.getParties(terms.jobId);
    return query.scan === 'true' && terms.scanPdfKey
      ? { filename: formatTermsFilename(parties, '-scan'), mediaKey: terms.scanPdfKey }
      : createHireTermsRequest(terms, parties);
  },
};
