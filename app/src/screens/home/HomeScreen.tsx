import { Columns, Inline, Stack } from '@/components/common';
import { Screen } from '@/components/frame';
import { useIsOffice, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import type { HomeBlock } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { sizes, space } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import { sortBy } from 'lodash-es';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { HomeHeader } from './HomeHeader';
import { HomeScene } from './HomeScene';
import { ShortcutRow } from './ShortcutRow';
import { useStandingText } from './useStandingText';

/** Blocks that follow the others on an inspector's Home, where due inspections matter most. */
const BOOKING_BLOCK_KEYS = ['bookingsToday', 'today'];

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isDesk } = useLayout();
  const today = useToday();
  const { role } = useUser();
  const standingText = useStandingText();
  const isOffice = useIsOffice();
  const blocks = sortBy(
    useFeatureEntries((feature) => feature.homeBlocks),
    ({ key }) => role === 'inspector' && BOOKING_BLOCK_KEYS.includes(key),
  );
  const renderSlot = (slot: HomeBlock['slot']): ReactElement[] =>
    blocks.filter((block) => block.slot === slot).map((block) => <block.component key={block.key} />);

  const content = (
    <>
      {(!isDesk || !isOffice) && <ShortcutRow />}
      {renderSlot('alert')}
      <Inline wraps gap="md" style={styles.tiles}>
        {renderSlot('tile')}
      </Inline>
      <Columns gap="xl" minWidth={sizes.panelColumn}>
        {renderSlot('panel')}
      </Columns>
      {renderSlot('wide')}
    </>
  );

  if (isWide) {
    return (
      <Screen
        title={formatDate(today, 'dddd D MMMM')}
        subtitle={standingText}
        actions={[isOffice && { label: 'Add job', icon: 'plus', onPress: () => navigation.navigate('JobForm') }]}
      >
        {content}
      </Screen>
    );
  }
  return (
    <Screen title="Home" layout="fill" header={<HomeHeader />}>
      <ScrollView>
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
  phoneContent: { padding: space.lg },
});
