import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/soleboard_dev';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: name }).href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export class DatabaseUnreachableError extends Error {}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 15_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const UNKNOWN_DATABASE_CODE = '3D000';

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1').catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
      return runStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `create database ${name} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    const { message, code } = error as pg.DatabaseError;
    throw new DatabaseUnreachableError(
      `Cannot use PostgreSQL (${message || code}). Start it, or set DATABASE_URL in .env to a server where you can create databases.`,
    );
  }
}

/** Creates the database at `targetUrl` as a copy of one on the same server, after ending the source's connections. */
export async function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(sourceUrl, 'postgres');
  const [source, target] = [sourceUrl, targetUrl].map(getDatabaseName);
  await runStatement(
    maintenanceUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = ${pg.escapeLiteral(source)}`,
  );
  await runStatement(
    maintenanceUrl,
    `create database ${pg.escapeIdentifier(target)} template ${pg.escapeIdentifier(source)}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `drop database if exists ${name} with (force)`);
}
