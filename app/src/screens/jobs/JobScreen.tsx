import { TabStrip } from '@/components/common';
import { PickerSheet } from '@/components/fields';
import { MissingRecordScreen, Screen, type MenuItems } from '@/components/frame';
import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { jobStatuses } from '@/components/jobs/jobStatuses';
import { buildDeleteItem } from '@/components/records/recordMenu';
import { useIsOffice } from '@/hooks/useAccount';
import { useRecord } from '@/hooks/useRecords';
import { JOB_TAB_KEYS } from '@/navigation/feature';
import { useGoBack } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { canDeleteRecord, saveRecord } from '@/services/recordService';
import { askToConfirm } from '@/stores/overlayStore';
import { JOB_STATUSES } from '@soleboard/core/records/jobs/job';
import { sortBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { JobArchiveNotice } from './JobArchiveNotice';
import { JobSummary } from './JobSummary';
import { useNextSteps } from './useNextSteps';

const MAX_ACTION_COUNT = 2;
const statusOptions = JOB_STATUSES.map((value) => ({ value, ...jobStatuses[value] }));

async function offerToCloseJob(jobId: string): Promise<void> {
  const message = 'It holds signed records or invoices, which have to be kept, so it cannot be deleted.';
  if (await askToConfirm({ title: 'Close this job instead?', message, confirmLabel: 'Close job' })) {
    await saveRecord('jobs', jobId, { status: 'closed' });
  }
}

export function JobScreen({ route, navigation }: ScreenProps<'Job'>): ReactElement {
  const { jobId, tab } = route.params;
  const job = useRecord('jobs', jobId);
  const isOffice = useIsOffice();
  const goBack = useGoBack();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const tabs = sortBy(
    useFeatureEntries((feature) => feature.jobTabs),
    ({ key }) => JOB_TAB_KEYS.indexOf(key),
  );
  const nextSteps = useNextSteps(job);
  if (!job) return <MissingRecordScreen label="job" />;

  const activeTab = tabs.find(({ key }) => key === tab) ?? tabs[0];
  const actions = nextSteps.slice(0, MAX_ACTION_COUNT).map((step) => step.action);
  const deleteItem = buildDeleteItem(
    'jobs',
    jobId,
    goBack,
    'Its drawings, quotes, bookings and other unsigned records are deleted with it.',
  );
  const menu: MenuItems = [
    { label: 'Edit job', icon: 'pencil-outline', onPress: () => navigation.navigate('JobForm', { jobId }) },
    {
      label: 'Edit client',
      icon: 'account-edit-outline',
      onPress: () => navigation.navigate('ClientForm', { clientId: job.clientId }),
    },
    { label: 'Change status', icon: 'swap-horizontal', onPress: () => setIsChoosingStatus(true) },
    { ...deleteItem, onPress: () => (canDeleteRecord('jobs', jobId) ? deleteItem.onPress() : offerToCloseJob(jobId)) },
  ];

  return (
    <Screen
      title={job.siteAddress}
      actions={actions.reverse()}
      menu={isOffice ? menu : []}
      top={
        <>
          <JobSummary job={job} />
          {activeTab && (
            <TabStrip
              placement="header"
              tabs={tabs.map(({ key, label }) => ({ value: key, label }))}
              value={activeTab.key}
              onChange={(key) => navigation.setParams({ tab: key })}
            />
          )}
        </>
      }
    >
      {job.status === 'closed' && <JobArchiveNotice job={job} />}
      {activeTab && (
        <ErrorBoundary key={activeTab.key}>
          <activeTab.component job={job} />
        </ErrorBoundary>
      )}
      {isChoosingStatus && (
        <PickerSheet
          title="Job status"
          options={statusOptions}
          value={job.status}
          onSelect={(status) => saveRecord('jobs', jobId, { status })}
          onClose={() => setIsChoosingStatus(false)}
        />
      )}
    </Screen>
  );
}
