import { PickerSheet, type Option } from '@/components/fields';
import { useJobOptions } from '@/components/jobs/JobPicker';
import { useIsOffice } from '@/hooks/useAccount';
import { useAppNavigation } from '@/navigation/hooks';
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
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const bookings = useTodaysBookings();
  const [todaysJobs, otherJobs] = partition(useJobOptions(), (option) =>
    bookings.some((booking) => booking.jobId === option.value),
  );
  const options = [
    ...todaysJobs.map((option) => ({ ...option, hint: `Today · ${option.hint}` })),
    ...(isOptional ? [noJobOption] : []),
    ...otherJobs,
  ];
  const addJob = (): void => {
    onClose();
    navigation.navigate('JobForm');
  };
  return (
    <PickerSheet<string | null>
      title="Which job?"
      options={options}
      onSelect={onSelect}
      onClose={onClose}
      actions={[isOffice && options.length === 0 && { label: 'Add job', icon: 'plus', onPress: addJob }]}
    />
  );
}
