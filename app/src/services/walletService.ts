import type { QueueItem } from '@/stores/queueStore';
import { WALLET_SHARE_PATH } from '@soleboard/core/records/wallet/walletLink';
import { api } from './api';
import { getEngine } from './sync/activeEngine';

/** Creates the link if the company has none. */
export async function fetchWalletUrl(): Promise<string> {
  return (await api.post<{ url: string }>(WALLET_SHARE_PATH, {})).data.url;
}

export function emailWalletLink(mail: { to: string; message: string }): Promise<QueueItem> {
  return getEngine().enqueue({
    label: `Wallet link e-mailed to ${mail.to}`,
    method: 'POST',
    path: WALLET_SHARE_PATH,
    body: mail,
    effects: [],
  });
}

/** Not queued: the link must not show as revoked while it still works. */
export async function revokeWalletLink(): Promise<void> {
  await api.delete(WALLET_SHARE_PATH);
}
