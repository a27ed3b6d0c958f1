import { and, eq } from 'drizzle-orm';
import * as z from 'zod';
import { createToken, hashToken } from '../auth/tokens';
import type { Executor } from '../database/connection';
import { ApiError } from '../http/errors';
import { CompanyRecords } from '../records/CompanyRecords';
import { runRecordTransaction, type RecordTransaction } from '../records/RecordTransaction';
import type { Services } from '../services';
import { clientLinks, type LinkState } from './tables';

export type ClientLink = typeof clientLinks.$inferSelect;

export const tokenParamsSchema = z.object({ token: z.string() });

/** The unguessable links to one kind of client page, served at `/<pathPrefix>/<token>`. */
export class ClientLinks {
  constructor(private readonly pathPrefix: string) {}

  /** With the default `token`, returns the route pattern. */
  getPath(token: string = ':token'): string {
    return `/${this.pathPrefix}/${token}`;
  }

  /** Only the token's hash is stored here, so keep the result on the record to share it again. */
  async create(transaction: RecordTransaction, recordId: string): Promise<{ token: string; url: string }> {
    const token = createToken();
    await transaction.executor.insert(clientLinks).values({
      tokenHash: hashToken(token),
      companyId: transaction.companyId,
      pathPrefix: this.pathPrefix,
      recordId,
      state: 'open',
      createdAt: transaction.now,
    });
    return { token, url: transaction.services.settings.publicUrl + this.getPath(token) };
  }

  /** Moves every open link to `recordId` to `state`. */
  async close(transaction: RecordTransaction, recordId: string, state: Exclude<LinkState, 'open'>): Promise<void> {
    await transaction.executor
      .update(clientLinks)
      .set({ state, closedAt: transaction.now })
      .where(
        and(
          eq(clientLinks.companyId, transaction.companyId),
          eq(clientLinks.pathPrefix, this.pathPrefix),
          eq(clientLinks.recordId, recordId),
          eq(clientLinks.state, 'open'),
        ),
      );
  }

  /** Returns the link, in any state, with a reader for its company. Throws 404 for an unknown `token`. */
  async resolve(services: Services, token: string): Promise<{ link: ClientLink; records: CompanyRecords }> {
    const link = await this.getLink(services.database, token);
    return { link, records: new CompanyRecords(services, link.companyId) };
  }

  /** Runs `write` with the link as read under the company's lock, so checking `link.state` cannot race. */
  async runTransaction<Result>(
    services: Services,
    token: string,
    write: (transaction: RecordTransaction, link: ClientLink) => Promise<Result>,
  ): Promise<Result> {
    const { companyId } = await this.getLink(services.database, token);
    return runRecordTransaction(services, { companyId }, async (transaction) =>
      write(transaction, await this.getLink(transaction.executor, token)),
    );
  }

  private async getLink(executor: Executor, token: string): Promise<ClientLink> {
    const [link] = await executor
      .select()
      .from(clientLinks)
      .where(and(eq(clientLinks.tokenHash, hashToken(token)), eq(clientLinks.pathPrefix, this.pathPrefix)));
    if (!link) throw new ApiError(404, 'notFound', 'This link is not right. Check that all of it was copied.');
    return link;
  }
}
