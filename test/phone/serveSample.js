/** Runs the built server with the sample company and the inbox page until the parent process disconnects. */
import { startBuiltServer } from '../../dev/builtServer';
import { createInboxSite } from '../../dev/inbox/inboxSite';
import { loadSampleCompany } from '../../dev/sample/loadSampleCompany';

const server = await startBuiltServer();
process.once('exit', () => server.process.kill('SIGKILL'));
await loadSampleCompany(server);
const inboxSite = await createInboxSite(server.inbox, server.url);
process.send({ TEST_SERVER_URL: server.url, TEST_INBOX_URL: await inboxSite.listen({ host: '127.0.0.1', port: 0 }) });
process.once('disconnect', () => server.dispose().then(() => process.exit(0)));
