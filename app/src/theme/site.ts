export const siteSizes = {
  bannerIcon: 56,
  viewfinder: 340,
  viewfinderTarget: 200,
  statusColumn: 170,
  actionColumn: 132,
  signatureWidth: 160,
  signatureHeight: 64,
  resultButton: 88,
} as const;
