import { getDefinition, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { User } from '../auth/sessions';
import { runTransaction, type Connection } from '../database/connection';
import { getTable } from '../database/recordTable';
import { parseOrRefuse } from '../http/errors';
import { updateMediaLinks } from '../media/links';
import type { Services } from '../services';
import { publishCommit } from '../sync/commitLog';
import type { Task } from '../tasks/TaskQueue';
import { listBehaviours, type Patch, type RecordChange } from './behaviour';
import { CompanyRecords, getRecordColumns } from './CompanyRecords';
import { numberCounters, revisionCounters } from './tables';

/**
 * Writes one company's records while holding its counter row, so a read followed by a write cannot race. These methods
 * apply no role or lock checks: `saveRecord`, `signRecord` and `deleteRecord` do that for user requests.
 */
export class RecordTransaction extends CompanyRecords {
  readonly enqueuedTaskNames = new Set<string>();
  private readonly ownCommitId = randomUUID();

  constructor(
    services: Services,
    companyId: string,
    private readonly connection: Connection,
    /** Null for a client page or a background task. */
    readonly user: User | null,
    public revision: number,
    /** The commit that reaches `revision`: this transaction's, once it has changed a record. */
    public commitId: string | null,
  ) {
    super(services, companyId, connection);
  }

  takeRevision(): number {
    this.revision += 1;
    this.commitId = this.ownCommitId;
    return this.revision;
  }

  /** Returns the next number of `series`, without gaps and never below `firstNumber`. */
  async takeNumber(series: string, firstNumber: number = 1): Promise<number> {
    const [counter] = await this.executor
      .insert(numberCounters)
      .values({ companyId: this.companyId, series, lastNumber: firstNumber })
      .onConflictDoUpdate({
        target: [numberCounters.companyId, numberCounters.series],
        set: { lastNumber: sql`greatest(${numberCounters.lastNumber} + 1, ${firstNumber})` },
      })
      .returning();
    return counter.lastNumber;
  }

  /** Fields missing from `values` take their defaults. */
  async insert<Name extends Collection>(collection: Name, values: Patch<Name>): Promise<RecordOf<Name>> {
    const { input, managed } = getDefinition(collection);
    const id = values.id ?? randomUUID();
    const [row] = await this.executor
      .insert(getTable<Collection>(collection))
      .values({
        ...parseOrRefuse(input, values),
        ...managed.parse(values),
        id,
        companyId: this.companyId,
        syncRevision: this.takeRevision(),
        createdAt: this.now,
        updatedAt: this.now,
        createdBy: this.user?.id ?? null,
      })
      .returning(getRecordColumns(collection));
    return this.publishChange(collection, id, { previous: null, current: row as RecordOf<Name> });
  }

  /** An empty `patch` republishes the record, which makes devices re-evaluate whether they may see it. */
  async update<Name extends Collection>(collection: Name, id: string, patch: Patch<Name>): Promise<RecordOf<Name>> {
    const previous = await this.get(collection, id);
    return this.publishChange(collection, id, { previous, current: await this.updateRow(collection, id, patch) });
  }

  async markDeleted<Name extends Collection>(collection: Name, id: string): Promise<void> {
    const previous = await this.updateRow(collection, id, { deletedAt: this.now });
    await this.notifyBehaviours(collection, id, { previous, current: null });
  }

  async restore<Name extends Collection>(collection: Name, id: string, patch: Patch<Name>): Promise<RecordOf<Name>> {
    const current = await this.updateRow(collection, id, { ...patch, deletedAt: null });
    return this.publishChange(collection, id, { previous: null, current });
  }

  /** The task runs only if this transaction commits. */
  async enqueueTask<Data extends object>(task: Task<Data>, data: Data): Promise<void> {
    await this.services.tasks.enqueue(task, data, this.connection.$client);
    this.enqueuedTaskNames.add(task.name);
  }

  private async updateRow<Name extends Collection>(
    collection: Name,
    id: string,
    values: object,
  ): Promise<RecordOf<Name>> {
    const table = getTable<Collection>(collection);
    const [row] = await this.executor
      .update(table)
      .set({ ...values, syncRevision: this.takeRevision(), updatedAt: this.now })
      .where(and(eq(table.companyId, this.companyId), eq(table.id, id)))
      .returning(getRecordColumns(collection));
    return row as RecordOf<Name>;
  }

  /** Returns the record as it stands after `handleChange` hooks, which may have written it again. */
  private async publishChange<Name extends Collection>(
    collection: Name,
    id: string,
    change: RecordChange<Name> & { current: RecordOf<Name> },
  ): Promise<RecordOf<Name>> {
    await this.notifyBehaviours(collection, id, change);
    return this.revision === change.current.syncRevision ? change.current : this.get(collection, id);
  }

  private async notifyBehaviours<Name extends Collection>(
    collection: Name,
    id: string,
    change: RecordChange<Name>,
  ): Promise<void> {
    await updateMediaLinks(this, collection, id, change);
    for (const behaviour of listBehaviours(this.services, collection)) await behaviour.handleChange?.(this, change);
  }
}

/** Runs `write` in one transaction and then notifies waiting devices. Keep PDF rendering and SMTP outside it. */
export async function runRecordTransaction<Result>(
  services: Services,
  actor: { companyId: string; user?: User },
  write: (transaction: RecordTransaction) => Promise<Result>,
): Promise<Result> {
  const { companyId, user = null } = actor;
  const { result, taskNames } = await runTransaction(services.database, async (connection) => {
    // The upsert creates a new company's counter and locks an existing one.
    const [counter] = await connection
      .insert(revisionCounters)
      .values({ companyId, revision: 0 })
      .onConflictDoUpdate({ target: revisionCounters.companyId, set: { revision: revisionCounters.revision } })
      .returning();
    const transaction = new RecordTransaction(
      services,
      companyId,
      connection,
      user,
      counter.revision,
      counter.commitId,
    );
    const result = await write(transaction);
    if (transaction.revision !== counter.revision) await publishCommit(connection, transaction);
    return { result, taskNames: transaction.enqueuedTaskNames };
  });
  for (const taskName of taskNames) services.tasks.notifyWorker(taskName);
  return result;
}
