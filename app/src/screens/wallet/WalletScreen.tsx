import { EmptyState, Grid, GridCell, Notice, Section } from '@/components/common';
import { SendLinkSheet } from '@/components/documents/SendLinkSheet';
import { Screen } from '@/components/frame';
import { MessageLog } from '@/components/records/MessageLog';
import { useCompany } from '@/hooks/useAccount';
import { useLayout } from '@/hooks/useLayout';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useAppNavigation } from '@/navigation/hooks';
import { emailWalletLink, fetchWalletUrl } from '@/services/walletService';
import { formatCount } from '@soleboard/core/rules/text';
import { groupEntriesByKind, listFlaggedEntries, walletKinds, type WalletEntry } from '@soleboard/core/wallet/entries';
import { head } from 'lodash-es';
import { useState, type ReactElement } from 'react';
import { TrainingSheet } from '../safety/training/TrainingSheet';
import { AddEntrySheet } from './AddEntrySheet';
import { useWalletEntries } from './useWalletEntries';
import { describeFlaggedEntry } from './WalletAlert';
import { WalletCard } from './WalletCard';
import { WalletLinkCard } from './WalletLinkCard';

function RenewalNotice({ entries }: { entries: readonly WalletEntry[] }): ReactElement | null {
  const today = useToday();
  const lines = listFlaggedEntries(entries).map((entry) => describeFlaggedEntry(entry, today));
  if (lines.length === 0) return null;
  return (
    <Notice tone="warning" title={`${formatCount(lines.length, 'document')} to renew`} message={lines.join('\n')} />
  );
}

function useColumnCount(): number {
  const { isWide, isDesk } = useLayout();
  if (isDesk) return 3;
  return isWide ? 2 : 1;
}

export function WalletScreen(): ReactElement {
  const navigation = useAppNavigation();
  const company = useCompany();
  const columnCount = useColumnCount();
  const entries = useWalletEntries();
  const link = head(useRecords('walletLinks'));
  const [openSheet, setOpenSheet] = useState<'add' | 'share' | null>(null);
  const [editedCardId, setEditedCardId] = useState<string | null>(null);
  const sharedEntries = entries.filter(({ isShared }) => isShared);

  const closeSheet = (): void => setOpenSheet(null);
  const openEntry = ({ collection, id }: WalletEntry): void =>
    collection === 'walletItems' ? navigation.navigate('WalletItem', { walletItemId: id }) : setEditedCardId(id);
  const addAction = { label: 'Add document', icon: 'plus' as const, onPress: () => setOpenSheet('add') };
  const shareAction = {
    label: 'Share link',
    icon: 'share-variant-outline' as const,
    onPress: () => setOpenSheet('share'),
  };

  return (
    <Screen title="Company wallet" actions={entries.length > 0 ? [addAction, shareAction] : []}>
      <RenewalNotice entries={entries} />
      {link && <WalletLinkCard url={link.shareUrl} sharedCount={sharedEntries.length} />}
      {entries.length === 0 && (
        <EmptyState
          icon="wallet-outline"
          title="Your wallet is empty"
          message="Keep your insurance, accreditations and team cards here, and send clients one link to them all."
          action={addAction}
        />
      )}
      {groupEntriesByKind(entries).map((group) => (
        <Section key={group.kind} title={walletKinds[group.kind].heading}>
          <Grid>
            {group.entries.map((entry) => (
              <GridCell key={entry.id} columnCount={columnCount}>
                <WalletCard entry={entry} onPress={() => openEntry(entry)} />
              </GridCell>
            ))}
          </Grid>
        </Section>
      ))}
      {link && <MessageLog recordId={link.id} />}
      {openSheet === 'add' && <AddEntrySheet onClose={closeSheet} />}
      {openSheet === 'share' && (
        <SendLinkSheet
          title="Share your wallet"
          message={`Insurance, accreditations and team cards for ${company.name}:`}
          hasLink={link !== undefined}
          getUrl={async () => link?.shareUrl ?? fetchWalletUrl()}
          sendEmail={emailWalletLink}
          onClose={closeSheet}
        >
          <RenewalNotice entries={sharedEntries} />
        </SendLinkSheet>
      )}
      {editedCardId !== null && <TrainingSheet target={{ id: editedCardId }} onClose={() => setEditedCardId(null)} />}
    </Screen>
  );
}
