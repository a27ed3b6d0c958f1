export const walletSizes = { previewWidth: 68, previewHeight: 48, fieldColumn: 220 } as const;
