import { space } from '@/theme';
import type { Line } from '@soleboard/core/records/lines';
import { describeLine, getReverseChargeNote, hasLongDescription } from '@soleboard/core/rules/lineText';
import { formatPence } from '@soleboard/core/rules/money';
import { listTotalRows } from '@soleboard/core/rules/totalRows';
import { calculateLinePence, type PricedDocument } from '@soleboard/core/rules/totals';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FactRow, Fill, Inline, RowCard, Stack } from '../common';

export interface PricedLinesProps {
  document: Omit<PricedDocument, 'lines'> & { lines: readonly Line[] };
  /** False for a company that is not VAT-registered. */
  showsVat: boolean;
}

export function LineSummary({ line, showsVat }: { line: Line; showsVat: boolean }): ReactElement {
  const isLong = hasLongDescription(line);
  const description = <AppText variant="strong">{line.desc}</AppText>;
  return (
    <>
      {isLong && description}
      <Inline gap="md">
        <Fill>
          {!isLong && description}
          <AppText variant="small">{describeLine(line, showsVat)}</AppText>
        </Fill>
        <AppText variant="strong" tone={line.unitPence < 0 ? 'good' : undefined} isNumeric>
          {formatPence(calculateLinePence(line))}
        </AppText>
      </Inline>
    </>
  );
}

export function TotalRows({ document, showsVat }: PricedLinesProps): ReactElement {
  const reverseChargeNote = getReverseChargeNote(document);
  return (
    <Stack gap="xs" style={styles.row}>
      {listTotalRows(document, showsVat).map(({ label, pence, isEmphasised }) => (
        <FactRow key={label} label={label} value={formatPence(pence)} isEmphasised={isEmphasised} />
      ))}
      {reverseChargeNote !== null && <AppText variant="small">{reverseChargeNote}</AppText>}
    </Stack>
  );
}

/** The read-only lines and totals of a quote or an invoice. */
export function PricedLinesCard({ document, showsVat }: PricedLinesProps): ReactElement {
  return (
    <RowCard>
      {document.lines.map((line, index) => (
        <View key={index} style={styles.row}>
          <LineSummary line={line} showsVat={showsVat} />
        </View>
      ))}
      <TotalRows document={document} showsVat={showsVat} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
