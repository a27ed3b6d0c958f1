/** Throwaway resources for a server under test or benchmark. */
import { randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase, getDatabaseUrl, replaceDatabaseName } from './database';
import { loadEnvironmentFile } from './environment';
import { MailInbox } from './inbox/MailInbox';

export interface Sandbox {
  url: string;
  inbox: MailInbox;
  /** The server's settings, as environment variables. */
  environment: Record<string, string>;
  dispose(): Promise<void>;
}

/** Below the ephemeral range, so that no outgoing connection takes a port before its server listens or while it restarts. */
const PORT_RANGE = { min: 11_000, max: 32_768 };

export async function findFreePort(): Promise<number> {
  const port = randomInt(PORT_RANGE.min, PORT_RANGE.max);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return findFreePort();
  }
  await once(server.close(), 'close');
  return port;
}

/** Creates an empty database on the `DATABASE_URL` server, a media directory and a mail inbox. */
export async function createSandbox(): Promise<Sandbox> {
  loadEnvironmentFile();
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `soleboard_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  const inbox = new MailInbox();
  const smtpUrl = await inbox.start();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'soleboard-media-'));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    inbox,
    environment: {
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: url,
      HOST: '127.0.0.1',
      PORT: String(port),
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'mail@soleboard.test',
      MEDIA_DIR: mediaDirectory,
      APP_SECRET: randomBytes(24).toString('hex'),
    },
    async dispose() {
      await Promise.all([
        inbox.stop(),
        dropDatabase(databaseUrl),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
