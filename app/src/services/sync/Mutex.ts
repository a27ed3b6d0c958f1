import type { TabService } from '@/device/types';
import { noop } from 'lodash-es';

/** Runs operations one at a time, in call order. With `tabs`, it also excludes same-named mutexes in other tabs. */
export class Mutex {
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly name: string,
    private readonly tabs?: TabService,
  ) {}

  /** `signal` aborts the wait for another tab. */
  runExclusive<Result>(operation: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    const result = this.lastOperation.then(async () => {
      const releaseLock = await this.tabs?.acquireLock(this.name, signal);
      return operation().finally(releaseLock);
    });
    this.lastOperation = result.then(noop, noop);
    return result;
  }
}
