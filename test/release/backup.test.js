/** Follows the Backup section of docs/server.md. It needs `pg_dump` and `pg_restore` on the path. */
import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { signIn } from '../../dev/ApiClient';
import { killProcess, spawnBuiltServer, startBuiltServer } from '../../dev/builtServer';
import { createSandbox } from '../../dev/sandbox';
import { createOwner } from '../support/fixtures';
import { readPdfText } from '../support/pdf';
import { createQuote, signQuoteOnDevice } from '../support/quotes';

const runCommand = promisify(execFile);

async function createBackup({ DATABASE_URL, MEDIA_DIR }) {
  const directory = await mkdtemp(join(tmpdir(), 'soleboard-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await runCommand('pg_dump', ['--format=custom', `--file=${directory}/soleboard.dump`, DATABASE_URL]);
  await cp(MEDIA_DIR, `${directory}/media`, { recursive: true });
  return directory;
}

async function startServerFromBackup(directory) {
  const sandbox = await createSandbox();
  onTestFinished(sandbox.dispose);
  const { DATABASE_URL, MEDIA_DIR } = sandbox.environment;
  await runCommand('pg_restore', ['--no-owner', `--dbname=${DATABASE_URL}`, `${directory}/soleboard.dump`]);
  await cp(`${directory}/media`, MEDIA_DIR, { recursive: true });
  const serverProcess = await spawnBuiltServer(sandbox.environment);
  onTestFinished(() => killProcess(serverProcess));
  return sandbox;
}

test('a restored backup signs its owner in and opens the same signed PDF', async () => {
  const originalServer = await startBuiltServer();
  onTestFinished(originalServer.dispose);
  const owner = await createOwner(originalServer);
  const quote = await signQuoteOnDevice(owner, await createQuote(owner), { signerName: 'Imran Sadiq' });
  const originalPdf = await owner.send('GET', `/quotes/${quote.id}/pdf`);
  const backupDirectory = await createBackup(originalServer.environment);
  await killProcess(originalServer.process);

  const restoredOwner = await signIn(await startServerFromBackup(backupDirectory), owner.user.email);
  const restoredPdf = await restoredOwner.send('GET', `/quotes/${quote.id}/pdf`);
  expect(restoredPdf.equals(originalPdf)).toBe(true);
  expect(await readPdfText(restoredPdf)).toContain('Imran Sadiq');
});
