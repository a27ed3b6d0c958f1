import { colors, fontSizes, radii, space } from '@soleboard/core/brand/tokens';
import { signingStylesheet } from '../../../links/stylesheet';

export const quoteStylesheet = `${signingStylesheet}
html{scroll-padding-bottom:96px}
h1.muted{font-size:${fontSizes.body}px;font-weight:400;line-height:1.4}
.price b{font-size:${fontSizes.hero}px;line-height:1.25;font-variant-numeric:tabular-nums}.price span{white-space:nowrap}
.line{display:grid;grid-template:"name amount" "detail amount"/minmax(0,1fr) auto;row-gap:0}.line.long{grid-template-areas:"name name" "detail amount"}
.line strong{grid-area:name}.line p{grid-area:detail}.line .money{grid-area:amount}
.totals{display:grid;gap:${space.xs}px;padding:${space.md}px ${space.lg}px;border-top:1px solid ${colors.border}}
.total{display:flex;justify-content:space-between;gap:${space.md}px;font-variant-numeric:tabular-nums}
.total:not(.emphasised)>:first-child{color:${colors.secondary}}.emphasised{font-size:${fontSizes.title}px;font-weight:700}
.photos{display:grid;grid-template-columns:repeat(auto-fit,minmax(40%,1fr));gap:${space.md}px}.photos figure{margin:0}
.photos img{display:block;width:100%;aspect-ratio:4/3;margin-bottom:${space.xs}px;border-radius:${radii.card}px;background:${colors.border};object-fit:cover}
.terms{border-top:1px solid ${colors.border}}
.bottom .button:not(.primary){flex:none}
`;

const DESK_COLUMN_PIXELS = 520;

/** From a desk's width the scene stays in view at the left while the quote scrolls at the right. */
export const sceneStylesheet = `
.hero,.scene{background:${colors.scene}}.scene{position:relative;height:min(72vw,420px)}
.scene img{display:block;width:100%;height:100%;padding:${space.md}px;object-fit:contain}
.scene p:not([hidden]){position:absolute;left:${space.lg}px;bottom:${space.sm}px;display:flex;align-items:center;gap:${space.xs}px;pointer-events:none}
@media(min-width:1000px){
main{flex:1;display:grid;grid-template-columns:minmax(0,1fr) ${DESK_COLUMN_PIXELS}px}
.hero{border-right:1px solid ${colors.border}}.hero .scene{position:sticky;top:0;height:calc(100vh - 132px)}.hero img{padding:${space.xxxl}px}
.column{padding-inline:${space.xxl}px}main>.stack{padding-top:${space.xxl}px}.top .column{max-width:none}
.bottom{background:${colors.card};border-color:${colors.border}}.bottom .column{max-width:${DESK_COLUMN_PIXELS}px;margin-right:0}
}
`;
