/** What the yard must load, but no published figure quantifies. All text here is shown to users. */
import { compact, upperFirst } from 'lodash-es';
import { groupThousands } from '../rules/money';
import type { LoadExclusion, Measures } from './model';
import type { ScaffoldParams } from './params';

export const EXCLUSIONS_HEADING = 'Needed, but not included';

export function describeExclusion({ name, advice }: LoadExclusion): string {
  return `${upperFirst(name)}. ${advice}`;
}

export function listSharedExclusions(params: ScaffoldParams, { nettingArea, sheetingArea }: Measures): LoadExclusion[] {
  const { cladding, shaftBase, compliance } = params;
  const claddingArea = groupThousands(Math.ceil(nettingArea + sheetingArea));
  return compact([
    cladding !== 'none' && {
      name: `${cladding} ties`,
      advice: `Load enough for ${claddingArea} m², at the spacing its maker gives.`,
    },
    shaftBase === 'beams' && {
      name: 'shaft beams or brackets',
      advice: 'They are not drawn. Take their size, number and fixings from the design.',
    },
    compliance?.kind === 'design' && {
      name: 'anything else in the design',
      advice: 'Check it for ballast, guys, beams or more bracing.',
    },
  ]);
}
