import { ListRow, RowCard } from '@/components/common';
import { useNextSteps } from '@/screens/jobs/useNextSteps';
import type { JobTabProps } from '@/navigation/feature';
import type { NextStepKind } from '@soleboard/core/jobs/nextSteps';
import type { ReactElement } from 'react';

const hints: Partial<Record<NextStepKind, string>> = {
  addTerms: 'Signed online, in person or on paper',
  openTerms: 'Not signed yet',
  bookErect: 'Pick the day to erect it',
};

/** What follows an acceptance, until the job is booked. */
export function QuoteNextSteps({ job }: JobTabProps): ReactElement | null {
  const steps = useNextSteps(job).filter(({ kind }) => kind in hints);
  if (steps.length === 0) return null;
  return (
    <RowCard>
      {steps.map(({ kind, action }) => (
        <ListRow
          key={kind}
          title={action.label}
          subtitle={hints[kind]}
          icon={action.icon}
          tone="info"
          onPress={action.onPress}
        />
      ))}
    </RowCard>
  );
}
