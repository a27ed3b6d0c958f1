import { useRecords } from '@/hooks/useRecords';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildSearchText, createSearchMatcher } from '@soleboard/core/rules/search';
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
  return useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return rows.filter((row) => matchesQuery(row.searchText)).map((row) => row.client);
  }, [rows, query]);
}
