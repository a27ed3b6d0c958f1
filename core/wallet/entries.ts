import { compact, sortBy } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { WALLET_KINDS, type WalletKind } from '../records/wallet/walletItem';
import { countDaysBetween, formatDate, type CalendarDate } from '../rules/calendar';
import { getExpiryState, type ExpiryState } from '../rules/expiry';
import { formatCount, joinParts } from '../rules/text';
import { buildTrainingMatrix } from '../safety/training';

export const walletKinds: Record<
  WalletKind,
  { label: string; heading: string; issuerLabel: string; referenceLabel: string }
> = {
  insurance: { label: 'Insurance', heading: 'Insurance', issuerLabel: 'Insurer', referenceLabel: 'Policy number' },
  accreditation: {
    label: 'Accreditation',
    heading: 'Accreditations',
    issuerLabel: 'Awarded by',
    referenceLabel: 'Membership number',
  },
  card: { label: 'Team card', heading: 'Team cards', issuerLabel: 'Issued by', referenceLabel: 'Card number' },
};

/** A wallet item or a training card, as the wallet and its public page show it. */
export interface WalletEntry {
  collection: 'walletItems' | 'trainingRecords';
  id: string;
  kind: WalletKind;
  title: string;
  /** The issuer or course, and the number on a second line. */
  detail: string;
  expires: CalendarDate | null;
  state: ExpiryState;
  fileKey: string | null;
  fileType: 'photo' | 'pdf';
  isShared: boolean;
}

export interface WalletRecords {
  walletItems: readonly RecordOf<'walletItems'>[];
  trainingRecords: readonly RecordOf<'trainingRecords'>[];
  users: readonly RecordOf<'users'>[];
}

function formatNumber(number: string | null): string | null {
  return number ? `No. ${number}` : null;
}

/** Leaves out the cards of people who have left, and cards that a renewal in the wallet replaces. */
function listTrainingEntries({ trainingRecords, users }: WalletRecords, today: CalendarDate): WalletEntry[] {
  const walletCards = trainingRecords.filter((card) => card.showInWallet);
  return buildTrainingMatrix(users, walletCards).rows.flatMap(({ name, cards }) => {
    const currentIds = compact(cards).map(({ id }) => id);
    return walletCards
      .filter(({ id }) => currentIds.includes(id))
      .map(({ id, course, cardNumber, expires, fileKey, fileType }): WalletEntry => ({
        collection: 'trainingRecords',
        id,
        kind: 'card',
        title: name,
        detail: joinParts([course, formatNumber(cardNumber)], '\n'),
        expires,
        state: getExpiryState(expires, today),
        fileKey,
        fileType,
        isShared: true,
      }));
  });
}

/** Returns the wallet's entries, by title. */
export function listWalletEntries(records: WalletRecords, today: CalendarDate): WalletEntry[] {
  const itemEntries = records.walletItems.map(
    ({ id, kind, title, issuer, reference, expires, fileKey, fileType, isShared }): WalletEntry => ({
      collection: 'walletItems',
      id,
      kind,
      title,
      detail: joinParts([issuer, formatNumber(reference)], '\n'),
      expires,
      state: getExpiryState(expires, today),
      fileKey,
      fileType,
      isShared,
    }),
  );
  return sortBy(
    [...itemEntries, ...listTrainingEntries(records, today)],
    [({ title }) => title.toLowerCase(), 'detail'],
  );
}

/** Leaves out the kinds that have no entries. */
export function groupEntriesByKind(entries: readonly WalletEntry[]): { kind: WalletKind; entries: WalletEntry[] }[] {
  return WALLET_KINDS.map((kind) => ({ kind, entries: entries.filter((entry) => entry.kind === kind) })).filter(
    (group) => group.entries.length > 0,
  );
}

/** Lists the entries that have expired or are about to, soonest first. */
export function listFlaggedEntries(entries: readonly WalletEntry[]): WalletEntry[] {
  return sortBy(
    entries.filter(({ state }) => state !== 'valid'),
    'expires',
  );
}

export function describeExpiry(expires: CalendarDate | null, today: CalendarDate): string {
  if (expires === null) return 'No expiry date';
  const state = getExpiryState(expires, today);
  if (state === 'expired') return `Expired ${formatDate(expires)}`;
  if (state === 'valid') return `Valid to ${formatDate(expires)}`;
  if (expires === today) return 'Expires today';
  return `Expires ${formatDate(expires, 'D MMM')}, in ${formatCount(countDaysBetween(today, expires), 'day')}`;
}
