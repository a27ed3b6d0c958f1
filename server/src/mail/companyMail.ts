import type { Letterhead } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { joinParts } from '@soleboard/core/rules/text';
import { formatLegalFooter } from '@soleboard/documents/parts/page';
import { compact } from 'lodash-es';
import { getRecordPdf, loadDocument, type Pdf } from '../pdf/recordPdf';
import { CompanyRecords } from '../records/CompanyRecords';
import { runRecordTransaction, type RecordTransaction } from '../records/RecordTransaction';
import type { RecordAddress } from '../records/references';
import type { Services } from '../services';
import type { Task } from '../tasks/TaskQueue';
import type { DocumentSource } from '../records/behaviour';
import { loadMailLogo } from './logo';
import { renderMail, type MailContent } from './renderMail';

export interface CompanyMail extends MailContent {
  to: string;
  /** The record whose screen shows the delivery status. */
  recordId?: string;
  /** The job of that record, with which the log entry is archived. */
  jobId?: string | null;
  /** A record's PDF as it stands at send time, or a fixed document. */
  attachment?: (RecordAddress & { query?: Record<string, string> }) | DocumentSource;
}

interface CompanyMailData extends CompanyMail {
  companyId: string;
  messageId: string;
}

function loadAttachment(records: CompanyRecords, attachment: NonNullable<CompanyMail['attachment']>): Promise<Pdf> {
  return 'collection' in attachment
    ? getRecordPdf(records, attachment, attachment.query)
    : loadDocument(records, attachment);
}

function formatFooter(company: Letterhead): string {
  const contactLine = joinParts([joinParts([company.address, company.postcode], ', '), company.phone]);
  return joinParts([contactLine, formatLegalFooter(company)], '\n');
}

async function setMessageStatus(
  services: Services,
  data: CompanyMailData,
  status: RecordOf<'messages'>['status'],
): Promise<void> {
  await runRecordTransaction(services, data, (transaction) =>
    transaction.update('messages', data.messageId, { status }),
  );
}

/** Returns where replies and notices for the company go: its own address, or else an owner's. */
export async function getCompanyEmail(records: CompanyRecords): Promise<string | undefined> {
  const { email } = await records.getCompany();
  if (email) return email;
  const owners = await records.list('users', { role: 'owner', active: true });
  return owners.find((owner) => owner.email)?.email ?? undefined;
}

export const companyMailTask: Task<CompanyMailData> = {
  name: 'company-mail',
  retryLimit: 10,
  async run(services, data) {
    const records = new CompanyRecords(services, data.companyId);
    // The task runs again if its server stopped before marking it complete.
    if ((await records.get('messages', data.messageId)).status === 'sent') return;
    const company = await records.getCompany();
    const pdf = data.attachment && (await loadAttachment(records, data.attachment));
    const logo = await loadMailLogo(records, company.logoKey);
    await services.mailer.send({
      ...renderMail(company.name, { footer: formatFooter(company), ...data }, logo),
      id: data.messageId,
      to: data.to,
      replyTo: await getCompanyEmail(records),
      attachments: compact([pdf && { filename: pdf.filename, content: pdf.bytes }, logo?.attachment]),
    });
    await setMessageStatus(services, data, 'sent');
  },
  handleFailure: (services, data) => setMessageStatus(services, data, 'failed'),
};

/** Queues an e-mail in the company's name and returns its entry in the delivery log. */
export async function queueCompanyMail(
  transaction: RecordTransaction,
  mail: CompanyMail,
): Promise<RecordOf<'messages'>> {
  const { to, subject, recordId, jobId } = mail;
  const message = await transaction.insert('messages', { to, subject, recordId, jobId });
  await transaction.enqueueTask(companyMailTask, { ...mail, companyId: transaction.companyId, messageId: message.id });
  return message;
}
