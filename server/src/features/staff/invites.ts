import { roleLabels } from '@soleboard/core/records/roles';
import { INVITE_LIFETIME_DAYS } from '@soleboard/core/records/staff/invite';
import { findInviteConflict, type InviteTarget } from '@soleboard/core/records/staff/membership';
import { DAY_MS } from '@soleboard/core/rules/calendar';
import { findActiveUser } from '../../auth/accounts';
import { createRuleError } from '../../http/errors';
import { queueRequestedMail } from '../../mail/requestedMail';
import type { Patch, RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';

/** Queues the invite's e-mail and returns its new dates. */
export async function sendInvite(transaction: RecordTransaction, invite: InviteTarget): Promise<Patch<'invites'>> {
  const company = await transaction.getCompany();
  const user = await transaction.get('users', invite.userId);
  // Only the recipient learns this: the delivery log holds no message body.
  const isMemberElsewhere = await findActiveUser(transaction.executor, invite.email);
  await queueRequestedMail(transaction, {
    to: invite.email,
    recordId: invite.id,
    subject: `Join ${company.name} on Soleboard`,
    paragraphs: [
      `Hello ${user.name},`,
      `${transaction.user?.name ?? company.name} has invited you to ${company.name}. Your role is ${roleLabels[user.role].toLowerCase()}.`,
      isMemberElsewhere
        ? 'This address already signs in to another company. To move, open Settings in Soleboard, choose “Leave this company”, then sign in again.'
        : `Sign in with ${invite.email} to join. There is no password to set.`,
      `The invite lasts ${INVITE_LIFETIME_DAYS} days.`,
    ],
    action: { label: 'Open Soleboard', url: `${transaction.services.settings.publicUrl}/app/` },
  });
  const expiresAt = new Date(Date.parse(transaction.now) + INVITE_LIFETIME_DAYS * DAY_MS).toISOString();
  return { sentAt: transaction.now, expiresAt };
}

export const inviteBehaviour: RecordBehaviour<'invites'> = {
  async prepareWrite(transaction, { id, input, previous }) {
    if (previous?.email === input.email && previous.userId === input.userId) return {};
    const [users, invites] = [await transaction.list('users'), await transaction.list('invites')];
    const conflict = findInviteConflict(users, invites, { id, ...input });
    if (conflict) throw createRuleError('inviteConflict', conflict, { fields: { email: conflict } });
    return sendInvite(transaction, { id, ...input });
  },
};
