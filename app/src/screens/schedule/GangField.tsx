import { ChoiceField, MultiChoiceField } from '@/components/fields';
import type { FieldBinding } from '@/hooks/useDraftForm';
import { useRecordMap, useRecords } from '@/hooks/useRecords';
import { listRecentGangs } from '@soleboard/core/schedule/bookings';
import { sortBy, xor } from 'lodash-es';
import { useMemo, type ReactElement } from 'react';
import { formatGang } from './bookingText';

const RECENT_GANG_COUNT = 4;

export function GangField({ value, onChange, error }: FieldBinding<string[]>): ReactElement {
  const users = useRecordMap('users');
  const bookings = useRecords('bookings');
  const recentGangs = useMemo(() => {
    const activeUserIds = [...users.values()].filter((user) => user.active).map((user) => user.id);
    return listRecentGangs(bookings, activeUserIds, RECENT_GANG_COUNT);
  }, [bookings, users]);
  // Leads come first, then labourers, then everyone else.
  const people = sortBy(
    [...users.values()].filter((user) => user.active || value.includes(user.id)),
    [(user) => user.role !== 'lead', (user) => user.email === null, 'name'],
  );
  const lacksLogin = value.length > 0 && !value.some((id) => users.get(id)?.email);

  return (
    <>
      {recentGangs.length > 0 && (
        <ChoiceField
          label="Recent gangs"
          options={recentGangs.map((gang) => ({
            value: gang,
            label: formatGang(gang, users),
            icon: 'account-group-outline',
          }))}
          value={recentGangs.find((gang) => xor(gang, value).length === 0)}
          onChange={onChange}
        />
      )}
      <MultiChoiceField
        label="People"
        hint={lacksLogin ? 'Nobody in this gang can sign in, so it will not show on a phone.' : undefined}
        options={people.map((user) => ({ value: user.id, label: user.name }))}
        value={value}
        onChange={onChange}
        error={error}
      />
    </>
  );
}
