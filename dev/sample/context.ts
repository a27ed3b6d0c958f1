import type { CalendarDate } from '@soleboard/core/rules/calendar';
import type { ApiClient, RunningServer } from '../ApiClient';
import type { SampleJobs } from './jobs';

export interface SampleContext {
  server: RunningServer;
  owner: ApiClient;
  companyId: string;
  today: CalendarDate;
  jobs: SampleJobs;
}

/** Adds records through the API. A step finds what earlier steps made with `owner.listRecords`. */
export type SampleStep = (context: SampleContext) => Promise<void>;
