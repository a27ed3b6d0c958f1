import { PickerSheet, type Option } from '@/components/fields';
import { JobPickerSheet, useJobOptions } from '@/components/jobs/JobPicker';
import { getTagStatus } from '@/components/site/tagStatus';
import { useRecords } from '@/hooks/useRecords';
import type { ScaffoldRow } from '@/hooks/useScaffoldRows';
import { useAppNavigation } from '@/navigation/hooks';
import { saveRecord } from '@/services/recordService';
import type { RecordOf } from '@soleboard/core/records/registry';
import { roleLabels } from '@soleboard/core/records/roles';
import { canSignInspections } from '@soleboard/core/site/inspectors';
import { joinParts } from '@soleboard/core/rules/text';
import { sortBy } from 'lodash-es';
import type { ReactElement } from 'react';

export function useInspectorOptions(): Option<string>[] {
  const inspectors = sortBy(useRecords('users').filter(canSignInspections), 'name');
  return inspectors.map((user) => ({ value: user.id, label: user.name, hint: roleLabels[user.role] }));
}

export function InspectorPicker({ job, onClose }: { job: RecordOf<'jobs'>; onClose(): void }): ReactElement {
  return (
    <PickerSheet
      title={`Who inspects ${job.siteAddress}?`}
      options={useInspectorOptions()}
      value={job.inspectorId}
      onSelect={(inspectorId) => saveRecord('jobs', job.id, { inspectorId })}
      onClose={onClose}
    />
  );
}

/** Asks which scaffold to inspect, and opens its form. */
export function ScaffoldPicker({ rows, onClose }: { rows: readonly ScaffoldRow[]; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  const options = rows.map(({ scaffold, job, tag }) => ({
    value: scaffold.id,
    label: joinParts([job.siteAddress, scaffold.description]),
    hint: joinParts([scaffold.tagCode, getTagStatus(tag).label]),
  }));
  return (
    <PickerSheet
      title="Which scaffold?"
      options={options}
      onSelect={(scaffoldId) => navigation.navigate('InspectionForm', { scaffoldId })}
      onClose={onClose}
    />
  );
}

/** Asks which job a new scaffold is on, and opens its form. */
export function NewScaffoldJobPicker({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <JobPickerSheet
      options={useJobOptions()}
      onSelect={(jobId) => navigation.navigate('ScaffoldForm', { jobId })}
      onClose={onClose}
    />
  );
}
