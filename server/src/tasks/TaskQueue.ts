import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Services } from '../services';
import { RUN_TIMEOUT_SECONDS, TaskWorker } from './TaskWorker';

/** Background work that is retried with exponential back-off. `run` must be safe to repeat. */
export interface Task<Data extends object = object> {
  name: string;
  retryLimit: number;
  /** A cron expression in London time. A scheduled task receives empty data. */
  schedule?: string;
  /** Queues one run with empty data whenever a server starts. */
  runsAtStartup?: boolean;
  run(services: Services, data: Data): Promise<void>;
  /** Called once, after the last retry has failed. */
  handleFailure?(services: Services, data: Data): Promise<void>;
}

const FIRST_RETRY_SECONDS = 2;

function toBossDatabase(client: pg.Pool | pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

export class TaskQueue {
  private readonly boss: PgBoss;
  private readonly workers = new Map<string, TaskWorker>();

  constructor(pool: pg.Pool, logger: FastifyBaseLogger) {
    this.boss = new PgBoss({ db: toBossDatabase(pool) });
    this.boss.on('error', (error) => logger.warn({ err: error }, 'Task queue error'));
  }

  async start(tasks: readonly Task[], services: Services): Promise<void> {
    await this.boss.start();
    for (const task of tasks) await this.boss.createQueue(task.name);
    for (const task of tasks) {
      if (task.schedule) {
        await this.boss.schedule(task.name, task.schedule, {}, { ...this.getOptions(task), tz: 'Europe/London' });
      }
      if (task.runsAtStartup) await this.enqueue(task, {});
      this.workers.set(task.name, new TaskWorker(this.boss, task, services));
    }
  }

  /** With `client`, the task is committed or rolled back with that client's transaction. */
  async enqueue<Data extends object>(task: Task<Data>, data: Data, client?: pg.PoolClient): Promise<void> {
    await this.boss.send(task.name, data, { ...this.getOptions(task), db: client && toBossDatabase(client) });
  }

  /** Makes this server's worker poll now rather than at its next interval. */
  notifyWorker(taskName: string): void {
    this.workers.get(taskName)?.wake();
  }

  async stop(): Promise<void> {
    await Promise.all([...this.workers.values()].map((worker) => worker.stop()));
    await this.boss.stop({ graceful: true, wait: true, timeout: 10_000 });
  }

  private getOptions(task: Task): PgBoss.SendOptions {
    return {
      retryLimit: task.retryLimit,
      retryDelay: FIRST_RETRY_SECONDS,
      retryBackoff: true,
      expireInSeconds: RUN_TIMEOUT_SECONDS,
    };
  }
}
