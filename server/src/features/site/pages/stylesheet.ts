import { colors, fontSizes, radii, space } from '@soleboard/core/brand/tokens';

export const siteStylesheet = `
.state{display:flex;flex-direction:column;align-items:center;gap:${space.xs}px;padding:${space.xxxl}px ${space.lg}px;background:var(--tone);color:${colors.card};text-align:center;print-color-adjust:exact}
.state h1{font-size:${fontSizes.hero + 6}px;letter-spacing:.02em;line-height:1.15}.state p{text-wrap:balance;max-width:420px;font-size:${fontSizes.heading}px}
.photos{display:grid;grid-template-columns:repeat(auto-fill,minmax(150px,1fr));gap:${space.sm}px}
.photos a{text-decoration:none}.photos img{display:block;width:100%;aspect-ratio:4/3;object-fit:cover;border-radius:${radii.field}px}
.centred{text-align:center;text-wrap:balance}.centred a{display:inline-flex;align-items:center;min-height:48px}
`;
