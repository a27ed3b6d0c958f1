import { FigureTile, ListRow, RowCard, Section, StatusTag } from '@/components/common';
import { getTagStatus } from '@/components/site/tagStatus';
import { useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useStandingScaffolds, type ScaffoldRow } from '@/hooks/useScaffoldRows';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { formatDate } from '@soleboard/core/rules/calendar';
import { joinParts } from '@soleboard/core/rules/text';
import { partition } from 'lodash-es';
import type { ReactElement } from 'react';

const PANEL_ROW_COUNT = 4;

/** `rows` is in order of urgency. */
function describeWorkload(rows: readonly ScaffoldRow[]): string {
  const [unsafeRows, otherRows] = partition(rows, ({ tag }) => tag.state === 'unsafe');
  const overdueCount = otherRows.filter(({ tag }) => tag.overdueDayCount > 0).length;
  const warnings = joinParts([
    unsafeRows.length > 0 && `${unsafeRows.length} unsafe`,
    overdueCount > 0 && `${overdueCount} overdue`,
  ]);
  const nextTag = rows[0]?.tag;
  if (warnings) return warnings;
  if (!nextTag?.dueDate) return 'Nothing handed over';
  return nextTag.isDue ? 'None overdue' : `Next on ${formatDate(nextTag.dueDate, 'ddd D MMM')}`;
}

export function InspectionsTile(): ReactElement {
  const navigation = useAppNavigation();
  const rows = useStandingScaffolds();
  const dueCount = rows.filter(({ tag }) => tag.isDue).length;
  return (
    <FigureTile
      figure={String(dueCount)}
      label="Inspections due"
      detail={describeWorkload(rows)}
      icon={dueCount > 0 ? 'clipboard-alert-outline' : 'clipboard-check-outline'}
      tone={dueCount > 0 ? 'danger' : 'good'}
      onPress={() => openSection(navigation, 'Inspections', { view: 'due' })}
    />
  );
}

export function InspectionsPanel(): ReactElement {
  const navigation = useAppNavigation();
  const { isDesk } = useLayout();
  const rowScreen = useUser().role === 'inspector' ? 'InspectionForm' : 'Scaffold';
  const rows = useStandingScaffolds();
  const dueRows = rows.filter(({ tag }) => tag.isDue);
  const hasDueRows = dueRows.length > 0;
  const openList = (): void => openSection(navigation, 'Inspections', { view: hasDueRows ? 'due' : 'standing' });

  return (
    <Section
      title="Inspections due"
      link={hasDueRows && { label: dueRows.length > 1 ? `All ${dueRows.length}` : 'Open list', onPress: openList }}
    >
      <RowCard>
        {dueRows.slice(0, PANEL_ROW_COUNT).map(({ scaffold, job, tag }) => {
          const status = getTagStatus(tag);
          return (
            <ListRow
              key={scaffold.id}
              isBrief
              icon={isDesk ? status.icon : undefined}
              tone={status.tone}
              title={job.siteAddress}
              subtitle={scaffold.description}
              trailing={<StatusTag {...status} />}
              onPress={() => navigation.navigate(rowScreen, { scaffoldId: scaffold.id })}
            />
          );
        })}
        {!hasDueRows && (
          <ListRow
            icon="clipboard-check-outline"
            tone="good"
            title="No inspections due"
            subtitle={rows.length === 0 ? 'Add a scaffold to start them.' : describeWorkload(rows)}
            onPress={openList}
          />
        )}
      </RowCard>
    </Section>
  );
}
