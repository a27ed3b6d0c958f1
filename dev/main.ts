/** Starts the server, the website with hot reload, a mail inbox and the sample company. */
import { createServer } from '@soleboard/server/createServer';
import { connectDatabase, migrateDatabase } from '@soleboard/server/database/connection';
import type { Api } from '@soleboard/server/http/api';
import { createSmtpMailer } from '@soleboard/server/mail/mailer';
import { createDiskFileStore } from '@soleboard/server/media/fileStore';
import renderPdf from '@soleboard/server/pdf/worker';
import { readSettings } from '@soleboard/server/settings';
import { fileURLToPath } from 'node:url';
import { createServer as createViteServer } from 'vite';
import { DatabaseUnreachableError, ensureDatabase, getDatabaseUrl } from './database';
import { loadEnvironmentFile } from './environment';
import { createInboxSite } from './inbox/inboxSite';
import { MailInbox } from './inbox/MailInbox';
import { loadSampleCompany } from './sample/loadSampleCompany';

async function registerViteWebsite(api: Api): Promise<void> {
  const vite = await createViteServer({
    root: fileURLToPath(new URL('../web', import.meta.url)),
    logLevel: 'warn',
    server: { middlewareMode: true, hmr: { server: api.server } },
  });
  // Hot reload injects inline scripts, which the content security policy would block.
  api.get('/app/*', { config: { access: 'open' }, helmet: false, schema: { hide: true } }, (request, reply) => {
    reply.hijack();
    vite.middlewares(request.raw, reply.raw);
  });
}

async function startDevelopment(): Promise<void> {
  loadEnvironmentFile();
  const databaseUrl = getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const inbox = new MailInbox();
  const port = Number(process.env.PORT ?? 3000);
  const inboxPort = Number(process.env.INBOX_PORT ?? 8025);
  const localUrl = `http://localhost:${port}`;
  const settings = readSettings({
    HOST: 'localhost',
    PUBLIC_URL: localUrl,
    MAIL_FROM: 'mail@soleboard.test',
    MEDIA_DIR: fileURLToPath(new URL('../.data/media', import.meta.url)),
    APP_SECRET: 'local-development-secret',
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: await inbox.start(),
  });

  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const api = await createServer({
    settings,
    database,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    fileStore: createDiskFileStore(settings.mediaDirectory),
    clock: { now: () => new Date() },
    renderPdf,
    logLevel: 'warn',
  });
  await registerViteWebsite(api);
  await api.listen({ host: settings.host, port });
  await loadSampleCompany({ url: localUrl, inbox });
  await (await createInboxSite(inbox, localUrl)).listen({ host: 'localhost', port: inboxPort });

  console.log(`
Soleboard is running.
  Website     ${settings.publicUrl}/app/
  Mail inbox  http://localhost:${inboxPort}/  (sign-in links and the sample company's logins)
  API         ${settings.publicUrl}/openapi.json
`);
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof DatabaseUnreachableError ? error.message : error);
  process.exit(1);
});
