import { invoiceContentSchema, payeeSchema, type InvoiceContent } from '@soleboard/core/records/money/invoice';
import type { InputOf, RecordOf } from '@soleboard/core/records/registry';
import { calculateBalance, findTotalError } from '@soleboard/core/money/balance';
import { coversHireWeek } from '@soleboard/core/money/hireWeeks';
import { applyTaxStatus, refreshParties } from '@soleboard/core/money/particulars';
import { formatInvoiceReference } from '@soleboard/core/rules/text';
import { isEqual } from 'lodash-es';
import { createInvalidError, createRuleError } from '../../http/errors';
import type { Patch } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { RecordTransaction } from '../../records/RecordTransaction';

interface InvoiceWrite {
  input: InputOf<'invoices'>;
  previous: RecordOf<'invoices'> | null;
  /** Replaces the stored names, addresses and bank details with the current ones. */
  refreshesDetails?: boolean;
}

async function resolveDetails(
  records: CompanyRecords,
  { input, previous, refreshesDetails }: InvoiceWrite,
): Promise<Pick<InvoiceContent, 'parties' | 'payee'>> {
  if (previous?.parties && previous.payee && previous.jobId === input.jobId && !refreshesDetails) {
    return { parties: previous.parties, payee: previous.payee };
  }
  return {
    parties: refreshParties(previous?.parties, await records.getParties(input.jobId)),
    payee: payeeSchema.parse(await records.getCompany()),
  };
}

async function assertHireWeeksUninvoiced(records: CompanyRecords, { input, previous }: InvoiceWrite): Promise<void> {
  const { jobId, hireWeeksFrom, hireWeeksTo } = input;
  if (!hireWeeksFrom && !hireWeeksTo) return;
  if (!hireWeeksFrom || !hireWeeksTo || hireWeeksTo < hireWeeksFrom) {
    throw createInvalidError({ hireWeeksTo: 'Choose the first day of the hire weeks and a last day after it.' });
  }
  const duplicate = (await records.list('invoices', { jobId })).find(
    (invoice) => invoice.id !== previous?.id && coversHireWeek(invoice, hireWeeksFrom, hireWeeksTo),
  );
  if (!duplicate) return;
  const message = `${formatInvoiceReference(duplicate.number)} already covers some of these hire weeks.`;
  throw createRuleError('hireWeeksInvoiced', message, { invoiceId: duplicate.id, fields: { hireWeeksTo: message } });
}

/** Validates a new or edited invoice and returns its server-set fields. */
export async function prepareInvoice(transaction: RecordTransaction, write: InvoiceWrite): Promise<Patch<'invoices'>> {
  const { input, previous } = write;
  await assertHireWeeksUninvoiced(transaction, write);

  const { parties, payee } = await resolveDetails(transaction, write);
  // An invoice that is entered already overdue cannot have been issued today.
  const defaultIssueDate = input.dueDate < transaction.today ? input.dueDate : transaction.today;
  const issueDate = input.issueDate ?? previous?.issueDate ?? defaultIssueDate;
  const content = invoiceContentSchema.parse({
    ...input,
    ...applyTaxStatus(input, parties),
    issueDate,
    parties,
    payee,
  });

  const balance = calculateBalance(
    content,
    previous ? await transaction.list('payments', { invoiceId: previous.id }) : [],
  );
  const totalError = findTotalError(balance);
  if (totalError) throw createRuleError('totalTooLow', totalError, { fields: { lines: totalError } });
  const patch = { ...content, totalPence: balance.totalPence, status: balance.status };

  if (!previous) {
    const { firstInvoiceNumber } = await transaction.getCompany();
    return { ...patch, number: await transaction.takeNumber('invoices', firstInvoiceNumber) };
  }
  const previousContent = invoiceContentSchema.parse(previous);
  if (isEqual(content, previousContent)) return patch;
  const earlierVersions = [...previous.earlierVersions, { ...previousContent, replacedAt: transaction.now }];
  return { ...patch, earlierVersions, sentAt: null };
}
