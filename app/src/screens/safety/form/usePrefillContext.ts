import { useCompany, useUser } from '@/hooks/useAccount';
import { useRecord, useRecordMap, useRecords, useRecordsWhere } from '@/hooks/useRecords';
import type { PrefillContext } from '@soleboard/core/safety/prefill';
import type { SafetyRoutes } from '../routes';

export function usePrefillContext({
  jobId,
  equipmentItemId,
  templateId,
}: SafetyRoutes['NewSafetyDoc']): Omit<PrefillContext, 'now'> {
  const job = useRecord('jobs', jobId);
  return {
    job,
    user: useUser(),
    company: useCompany(),
    users: useRecordMap('users'),
    trainingCards: useRecords('trainingRecords'),
    safetyDocs: useRecords('safetyDocs'),
    clientName: useRecord('clients', job?.clientId)?.name,
    bookings: useRecordsWhere('bookings', 'jobId', jobId),
    drawings: [...useRecordsWhere('drawings', 'jobId', jobId)].reverse(),
    equipmentItem: useRecord('equipmentItems', equipmentItemId),
    template: useRecord('safetyDocs', templateId),
  };
}
