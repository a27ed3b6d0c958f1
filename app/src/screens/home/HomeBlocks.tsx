import { Inline, PanelColumns } from '@/components/common';
import { useIsOffice, useUser } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import type { HomeBlock } from '@/navigation/feature';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { sortBy } from 'lodash-es';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ShortcutRow } from './ShortcutRow';

/** Blocks that follow the others on an inspector's Home, where due inspections matter most. */
const BOOKING_BLOCK_KEYS = ['bookingsToday', 'today'];

/** Memoised, so that typing in Home's search does not render every block again. */
export const HomeBlocks = memo(function HomeBlocks(): ReactElement {
  const { isDesk } = useLayout();
  const { role } = useUser();
  const isOffice = useIsOffice();
  const blocks = sortBy(
    useFeatureEntries((feature) => feature.homeBlocks),
    ({ key }) => role === 'inspector' && BOOKING_BLOCK_KEYS.includes(key),
  );
  const renderSlot = (slot: HomeBlock['slot']): ReactElement[] =>
    blocks.filter((block) => block.slot === slot).map((block) => <block.component key={block.key} />);

  return (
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
});

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
