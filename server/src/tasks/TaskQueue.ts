import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Services } from '../services';

/** Background work that is retried with exponential back-off. `run` must be safe to repeat. */
export interface Task<Data extends object = object> {
  name: string;
  retryLimit: number;
  /** A cron expression in London time. A scheduled task receives empty data. */
  schedule?: string;
  run(services: Services, data: Data): Promise<void>;
  /** Called once, after the last retry has failed. */
  handleFailure?(services: Services, data: Data): Promise<void>;
}

const FIRST_RETRY_SECONDS = 2;
/** A task whose server stopped mid-run is retried after this timeout. */
const RUN_TIMEOUT_SECONDS = 180;

function toBossDatabase(client: pg.Pool | pg.PoolClient): PgBoss.Db {
  return { executeSql: (text, values) => client.query(text, values) };
}

export class TaskQueue {
  private readonly boss: PgBoss;
  private readonly workerIds = new Map<string, string>();

  constructor(
    pool: pg.Pool,
    private readonly logger: FastifyBaseLogger,
  ) {
    this.boss = new PgBoss({ db: toBossDatabase(pool) });
    this.boss.on('error', (error) => logger.warn({ err: error }, 'Task queue error'));
  }

  async start(tasks: readonly Task[], services: Services): Promise<void> {
    await this.boss.start();
    for (const task of tasks) await this.boss.createQueue(task.name);
    for (const task of tasks) {
      if (task.schedule)
        await this.boss.schedule(task.name, task.schedule, {}, { ...this.getOptions(task), tz: 'Europe/London' });
      const workerId = await this.boss.work<object>(
        task.name,
        { batchSize: 8, includeMetadata: true, pollingIntervalSeconds: 1 },
        (jobs) => Promise.all(jobs.map((job) => this.runJob(task, job, services))),
      );
      this.workerIds.set(task.name, workerId);
    }
  }

  /** With `client`, the task is committed or rolled back with that client's transaction. */
  async enqueue<Data extends object>(task: Task<Data>, data: Data, client?: pg.PoolClient): Promise<void> {
    await this.boss.send(task.name, data, { ...this.getOptions(task), db: client && toBossDatabase(client) });
  }

  /** Makes this server's worker poll now rather than at its next interval. */
  notifyWorker(taskName: string): void {
    const workerId = this.workerIds.get(taskName);
    if (workerId) this.boss.notifyWorker(workerId);
  }

  stop(): Promise<void> {
    return this.boss.stop({ graceful: true, wait: true, timeout: 10_000 });
  }

  private getOptions(task: Task): PgBoss.SendOptions {
    return {
      retryLimit: task.retryLimit,
      retryDelay: FIRST_RETRY_SECONDS,
      retryBackoff: true,
      expireInSeconds: RUN_TIMEOUT_SECONDS,
    };
  }

  /** Fails `job` alone, so that one error does not retry the rest of its batch. */
  private async runJob(task: Task, job: PgBoss.JobWithMetadata<object>, services: Services): Promise<void> {
    try {
      await task.run(services, job.data);
    } catch (error) {
      this.logger.warn({ err: error, task: task.name, retryCount: job.retryCount }, 'Task failed');
      if (job.retryCount >= job.retryLimit) await task.handleFailure?.(services, job.data);
      await this.boss.fail(task.name, job.id, { message: String(error) });
    }
  }
}
