import { AppText, Button, EmptyState, Fill, Inline } from '@/components/common';
import { useRecords } from '@/hooks/useRecords';
import { useAppNavigation } from '@/navigation/hooks';
import { formatPence } from '@soleboard/core/rules/money';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
import { formatCount } from '@soleboard/core/rules/text';
import { sumBy } from 'lodash-es';
import { useMemo, type ReactElement } from 'react';
import { HireWarningNotice } from './hire/HireWarningNotice';
import { invoiceAllHire } from './hire/raiseHireInvoices';
import { useHireWarnings } from './hire/useHireWarnings';
import { MoneyItemList } from './items/MoneyItemList';
import type { MoneyItem } from './items/moneyItems';
import type { MoneyListName } from './items/moneyLists';
import { useMoneyLists } from './items/useMoneyLists';
import { moneyViews } from './moneyViews';

function getSearchText(item: MoneyItem): string {
  const orderNumber = item.kind === 'invoice' ? item.entry.invoice.orderNumber : null;
  return buildSearchText([
    item.reference,
    item.siteAddress,
    item.clientName,
    orderNumber,
    formatPence(item.amountPence),
  ]);
}

function useMatchingItems(items: readonly MoneyItem[], query: string): readonly MoneyItem[] {
  const searchTexts = useMemo(() => items.map(getSearchText), [items]);
  return useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return items.filter((_, index) => matchesQuery(searchTexts[index]));
  }, [items, searchTexts, query]);
}

/** Returns the notices for a list that offers hire weeks. They include jobs that have no row because no hire is due. */
function useHireNotices(name: MoneyListName): ReactElement[] {
  const jobs = useRecords('jobs');
  const listWarnings = useHireWarnings();
  return useMemo(() => {
    if (name !== 'todo' && name !== 'hire') return [];
    return jobs.flatMap((job) =>
      listWarnings(job).map((message) => (
        <HireWarningNotice key={`${job.id}/${message}`} job={job} message={message} />
      )),
    );
  }, [name, jobs, listWarnings]);
}

export function MoneyListView({
  name,
  query,
  onAdd,
}: {
  name: MoneyListName;
  query: string;
  onAdd(): void;
}): ReactElement {
  const navigation = useAppNavigation();
  const allItems = useMoneyLists()[name];
  const items = useMatchingItems(allItems, query);
  const notices = useHireNotices(name);
  const { total, empty } = moneyViews[name];
  const invoiceListedHire = (): Promise<void> =>
    invoiceAllHire(
      navigation,
      items.flatMap((item) => (item.kind === 'hire' ? item.hire : [])),
    );
  const summary = total && items.length > 0 && (
    <Inline>
      <Fill>
        <AppText variant="display" isNumeric>
          {formatPence(sumBy(items, 'amountPence'))}
        </AppText>
        <AppText variant="small">{`${total.prefix} ${formatCount(items.length, total.noun)}`}</AppText>
      </Fill>
      {name === 'hire' && items.length > 1 && (
        <Button label="Invoice all" icon="receipt-text-plus-outline" onPress={invoiceListedHire} />
      )}
    </Inline>
  );

  return (
    <MoneyItemList
      items={items}
      header={
        (summary || notices.length > 0) && (
          <>
            {summary}
            {notices}
          </>
        )
      }
      empty={
        allItems.length === 0 ? (
          <EmptyState {...empty} action={{ label: 'New invoice', variant: 'secondary', onPress: onAdd }} />
        ) : (
          <EmptyState
            icon="magnify"
            tone="neutral"
            title="Nothing matches"
            message="Try another list, or search by number, client, site or amount."
          />
        )
      }
    />
  );
}
