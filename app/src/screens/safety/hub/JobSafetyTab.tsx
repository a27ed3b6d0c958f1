import { AppText, Button, Card, EmptyState, IconTile, Inline, RowCard, Section, Table } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useRecordsWhere } from '@/hooks/useRecords';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { space } from '@/theme';
import { safetySizes } from '@/theme/safety';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { isOpenDefect } from '@soleboard/core/safety/safetyDoc';
import { sortBy } from 'lodash-es';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { kindStyles } from '../kindStyles';
import { createSafetyDocColumns, getKindName, SafetyDocRow } from './SafetyDocRow';

const JOB_KINDS: readonly SafetyKind[] = ['safeStart', 'powra', 'rams', 'toolbox', 'nearMiss', 'defect', 'accident'];
const columns = createSafetyDocColumns('Document', getKindName);

export function JobSafetyTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const safetyDocs = useRecordsWhere('safetyDocs', 'jobId', job.id);
  // Open defects and the RAMS stay above the daily forms.
  const sortedDocs = sortBy(
    safetyDocs,
    (safetyDoc) => !isOpenDefect(safetyDoc),
    ({ kind }) => kind !== 'rams',
  );
  const { visibleItems: visibleDocs, showMore } = usePagedItems(sortedDocs);
  const startDoc = (kind: SafetyKind): void => navigation.navigate('NewSafetyDoc', { kind, jobId: job.id });

  return (
    <>
      <Section title="Start a new one">
        <Inline wraps style={styles.tiles}>
          {JOB_KINDS.map((kind) => (
            <Card key={kind} style={styles.tile} onPress={() => startDoc(kind)}>
              <IconTile name={kindStyles[kind].icon} tone={kindStyles[kind].tone} />
              <AppText variant="caption" align="center">
                {safetyForms[kind].name}
              </AppText>
            </Card>
          ))}
        </Inline>
      </Section>
      {safetyDocs.length === 0 ? (
        <EmptyState
          icon="shield-check-outline"
          title="No safety documents yet"
          message="Start with the RAMS. It is built from this job’s drawings."
          action={{ label: kindStyles.rams.addLabel, onPress: () => startDoc('rams') }}
        />
      ) : (
        <Section title="On this job">
          {isWide ? (
            <Table
              columns={columns}
              items={visibleDocs}
              getKey={({ id }) => id}
              onPress={({ id }) => navigation.navigate('SafetyDoc', { safetyDocId: id })}
            />
          ) : (
            <RowCard>
              {visibleDocs.map((safetyDoc) => (
                <SafetyDocRow key={safetyDoc.id} safetyDoc={safetyDoc} title={getKindName(safetyDoc)} />
              ))}
            </RowCard>
          )}
          {showMore && <Button variant="secondary" label="Show older ones" onPress={showMore} />}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: safetySizes.kindTile,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
