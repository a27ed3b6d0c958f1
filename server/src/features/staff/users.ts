import type { RecordOf } from '@soleboard/core/records/registry';
import { hasAnotherOwner, LAST_OWNER_MESSAGE } from '@soleboard/core/records/staff/membership';
import { canInspect } from '@soleboard/core/records/staff/user';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { sessions } from '../../auth/tables';
import { createRuleError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';
import type { RecordTransaction } from '../../records/RecordTransaction';
import { releaseInspector } from './defaultInspector';
import { sendInvite } from './invites';

type User = RecordOf<'users'>;

export async function assertAnotherOwner(transaction: RecordTransaction, user: User): Promise<void> {
  if (!hasAnotherOwner(await transaction.list('users', { role: 'owner' }), user.id)) {
    throw createRuleError('lastOwner', LAST_OWNER_MESSAGE);
  }
}

/**
 * Restores a reactivated person's login through a new invite. Their address may have joined another company meanwhile,
 * and sessions on a lost device must not work again.
 */
async function reinviteUser(transaction: RecordTransaction, userId: string, email: string): Promise<void> {
  await transaction.executor
    .delete(sessions)
    .where(and(eq(sessions.companyId, transaction.companyId), eq(sessions.userId, userId)));
  const invite = { id: randomUUID(), userId, email };
  await transaction.insert('invites', { ...invite, ...(await sendInvite(transaction, invite)) });
}

async function withdrawInvites(transaction: RecordTransaction, userId: string): Promise<void> {
  for (const invite of await transaction.list('invites', { userId })) {
    await transaction.markDeleted('invites', invite.id);
  }
}

export const userBehaviour: RecordBehaviour<'users'> = {
  async prepareWrite(transaction, { input, previous }) {
    const remainsOwner = input.role === 'owner' && input.active;
    if (previous?.role === 'owner' && !remainsOwner) await assertAnotherOwner(transaction, previous);
    if (input.active === (previous?.active ?? true)) return {};
    return input.active ? { deactivatedAt: null, email: null } : { deactivatedAt: transaction.now };
  },

  async handleChange(transaction, { previous, current }) {
    if (previous && canInspect(previous) && !(current && canInspect(current))) {
      await releaseInspector(transaction, previous.id);
    }
    if (!previous || !current || previous.active === current.active) return;
    if (!current.active) await withdrawInvites(transaction, current.id);
    else if (previous.email) await reinviteUser(transaction, current.id, previous.email);
  },

  async prepareDelete(_transaction, user) {
    if (user.email || user.joinedAt) {
      throw createRuleError(
        'hasLogin',
        `${user.name} has signed in, so their name stays on their work. Deactivate them instead.`,
      );
    }
  },
};
