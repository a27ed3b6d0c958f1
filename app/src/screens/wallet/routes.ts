import type { WalletKind } from '@soleboard/core/records/wallet/walletItem';

export type WalletRoutes = {
  /** Without `walletItemId`, adds a document of `kind`. */
  WalletItem: { walletItemId?: string; kind?: WalletKind } | undefined;
};
