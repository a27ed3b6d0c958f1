import { SearchField, Stack } from '@/components/common';
import { Screen, ScrollBody } from '@/components/frame';
import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { HistoryGate } from '@/components/frame/HistoryGate';
import { useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { space } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HomeBlocks } from './HomeBlocks';
import { HomeHeader } from './HomeHeader';
import { HomeScene } from './HomeScene';
import { useStandingText } from './useStandingText';

const SearchResults = createLazyComponent<'SearchResults', { query: string }>(
  () => import('../search/SearchResults'),
  'SearchResults',
);

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isDesk } = useLayout();
  const today = useToday();
  const standingText = useStandingText();
  const isOffice = useIsOffice();
  const [query, setQuery] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const hasQuery = isWide && query.trim() !== '';

  // `HomeBlocks` has the same position in the tree at every width, so turning the phone keeps an open sheet.
  return (
    <Screen
      title={isWide ? formatDate(today, 'dddd D MMMM') : 'Home'}
      subtitle={standingText}
      layout="fill"
      header={isWide ? undefined : <HomeHeader />}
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
      actions={[
        isWide && isOffice && { label: 'Add job', icon: 'plus', onPress: () => navigation.navigate('JobForm') },
      ]}
    >
      <ScrollBody isFullBleed={!isWide}>
        {!isWide && <HomeScene />}
        <Stack gap="lg" style={[!isWide && styles.phoneContent, hasQuery && styles.hidden]}>
          <HomeBlocks />
        </Stack>
        {/* Mounted collapsed on focus, which keeps building the index and laying out the rows off the first keystroke. */}
        {(hasQuery || isSearchFocused) && (
          <View aria-hidden={!hasQuery} style={hasQuery ? styles.results : styles.collapsed}>
            <ErrorBoundary>
              <HistoryGate>
                <SearchResults query={query} />
              </HistoryGate>
            </ErrorBoundary>
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1 },
  collapsed: { height: 0, marginTop: -space.lg, overflow: 'hidden' },
  hidden: { display: 'none' },
  phoneContent: { padding: space.lg },
});
