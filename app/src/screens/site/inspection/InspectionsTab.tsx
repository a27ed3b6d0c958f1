import { Button, EmptyState, ListRow, RowCard, Section, Table, TwoLineCell } from '@/components/common';
import { useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useRecordsWhere } from '@/hooks/useRecords';
import { useScaffoldRows } from '@/hooks/useScaffoldRows';
import type { JobTabProps } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { canInspect } from '@soleboard/core/records/staff/user';
import { orderBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { ScaffoldPicker } from '../common/pickers';
import { buildInspectionColumns, InspectionRow } from './InspectionRow';

const columns = buildInspectionColumns(
  ({ scaffold }) => scaffold && <TwoLineCell title={scaffold.description} detail={scaffold.tagCode} />,
);

export function InspectionsTab({ job }: JobTabProps): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const { isWide } = useLayout();
  const standingRows = useScaffoldRows(useRecordsWhere('scaffolds', 'jobId', job.id)).filter(
    ({ tag }) => tag.state !== 'struck',
  );
  const inspections = orderBy(useRecordsWhere('inspections', 'jobId', job.id), 'date', 'desc');
  const { visibleItems, showMore } = usePagedItems(inspections);
  const [isChoosingScaffold, setIsChoosingScaffold] = useState(false);

  const startInspection = (): void => {
    if (standingRows.length === 1) navigation.navigate('InspectionForm', { scaffoldId: standingRows[0].scaffold.id });
    else setIsChoosingScaffold(true);
  };
  const addAction =
    standingRows.length === 0
      ? { label: 'Add scaffold', onPress: () => navigation.navigate('ScaffoldForm', { jobId: job.id }) }
      : canInspect(user) && { label: 'New inspection', onPress: startInspection };

  return (
    <>
      {inspections.length === 0 ? (
        <EmptyState
          icon="clipboard-check-outline"
          tone="good"
          title="No inspections yet"
          message="Each scaffold is inspected every seven days, and after an alteration or bad weather."
          action={addAction}
        />
      ) : (
        <>
          <RowCard>
            <ListRow
              icon="file-document-outline"
              tone="info"
              title="Inspection register"
              subtitle="Every report on this job in one PDF"
              onPress={() => navigation.navigate('Document', { collection: 'jobs', id: job.id })}
            />
          </RowCard>
          <Section title="Reports" link={addAction}>
            {isWide ? (
              <Table
                columns={columns}
                items={visibleItems}
                getKey={({ id }) => id}
                onPress={({ id }) => navigation.navigate('Inspection', { inspectionId: id })}
              />
            ) : (
              <RowCard>
                {visibleItems.map((inspection) => (
                  <InspectionRow key={inspection.id} inspection={inspection} title={inspection.scaffold?.description} />
                ))}
              </RowCard>
            )}
            {showMore && <Button variant="secondary" label="Show earlier" onPress={showMore} />}
          </Section>
        </>
      )}
      {isChoosingScaffold && <ScaffoldPicker rows={standingRows} onClose={() => setIsChoosingScaffold(false)} />}
    </>
  );
}
