import * as fields from '@soleboard/core/records/fields';
import { ALL_ROLES, OWNER_ROLES } from '@soleboard/core/records/roles';
import { newInviteSchema } from '@soleboard/core/records/staff/invite';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { acceptInvite, listReceivedInvites } from '../../auth/accounts';
import { getSession } from '../../auth/authentication';
import { attachUserToSession } from '../../auth/sessions';
import type { Api } from '../../http/api';
import { createNotFoundError } from '../../http/errors';
import { registerRecordAction } from '../../records/actions';
import { saveRecord } from '../../records/saveRecord';
import { runUserWrite } from '../../records/userWrite';
import { sendInvite } from './invites';
import { assertAnotherOwner } from './users';

function registerInviteRoutes(api: Api): void {
  api.post(
    '/invites',
    {
      config: { access: OWNER_ROLES },
      schema: { summary: 'Add a person and invite them by e-mail', tags: ['invites'], body: newInviteSchema },
    },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user) => {
        const { email, role, phone } = request.body;
        const name = request.body.name || email.split('@')[0];
        const { id: userId } = await transaction.insert('users', { name, role, phone });
        const write = { collection: 'invites', id: randomUUID(), body: { userId, email } } as const;
        return { ...(await saveRecord(transaction, { user }, write)), name, role };
      }),
  );

  registerRecordAction(api, {
    collection: 'invites',
    action: 'resend',
    summary: 'Send an invite again and extend it',
    roles: OWNER_ROLES,
    body: z.object({}),
    async run(transaction, invite) {
      await transaction.update('invites', invite.id, await sendInvite(transaction, invite));
    },
  });
}

function registerMembershipRoutes(api: Api): void {
  api.get(
    '/auth/invites',
    { config: { access: 'session' }, schema: { summary: 'List the open invites to the caller’s address' } },
    async (request) => ({ items: await listReceivedInvites(api.services, getSession(request).email) }),
  );

  api.post(
    '/auth/join',
    {
      config: { access: 'session' },
      schema: { summary: 'Accept a company’s invite to the caller', body: z.object({ companyId: fields.id }) },
    },
    async (request) => {
      const session = getSession(request);
      const { companyId } = request.body;
      // A repeated request whose first response was lost.
      if (session.user?.active && session.user.companyId === companyId) return { user: session.user };
      const invites = await listReceivedInvites(api.services, session.email);
      const invite = invites.find((candidate) => candidate.companyId === companyId);
      const user = invite && !session.user ? await acceptInvite(api.services, session.email, invite) : null;
      if (!user) throw createNotFoundError('invite');
      await attachUserToSession(api.services.database, session, user);
      return { user };
    },
  );

  api.post(
    '/auth/leave',
    { config: { access: ALL_ROLES }, schema: { summary: 'End the caller’s own membership of their company' } },
    (request, reply) =>
      runUserWrite(request, reply, async (transaction, user) => {
        const members = await transaction.list('users', { active: true });
        const jobs = await transaction.select('jobs', { limit: 1 });
        // A company created by mistake can be abandoned by its only member.
        const isUnusedCompany = members.length === 1 && jobs.length === 0;
        if (!isUnusedCompany) await assertAnotherOwner(transaction, user);
        await transaction.update('users', user.id, { active: false, deactivatedAt: transaction.now });
        return { left: true };
      }),
  );
}

export function registerStaffRoutes(api: Api): void {
  registerInviteRoutes(api);
  registerMembershipRoutes(api);
}
