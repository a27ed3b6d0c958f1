import { newCompanySchema } from '@soleboard/core/records/company/company';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { findActiveUser } from '../../auth/accounts';
import { getSession } from '../../auth/authentication';
import { attachUserToSession } from '../../auth/sessions';
import type { Api } from '../../http/api';
import { createNotFoundError, createRuleError } from '../../http/errors';
import { runRecordTransaction } from '../../records/RecordTransaction';
import type { ServerFeature } from '../feature';
import './tables';

function registerRoutes(api: Api): void {
  api.post(
    '/companies',
    {
      config: { access: 'session' },
      schema: { summary: 'Create a company owned by the caller', tags: ['companies'], body: newCompanySchema },
    },
    (request) => {
      const session = getSession(request);
      const { email } = session;
      const { ownerName, ...input } = request.body;
      const companyId = randomUUID();
      return runRecordTransaction(api.services, { companyId }, async (transaction) => {
        // Serialises two devices that create a company for one address at the same time.
        await transaction.executor.execute(sql`select pg_advisory_xact_lock(hashtext(${email}))`);
        if (session.user || (await findActiveUser(transaction.executor, email))) {
          // `user` lets a device whose first response was lost carry on.
          const user = session.user?.active ? session.user : null;
          throw createRuleError(
            'alreadyMember',
            'This e-mail address already belongs to a company. Sign in again to open it.',
            { user },
          );
        }
        const company = await transaction.insert('companies', { ...input, id: companyId, email: input.email ?? email });
        const user = await transaction.insert('users', {
          email,
          name: ownerName || email.split('@')[0],
          role: 'owner',
        });
        await attachUserToSession(transaction.executor, session, user);
        return { ...company, user };
      });
    },
  );
}

export const companyFeature: ServerFeature = {
  registerRoutes,
  behaviours: {
    companies: {
      async prepareWrite(_transaction, { previous }) {
        if (!previous) throw createNotFoundError('company');
      },
      async prepareDelete() {
        throw createRuleError('companyPermanent', 'A company cannot be deleted from the app.');
      },
    },
  },
};
