import type { FastifyBaseLogger } from 'fastify';
import { noop } from 'lodash-es';
import { EventEmitter, once } from 'node:events';
import pg from 'pg';

/** The PostgreSQL notification channel. Each payload is a company id. */
export const CHANGE_CHANNEL = 'company_changed';
const RECONNECT_DELAY_MS = 1000;

/** Lets `/sync` requests wait for a commit made by any server on the same database. */
export class ChangeListener {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | null = null;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: FastifyBaseLogger,
  ) {}

  async start(): Promise<void> {
    const client = new pg.Client(this.pool.options);
    this.client = client;
    client.on('notification', ({ payload }) => this.emitter.emit(payload ?? ''));
    client.on('error', (error) => this.scheduleReconnect(client, error));
    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      // Notifications sent while disconnected are lost, so every waiting request reads again.
      this.releaseWaiters();
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  /** Resolves at the company's next commit, or when `signal` aborts. */
  waitForChange(companyId: string, signal: AbortSignal): Promise<void> {
    return once(this.emitter, companyId, { signal }).then(noop, noop);
  }

  async stop(): Promise<void> {
    const { client } = this;
    this.client = null;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private releaseWaiters(): void {
    for (const name of this.emitter.eventNames()) if (name !== 'error') this.emitter.emit(name);
  }

  private scheduleReconnect(client: pg.Client, error: unknown): void {
    if (this.client !== client) return;
    this.logger.warn({ err: error }, 'Change listener disconnected');
    this.client = null;
    void client.end();
    this.reconnectTimer = setTimeout(() => void this.start(), RECONNECT_DELAY_MS);
  }
}
