import { noop } from 'lodash-es';
import { setTimeout as sleep } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { Services } from '../services';
import type { Task } from './TaskQueue';

/** A job that is still running after this timeout, because it hung or its server stopped, is retried. */
export const RUN_TIMEOUT_SECONDS = 180;
const BATCH_SIZE = 8;
const POLL_INTERVAL_MS = 1000;
const STOP_TIMEOUT_MS = 10_000;

async function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
  const controller = new AbortController();
  await Promise.race([promise, sleep(timeoutMs, undefined, { signal: controller.signal })]);
  controller.abort();
}

/**
 * Fetches and runs one task's jobs until stopped. pg-boss's own `work` does not await the query that completes a job,
 * so losing the database at that moment would end the process with an unhandled rejection.
 */
export class TaskWorker {
  private wakeController = new AbortController();
  private isStopped = false;
  private readonly loop: Promise<void>;

  constructor(
    private readonly boss: PgBoss,
    private readonly task: Task,
    private readonly services: Services,
  ) {
    this.loop = this.runLoop();
  }

  /** Skips the current or next wait between polls. */
  wake(): void {
    this.wakeController.abort();
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.wake();
    return waitWithTimeout(this.loop, STOP_TIMEOUT_MS);
  }

  private async runLoop(): Promise<void> {
    while (!this.isStopped) {
      this.wakeController = new AbortController();
      const jobCount = await this.runBatch().catch((error: unknown) => this.logQueueError(error));
      if (jobCount !== BATCH_SIZE) {
        await sleep(POLL_INTERVAL_MS, undefined, { signal: this.wakeController.signal }).catch(noop);
      }
    }
  }

  /** Returns how many jobs it fetched. */
  private async runBatch(): Promise<number> {
    const jobs = await this.boss.fetch<object>(this.task.name, { batchSize: BATCH_SIZE, includeMetadata: true });
    const runs = jobs.map((job) => this.runJob(job).catch((error: unknown) => this.logQueueError(error)));
    if (runs.length > 0) await waitWithTimeout(Promise.all(runs), RUN_TIMEOUT_SECONDS * 1000);
    return jobs.length;
  }

  private async runJob(job: PgBoss.JobWithMetadata<object>): Promise<void> {
    const { boss, task, services } = this;
    try {
      await task.run(services, job.data);
    } catch (error) {
      services.logger.warn({ err: error, task: task.name, retryCount: job.retryCount }, 'Task failed');
      if (job.retryCount >= job.retryLimit) await task.handleFailure?.(services, job.data);
      await boss.fail(task.name, job.id, { message: String(error) });
      return;
    }
    await boss.complete(task.name, job.id);
  }

  private logQueueError(error: unknown): void {
    this.services.logger.warn({ err: error, task: this.task.name }, 'Task queue error');
  }
}
