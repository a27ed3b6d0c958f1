import { useHover } from '@/hooks/useHover';
import { colors, hoverColors, radii, sizes, space } from '@/theme';
import { createContext, memo, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface TableColumn<Item> {
  title: string;
  /** A string is set in body text, semibold in the first column and in right-aligned ones. */
  render(item: Item): ReactNode;
  /** A fixed width. Without it the column takes `flex` shares of the rest. */
  width?: number;
  flex?: number;
  isRightAligned?: boolean;
  /** A last column of controls, kept outside the row's pressable area. It needs a `width`. */
  isAction?: boolean;
}

export interface TableProps<Item> {
  columns: readonly TableColumn<Item>[];
  items: readonly Item[];
  getKey(item: Item): string;
  onPress?(item: Item): void;
}

function getCellStyle<Item>({ width, flex = 1, isRightAligned }: TableColumn<Item>): ViewStyle[] {
  return [styles.cell, width ? { width } : { flex }, isRightAligned ? styles.rightAligned : {}];
}

export function TwoLineCell({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <>
      <AppText variant="strong" numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="small" numberOfLines={1}>
        {detail}
      </AppText>
    </>
  );
}

export const TableHeader = memo(function TableHeader({ columns }: Pick<TableProps<unknown>, 'columns'>): ReactElement {
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map((column) => (
        <View key={column.title} style={getCellStyle(column)}>
          {!column.isAction && (
            <AppText variant="caption" tone="neutral">
              {column.title}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});

/** Carries a row's item past `RowFrame`, so that giving the row another item renders only its cells' content. */
const RowItemContext = createContext<unknown>(null);

function CellContent({ column, isStrong }: { column: TableColumn<unknown>; isStrong?: boolean }): ReactNode {
  const content = column.render(useContext(RowItemContext));
  if (typeof content !== 'string') return content;
  return (
    <AppText variant={isStrong ? 'strong' : 'body'} isNumeric={column.isRightAligned} numberOfLines={2}>
      {content}
    </AppText>
  );
}

interface RowFrameProps extends Pick<TableProps<unknown>, 'columns'> {
  isLast: boolean;
  onPress?(): void;
}

const RowFrame = memo(function RowFrame({ columns, isLast, onPress }: RowFrameProps): ReactElement {
  const { isHovered, hoverHandlers } = useHover();
  const renderCell = (column: TableColumn<unknown>): ReactElement => (
    <View key={column.title} style={getCellStyle(column)}>
      <CellContent column={column} isStrong={column === columns[0] || column.isRightAligned} />
    </View>
  );
  const cells = columns.filter((column) => !column.isAction).map(renderCell);
  return (
    <View style={[styles.row, isLast && styles.lastRow, isHovered && styles.hoveredRow]}>
      {onPress ? (
        <Touchable {...hoverHandlers} onPress={onPress} style={styles.cells}>
          {cells}
        </Touchable>
      ) : (
        <View style={styles.cells}>{cells}</View>
      )}
      {columns.filter((column) => column.isAction).map(renderCell)}
    </View>
  );
});

export interface TableRowProps<Item> extends Pick<TableProps<Item>, 'columns' | 'onPress'> {
  item: Item;
  isLast: boolean;
}

export function TableRow<Item>({ columns, item, isLast, onPress }: TableRowProps<Item>): ReactElement {
  const handlePress = useLatestCallback(() => onPress?.(item));
  return (
    <RowItemContext value={item}>
      <RowFrame columns={columns} isLast={isLast} onPress={onPress && handlePress} />
    </RowItemContext>
  );
}

/** A short table for wide screens. Long lists use `RecordList`, which is virtualised. */
export function Table<Item>({ columns, items, getKey, onPress }: TableProps<Item>): ReactElement {
  return (
    <View>
      <TableHeader columns={columns} />
      {items.map((item, index) => (
        <TableRow
          key={getKey(item)}
          columns={columns}
          item={item}
          isLast={index === items.length - 1}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  header: {
    minHeight: sizes.pointer,
    backgroundColor: colors.page,
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  hoveredRow: { backgroundColor: hoverColors.plain },
  cells: { flex: 1, minHeight: sizes.wideHeader, flexDirection: 'row', alignItems: 'center' },
  cell: { minWidth: 0, padding: space.sm },
  rightAligned: { alignItems: 'flex-end' },
});
