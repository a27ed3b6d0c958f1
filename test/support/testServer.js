import { createServer } from '@soleboard/server/createServer';
import { connectDatabase, migrateDatabase } from '@soleboard/server/database/connection';
import { createSmtpMailer } from '@soleboard/server/mail/mailer';
import { createDiskFileStore } from '@soleboard/server/media/fileStore';
import renderPdf from '@soleboard/server/pdf/worker';
import { readSettings } from '@soleboard/server/settings';
import { afterAll, afterEach } from 'vitest';
import { createSandbox } from '../../dev/sandbox';

/** Starts the server in this process on real PostgreSQL and SMTP. Set `server.time` to an ISO instant to fix its clock. */
export async function startTestServer({ sandbox, environment, ...dependencies } = {}) {
  sandbox ??= await createSandbox();
  const settings = readSettings({ ...sandbox.environment, ...environment });
  const database = connectDatabase(settings.databaseUrl);
  await migrateDatabase(database);
  const server = { ...sandbox, database, time: null };
  const startApi = async () => {
    server.api = await createServer({
      settings,
      database,
      mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
      fileStore: createDiskFileStore(settings.mediaDirectory),
      clock: { now: () => (server.time ? new Date(server.time) : new Date()) },
      renderPdf,
      logLevel: 'warn',
      ...dependencies,
    });
    await server.api.listen({ host: settings.host, port: settings.port });
  };
  await startApi();
  /** Cuts every open request, and runs `duringDowntime` before starting again. */
  server.restart = async (duringDowntime) => {
    await server.api.close();
    await duringDowntime?.();
    await startApi();
  };
  server.dispose = async () => {
    await server.api.close();
    await database.$client.end();
    await sandbox.dispose();
  };
  return server;
}

/** Starts one server for the calling test file, resets its clock after each test and stops it at the end. */
export async function setUpTestServer(options) {
  const server = await startTestServer(options);
  afterEach(() => {
    server.time = null;
  });
  afterAll(server.dispose);
  return server;
}
