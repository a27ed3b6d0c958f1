import { MissingRecordScreen } from '@/components/frame';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import { isSigned } from '@soleboard/core/records/definition';
import type { ReactElement } from 'react';
import { SignedTermsScreen } from './SignedTermsScreen';
import { UnsignedTermsScreen } from './UnsignedTermsScreen';

export function HireTermsScreen({ route }: ScreenProps<'HireTerms'>): ReactElement {
  const { jobId, termsId, isNew } = route.params;
  const terms = useRecord('hireTerms', termsId);
  const job = useRecord('jobs', terms?.jobId ?? jobId);
  const client = useRecord('clients', job?.clientId);
  if (!job || !client) return <MissingRecordScreen label="job" />;
  if (!terms && !isNew) return <MissingRecordScreen label="hire agreement" />;
  if (terms && isSigned(terms)) return <SignedTermsScreen terms={terms} job={job} />;
  return <UnsignedTermsScreen key={`${termsId}/${client.id}`} termsId={termsId} job={job} client={client} />;
}
