import { RecordList, RowCard, TwoLineCell } from '@/components/common';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import type { RecordOf } from '@soleboard/core/records/registry';
import { createSearchMatcher } from '@soleboard/core/rules/search';
import { joinParts } from '@soleboard/core/rules/text';
import { orderBy } from 'lodash-es';
import { useMemo, type ReactElement } from 'react';
import { buildInspectionColumns, InspectionRow } from '../inspection/InspectionRow';
import { buildScaffoldSearchText } from './scaffoldSearch';

/** Every report on the device, latest first. `query` is matched against each report's scaffold and site. */
export function ReportList({ query, empty }: { query: string; empty: ReactElement }): ReactElement {
  const navigation = useAppNavigation();
  const jobs = useRecordMap('jobs');
  const scaffolds = useRecords('scaffolds');
  const inspections = useRecords('inspections');
  const sorted = useMemo(() => orderBy(inspections, 'date', 'desc'), [inspections]);
  const searchTexts = useMemo(
    () =>
      new Map(scaffolds.map((scaffold) => [scaffold.id, buildScaffoldSearchText(scaffold, jobs.get(scaffold.jobId))])),
    [scaffolds, jobs],
  );
  const matches = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return sorted.filter(({ scaffoldId }) => matchesQuery(searchTexts.get(scaffoldId) ?? ''));
  }, [sorted, searchTexts, query]);

  const getSiteAddress = ({ jobId }: RecordOf<'inspections'>): string => jobs.get(jobId ?? '')?.siteAddress ?? '';
  return (
    <RecordList
      items={matches}
      columns={buildInspectionColumns((inspection) => (
        <TwoLineCell title={getSiteAddress(inspection)} detail={inspection.scaffold?.description ?? ''} />
      ))}
      getKey={({ id }) => id}
      onPress={({ id }) => navigation.navigate('Inspection', { inspectionId: id })}
      renderCard={(inspection) => (
        <RowCard>
          <InspectionRow
            inspection={inspection}
            title={joinParts([getSiteAddress(inspection), inspection.scaffold?.description])}
          />
        </RowCard>
      )}
      empty={empty}
    />
  );
}
