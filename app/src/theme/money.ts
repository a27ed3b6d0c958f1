export const moneySizes = {
  referenceColumn: 130,
  amountColumn: 128,
  actionColumn: 190,
  cardStatuses: 128,
  chartHeight: 132,
  chartBar: 16,
  progressBar: 8,
} as const;
