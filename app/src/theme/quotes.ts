export const quoteSizes = {
  thumbnailWidth: 120,
  thumbnailHeight: 96,
  pictureHeight: 240,
  totalColumn: 130,
  statusColumn: 130,
} as const;
