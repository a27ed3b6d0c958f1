import { useLayout } from '@/hooks/useLayout';
import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { sizes, space } from '@/theme';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { TableHeader, TableRow, type TableProps } from './Table';

interface RecordListProps<Item> extends TableProps<Item> {
  /** Renders one item on a phone. The card handles its own press. */
  renderCard(item: Item): ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
}

/** A virtualised list: cards on a phone and a table from the wide breakpoint. Use it in a `Screen` with `layout="fill"`. */
export function RecordList<Item>({
  columns,
  items,
  getKey,
  onPress,
  renderCard,
  empty,
  header,
}: RecordListProps<Item>): ReactElement {
  const { isWide } = useLayout();
  const pageWidthStyle = usePageWidthStyle();
  const [height, setHeight] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  // A table row without controls holds no state, so index keys let a search update it instead of mounting a new one.
  const reusesRows = isWide && !columns.some((column) => column.isAction);
  // Rows below the first screen update in a background render, which keeps them off a search keystroke.
  const deferredItems = useDeferredValue(reusesRows && !isScrolled ? items : null);
  const getRowItem = (index: number): Item =>
    index * sizes.wideHeader < height ? items[index] : (deferredItems?.[index] ?? items[index]);
  return (
    <FlatList
      data={items}
      keyExtractor={(item, index) => (reusesRows ? String(index) : getKey(item))}
      initialNumToRender={12}
      windowSize={3}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageWidthStyle, styles.content]}
      ListEmptyComponent={empty}
      ListHeaderComponent={
        <>
          {header ? <View style={styles.header}>{header}</View> : null}
          {isWide && items.length > 0 && <TableHeader columns={columns} />}
        </>
      }
      renderItem={({ item, index }) =>
        isWide ? (
          <TableRow columns={columns} item={getRowItem(index)} isLast={index === items.length - 1} onPress={onPress} />
        ) : (
          <View style={styles.card}>{renderCard(item)}</View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.lg },
  header: { gap: space.lg, marginBottom: space.lg },
  card: { marginBottom: space.md },
});
