import { REVISION_HEADER } from '@soleboard/core/records/protocol';
import { getDefinition } from '@soleboard/core/records/registry';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * The quote's client-page endpoints over an in-memory store, with the change feed that the app reads.
 * It shows how screens react to a client's answer; the server's own tests show that the real endpoints are right.
 */
export class ClientPagesStandIn {
  #entries = new Map();
  #events = new EventEmitter();
  #revision = 0;
  #companyId = randomUUID();
  #server = createServer(async (request, response) => {
    const { status = 200, body = {} } = await this.#routeRequest(request);
    response.writeHead(status, { 'content-type': 'application/json', [REVISION_HEADER]: this.#revision });
    response.end(JSON.stringify(body));
  });

  async start() {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.#server.address().port}`;
    this.addRecord('companies', { name: 'Example Scaffolding', vatRegistered: true }, this.#companyId);
    this.owner = this.addRecord('users', { name: 'Sam Hartley', email: 'sam@example.com', role: 'owner' });
    return this;
  }

  async stop() {
    this.#server.closeAllConnections();
    await once(this.#server.close(), 'close');
  }

  addRecord(collection, values, id = randomUUID()) {
    const { input, managed } = getDefinition(collection);
    const now = new Date().toISOString();
    const baseFields = { id, companyId: this.#companyId, createdAt: now, updatedAt: now, createdBy: null };
    return this.#storeRecord(collection, { ...input.parse(values), ...managed.parse(values), ...baseFields });
  }

  #storeRecord(collection, values) {
    this.#revision += 1;
    const record = { ...values, syncRevision: this.#revision };
    this.#entries.set(record.id, { collection, id: record.id, record });
    this.#events.emit('change');
    return record;
  }

  #updateQuote(quote, patch, kind, detail = '') {
    const history = [...quote.history, { kind, detail, at: new Date().toISOString() }];
    this.#storeRecord('quotes', { ...quote, ...patch, history });
  }

  async #routeRequest(request) {
    const { pathname, searchParams } = new URL(request.url, this.url);
    const [, prefix, key, action] = pathname.split('/');
    if (prefix === 'sync') return this.#readFeed(Number(searchParams.get('since')), searchParams.get('wait') !== '0');
    if (pathname === '/auth/verify') {
      return { body: { token: randomUUID(), email: this.owner.email, user: this.owner } };
    }
    if (prefix === 'quotes' && action === 'send') return this.#sendQuote(this.#entries.get(key).record);
    if (prefix === 'q') return this.#serveClientPage(key, action, request);
    return { status: 404, body: { code: 'notFound', message: `The stand-in has no route for ${pathname}` } };
  }

  async #readFeed(since, waitsForChange) {
    if (waitsForChange && since === this.#revision) await once(this.#events, 'change');
    const changes = [...this.#entries.values()].filter(({ record }) => record.syncRevision > since);
    return { body: { changes, cursor: this.#revision, hasMore: false, user: this.owner } };
  }

  #sendQuote(quote) {
    const acceptToken = randomUUID();
    const acceptUrl = `${this.url}/q/${acceptToken}`;
    this.#updateQuote(quote, { status: 'sent', acceptToken, acceptUrl }, 'shared');
    return { body: { url: acceptUrl } };
  }

  async #serveClientPage(token, action, request) {
    const form = new URLSearchParams(await text(request));
    const quote = [...this.#entries.values()].find(({ record }) => record.acceptToken === token)?.record;
    if (quote?.status !== 'sent') return { status: quote ? 410 : 404 };
    const now = new Date().toISOString();
    if (request.method === 'GET') {
      this.#updateQuote(quote, { openedAt: now }, 'opened');
    } else if (action === 'decline') {
      this.#updateQuote(quote, { status: 'declined' }, 'declined', form.get('reason') ?? '');
    } else {
      const acceptance = { method: 'online', signedAt: now, ipAddress: request.socket.remoteAddress };
      const signedPdfKey = `media_${randomUUID()}`;
      this.#updateQuote(
        quote,
        { status: 'accepted', signedAt: now, acceptedAt: now, acceptance, signedPdfKey },
        'accepted',
      );
    }
    return {};
  }
}
