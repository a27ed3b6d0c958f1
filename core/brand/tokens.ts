/** Design tokens shared by the app, client pages, e-mails and PDFs. */
export const colors = {
  brand: '#B20000',
  brandTint: '#FFE5E5',
  brandWash: '#FFF5F5',
  ink: '#1A1A2E',
  secondary: '#5B6472',
  page: '#F5F7FA',
  scene: '#F0F4F7',
  card: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#CBD2DC',
  scrim: 'rgba(15, 18, 36, 0.5)',
  transparent: 'transparent',
} as const;

export const tones = {
  good: { color: '#047857', tint: '#DCF7EA' },
  warning: { color: '#B45309', tint: '#FEF3C7' },
  danger: { color: '#C81E1E', tint: '#FEE2E2' },
  info: { color: '#1D4ED8', tint: '#DBEAFE' },
  hire: { color: '#6D28D9', tint: '#EDE9FE' },
  neutral: { color: colors.secondary, tint: '#EEF1F5' },
  brand: { color: colors.brand, tint: colors.brandTint },
} as const;

export type Tone = keyof typeof tones;

export const canvasColors = {
  background: '#0F1224',
  grid: '#1A1F38',
  panel: '#232946',
  label: '#AEB7CB',
  tube: '#D5DCE6',
  brace: '#7DB2FF',
  board: '#E6B873',
  tie: '#34D399',
  fault: '#FF5A67',
} as const;

export const fontSizes = { caption: 12, small: 13, body: 15, heading: 16, title: 18, display: 24, hero: 30 } as const;
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { tag: 4, field: 8, card: 12, dialog: 16, sheet: 20, capsule: 999 } as const;
