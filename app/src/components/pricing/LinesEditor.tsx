import { space } from '@/theme';
import type { Line } from '@soleboard/core/records/lines';
import { reallocateDiscounts } from '@soleboard/core/rules/discounts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Inline, RowCard, Stack, Touchable } from '../common';
import { FieldFrame } from '../fields';
import { MenuButton, type MenuItems } from '../frame';
import { AddRateButton } from './AddRateButton';
import { DiscountSheet } from './DiscountSheet';
import { LineSheet } from './LineSheet';
import { LineSummary, TotalRows, type PricedLinesProps } from './PricedLinesCard';

const BLANK_LINE: Line = { desc: '', qty: 1, unitPence: NaN };

interface LinesEditorProps extends PricedLinesProps {
  onChange(lines: Line[]): void;
  error?: string;
  /** Lets a line have its own VAT rate and be marked as materials. */
  isBusinessClient: boolean;
}

/** Adds, edits, reorders and removes the lines of a quote or an invoice, above its live totals. */
export function LinesEditor(props: LinesEditorProps): ReactElement {
  const { document, showsVat, onChange, error, isBusinessClient } = props;
  const { lines } = document;
  /** A number is the index of the line being edited. */
  const [openSheet, setOpenSheet] = useState<number | 'new' | 'discount' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const tax = { vatRate: showsVat && isBusinessClient ? document.vatRate : null, offersMaterials: isBusinessClient };

  const changeLines = (changedLines: Line[]): void => onChange(reallocateDiscounts(lines, changedLines));
  const replaceLines = (start: number, count: number, ...replacements: Line[]): void =>
    changeLines([...lines.slice(0, start), ...replacements, ...lines.slice(start + count)]);
  const swapWithNext = (index: number): void => replaceLines(index, 2, lines[index + 1], lines[index]);

  const listMenuItems = (index: number): MenuItems => [
    { label: 'Edit line', icon: 'pencil-outline', onPress: () => setOpenSheet(index) },
    index > 0 && { label: 'Move up', icon: 'arrow-up', onPress: () => swapWithNext(index - 1) },
    index < lines.length - 1 && { label: 'Move down', icon: 'arrow-down', onPress: () => swapWithNext(index) },
    { label: 'Remove line', icon: 'trash-can-outline', isDestructive: true, onPress: () => replaceLines(index, 1) },
  ];

  return (
    <FieldFrame label="Lines" hidesLabel error={error}>
      <RowCard>
        {lines.map((line, index) => (
          <Inline key={index} gap="xs">
            <Touchable onPress={() => setOpenSheet(index)} style={styles.line}>
              <LineSummary line={line} showsVat={showsVat} />
            </Touchable>
            <MenuButton title={line.desc} label={`Options for line ${index + 1}`} items={listMenuItems(index)} />
          </Inline>
        ))}
        <Stack style={styles.buttons}>
          {lines.length === 0 && <AppText tone="neutral">Nothing is priced yet. Add the first line.</AppText>}
          <Inline wraps>
            <AddRateButton onAdd={(line) => changeLines([...lines, line])} />
            <Button variant="secondary" icon="plus" label="Add line" onPress={() => setOpenSheet('new')} />
            {lines.length > 0 && (
              <Button
                variant="secondary"
                icon="sale-outline"
                label="Discount"
                onPress={() => setOpenSheet('discount')}
              />
            )}
          </Inline>
        </Stack>
        <TotalRows document={document} showsVat={showsVat} />
      </RowCard>
      {openSheet === 'new' && (
        <LineSheet
          title="New line"
          submitLabel="Add"
          line={BLANK_LINE}
          tax={tax}
          onSave={(line) => changeLines([...lines, line])}
          onClose={closeSheet}
        />
      )}
      {typeof openSheet === 'number' && (
        <LineSheet
          title="Edit line"
          submitLabel="Done"
          line={lines[openSheet]}
          tax={tax}
          onSave={(line) => replaceLines(openSheet, 1, line)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'discount' && (
        <DiscountSheet lines={lines} onAdd={(added) => changeLines([...lines, ...added])} onClose={closeSheet} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, paddingLeft: space.lg, paddingVertical: space.md },
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
