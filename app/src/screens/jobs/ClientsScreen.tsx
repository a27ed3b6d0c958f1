import { EmptyState, ListRow, RecordList, RowCard } from '@/components/common';
import { Screen } from '@/components/frame';
import { useLayout } from '@/hooks/useLayout';
import { useRecordIndex } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/types';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';
import { getClientKind } from './clientKinds';
import { useMatchingClients } from './useMatchingClients';

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>): ReactElement {
  const { isWide } = useLayout();
  const [query, setQuery] = useState('');
  const clients = useMatchingClients(query);
  const jobsByClient = useRecordIndex('jobs', 'clientId');

  const formatJobCount = (client: RecordOf<'clients'>): string =>
    formatCount(jobsByClient.get(client.id)?.length ?? 0, 'job');
  const openClient = (client: RecordOf<'clients'>): void => navigation.navigate('ClientForm', { clientId: client.id });
  const addAction = { label: 'Add client', icon: 'plus' as const, onPress: () => navigation.navigate('ClientForm') };
  const importAction = {
    label: 'Import clients',
    icon: 'file-import-outline' as const,
    onPress: () => navigation.navigate('Import', { collection: 'clients' }),
  };

  return (
    <Screen
      title="Clients"
      layout="fill"
      search={{
        label: 'Search clients',
        placeholder: 'Name, address or phone',
        value: query,
        onChange: setQuery,
        add: addAction,
      }}
      actions={[isWide && addAction]}
      menu={[importAction]}
    >
      <RecordList
        header={
          !query &&
          clients.length === 0 && (
            <RowCard>
              <ListRow
                title={importAction.label}
                subtitle="From Excel, Xero, QuickBooks, Google or Outlook"
                icon={importAction.icon}
                tone="info"
                onPress={importAction.onPress}
              />
            </RowCard>
          )
        }
        items={clients}
        getKey={(client) => client.id}
        onPress={openClient}
        columns={[
          { title: 'Name', flex: 2, render: (client) => client.name },
          { title: 'Type', render: (client) => getClientKind(client).label },
          { title: 'Contact', flex: 2.5, render: (client) => joinParts([client.phone, client.email], '\n') },
          { title: 'Jobs', isRightAligned: true, render: formatJobCount },
        ]}
        renderCard={(client) => (
          <RowCard>
            <ListRow
              title={client.name}
              subtitle={joinParts([getClientKind(client).label, formatJobCount(client), client.phone])}
              icon={getClientKind(client).icon}
              onPress={() => openClient(client)}
            />
          </RowCard>
        )}
        empty={
          query ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="No clients match"
              message="Search by name, address, phone or e-mail."
            />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title="No clients yet"
              message="Add one here, or as you add a job."
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
