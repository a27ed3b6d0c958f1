import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import { noop } from 'lodash-es';
import pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** Runs queries on the pool or inside one transaction. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };
export type Connection = Executor & { $client: pg.PoolClient };

const MIGRATION_LOCK_ID = 7_420_001;

export function connectDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 10, connectionTimeoutMillis: 20_000 });
  // A dropped connection rejects its query and leaves the pool. Without listeners, the error event would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));
  return drizzle(pool);
}

/** Holds an advisory lock so that servers starting together do not migrate twice. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

/** Unlike `database.transaction`, exposes the pg client, which pg-boss and named statements need. */
export async function runTransaction<Result>(
  database: Database,
  run: (connection: Connection) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = drizzle(client);
    return await connection.transaction(() => run(connection), config);
  } finally {
    client.release();
  }
}
