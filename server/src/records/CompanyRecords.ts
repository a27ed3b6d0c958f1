import { copyParties, type Parties } from '@soleboard/core/records/parties';
import { getDefinition, type Collection, type RecordOf } from '@soleboard/core/records/registry';
import { getLondonDate, type CalendarDate } from '@soleboard/core/rules/calendar';
import { and, asc, eq, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { map, memoize, omit } from 'lodash-es';
import type { Executor } from '../database/connection';
import { getTable } from '../database/recordTable';
import { createNotFoundError } from '../http/errors';
import type { Services } from '../services';

/** The columns of a collection as the API returns it. */
export const getRecordColumns = memoize((collection: Collection): Record<string, PgColumn> => {
  const table: PgTable = getTable(collection);
  return omit(getTableColumns(table), 'deletedAt');
});

/** Converts driver rows to records. Drizzle's own mapping inspects each column again for every row, which is far slower. */
function decodeRows(columns: Record<string, PgColumn>, rows: Record<string, unknown>[]): Record<string, unknown>[] {
  const columnEntries = Object.entries(columns);
  return rows.map((row) => {
    const record: Record<string, unknown> = {};
    for (const [field, column] of columnEntries) {
      const value = row[column.name];
      record[field] = value === null ? null : column.mapFromDriverValue(value);
    }
    return record;
  });
}

export interface SelectOptions {
  where?: SQL;
  /** Defaults to creation order. */
  orderBy?: SQL[];
  limit?: number;
  /** Selects deleted rows instead of live ones. */
  isDeleted?: boolean;
  /** Fields that are not read. The caller must supply them. */
  omittedFields?: readonly string[];
}

/** Reads one company's records. It applies no role filter; see `visibility.ts`. */
export class CompanyRecords {
  /** The server's clock when this reader was created, as an ISO 8601 instant. */
  readonly now: string;

  constructor(
    readonly services: Services,
    readonly companyId: string,
    readonly executor: Executor = services.database,
  ) {
    this.now = services.clock.now().toISOString();
  }

  get today(): CalendarDate {
    return getLondonDate(this.now);
  }

  async select<Name extends Collection>(collection: Name, options: SelectOptions): Promise<RecordOf<Name>[]> {
    const table = getTable<Collection>(collection);
    const deletionFilter = options.isDeleted ? isNotNull(table.deletedAt) : isNull(table.deletedAt);
    const columns = options.omittedFields
      ? omit(getRecordColumns(collection), options.omittedFields)
      : getRecordColumns(collection);
    // One raw fragment for the whole list, because Drizzle is slow to render each column for every query.
    const columnList = sql.raw(map(columns, ({ name }) => `"${name}"`).join());
    const query = this.executor
      .select({ columnList })
      .from(table)
      .where(and(eq(table.companyId, this.companyId), deletionFilter, options.where))
      .orderBy(...(options.orderBy ?? [asc(table.createdAt), asc(table.id)]));
    const { rows } = await this.executor.execute(options.limit ? query.limit(options.limit) : query);
    return decodeRows(columns, rows) as RecordOf<Name>[];
  }

  /** Lists live records whose scalar fields equal `filter`. */
  list<Name extends Collection>(collection: Name, filter: Partial<RecordOf<Name>> = {}): Promise<RecordOf<Name>[]> {
    const columns = getRecordColumns(collection);
    const conditions = Object.entries(filter).map(([field, value]) =>
      value === null ? isNull(columns[field]) : eq(columns[field], value),
    );
    return this.select(collection, { where: and(...conditions) });
  }

  async find<Name extends Collection>(
    collection: Name,
    id: string,
    options: SelectOptions = {},
  ): Promise<RecordOf<Name> | null> {
    const [record] = await this.select(collection, {
      ...options,
      where: and(eq(getRecordColumns(collection).id, id), options.where),
    });
    return record ?? null;
  }

  /** Throws 404 if the record does not exist in this company. */
  async get<Name extends Collection>(collection: Name, id: string, options?: SelectOptions): Promise<RecordOf<Name>> {
    const record = await this.find(collection, id, options);
    if (!record) throw createNotFoundError(getDefinition(collection).label);
    return record;
  }

  getCompany(): Promise<RecordOf<'companies'>> {
    return this.get('companies', this.companyId);
  }

  /** Returns the current names and addresses for a document about `jobId`. */
  async getParties(jobId: string | null): Promise<Parties> {
    const job = jobId ? await this.get('jobs', jobId) : null;
    const client = job && (await this.get('clients', job.clientId));
    return copyParties(await this.getCompany(), client, job);
  }
}
