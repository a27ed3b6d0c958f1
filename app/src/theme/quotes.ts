export const quoteSizes = {
  thumbnailWidth: 108,
  thumbnailHeight: 88,
  pictureHeight: 240,
  totalColumn: 130,
  statusColumn: 130,
} as const;
