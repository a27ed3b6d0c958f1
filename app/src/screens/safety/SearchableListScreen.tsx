import { EmptyState, RecordList, RowCard } from '@/components/common';
import type { TableProps } from '@/components/common/Table';
import { Screen, type MenuItems } from '@/components/frame';
import { useLayout } from '@/hooks/useLayout';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
import { useMemo, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

interface SearchableListScreenProps<Item> extends TableProps<Item> {
  title: string;
  searchPlaceholder: string;
  /** Must keep its identity between renders. */
  listSearchTerms(item: Item): string[];
  add: { label: string; onPress(): void };
  emptyState: Omit<ComponentProps<typeof EmptyState>, 'action'>;
  renderRow(item: Item): ReactElement;
  header?: ReactNode;
  menu?: MenuItems;
  children?: ReactNode;
}

export function SearchableListScreen<Item>({
  title,
  searchPlaceholder,
  listSearchTerms,
  add,
  emptyState,
  renderRow,
  menu,
  items,
  children,
  ...listProps
}: SearchableListScreenProps<Item>): ReactElement {
  const { isWide } = useLayout();
  const [query, setQuery] = useState('');
  const isSearching = query !== '';
  const searchTexts = useMemo(
    () => (isSearching ? items.map((item) => buildSearchText(listSearchTerms(item))) : []),
    [isSearching, items, listSearchTerms],
  );
  const matchesQuery = createSearchMatcher(query);
  return (
    <Screen
      title={title}
      layout="fill"
      search={{ label: 'Search', placeholder: searchPlaceholder, value: query, onChange: setQuery, add }}
      menu={menu}
      actions={[isWide && { ...add, icon: 'plus' }]}
    >
      <RecordList
        {...listProps}
        items={isSearching ? items.filter((_item, index) => matchesQuery(searchTexts[index])) : items}
        renderCard={(item) => <RowCard>{renderRow(item)}</RowCard>}
        empty={
          isSearching ? (
            <EmptyState icon="magnify" tone="neutral" title="Nothing matches" message="Try fewer words." />
          ) : (
            <EmptyState {...emptyState} action={add} />
          )
        }
      />
      {children}
    </Screen>
  );
}
