import { useRecords } from '@/hooks/useRecords';
import type { Signer } from '@soleboard/core/safety/safetyDoc';
import { sortBy } from 'lodash-es';

export function useActiveMembers(): Signer[] {
  const users = useRecords('users').filter((user) => user.active);
  return sortBy(users, 'name').map(({ id, name }) => ({ userId: id, name }));
}
