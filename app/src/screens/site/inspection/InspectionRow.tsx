import { ListRow, StatusTag, TwoLineCell, type Status, type TableColumn } from '@/components/common';
import { useAppNavigation } from '@/navigation/hooks';
import { siteSizes } from '@/theme/site';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { inspectionTitles } from '@soleboard/core/site/reports';
import { joinParts } from '@soleboard/core/rules/text';
import type { ReactElement, ReactNode } from 'react';

type Inspection = RecordOf<'inspections'>;

export function getInspectionStatus({ voidedAt, result }: Inspection): Status {
  if (voidedAt) return { label: 'Void', tone: 'neutral', icon: 'file-cancel-outline' };
  return result === 'safe'
    ? { label: 'Safe', tone: 'good', icon: 'check' }
    : { label: 'Unsafe', tone: 'danger', icon: 'cancel' };
}

export function buildInspectionColumns(
  renderScaffold: (inspection: Inspection) => ReactNode,
): TableColumn<Inspection>[] {
  return [
    { title: 'Scaffold', flex: 3, render: renderScaffold },
    {
      title: 'Inspected',
      flex: 3,
      render: ({ date, reason }) => <TwoLineCell title={formatInstant(date)} detail={inspectionTitles[reason]} />,
    },
    { title: 'Inspector', flex: 2, render: ({ inspectorName }) => inspectorName },
    {
      title: 'Result',
      width: siteSizes.actionColumn,
      render: (inspection) => <StatusTag {...getInspectionStatus(inspection)} />,
    },
  ];
}

/** Opens the report. With `title`, it is a row in a list of several scaffolds' reports, and has no icon. */
export function InspectionRow({ inspection, title }: { inspection: Inspection; title?: string }): ReactElement {
  const navigation = useAppNavigation();
  const status = getInspectionStatus(inspection);
  return (
    <ListRow
      icon={title ? undefined : 'clipboard-check-outline'}
      tone={status.tone}
      title={title ?? inspectionTitles[inspection.reason]}
      subtitle={joinParts([formatInstant(inspection.date), title && inspection.inspectorName])}
      trailing={<StatusTag {...status} />}
      onPress={() => navigation.navigate('Inspection', { inspectionId: inspection.id })}
    />
  );
}
