export interface RetryLoopOptions {
  /** Does one unit of work. Returns false when there is none left until `wake` is called. */
  runStep(signal: AbortSignal): Promise<boolean>;
  handleError(error: unknown): void;
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Repeats `runStep`, one call at a time, with exponential back-off after a failure. */
export class RetryLoop {
  private controller = new AbortController();
  private running: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private hasWork = false;
  private isStopped = false;

  constructor(private readonly options: RetryLoopOptions) {}

  /** Runs now, skipping any back-off delay. */
  wake(): void {
    if (this.isStopped) return;
    clearTimeout(this.timer);
    this.hasWork = true;
    this.running ??= this.runSteps();
  }

  /** Abandons the request in flight, which may be waiting on a dead connection, and runs again. */
  restart(): void {
    this.controller.abort();
    this.wake();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.controller.abort();
    await this.running;
  }

  private async runSteps(): Promise<void> {
    while (this.hasWork && !this.isStopped) {
      this.hasWork = false;
      await this.runStep();
    }
    this.running = null;
  }

  private async runStep(): Promise<void> {
    this.controller = new AbortController();
    const { signal } = this.controller;
    try {
      if (await this.options.runStep(signal)) this.hasWork = true;
      this.failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      const { firstDelayMs, maxDelayMs, handleError } = this.options;
      clearTimeout(this.timer);
      this.timer = setTimeout(() => this.wake(), Math.min(maxDelayMs, firstDelayMs * 2 ** this.failureCount));
      this.failureCount += 1;
      handleError(error);
    }
  }
}
