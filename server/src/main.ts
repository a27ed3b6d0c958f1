import { createServer } from './createServer';
import { connectDatabase, migrateDatabase } from './database/connection';
import { registerAppLinks } from './http/appLinks';
import { registerWebsite } from './http/website';
import { createSmtpMailer } from './mail/mailer';
import { createDiskFileStore } from './media/fileStore';
import { createWorkerRenderer } from './pdf/renderer';
import { readSettings, SettingsError } from './settings';

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  const database = connectDatabase(settings.databaseUrl);
  await migrateDatabase(database);
  const api = await createServer({
    settings,
    database,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    fileStore: createDiskFileStore(settings.mediaDirectory),
    clock: { now: () => new Date() },
    renderPdf: createWorkerRenderer(new URL('./pdfWorker.js', import.meta.url)),
    logLevel: 'info',
  });
  await registerWebsite(api);
  registerAppLinks(api, settings);
  await api.listen({ host: settings.host, port: settings.port });

  const stopServer = async (): Promise<void> => {
    await api.close();
    await database.$client.end();
    process.exit(0);
  };
  process.once('SIGINT', stopServer).once('SIGTERM', stopServer);
}

startServer().catch((error: unknown) => {
  console.error('Soleboard cannot start:', error instanceof SettingsError ? error.message : error);
  process.exit(1);
});
