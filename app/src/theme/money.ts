export const moneySizes = {
  referenceColumn: 130,
  amountColumn: 128,
  actionColumn: 190,
  chartHeight: 112,
  chartBar: 16,
  progressBar: 8,
  ageLabel: 116,
  ageAmount: 96,
} as const;
