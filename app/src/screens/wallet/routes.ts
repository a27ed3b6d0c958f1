export type WalletRoutes = {
  WalletItem: { walletItemId?: string } | undefined;
};
