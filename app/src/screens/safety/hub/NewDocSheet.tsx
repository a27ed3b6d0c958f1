import { useAppNavigation } from '@/navigation/hooks';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import type { ReactElement } from 'react';
import { JobSheet } from '../form/JobSheet';

/** Asks for the job first, so that the new form opens filled in. */
export function NewDocSheet({ kind, onClose }: { kind: SafetyKind; onClose(): void }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <JobSheet
      isOptional={safetyForms[kind].jobRule !== 'required'}
      onSelect={(jobId) => navigation.navigate('NewSafetyDoc', jobId ? { kind, jobId } : { kind })}
      onClose={onClose}
    />
  );
}
