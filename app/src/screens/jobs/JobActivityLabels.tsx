import { AppText, StatusTag } from '@/components/common';
import { getTagStatus } from '@/components/site/tagStatus';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useStandingScaffoldsOfJob } from '@/hooks/useScaffoldRows';
import { useToday } from '@/hooks/useToday';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatPence } from '@soleboard/core/rules/money';
import type { Tag } from '@soleboard/core/site/tagState';
import type { ReactElement } from 'react';
import { describeJobActivity, getJobValuePence } from './jobActivity';

function useJobQuotes(jobId: string): RecordOf<'quotes'>[] {
  return useRecordsWhere('quotes', 'jobId', jobId).filter((quote) => !quote.voidedAt);
}

function getDueLabel(tag: Tag): string {
  if (tag.state === 'unsafe') return 'Scaffold unsafe';
  return tag.overdueDayCount > 0 ? 'Inspection overdue' : 'Inspection due';
}

/** A due inspection, or else the job's next or latest event. */
export function JobActivityLabel({ job }: { job: RecordOf<'jobs'> }): ReactElement {
  const jobId = job.id;
  const today = useToday();
  const quotes = useJobQuotes(jobId);
  const bookings = useRecordsWhere('bookings', 'jobId', jobId);
  const drawingCount = useRecordsWhere('drawings', 'jobId', jobId).length;
  const tags = useStandingScaffoldsOfJob(jobId).map((row) => row.tag);
  const dueTag = tags.find((tag) => tag.isDue);
  if (dueTag) return <StatusTag {...getTagStatus(dueTag)} label={getDueLabel(dueTag)} />;
  const standingCount = tags.filter((tag) => tag.dueDate !== null).length;
  return (
    <AppText variant="small">
      {describeJobActivity({ job, bookings, quotes, standingCount, drawingCount }, today)}
    </AppText>
  );
}

/** Renders nothing for a site role, whose device holds no quotes. */
export function JobValueLabel({ jobId }: { jobId: string }): ReactElement | null {
  const pence = getJobValuePence(useJobQuotes(jobId));
  return pence === null ? null : (
    <AppText variant="strong" isNumeric>
      {formatPence(pence)}
    </AppText>
  );
}
