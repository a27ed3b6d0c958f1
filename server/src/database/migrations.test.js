import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createSandbox } from '../../../dev/sandbox';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { connectDatabase, migrateDatabase } from './connection';

const sandbox = await createSandbox();
const database = connectDatabase(sandbox.environment.DATABASE_URL);
afterAll(async () => {
  await database.$client.end();
  await sandbox.dispose();
});

async function applyInitialMigration() {
  const migrationsFolder = await mkdtemp(join(tmpdir(), 'soleboard-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, migrationsFolder, { recursive: true });
  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrate(drizzle(database.$client), { migrationsFolder });
  await rm(migrationsFolder, { recursive: true });
}

const selectRows = async (query, values) => (await database.$client.query(query, values)).rows;

describe('upgrading a database from the initial migration', () => {
  const [companyId, leadId, workerId] = [randomUUID(), randomUUID(), randomUUID()];

  async function insertRecord(table, values) {
    const now = new Date();
    const row = {
      id: randomUUID(),
      company_id: companyId,
      sync_revision: 1,
      created_at: now,
      updated_at: now,
      ...values,
    };
    const placeholders = Object.keys(row).map((_column, index) => `$${index + 1}`);
    await selectRows(`insert into ${table} (${Object.keys(row)}) values (${placeholders})`, Object.values(row));
    return row.id;
  }

  const listFormerGangs = (weekStart) =>
    selectRows('select user_ids from former_gangs where week_start = $1', [weekStart]);

  beforeAll(async () => {
    await applyInitialMigration();
    const clientId = await insertRecord('clients', { name: 'Grace Okafor' });
    const jobId = await insertRecord('jobs', {
      client_id: clientId,
      site_address: '14 Albion Terrace',
      postcode: 'LS6 2QF',
    });
    const scaffoldId = await insertRecord('scaffolds', { job_id: jobId, description: 'Rear elevation' });
    await insertRecord('alterations', { scaffold_id: scaffoldId, date: new Date(), note: 'Third lift added' });
    const booking = { job_id: jobId, arrival_time: '07:30', type: 'erect', gang_user_ids: JSON.stringify([workerId]) };
    await insertRecord('bookings', { ...booking, date: '2030-06-05' });
    await insertRecord('bookings', { ...booking, date: '2030-06-12', status: 'cancelled' });
    await selectRows('insert into job_access values ($1, $2, $3, false)', [companyId, leadId, jobId]);
    await insertRecord('messages', { record_id: scaffoldId, subject: 'Inspection register' });
    await insertRecord('messages', { record_id: leadId, subject: 'Refused work' });
    await migrateDatabase(database);
  });

  it('gives each e-mail the job of its record, if that has one', async () => {
    const query = 'select subject, site_address from messages left join jobs on jobs.id = job_id order by subject';
    expect(await selectRows(query)).toEqual([
      { subject: 'Inspection register', site_address: '14 Albion Terrace' },
      { subject: 'Refused work', site_address: null },
    ]);
  });

  it('leaves an alteration standing', async () => {
    expect(await selectRows('select note, voided_at from alterations')).toEqual([
      { note: 'Third lift added', voided_at: null },
    ]);
  });

  it('records the gang of a cancelled booking', async () => {
    expect(await listFormerGangs('2030-06-10')).toContainEqual({ user_ids: [workerId] });
  });

  it('records a person taken off a job in that job’s gangs', async () => {
    expect(await listFormerGangs('2030-06-03')).toEqual([{ user_ids: [workerId, leadId] }]);
  });
});
