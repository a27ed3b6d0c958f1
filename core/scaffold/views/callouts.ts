import { maxBy, minBy } from 'lodash-es';
import { getShapeBounds } from '../geometry';
import type { Part, PartRole } from '../model';
import { getCentre, getWidth } from './boxes';
import { projectBounds, type Projection } from './projection';
import type { Callout } from './view';

/** The leader points at the highest or lowest part with the role. */
const CALLOUT_TARGETS: readonly { role: PartRole; text: string; end: 'highest' | 'lowest' }[] = [
  { role: 'guardrail', text: 'Guardrail', end: 'highest' },
  { role: 'brickGuard', text: 'Brick guard', end: 'highest' },
  { role: 'toeBoard', text: 'Toe board', end: 'highest' },
  { role: 'tieTube', text: 'Tie', end: 'highest' },
  { role: 'ledgerBrace', text: 'Brace', end: 'highest' },
  { role: 'bracket', text: 'Bracket', end: 'highest' },
  { role: 'deckLock', text: 'Lift-off preventer', end: 'lowest' },
  { role: 'catchNet', text: 'Roof catch', end: 'highest' },
  { role: 'stair', text: 'Stair', end: 'highest' },
  { role: 'jack', text: 'Base jack', end: 'lowest' },
  { role: 'netting', text: 'Netting', end: 'lowest' },
  { role: 'sheeting', text: 'Sheeting', end: 'lowest' },
  { role: 'ledger', text: 'Ledger', end: 'lowest' },
  { role: 'raker', text: 'Raker', end: 'highest' },
  { role: 'soleBoard', text: 'Sole board', end: 'lowest' },
];

/** Names one part of each kind in a section, preferring parts on the right, where the text is. */
export function listCallouts(parts: readonly Part[], projection: Projection): Callout[] {
  return CALLOUT_TARGETS.flatMap(({ role, text, end }) => {
    const centres = parts
      .filter((part) => part.role === role)
      .map((part) => projectBounds(projection, getShapeBounds(part.shape)))
      // A brace seen edge-on is not drawn.
      .filter((box) => role !== 'ledgerBrace' || getWidth(box) > 0)
      .map(getCentre);
    const target = end === 'highest' ? minBy(centres, ({ x, y }) => y - x) : maxBy(centres, ({ x, y }) => y + x);
    return target ? { ...target, text } : [];
  });
}
