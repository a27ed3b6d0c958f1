import { Button, Notice } from '@/components/common';
import { useAppNavigation } from '@/navigation/hooks';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { ReactElement } from 'react';

interface HireWarningNoticeProps {
  job: RecordOf<'jobs'>;
  message: string;
  /** Omits the site and the link to the job. */
  isOnJob?: boolean;
}

export function HireWarningNotice({ job, message, isOnJob }: HireWarningNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  if (isOnJob) return <Notice tone="warning" title="Check the hire dates" message={message} />;
  return (
    <Notice tone="warning" title={`Check the hire at ${job.siteAddress}`} message={message}>
      <Button
        variant="secondary"
        label="Open job"
        accessibilityLabel={`Open job: ${job.siteAddress}`}
        onPress={() => navigation.navigate('Job', { jobId: job.id, tab: 'invoices' })}
      />
    </Notice>
  );
}
