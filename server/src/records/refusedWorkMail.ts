import * as fields from '@soleboard/core/records/fields';
import { getDefinition, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { isOfficeRole } from '@soleboard/core/records/roles';
import { DAY_MS, formatInstant } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { compact } from 'lodash-es';
import type { User } from '../auth/sessions';
import type { ApiError } from '../http/errors';
import { getCompanyEmail, queueCompanyMail } from '../mail/companyMail';
import type { Body } from './behaviour';
import type { RecordTransaction } from './RecordTransaction';

/** For each signer. It bounds what a deactivated member's session can make the server send. */
export const DAILY_REFUSAL_MAIL_LIMIT = 50;

async function isLimitReached(transaction: RecordTransaction, signer: User): Promise<boolean> {
  const messages = await transaction.list('messages', { recordId: signer.id, createdBy: signer.id });
  const recent = messages.filter(({ createdAt }) => Date.parse(transaction.now) - Date.parse(createdAt) < DAY_MS);
  return recent.length >= DAILY_REFUSAL_MAIL_LIMIT;
}

/** `id` comes from a refused body, so it may be malformed. */
async function findNamedRecord<Name extends Collection>(
  transaction: RecordTransaction,
  collection: Name,
  id: unknown,
): Promise<RecordOf<Name> | null> {
  const { data } = fields.id.safeParse(id);
  return data ? transaction.find(collection, data) : null;
}

/**
 * Tells the office that a device's signed work was refused, because it otherwise shows only on that device. The mail
 * holds none of the body's text. An active office member sees their own refusals, so they get none.
 */
export async function queueRefusedWorkMail(
  transaction: RecordTransaction,
  signer: User,
  { collection, body, error }: { collection: Collection; body: Body; error: ApiError },
): Promise<void> {
  if (signer.active && isOfficeRole(signer.role)) return;
  const to = await getCompanyEmail(transaction);
  if (!to || (await isLimitReached(transaction, signer))) return;

  const { label } = getDefinition(collection);
  const scaffold = await findNamedRecord(transaction, 'scaffolds', body.scaffoldId);
  const job = await findNamedRecord(transaction, 'jobs', scaffold?.jobId ?? body.jobId);
  const item = await findNamedRecord(transaction, 'equipmentItems', body.equipmentItemId);
  const signedAt = fields.instant.safeParse(body.signedAt).data;
  const facts = [
    job && `Site: ${job.siteAddress}`,
    scaffold && `Scaffold: ${scaffold.description}`,
    item && `Serial number: ${item.serialNumber}`,
    signedAt && `Signed: ${formatInstant(signedAt)}`,
    `They were told: “${error.message}”`,
  ];
  await queueCompanyMail(transaction, {
    to,
    recordId: signer.id,
    subject: `Not saved: ${label} signed by ${signer.name}`,
    paragraphs: compact([
      `This ${label} could not be accepted. It is still on ${signer.name}’s device and is not in your records.`,
      collection === 'inspections' &&
        body.result === 'unsafe' &&
        'It found the scaffold UNSAFE, and the tag has not changed. Take the scaffold out of use and inspect it.',
      joinParts(facts, '\n'),
      signer.active
        ? 'Once the cause is put right, they can send it again from Needs attention.'
        : 'To see it, reactivate them in Settings → Staff and ask them to sign in and open Needs attention.',
    ]),
  });
}
