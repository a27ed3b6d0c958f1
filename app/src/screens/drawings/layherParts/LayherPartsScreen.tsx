import { AppText, EmptyState, Icon, ListRow, RecordList, RowCard, StatusTag, TabStrip } from '@/components/common';
import { Screen } from '@/components/frame';
import { useCompany } from '@/hooks/useAccount';
import { colors, sizes } from '@/theme';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
import { joinParts } from '@soleboard/core/rules/text';
import { LAYHER_PARTS } from '@soleboard/core/scaffold/layher/catalogue';
import { LOAD_GROUP_LABELS, type LoadGroup } from '@soleboard/core/scaffold/model';
import { uniq } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { formatWeight, PartSheet, type CompanyPart } from './PartSheet';

const groupTabs = [
  { value: 'all' as const, label: 'All parts' },
  ...uniq(LAYHER_PARTS.map(({ group }) => group)).map((value) => ({ value, label: LOAD_GROUP_LABELS[value] })),
];

export function LayherPartsScreen(): ReactElement {
  const { partOverrides } = useCompany();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<LoadGroup | 'all'>('all');
  const [editedPart, setEditedPart] = useState<CompanyPart | null>(null);

  const matchesQuery = createSearchMatcher(query);
  const groupItems = LAYHER_PARTS.filter((item) => group === 'all' || item.group === group);
  const parts = groupItems
    .map((item) => ({
      item,
      override: partOverrides.find(({ catalogueCode }) => catalogueCode === item.code),
    }))
    .filter(({ item, override }) => matchesQuery(buildSearchText([item.name, item.code, override?.code])));

  return (
    <Screen
      title="Layher parts"
      layout="fill"
      search={{ label: 'Search parts', placeholder: 'Name or part number', value: query, onChange: setQuery }}
      top={<TabStrip tabs={groupTabs} value={group} onChange={setGroup} placement="header" />}
    >
      <RecordList<CompanyPart>
        items={parts}
        getKey={({ item }) => item.code}
        onPress={setEditedPart}
        header={
          <AppText variant="label">
            These numbers are for Allround Lightweight. Check them once against your yard, and choose a part to use your
            own number or weight on load lists.
          </AppText>
        }
        columns={[
          { title: 'Part', flex: 2.4, render: ({ item }) => item.name },
          { title: 'Layher no.', render: ({ item }) => item.code },
          { title: 'Weight', render: ({ item }) => formatWeight(item.weightKg) },
          { title: 'Your no.', flex: 1.2, render: ({ override }) => override?.code ?? '–' },
          {
            title: 'Your weight',
            render: ({ override }) => (override?.weightKg ? formatWeight(override.weightKg) : '–'),
          },
          { title: '', width: sizes.touch, render: () => <Icon name="pencil-outline" color={colors.secondary} /> },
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
            message="Try All parts, or search by name, length or part number."
          />
        }
      />
      {editedPart && <PartSheet {...editedPart} onClose={() => setEditedPart(null)} />}
    </Screen>
  );
}
