import { useLayout } from '@/hooks/useLayout';
import { usePageWidthStyle } from '@/hooks/usePageWidthStyle';
import { sizes, space } from '@/theme';
import {
  createContext,
  useCallback,
  useContext,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ListRenderItemInfo,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { TableHeader, TableRow, type TableProps, type TableRowProps } from './Table';

interface RecordListProps<Item> extends TableProps<Item> {
  /** Renders one item on a phone. The card handles its own press. */
  renderCard(item: Item): ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
}

/** The newest items of a table's first screen, which can be one render ahead of the list's own data. */
const FirstScreenContext = createContext<readonly unknown[]>([]);

function ListTableRow<Item>({ item, index, ...rowProps }: TableRowProps<Item> & { index: number }): ReactElement {
  const firstScreenItems = useContext(FirstScreenContext) as readonly Item[];
  return <TableRow {...rowProps} item={firstScreenItems[index] ?? item} />;
}

function getIndexKey(_item: unknown, index: number): string {
  return String(index);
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

  // While the first screen stays full, a keystroke updates only its rows. The list follows in a background render.
  const firstScreenCount = Math.ceil((height - space.lg - sizes.pointer) / sizes.wideHeader);
  const deferredItems = useDeferredValue(reusesRows && !isScrolled ? items : null);
  const canDefer = reusesRows && !isScrolled && Math.min(items.length, deferredItems?.length ?? 0) > firstScreenCount;
  const data = (canDefer && deferredItems) || items;

  // `FlatList` skips a render only if every prop keeps its identity.
  const handlePress = useLatestCallback((item: Item) => onPress?.(item));
  const onRowPress = onPress && handlePress;
  const lastIndex = data.length - 1;
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <ListTableRow columns={columns} item={item} index={index} isLast={index === lastIndex} onPress={onRowPress} />
    ),
    [columns, lastIndex, onRowPress],
  );
  const hasTableHeader = isWide && data.length > 0;
  const listHeader = useMemo(
    () => (
      <>
        {header ? <View style={styles.header}>{header}</View> : null}
        {hasTableHeader && <TableHeader columns={columns} />}
      </>
    ),
    [header, hasTableHeader, columns],
  );
  const contentStyle = useMemo(() => [pageWidthStyle, styles.content], [pageWidthStyle]);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => setHeight(nativeEvent.layout.height), []);
  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => setIsScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );

  return (
    <FirstScreenContext value={canDefer ? items.slice(0, Math.max(0, firstScreenCount)) : items}>
      <FlatList
        data={data}
        keyExtractor={reusesRows ? getIndexKey : getKey}
        initialNumToRender={12}
        windowSize={3}
        onLayout={handleLayout}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListEmptyComponent={data.length === 0 ? empty : null}
        ListHeaderComponent={listHeader}
        renderItem={isWide ? renderRow : ({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
      />
    </FirstScreenContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: space.lg },
  header: { gap: space.lg, marginBottom: space.lg },
  card: { marginBottom: space.md },
});
