import { EmptyState, FigureTile, Inline, RecordList, TabStrip } from '@/components/common';
import { Screen } from '@/components/frame';
import { useLayout } from '@/hooks/useLayout';
import { useRecords } from '@/hooks/useRecords';
import { useSearchMatches } from '@/hooks/useSearchMatches';
import { useAppNavigation } from '@/navigation/hooks';
import type { QuoteState } from '@soleboard/core/quotes/quoteState';
import { formatPenceCompact } from '@soleboard/core/rules/money';
import { formatCount } from '@soleboard/core/rules/text';
import { round, sumBy } from 'lodash-es';
import { useMemo, useState, type ReactElement } from 'react';
import { NewQuoteSheet } from '../NewQuoteSheet';
import { quoteStatuses } from '../quoteStatuses';
import { listQuoteColumns, QuoteCard } from './QuoteListItems';
import { useQuoteRows, type QuoteRow } from './quoteRows';

const columns = listQuoteColumns('Site', (row) => row.siteAddress);
const stateTabs = (Object.keys(quoteStatuses) as QuoteState[]).map((value) => ({
  value,
  label: quoteStatuses[value].label,
}));

export function QuotesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const rows = useQuoteRows(useRecords('quotes'));
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<QuoteState | 'all'>('all');
  const [isChoosingJob, setIsChoosingJob] = useState(false);

  const filteredRows = useMemo(() => rows.filter((row) => filter === 'all' || row.state === filter), [rows, filter]);
  const matches = useSearchMatches(filteredRows, query);

  const openQuote = ({ quote }: QuoteRow): void => navigation.navigate('Quote', { quoteId: quote.id });
  const addAction = { label: 'New quote', icon: 'plus' as const, onPress: () => setIsChoosingJob(true) };

  const renderTile = (state: QuoteState, label: string): ReactElement => {
    const stateRows = rows.filter((row) => row.state === state);
    return (
      <FigureTile
        {...quoteStatuses[state]}
        label={label}
        figure={formatPenceCompact(round(sumBy(stateRows, 'totalPence'), -2))}
        detail={formatCount(stateRows.length, 'quote')}
        onPress={() => setFilter(state)}
      />
    );
  };
  const showsTiles = rows.length > 0 && filter === 'all' && query === '';

  return (
    <Screen
      title="Quotes"
      subtitle={rows.length > 0 ? formatCount(rows.length, 'quote') : undefined}
      layout="fill"
      search={{
        label: 'Search quotes',
        placeholder: 'Client, address or number',
        value: query,
        onChange: setQuery,
        add: addAction,
      }}
      actions={[isWide && addAction]}
      top={
        <TabStrip
          tabs={[{ value: 'all', label: 'All', count: rows.length }, ...stateTabs]}
          value={filter}
          onChange={setFilter}
          placement="page"
        />
      }
    >
      <RecordList
        items={matches}
        columns={columns}
        getKey={({ quote }) => quote.id}
        onPress={openQuote}
        renderCard={(row) => <QuoteCard row={row} title={row.siteAddress} onPress={() => openQuote(row)} />}
        header={
          showsTiles && (
            <Inline gap="md">
              {renderTile('sent', 'With clients')}
              {renderTile('accepted', 'To invoice')}
            </Inline>
          )
        }
        empty={
          rows.length === 0 ? (
            <EmptyState
              icon="file-sign"
              tone="good"
              title="No quotes yet"
              message="Price a drawing or type the lines, then send the client a link to accept it."
              action={addAction}
            />
          ) : (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="No quotes match"
              message="Try another status, or search by client, address or number."
            />
          )
        }
      />
      {isChoosingJob && <NewQuoteSheet onClose={() => setIsChoosingJob(false)} />}
    </Screen>
  );
}
