import {
  EmptyState,
  ListRow,
  RowCard,
  Section,
  StatusTag,
  Table,
  TwoLineCell,
  type TableColumn,
} from '@/components/common';
import { getTagStatus } from '@/components/site/tagStatus';
import { useLayout } from '@/hooks/useLayout';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useScaffoldRows, type ScaffoldRow } from '@/hooks/useScaffoldRows';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { siteSizes } from '@/theme/site';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { formatLoadClass } from '@soleboard/core/site/loadClass';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement } from 'react';

const columns: TableColumn<ScaffoldRow>[] = [
  {
    title: 'Scaffold',
    flex: 2,
    render: ({ scaffold }) => <TwoLineCell title={scaffold.description} detail={formatLoadClass(scaffold.loadClass)} />,
  },
  { title: 'Tag', render: ({ scaffold }) => scaffold.tagCode },
  {
    title: 'Handed over',
    render: ({ tag }) => (tag.handedOverAt ? formatInstant(tag.handedOverAt, 'D MMM YYYY') : 'Not yet'),
  },
  { title: 'Inspection', width: siteSizes.statusColumn, render: ({ tag }) => <StatusTag {...getTagStatus(tag)} /> },
];

export function ScaffoldsTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const rows = useScaffoldRows(useRecordsWhere('scaffolds', 'jobId', job.id));
  const addAction = { label: 'Add scaffold', onPress: () => navigation.navigate('ScaffoldForm', { jobId: job.id }) };
  const openScaffold = ({ scaffold }: ScaffoldRow): void =>
    navigation.navigate('Scaffold', { scaffoldId: scaffold.id });

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="tag-outline"
        tone="hire"
        title="No scaffolds yet"
        message="Add each scaffold to get its tag, hand it over and start its inspections."
        action={addAction}
      />
    );
  }
  return (
    <Section title="Scaffolds and tags" link={addAction}>
      {isWide ? (
        <Table columns={columns} items={rows} getKey={({ scaffold }) => scaffold.id} onPress={openScaffold} />
      ) : (
        <RowCard>
          {rows.map((row) => (
            <ListRow
              key={row.scaffold.id}
              title={row.scaffold.description}
              subtitle={joinParts([row.scaffold.tagCode, `Class ${row.scaffold.loadClass}`])}
              trailing={<StatusTag {...getTagStatus(row.tag)} />}
              onPress={() => openScaffold(row)}
            />
          ))}
        </RowCard>
      )}
    </Section>
  );
}
