import {
  AppText,
  Card,
  Chip,
  EmptyState,
  Fill,
  Inline,
  Notice,
  RecordList,
  StatusTag,
  type Status,
} from '@/components/common';
import { sizes, space } from '@/theme';
import { groupThousands } from '@soleboard/core/rules/money';
import { formatCount } from '@soleboard/core/rules/text';
import type { PreviewRow, RowOutcome } from '@soleboard/core/transfer/preview';
import { countBy } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const outcomeStatuses: Record<RowOutcome, Status> = {
  error: { label: 'Needs fixing', tone: 'danger', icon: 'alert-circle' },
  add: { label: 'New', tone: 'good', icon: 'plus' },
  update: { label: 'New price', tone: 'info', icon: 'pencil-outline' },
  duplicate: { label: 'Skipped', tone: 'neutral', icon: 'content-duplicate' },
};
const OUTCOME_ORDER: readonly RowOutcome[] = ['error', 'update', 'add', 'duplicate'];

function PreviewCard({ row }: { row: PreviewRow }): ReactElement {
  return (
    <Card style={styles.card}>
      <Inline>
        <Fill>
          <AppText variant="strong" numberOfLines={2}>
            {row.name}
          </AppText>
        </Fill>
        <StatusTag {...outcomeStatuses[row.outcome]} />
      </Inline>
      <AppText variant="small">{`Row ${row.rowNumber} · ${row.detail}`}</AppText>
    </Card>
  );
}

interface ImportPreviewProps {
  filename: string;
  rows: readonly PreviewRow[];
  unusedHeadings: readonly string[];
}

export function ImportPreview({ filename, rows, unusedHeadings }: ImportPreviewProps): ReactElement {
  const [selectedOutcome, setSelectedOutcome] = useState<RowOutcome | null>(null);
  const counts = countBy(rows, 'outcome');
  const outcomes = OUTCOME_ORDER.filter((outcome) => counts[outcome] > 0);
  const visibleRows = (selectedOutcome ? [selectedOutcome] : outcomes).flatMap((outcome) =>
    rows.filter((row) => row.outcome === outcome),
  );

  const header = (
    <>
      <View>
        <AppText variant="title" numberOfLines={2}>
          {filename}
        </AppText>
        {unusedHeadings.length > 0 && (
          <AppText variant="small">{`Columns left out: ${unusedHeadings.join(', ')}`}</AppText>
        )}
      </View>
      {counts.error > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(counts.error, 'row')} will be left out`}
          message="You can import the rest now, then correct the file and import it again. Nothing is added twice."
        />
      )}
      {counts.duplicate === rows.length && (
        <Notice tone="good" title="Nothing new" message="Everything in this file is already in Soleboard." />
      )}
      <View role="radiogroup" aria-label="Rows to show">
        <Inline wraps>
          <Chip
            role="radio"
            label={`All ${groupThousands(rows.length)}`}
            isSelected={selectedOutcome === null}
            onPress={() => setSelectedOutcome(null)}
          />
          {outcomes.map((outcome) => (
            <Chip
              key={outcome}
              role="radio"
              label={`${outcomeStatuses[outcome].label} ${groupThousands(counts[outcome])}`}
              isSelected={selectedOutcome === outcome}
              onPress={() => setSelectedOutcome(outcome)}
            />
          ))}
        </Inline>
      </View>
    </>
  );

  return (
    <RecordList
      header={header}
      items={visibleRows}
      getKey={(row) => String(row.rowNumber)}
      columns={[
        {
          title: 'Row',
          width: sizes.wideHeader,
          render: (row) => (
            <AppText tone="neutral" isNumeric>
              {String(row.rowNumber)}
            </AppText>
          ),
        },
        {
          title: 'Name',
          render: (row) => (
            <AppText variant="strong" numberOfLines={2}>
              {row.name}
            </AppText>
          ),
        },
        {
          title: 'Details',
          flex: 2.5,
          render: (row) => <AppText tone={row.outcome === 'error' ? 'danger' : undefined}>{row.detail}</AppText>,
        },
        { title: 'Result', width: sizes.fieldColumn, render: (row) => <StatusTag {...outcomeStatuses[row.outcome]} /> },
      ]}
      renderCard={(row) => <PreviewCard row={row} />}
      empty={
        <EmptyState
          icon="filter-outline"
          tone="neutral"
          title="No rows of this kind"
          message="Choose All to see every row."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, gap: space.xs } });
