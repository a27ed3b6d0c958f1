import { useRecords } from '@/hooks/useRecords';
import { useSearchMatches } from '@/hooks/useSearchMatches';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildSearchText } from '@soleboard/core/rules/search';
import { sortBy } from 'lodash-es';
import { useMemo } from 'react';

/** Returns the clients that match `query`, by name. */
export function useMatchingClients(query: string): RecordOf<'clients'>[] {
  const clients = useRecords('clients');
  const rows = useMemo(
    () =>
      sortBy(
        clients.map((client) => ({
          client,
          searchText: buildSearchText([client.name, client.address, client.postcode, client.phone, client.email]),
        })),
        ({ client }) => client.name.toLowerCase(),
      ),
    [clients],
  );
  const matches = useSearchMatches(rows, query);
  return useMemo(() => matches.map((row) => row.client), [matches]);
}
