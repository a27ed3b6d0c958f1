import { Inline, PanelColumns, SearchField, Stack } from '@/components/common';
import { Screen } from '@/components/frame';
import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { useIsOffice, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import type { HomeBlock } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { colors, radii, sizes, space } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import { sortBy } from 'lodash-es';
import { Suspense, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { HomeHeader } from './HomeHeader';
import { HomeScene } from './HomeScene';
import { ShortcutRow } from './ShortcutRow';
import { useStandingText } from './useStandingText';

const SearchResults = createLazyComponent<'SearchResults', { query: string }>(
  () => import('../search/SearchResults'),
  'SearchResults',
);

/** Blocks that follow the others on an inspector's Home, where due inspections matter most. */
const BOOKING_BLOCK_KEYS = ['bookingsToday', 'today'];

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isDesk } = useLayout();
  const today = useToday();
  const { role } = useUser();
  const standingText = useStandingText();
  const isOffice = useIsOffice();
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const hasQuery = query.trim() !== '';
  const blocks = sortBy(
    useFeatureEntries((feature) => feature.homeBlocks),
    ({ key }) => role === 'inspector' && BOOKING_BLOCK_KEYS.includes(key),
  );
  const renderSlot = (slot: HomeBlock['slot']): ReactElement[] =>
    blocks
      .filter((block) => block.slot === slot)
      .map((block) => (
        <Suspense key={block.key} fallback={slot === 'tile' && <View style={styles.pendingTile} />}>
          <block.component />
        </Suspense>
      ));

  const content = (
    <>
      {(!isDesk || !isOffice) && <ShortcutRow />}
      {renderSlot('alert')}
      <Inline wraps gap="md" style={styles.tiles}>
        {renderSlot('tile')}
      </Inline>
      <PanelColumns>{renderSlot('panel')}</PanelColumns>
      {renderSlot('wide')}
    </>
  );

  if (isWide) {
    return (
      <Screen
        title={formatDate(today, 'dddd D MMMM')}
        subtitle={standingText}
        headerRight={
          <SearchField
            isInHeader
            label="Search"
            placeholder={isOffice && isDesk ? 'Search jobs, quotes, invoices, tags' : 'Search'}
            value={query}
            onChange={setQuery}
            onFocusChange={setIsSearchFocused}
          />
        }
        actions={[isOffice && { label: 'Add job', icon: 'plus', onPress: () => navigation.navigate('JobForm') }]}
      >
        {!hasQuery && content}
        {(hasQuery || isSearchFocused) && (
          <ErrorBoundary>
            <SearchResults query={query} />
          </ErrorBoundary>
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Home" layout="fill" header={<HomeHeader />}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <HomeScene />
        <Stack gap="lg" style={styles.phoneContent}>
          {content}
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  pendingTile: {
    flexGrow: 1,
    flexBasis: sizes.figureTile,
    minHeight: sizes.textArea,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  phoneContent: { padding: space.lg },
});
