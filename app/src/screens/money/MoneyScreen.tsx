import { IconButton, TabStrip } from '@/components/common';
import { Screen } from '@/components/frame';
import { useLayout } from '@/hooks/useLayout';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import type { SectionRoute } from '@/navigation/types';
import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ExportSheet } from './ExportSheet';
import type { MoneyListName } from './items/moneyLists';
import { useMoneyLists } from './items/useMoneyLists';
import { MoneyListView } from './MoneyListView';
import { moneyViewNames, moneyViews } from './moneyViews';
import { NewInvoiceSheet } from './NewInvoiceSheet';
import { MoneyOverview } from './overview/MoneyOverview';

const COUNTED_VIEWS: readonly MoneyListName[] = ['todo', 'unpaid', 'overdue'];

export function MoneyScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { params } = useRoute<SectionRoute>();
  const { isWide } = useLayout();
  const lists = useMoneyLists();
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<'new' | 'export' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // The overview has no list to filter, so a search from it covers every invoice.
  const view = moneyViewNames.find((name) => name === params?.view) ?? (query.trim() ? 'all' : 'overview');
  const selectView = (name: MoneyListName | 'overview'): void => {
    if (name === 'overview') setQuery('');
    openSection(navigation, 'Money', { view: name });
  };
  const tabs = [
    { value: 'overview' as const, label: 'Overview' },
    ...moneyViewNames.map((name) => ({
      value: name,
      label: moneyViews[name].label,
      count: COUNTED_VIEWS.includes(name) ? lists[name].length : undefined,
    })),
  ];
  const addAction = { label: 'New invoice', icon: 'plus' as const, onPress: () => setOpenSheet('new') };
  const exportAction = { label: 'Export', icon: 'download-outline' as const, onPress: () => setOpenSheet('export') };

  return (
    <Screen
      title="Money"
      layout="fill"
      search={{
        label: 'Search invoices',
        placeholder: 'Number, client or site',
        value: query,
        onChange: setQuery,
        add: addAction,
      }}
      headerRight={!isWide && <IconButton {...exportAction} />}
      actions={isWide ? [exportAction, addAction] : []}
      top={<TabStrip tabs={tabs} value={view} onChange={selectView} placement="page" />}
    >
      {view === 'overview' ? (
        <MoneyOverview />
      ) : (
        <MoneyListView key={view} name={view} query={query} onAdd={addAction.onPress} />
      )}
      {openSheet === 'new' && <NewInvoiceSheet onClose={closeSheet} />}
      {openSheet === 'export' && <ExportSheet onClose={closeSheet} />}
    </Screen>
  );
}
