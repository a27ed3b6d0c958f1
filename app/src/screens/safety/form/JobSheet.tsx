import { type Option } from '@/components/fields';
import { JobPickerSheet, useJobOptions } from '@/components/jobs/JobPicker';
import { partition } from 'lodash-es';
import type { ReactElement } from 'react';
import { useTodaysBookings } from '../hub/useTodaysBookings';

const noJobOption: Option<string | null> = {
  value: null,
  label: 'Not on a job',
  hint: 'In the yard, the office or on the road',
};

/** Lists today's jobs first. */
export function JobSheet({
  isOptional,
  onSelect,
  onClose,
}: {
  isOptional: boolean;
  onSelect(jobId: string | null): void;
  onClose(): void;
}): ReactElement {
  const bookings = useTodaysBookings();
  const [todaysJobs, otherJobs] = partition(useJobOptions(), (option) =>
    bookings.some((booking) => booking.jobId === option.value),
  );
  const options = [
    ...todaysJobs.map((option) => ({ ...option, hint: `Today · ${option.hint}` })),
    ...(isOptional ? [noJobOption] : []),
    ...otherJobs,
  ];
  return <JobPickerSheet<string | null> options={options} onSelect={onSelect} onClose={onClose} />;
}
