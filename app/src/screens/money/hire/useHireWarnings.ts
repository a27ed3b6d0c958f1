import { useRecordIndex } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { listHireWarnings } from '@soleboard/core/money/hireWarnings';
import type { RecordOf } from '@soleboard/core/records/registry';
import { useCallback } from 'react';

/** Returns a lookup of a job's hire warnings. Its identity changes only with the records that it reads. */
export function useHireWarnings(): (job: RecordOf<'jobs'>) => string[] {
  const scaffolds = useRecordIndex('scaffolds', 'jobId');
  const handovers = useRecordIndex('handovers', 'jobId');
  const inspections = useRecordIndex('inspections', 'jobId');
  const invoices = useRecordIndex('invoices', 'jobId');
  const today = useToday();
  return useCallback(
    (job) => {
      const history = {
        scaffolds: scaffolds.get(job.id) ?? [],
        handovers: handovers.get(job.id) ?? [],
        inspections: inspections.get(job.id) ?? [],
        invoices: invoices.get(job.id) ?? [],
      };
      return listHireWarnings(job, history, today);
    },
    [scaffolds, handovers, inspections, invoices, today],
  );
}
