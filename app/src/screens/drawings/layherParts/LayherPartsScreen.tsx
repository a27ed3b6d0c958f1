import { AppText, EmptyState, ListRow, RecordList, RowCard, StatusTag } from '@/components/common';
import { Screen } from '@/components/frame';
import { useCompany } from '@/hooks/useAccount';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
import { joinParts } from '@soleboard/core/rules/text';
import { LAYHER_PARTS } from '@soleboard/core/scaffold/layher/catalogue';
import { useState, type ReactElement } from 'react';
import { formatWeight, PartSheet, type CompanyPart } from './PartSheet';

export function LayherPartsScreen(): ReactElement {
  const { partOverrides } = useCompany();
  const [query, setQuery] = useState('');
  const [editedPart, setEditedPart] = useState<CompanyPart | null>(null);

  const matchesQuery = createSearchMatcher(query);
  const parts = LAYHER_PARTS.map((item) => ({
    item,
    override: partOverrides.find(({ catalogueCode }) => catalogueCode === item.code),
  })).filter(({ item, override }) => matchesQuery(buildSearchText([item.name, item.code, override?.code])));

  return (
    <Screen
      title="Layher parts"
      layout="fill"
      search={{ label: 'Search parts', placeholder: 'Name or part number', value: query, onChange: setQuery }}
    >
      <RecordList<CompanyPart>
        items={parts}
        getKey={({ item }) => item.code}
        onPress={setEditedPart}
        header={
          <AppText variant="label">
            These numbers are for Allround Lightweight. Check them once against your yard, and tap a part to use your
            own number or weight on load lists.
          </AppText>
        }
        columns={[
          { title: 'Part', flex: 3.5, render: ({ item }) => item.name },
          { title: 'Layher no.', render: ({ item }) => item.code },
          { title: 'Weight', render: ({ item }) => formatWeight(item.weightKg) },
          { title: 'Your no.', render: ({ override }) => override?.code ?? '–' },
          {
            title: 'Your weight',
            render: ({ override }) => (override?.weightKg ? formatWeight(override.weightKg) : '–'),
          },
        ]}
        renderCard={({ item, override }) => (
          <RowCard>
            <ListRow
              title={item.name}
              subtitle={joinParts([override?.code ?? item.code, formatWeight(override?.weightKg ?? item.weightKg)])}
              trailing={override && <StatusTag label="Yours" tone="info" icon="pencil-outline" />}
              onPress={() => setEditedPart({ item, override })}
            />
          </RowCard>
        )}
        empty={
          <EmptyState
            icon="magnify"
            tone="neutral"
            title="No parts match"
            message="Search by name, length or part number."
          />
        }
      />
      {editedPart && <PartSheet {...editedPart} onClose={() => setEditedPart(null)} />}
    </Screen>
  );
}
