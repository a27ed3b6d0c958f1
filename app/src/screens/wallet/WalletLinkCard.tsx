import { ListRow, RowCard } from '@/components/common';
import { MenuSheet } from '@/components/frame';
import { getDevice } from '@/device/current';
import { revokeWalletLink } from '@/services/walletService';
import { askToConfirm, showToast } from '@/stores/overlayStore';
import { formatCount } from '@soleboard/core/rules/text';
import { useState, type ReactElement } from 'react';

async function confirmRevocation(): Promise<void> {
  const isConfirmed = await askToConfirm({
    title: 'Switch off this link?',
    message: 'It stops working for everyone who has it. Sharing again makes a new link.',
    confirmLabel: 'Switch off',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await revokeWalletLink();
  showToast('Link switched off');
}

export function WalletLinkCard({ url, sharedCount }: { url: string; sharedCount: number }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <RowCard>
        <ListRow
          icon="link-variant"
          tone="good"
          title="Your link is on"
          subtitle={`Anyone who has it sees ${formatCount(sharedCount, 'document')}`}
          onPress={() => setIsMenuOpen(true)}
        />
      </RowCard>
      {isMenuOpen && (
        <MenuSheet
          title="Wallet link"
          onClose={() => setIsMenuOpen(false)}
          items={[
            { label: 'See what clients see', icon: 'open-in-new', onPress: () => getDevice().share.openUrl(url) },
            { label: 'Switch off the link', icon: 'link-variant-off', isDestructive: true, onPress: confirmRevocation },
          ]}
        />
      )}
    </>
  );
}
