import { AppText, Button, Notice, RowCard, Section, SummaryColumns } from '@/components/common';
import { MissingRecordScreen, Screen } from '@/components/frame';
import { getDevice } from '@/device/current';
import { useCompany, useIsOffice, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecord } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import type { ScreenProps } from '@/navigation/types';
import { askToConfirm } from '@/stores/overlayStore';
import { LOADER_ROLES } from '@soleboard/core/records/drawings/drawing';
import { formatDrawingReference, getDrawingTitle } from '@soleboard/core/records/drawings/labels';
import { getLoadedQuantity } from '@soleboard/core/records/drawings/loadTicks';
import type { RecordOf } from '@soleboard/core/records/registry';
import { createCsvFile } from '@soleboard/core/rules/csv';
import { joinParts } from '@soleboard/core/rules/text';
import { describeExclusion, EXCLUSIONS_HEADING } from '@soleboard/core/scaffold/exclusions';
import { extendLoadList } from '@soleboard/core/scaffold/loadList';
import { formatLoadListCsv } from '@soleboard/core/scaffold/loadListCsv';
import { LOAD_GROUP_LABELS, type LoadGroup } from '@soleboard/core/scaffold/model';
import { groupBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { ChangedSinceIssueNotice } from '../ChangedSinceIssueNotice';
import { tickLoadLines } from '../drawingWrites';
import { UnbuildableDrawingScreen } from '../UnbuildableDrawingScreen';
import { useBuildResult } from '../useBuildResult';
import { ExtraLineSheet } from './ExtraLineSheet';
import { LoadLineRow } from './LoadLineRow';
import { LoadSummary } from './LoadSummary';

async function clearTicks({ id, loadTicks }: RecordOf<'drawings'>): Promise<void> {
  const message = 'Every line goes back to not loaded, for everyone.';
  if (await askToConfirm({ title: 'Clear the ticks?', message, confirmLabel: 'Clear', isDestructive: true })) {
    await tickLoadLines(
      id,
      loadTicks.map(({ key }) => ({ key, qty: 0 })),
    );
  }
}

function LoadedListScreen({ drawing }: { drawing: RecordOf<'drawings'> }): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const canTick = LOADER_ROLES.includes(useUser().role);
  const { isWide } = useLayout();
  const job = useRecord('jobs', drawing.jobId);
  const { partOverrides } = useCompany();
  const result = useBuildResult(drawing);
  const [editedLineIndex, setEditedLineIndex] = useState<number | null>(null);
  if (!result.ok) return <UnbuildableDrawingScreen drawing={drawing} message={result.message} />;

  const loadList = extendLoadList(result.model.loadList, drawing, partOverrides);
  const subtitle = joinParts([job?.siteAddress, getDrawingTitle(drawing), `Rev ${drawing.revision}`]);
  const saveCsv = (): Promise<void> => {
    const filename = `Load-list-${formatDrawingReference(job?.number ?? null, drawing.number)}.csv`;
    return getDevice().share.saveFile(createCsvFile(filename, formatLoadListCsv(loadList)));
  };
  const openPdf = (): void =>
    navigation.navigate('Document', { collection: 'drawings', id: drawing.id, document: 'load-list' });

  return (
    <Screen
      title="Load list"
      subtitle={subtitle}
      menu={[
        canTick &&
          drawing.loadTicks.length > 0 && {
            label: 'Clear ticks',
            icon: 'checkbox-blank-off-outline',
            onPress: () => clearTicks(drawing),
          },
      ]}
      actions={[
        { label: 'Save CSV', icon: 'table', onPress: saveCsv },
        { label: 'PDF', icon: 'file-outline', onPress: openPdf },
      ]}
    >
      {!isWide && <AppText variant="label">{subtitle}</AppText>}
      <ChangedSinceIssueNotice drawing={drawing} />
      {result.model.summary.failCount > 0 && (
        <Notice tone="danger" title="The drawing fails a check" message="Putting it right may change this list." />
      )}
      <SummaryColumns summary={<LoadSummary drawing={drawing} loadList={loadList} />}>
        {loadList.exclusions.length > 0 && (
          <Notice
            tone="warning"
            title={EXCLUSIONS_HEADING}
            message={loadList.exclusions.map(describeExclusion).join('\n\n')}
          />
        )}
        {Object.entries(groupBy(loadList.lines, 'group')).map(([group, lines]) => (
          <Section key={group} title={LOAD_GROUP_LABELS[group as LoadGroup]}>
            <RowCard>
              {lines.map((line, index) => (
                <LoadLineRow
                  key={line.key}
                  line={line}
                  loadedQuantity={getLoadedQuantity(drawing.loadTicks, line.key)}
                  onTick={canTick ? (qty) => tickLoadLines(drawing.id, [{ key: line.key, qty }]) : undefined}
                  onEdit={isOffice && group === 'extras' ? () => setEditedLineIndex(index) : undefined}
                />
              ))}
            </RowCard>
          </Section>
        ))}
        {isOffice && (
          <Button
            label="Add a line"
            icon="plus"
            variant="secondary"
            onPress={() => setEditedLineIndex(drawing.extraLines.length)}
          />
        )}
      </SummaryColumns>
      {editedLineIndex !== null && (
        <ExtraLineSheet drawing={drawing} lineIndex={editedLineIndex} onClose={() => setEditedLineIndex(null)} />
      )}
    </Screen>
  );
}

export function LoadListScreen({ route }: ScreenProps<'LoadList'>): ReactElement {
  const drawing = useRecord('drawings', route.params.drawingId);
  return drawing ? <LoadedListScreen drawing={drawing} /> : <MissingRecordScreen label="drawing" />;
}
