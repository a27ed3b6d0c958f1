import { Columns, Inline, Stack } from '@/components/common';
import { Screen } from '@/components/frame';
import { useCompany, useIsOffice } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useToday } from '@/hooks/useToday';
import type { HomeBlock } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { sizes, space } from '@/theme';
import { formatDate } from '@soleboard/core/rules/calendar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { HomeHeader } from './HomeHeader';
import { HomeScene } from './HomeScene';
import { ShortcutRow } from './ShortcutRow';

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide, isDesk } = useLayout();
  const today = useToday();
  const company = useCompany();
  const isOffice = useIsOffice();
  const blocks = useFeatureEntries((feature) => feature.homeBlocks);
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
        subtitle={company.name}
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
