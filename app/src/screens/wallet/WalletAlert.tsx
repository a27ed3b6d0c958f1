import { ListRow, RowCard } from '@/components/common';
import { useToday } from '@/hooks/useToday';
import { openSection, useAppNavigation } from '@/navigation/hooks';
import { expiryStates } from '@soleboard/core/rules/expiry';
import { formatCount, joinParts } from '@soleboard/core/rules/text';
import { describeExpiry, listFlaggedEntries, type WalletEntry } from '@soleboard/core/wallet/entries';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import { lowerFirst } from 'lodash-es';
import type { ReactElement } from 'react';
import { useWalletEntries } from './useWalletEntries';

/** Returns `Public liability expired 3 Mar 2027`. */
export function describeFlaggedEntry({ collection, title, expires }: WalletEntry, today: CalendarDate): string {
  const subject = collection === 'trainingRecords' ? `${title}’s card` : title;
  return `${subject} ${lowerFirst(describeExpiry(expires, today))}`;
}

/** Flags expired and expiring documents on Home. It renders nothing if there are none. */
export function WalletAlert(): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const flaggedEntries = listFlaggedEntries(useWalletEntries());
  if (flaggedEntries.length === 0) return null;
  const [soonest, ...others] = flaggedEntries;
  return (
    <RowCard>
      <ListRow
        icon="wallet-outline"
        tone={expiryStates[soonest.state].tone}
        title={`${formatCount(flaggedEntries.length, 'wallet document')} to renew`}
        subtitle={joinParts([describeFlaggedEntry(soonest, today), others.length > 0 && `${others.length} more`])}
        onPress={() => openSection(navigation, 'Wallet')}
      />
    </RowCard>
  );
}
