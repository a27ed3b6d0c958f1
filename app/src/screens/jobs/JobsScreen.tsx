import {
  EmptyState,
  IconButton,
  RecordList,
  StatusTag,
  TabStrip,
  TwoLineCell,
  type TableColumn,
} from '@/components/common';
import { Screen } from '@/components/frame';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useSearchMatches } from '@/hooks/useSearchMatches';
import { useAppNavigation } from '@/navigation/hooks';
import { sizes } from '@/theme';
import { JOB_STATUSES, type JobStatus } from '@soleboard/core/records/jobs/job';
import { formatCount, formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { partition } from 'lodash-es';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { JobActivityLabel, JobValueLabel } from './JobActivityLabels';
import { JobCard } from './JobCard';
import { useJobRows, type JobRow } from './useJobRows';

const columns: TableColumn<JobRow>[] = [
  {
    title: 'Site',
    flex: 3,
    render: ({ job }) => (
      <TwoLineCell
        title={job.siteAddress}
        detail={joinParts([formatJobReference(job.number), joinParts([job.town, job.postcode], ' ')])}
      />
    ),
  },
  { title: 'Client', flex: 2, render: ({ clientName }) => clientName },
  { title: 'Status', width: sizes.statusColumn, render: ({ job }) => <StatusTag {...jobStatuses[job.status]} /> },
  { title: 'Latest', flex: 2.6, render: ({ job }) => <JobActivityLabel job={job} /> },
];

const pricedColumns: TableColumn<JobRow>[] = [
  ...columns,
  { title: 'Quoted', flex: 1.4, isRightAligned: true, render: ({ job }) => <JobValueLabel jobId={job.id} /> },
];

type StatusFilter = JobStatus | 'all';

interface StatusTabsProps {
  jobCount: number;
  value: StatusFilter;
  onChange(value: StatusFilter): void;
}

const StatusTabs = memo(function StatusTabs({ jobCount, value, onChange }: StatusTabsProps): ReactElement {
  const tabs = [
    { value: 'all' as const, label: 'All', count: jobCount },
    ...JOB_STATUSES.map((status) => ({ value: status, label: jobStatuses[status].label })),
  ];
  return <TabStrip tabs={tabs} value={value} onChange={onChange} placement="page" />;
});

export function JobsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isDesk } = useLayout();
  const isOffice = useIsOffice();
  const rows = useJobRows();
  const [query, setQuery] = useState('');
  const [status, setStatus] = useState<StatusFilter>('all');

  const statusRows = useMemo(
    () =>
      status === 'all'
        ? partition(rows, ({ job }) => job.status !== 'closed').flat()
        : rows.filter(({ job }) => job.status === status),
    [rows, status],
  );
  const matches = useSearchMatches(statusRows, query);

  const openJob = ({ job }: JobRow): void => navigation.navigate('Job', { jobId: job.id });
  const addAction = isOffice && {
    label: 'Add job',
    icon: 'plus' as const,
    onPress: () => navigation.navigate('JobForm'),
  };
  const clientsAction = isOffice && {
    label: 'Clients',
    icon: 'account-multiple-outline' as const,
    onPress: () => navigation.navigate('Clients'),
  };
  const emptyMessage = isOffice
    ? 'Add a job to draw its scaffold, price it and book the gang.'
    : 'Jobs appear here when the office books you on them.';

  return (
    <Screen
      title="Jobs"
      subtitle={rows.length > 0 ? formatCount(rows.length, 'job') : undefined}
      layout="fill"
      search={{
        label: 'Search jobs',
        placeholder: 'Client, address or postcode',
        value: query,
        onChange: setQuery,
        add: addAction,
      }}
      headerRight={!isWide && clientsAction && <IconButton {...clientsAction} />}
      actions={isWide ? [clientsAction, addAction] : []}
      top={<StatusTabs jobCount={rows.length} value={status} onChange={setStatus} />}
    >
      <RecordList
        items={matches}
        columns={isOffice && isDesk ? pricedColumns : columns}
        getKey={({ job }) => job.id}
        onPress={openJob}
        renderCard={(row) => <JobCard row={row} onPress={() => openJob(row)} />}
        empty={
          rows.length === 0 ? (
            <EmptyState icon="briefcase-outline" title="No jobs yet" message={emptyMessage} action={addAction} />
          ) : (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="No jobs match"
              message="Try another status, or search by client, address or postcode."
            />
          )
        }
      />
    </Screen>
  );
}
