export const safetySizes = {
  stepList: 184,
  stepBadge: 28,
  bullet: 20,
  signatureWidth: 96,
  signatureHeight: 40,
  riskLabel: 60,
  kindTile: 80,
  statusColumn: 150,
  dateColumn: 124,
  matrixName: 170,
  matrixCell: 120,
  matrixRow: 68,
} as const;
