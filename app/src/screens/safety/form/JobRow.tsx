import { LinkButton, ListRow, RowCard } from '@/components/common';
import { FieldFrame } from '@/components/fields';
import { useRecord } from '@/hooks/useRecords';
import { formatJobReference, joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { JobSheet } from './JobSheet';

interface JobRowProps {
  value: string | null;
  isOptional: boolean;
  error?: string;
  onChange(jobId: string | null): void;
}

export function JobRow({ value, isOptional, error, onChange }: JobRowProps): ReactElement {
  const job = useRecord('jobs', value);
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <FieldFrame label="Job" hidesLabel error={error}>
      <RowCard>
        <ListRow
          icon="map-marker-outline"
          tone="info"
          title={job?.siteAddress ?? (isOptional ? 'Not on a job' : 'No job chosen')}
          subtitle={job && joinParts([formatJobReference(job.number), joinParts([job.town, job.postcode], ' ')])}
          trailing={<LinkButton label="Change" accessibilityLabel="Change job" onPress={() => setIsChoosing(true)} />}
        />
      </RowCard>
      {isChoosing && <JobSheet isOptional={isOptional} onSelect={onChange} onClose={() => setIsChoosing(false)} />}
    </FieldFrame>
  );
}
