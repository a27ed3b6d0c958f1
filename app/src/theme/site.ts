export const siteSizes = {
  /** Narrow enough for two columns on an upright tablet. */
  column: 300,
  bannerIcon: 56,
  viewfinder: 340,
  viewfinderTarget: 200,
  statusColumn: 170,
  actionColumn: 132,
  signatureWidth: 160,
  signatureHeight: 64,
  resultButton: 88,
} as const;
