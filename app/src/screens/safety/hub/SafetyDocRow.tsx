import { AppText, ListRow, StatusTag, type TableColumn } from '@/components/common';
import { useAppNavigation } from '@/navigation/hooks';
import { findRecord } from '@/services/recordService';
import { safetySizes } from '@/theme/safety';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import {
  formatSafetyReference,
  getSafetyDocDate,
  getSafetyStatus,
  getSummary,
  type SafetyDoc,
} from '@soleboard/core/safety/safetyDoc';
import type { ReactElement } from 'react';
import { createStatus } from '../kindStyles';

export function getSiteName({ jobId, parties }: SafetyDoc): string {
  return findRecord('jobs', jobId)?.siteAddress ?? parties?.job?.siteAddress ?? 'Not on a job';
}

export function getKindName({ kind }: SafetyDoc): string {
  return safetyForms[kind].name;
}

function renderStatus(safetyDoc: SafetyDoc): ReactElement {
  return <StatusTag {...createStatus(getSafetyStatus(safetyDoc))} />;
}

/** The first column, headed `title`, shows `getName` above the reference. */
export function createSafetyDocColumns(
  title: string,
  getName: (safetyDoc: SafetyDoc) => string,
): TableColumn<SafetyDoc>[] {
  const renderName = (safetyDoc: SafetyDoc): ReactElement => (
    <>
      <AppText variant="strong" numberOfLines={2}>
        {getName(safetyDoc)}
      </AppText>
      <AppText variant="small" numberOfLines={1}>
        {joinParts([formatSafetyReference(safetyDoc), safetyDoc.signatures[0]?.name]) || 'Not signed'}
      </AppText>
    </>
  );
  return [
    { title, flex: 2, render: renderName },
    { title: 'About', flex: 2.5, render: getSummary },
    { title: 'Date', width: safetySizes.dateColumn, render: (safetyDoc) => formatDate(getSafetyDocDate(safetyDoc)) },
    { title: 'Status', width: safetySizes.statusColumn, render: renderStatus },
  ];
}

export function SafetyDocRow({ safetyDoc, title }: { safetyDoc: SafetyDoc; title: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      isBrief
      title={title}
      subtitle={joinParts([formatDate(getSafetyDocDate(safetyDoc)), getSummary(safetyDoc)])}
      trailing={renderStatus(safetyDoc)}
      onPress={() => navigation.navigate('SafetyDoc', { safetyDocId: safetyDoc.id })}
    />
  );
}
