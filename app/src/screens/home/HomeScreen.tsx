import { SearchField, Stack } from '@/components/common';
import { Screen } from '@/components/frame';
import { ErrorBoundary } from '@/components/frame/ErrorBoundary';
import { useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { createLazyComponent } from '@/navigation/lazyComponent';
import { space } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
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
  const hasQuery = query.trim() !== '';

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
        <Stack gap="lg" style={hasQuery && styles.hidden}>
          <HomeBlocks />
        </Stack>
        {/* Mounted hidden on focus, which keeps building the index and the rows off the first keystroke. */}
        {(hasQuery || isSearchFocused) && (
          <View style={hasQuery ? styles.results : styles.hidden}>
            <ErrorBoundary>
              <SearchResults query={query} />
            </ErrorBoundary>
          </View>
        )}
      </Screen>
    );
  }
  return (
    <Screen title="Home" layout="fill" header={<HomeHeader />}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <HomeScene />
        <Stack gap="lg" style={styles.phoneContent}>
          <HomeBlocks />
        </Stack>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1 },
  hidden: { display: 'none' },
  phoneContent: { padding: space.lg },
});
