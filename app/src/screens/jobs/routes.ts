import type { JobTabKey } from '@/navigation/feature';

export type JobsRoutes = {
  Job: { jobId: string; tab?: JobTabKey };
  JobForm: { jobId?: string; clientId?: string } | undefined;
  Clients: undefined;
  ClientForm: { clientId?: string } | undefined;
};
