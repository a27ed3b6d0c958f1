import { AppText, ListRow, PanelColumns, RowCard, Section } from '@/components/common';
import { Screen } from '@/components/frame';
import { useSyncStatus } from '@/components/frame/SyncBadge';
import { useCompany, useUser } from '@/hooks/useAccount';
import type { SettingsLink } from '@/navigation/feature';
import { useAppNavigation } from '@/navigation/hooks';
import { useFeatureEntries } from '@/navigation/useFeatureEntries';
import { askToConfirm } from '@/stores/overlayStore';
import { roleLabels } from '@soleboard/core/records/roles';
import { joinParts } from '@soleboard/core/rules/text';
import { partition } from 'lodash-es';
import type { ReactElement } from 'react';
import { confirmSignOut } from '../auth/confirmSignOut';
import { confirmLeaveCompany } from '../staff/confirmLeaveCompany';

async function confirmSignOutEverywhere(): Promise<void> {
  const message = 'Every phone and browser signed in as you will need a new link. Use this if a device is lost.';
  if (
    await askToConfirm({
      title: 'Sign out everywhere?',
      message,
      confirmLabel: 'Sign out everywhere',
      isDestructive: true,
    })
  ) {
    await confirmSignOut(true);
  }
}

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const company = useCompany();
  const syncStatus = useSyncStatus();
  const [personalLinks, companyLinks] = partition(
    useFeatureEntries((feature) => feature.settingsLinks),
    'isPersonal',
  );
  const renderLink = (link: SettingsLink): ReactElement => (
    <ListRow
      key={link.label}
      title={link.label}
      subtitle={link.hint}
      icon={link.icon}
      tone="brand"
      onPress={() => link.open(navigation)}
    />
  );
  const isOwner = user.role === 'owner';
  return (
    <Screen title="Settings" subtitle={company.name}>
      <PanelColumns>
        {(isOwner || companyLinks.length > 0) && (
          <Section title="Company">
            <RowCard>
              {isOwner && (
                <ListRow
                  title="Company details"
                  subtitle="Name, logo, address, VAT and bank details"
                  icon="domain"
                  tone="brand"
                  onPress={() => navigation.navigate('CompanySettings')}
                />
              )}
              {companyLinks.map(renderLink)}
            </RowCard>
          </Section>
        )}
        <Section title="You">
          <RowCard>
            <ListRow
              title={user.name}
              subtitle={joinParts([roleLabels[user.role], user.email])}
              icon="account-outline"
              tone="info"
            />
            {personalLinks.map(renderLink)}
            <ListRow
              title="Sync"
              subtitle={syncStatus.label}
              icon={syncStatus.icon}
              tone={syncStatus.tone}
              onPress={() => navigation.navigate('Sync')}
            />
            <ListRow
              title="Sign out"
              subtitle="Removes the company’s records from this device"
              icon="logout"
              onPress={() => confirmSignOut()}
            />
            <ListRow
              title="Lost a device?"
              subtitle="End your sign-in on every phone and browser"
              icon="cellphone-remove"
              onPress={confirmSignOutEverywhere}
            />
            <ListRow
              title="Leave this company"
              subtitle="To join another firm or start your own"
              icon="account-arrow-right-outline"
              onPress={() => confirmLeaveCompany(company.name)}
            />
          </RowCard>
          <AppText variant="small">Town locations are from GeoNames, under CC BY 4.0.</AppText>
        </Section>
      </PanelColumns>
    </Screen>
  );
}
