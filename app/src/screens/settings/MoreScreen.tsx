import { ListRow, RowCard } from '@/components/common';
import { Screen } from '@/components/frame';
import { useIsOffice } from '@/hooks/useAccount';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import type { ReactElement } from 'react';

/** The sections that do not fit in a phone's tab bar. */
export function MoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isOffice = useIsOffice();
  const sections = useFeatureEntries((feature) => feature.sections).filter((section) => !section.isTab);
  return (
    <Screen title="More">
      <RowCard>
        {isOffice && (
          <ListRow
            title="Clients"
            icon="account-multiple-outline"
            tone="brand"
            onPress={() => navigation.navigate('Clients')}
          />
        )}
        {sections.map(({ name, icon }) => (
          <ListRow key={name} title={name} icon={icon} tone="brand" onPress={() => openSection(navigation, name)} />
        ))}
      </RowCard>
    </Screen>
  );
}
