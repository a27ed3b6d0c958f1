import { colors, fontSizes, radii, space, tones } from '@soleboard/core/brand/tokens';
import { PAGE_FONT_PATH } from './assets';

const toneClasses = Object.entries(tones)
  .map(([name, { color, tint }]) => `.${name}{--tone:${color};--tint:${tint}}`)
  .join('');

/** Styles shared by every client page. A tone class (`good`, `danger`…) colours `.tag`, `.tile` and `.notice`. */
export const pageStylesheet = `
@font-face{font-family:Inter;src:url(${PAGE_FONT_PATH}) format("woff2");font-weight:400 700;font-display:swap}
*{box-sizing:border-box}
body{margin:0;min-height:100vh;display:flex;flex-direction:column;background:${colors.page};color:${colors.ink};font:${fontSizes.body}px/1.4 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
h1,h2,h3,p{margin:0}h1{font-size:${fontSizes.display}px;line-height:1.2}h2{font-size:${fontSizes.heading}px}h3{font-size:${fontSizes.body}px}
a{color:${colors.brand}}strong{font-weight:600}
${toneClasses}
.column{width:100%;max-width:720px;margin:0 auto;padding:0 ${space.lg}px}
.top{background:${colors.card};border-bottom:1px solid ${colors.border}}
.top .column{display:flex;align-items:center;gap:${space.md}px;min-height:56px;padding-block:${space.sm}px}
.top b{flex:1;font-size:${fontSizes.heading}px}.top img{max-height:36px;max-width:96px}.top .muted{white-space:nowrap}
.initials{display:grid;place-items:center;flex:none;width:34px;height:34px;border-radius:${radii.field}px;background:${colors.ink};color:${colors.card};font-size:${fontSizes.small}px;font-weight:700}
main{flex:1}
.stack{display:flex;flex-direction:column;gap:${space.md}px}main>.stack{padding-block:${space.lg}px ${space.xxl}px}
.card{background:${colors.card};border:1px solid ${colors.border};border-radius:${radii.card}px;overflow:hidden}
.padded{padding:${space.lg}px}
.row{display:flex;align-items:center;gap:${space.md}px;padding:${space.md}px ${space.lg}px;color:inherit;text-decoration:none}
.row+.row{border-top:1px solid ${colors.border}}.grow{flex:1;min-width:0}
.muted{color:${colors.secondary};font-size:${fontSizes.small}px}
.money{font-variant-numeric:tabular-nums;font-weight:600;white-space:nowrap}
.typed{white-space:pre-wrap}
.tag{display:inline-flex;align-items:center;gap:${space.xs}px;padding:3px ${space.sm}px;border-radius:${radii.tag}px;background:var(--tint);color:var(--tone);font-size:${fontSizes.caption}px;font-weight:600;white-space:nowrap}
.tile{display:grid;place-items:center;flex:none;width:40px;height:40px;border-radius:${radii.card}px;background:var(--tint);color:var(--tone)}
.notice{padding:${space.md}px ${space.lg}px;border-radius:${radii.card}px;background:var(--tint);color:var(--tone);font-weight:600}
.outcome{align-items:center;padding:${space.xxxl}px ${space.lg}px;text-align:center}.outcome .tile{width:72px;height:72px;border-radius:${radii.sheet}px}
.button{display:inline-flex;align-items:center;justify-content:center;gap:${space.sm}px;min-height:50px;padding:0 ${space.xl}px;border:1px solid ${colors.fieldBorder};border-radius:${radii.capsule}px;background:${colors.card};color:${colors.ink};font:inherit;font-weight:600;text-decoration:none;cursor:pointer;overflow-wrap:normal}
.button.primary{border-color:${colors.ink};background:${colors.ink};color:${colors.card}}.button:active{opacity:.8}
.bottom{position:sticky;bottom:0;padding:${space.md}px 0 max(${space.md}px,env(safe-area-inset-bottom));background:${colors.card};border-top:1px solid ${colors.border}}
.bottom .column{display:flex;gap:${space.sm}px}.bottom .button{flex:1 1 auto}.bottom .primary{padding-inline:${space.xs}px}
.field{display:flex;flex-direction:column;gap:${space.xs}px;color:${colors.secondary};font-size:${fontSizes.small}px;font-weight:500}
.field input,.field textarea,.field select{min-height:48px;padding:${space.md}px;border:1px solid ${colors.fieldBorder};border-radius:${radii.field}px;background:${colors.card};color:${colors.ink};font:400 ${fontSizes.heading}px Inter,system-ui,sans-serif}
.field textarea{resize:vertical}
.check{display:flex;gap:${space.md}px}.check input{flex:none;width:24px;height:24px;margin:0;accent-color:${colors.ink}}
:focus-visible{outline:2px solid ${tones.info.color};outline-offset:2px}
svg{flex:none}
@media(hover:hover){.button:hover{opacity:.88}a.row:hover{background:${colors.page}}}
@media(min-width:768px){main{flex:none}.bottom{background:${colors.page};border-color:${colors.transparent}}}
`;
