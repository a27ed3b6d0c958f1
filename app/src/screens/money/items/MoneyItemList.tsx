import { AppText, RecordList, Stack, Table, type TableColumn } from '@/components/common';
import { useLayout } from '@/hooks/useLayout';
import { moneySizes } from '@/theme/money';
import type { ReactElement, ReactNode } from 'react';
import { ItemAmount, ItemButton, ItemHeading, ItemStatuses, MoneyItemCard } from './MoneyItemCard';
import type { MoneyItem } from './moneyItems';
import { useMoneyActions, type MoneyActions } from './useMoneyActions';

const siteColumn: TableColumn<MoneyItem> = {
  title: 'Site',
  render: (item) => (
    <>
      <AppText numberOfLines={1}>{item.siteAddress}</AppText>
      <AppText variant="small" numberOfLines={1}>
        {item.clientName}
      </AppText>
    </>
  ),
};

function getItemKey(item: MoneyItem): string {
  return `${item.kind}/${item.id}`;
}

function useColumns(actions: MoneyActions, isOnJob?: boolean): TableColumn<MoneyItem>[] {
  const { isDesk } = useLayout();
  const nameColumns: TableColumn<MoneyItem>[] = isDesk
    ? [
        { title: 'Reference', width: moneySizes.referenceColumn, render: (item) => item.reference },
        isOnJob ? { title: 'For', render: (item) => item.description } : siteColumn,
      ]
    : [{ title: isOnJob ? 'Reference' : 'Site', render: (item) => <ItemHeading item={item} isOnJob={isOnJob} /> }];
  return [
    ...nameColumns,
    { title: 'Status', flex: 0.85, render: (item) => <ItemStatuses item={item} /> },
    {
      title: 'Amount',
      width: moneySizes.amountColumn,
      isRightAligned: true,
      render: (item) => <ItemAmount item={item} />,
    },
    {
      title: 'Next step',
      width: moneySizes.actionColumn,
      isAction: true,
      render: (item) => <ItemButton item={item} actions={actions} />,
    },
  ];
}

interface MoneyItemListProps {
  items: readonly MoneyItem[];
  empty: ReactElement;
}

/** A virtualised list that fills its screen. */
export function MoneyItemList({ items, empty, header }: MoneyItemListProps & { header: ReactNode }): ReactElement {
  const actions = useMoneyActions();
  const columns = useColumns(actions);
  return (
    <>
      <RecordList
        items={items}
        columns={columns}
        getKey={getItemKey}
        onPress={actions.openItem}
        renderCard={(item) => <MoneyItemCard item={item} actions={actions} />}
        header={header}
        empty={empty}
      />
      {actions.sheet}
    </>
  );
}

/** A short list inside a scrolling page. */
export function MoneyItemTable({ items, empty, isOnJob }: MoneyItemListProps & { isOnJob?: boolean }): ReactElement {
  const { isWide } = useLayout();
  const actions = useMoneyActions();
  const columns = useColumns(actions, isOnJob);
  const list = isWide ? (
    <Table items={items} columns={columns} getKey={getItemKey} onPress={actions.openItem} />
  ) : (
    <Stack>
      {items.map((item) => (
        <MoneyItemCard key={getItemKey(item)} item={item} actions={actions} isOnJob={isOnJob} />
      ))}
    </Stack>
  );
  return (
    <>
      {items.length === 0 ? empty : list}
      {actions.sheet}
    </>
  );
}
