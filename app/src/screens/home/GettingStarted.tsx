import { Columns, ListRow, RowCard, Section, StatusTag, type IconName } from '@/components/common';
import { useCompany } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecordMap } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { useQueueStore } from '@/stores/queueStore';
import { sizes, type Tone } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface SetupStep {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  isDone: boolean;
  onPress(): void;
}

/** An owner's first steps, shown until the company has a job. */
export function GettingStarted(): ReactElement | null {
  const navigation = useAppNavigation();
  const { isWide, isDesk } = useLayout();
  const company = useCompany();
  const jobs = useRecordMap('jobs');
  const prices = useRecordMap('prices');
  const users = useRecordMap('users');
  const isHistoryLoading = useQueueStore((state) => state.isHistoryLoading);
  if (jobs.size > 0 || isHistoryLoading) return null;

  const steps: SetupStep[] = [
    {
      title: 'Add your first job',
      subtitle: 'Then draw it, price it and quote',
      icon: 'plus',
      tone: 'brand',
      isDone: false,
      onPress: () => navigation.navigate('JobForm'),
    },
    {
      title: 'Add your prices',
      subtitle: 'Drawings then price themselves',
      icon: 'currency-gbp',
      tone: 'good',
      isDone: prices.size > 0,
      onPress: () => navigation.navigate('Prices'),
    },
    {
      title: 'Add your bank details',
      subtitle: 'And a logo, for your invoices',
      icon: 'domain',
      tone: 'info',
      isDone: company.bankAccountNumber !== null,
      onPress: () => navigation.navigate('CompanySettings'),
    },
    {
      title: 'Add your team',
      subtitle: 'Site staff never see prices',
      icon: 'account-group-outline',
      tone: 'hire',
      isDone: users.size > 1,
      onPress: () => navigation.navigate('Staff'),
    },
  ];
  const rows = steps.map(({ isDone, ...step }) => (
    <ListRow
      key={step.title}
      {...step}
      trailing={isDone ? <StatusTag label="Done" tone="good" icon="check" /> : undefined}
    />
  ));

  return (
    <Section title="Get started">
      {isWide ? (
        <Columns minWidth={isDesk ? sizes.sidebar : sizes.narrowSearchField}>
          {rows.map((row) => (
            <RowCard key={row.key} style={styles.card}>
              {row}
            </RowCard>
          ))}
        </Columns>
      ) : (
        <RowCard>{rows}</RowCard>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
