import { useCompany } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import type { OfferContext } from '@soleboard/core/quotes/offer';

/** Null if the job or its client is not on this device. */
export function useOfferContext(jobId: string | undefined): OfferContext | null {
  const company = useCompany();
  const job = useRecord('jobs', jobId);
  const client = useRecord('clients', job?.clientId);
  const today = useToday();
  return job && client ? { company, client, job, today } : null;
}
