import { colors, radii, space } from '@soleboard/core/brand/tokens';
import { PAD_SIZE } from './evidence';

/** Styles for `SignerFields`, `CancellationNotice` and any `details` whose summary ends with a chevron. */
export const signingStylesheet = `
summary{display:flex;align-items:center;gap:${space.md}px;min-height:48px;cursor:pointer;list-style:none}
summary::-webkit-details-marker{display:none}details[open]>summary>svg:last-child{transform:rotate(180deg)}
.signature canvas{display:block;width:min(100%,${PAD_SIZE.width}px);margin-bottom:${space.sm}px;border-radius:${radii.field}px;box-shadow:inset 0 0 0 1px ${colors.fieldBorder};background:${colors.page};touch-action:none}
.cancellation-form{padding:${space.lg}px;border:1px dashed ${colors.fieldBorder};border-radius:${radii.field}px}
.prompt{padding-bottom:${space.xxl}px;border-bottom:1px solid ${colors.border}}
`;
