import { EmptyState, PanelColumns, Section } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { useRecord, useRecordsWhere } from '@/hooks/useRecords';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { createId } from '@/services/ids';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TermsSummaryCard } from './TermsSummaryCard';

export function JobTermsTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const { isDesk } = useLayout();
  const client = useRecord('clients', job.clientId);
  const jobTerms = useRecordsWhere('hireTerms', 'jobId', job.id);
  const openTerms = (termsId: string): void => navigation.navigate('HireTerms', { jobId: job.id, termsId });
  const addTerms = (): void => navigation.navigate('HireTerms', { jobId: job.id, termsId: createId(), isNew: 'true' });

  if (jobTerms.length === 0) {
    const sentences = [
      'The client can sign online, on this device or on paper.',
      client?.isPrivate && 'Signing starts their 14 days to cancel.',
    ];
    return (
      <EmptyState
        icon="file-sign"
        title="No hire terms yet"
        message={joinParts(sentences, ' ')}
        action={{ label: 'Add hire terms', onPress: addTerms }}
      />
    );
  }
  const areAllSigned = jobTerms.every((terms) => terms.signedAt);
  return (
    <Section title="Hire terms" link={areAllSigned && { label: 'Add new terms', onPress: addTerms }}>
      <PanelColumns>
        {jobTerms.map((terms) => (
          <TermsSummaryCard key={terms.id} terms={terms} onPress={() => openTerms(terms.id)} />
        ))}
        {isDesk && jobTerms.length === 1 && <View />}
      </PanelColumns>
    </Section>
  );
}
