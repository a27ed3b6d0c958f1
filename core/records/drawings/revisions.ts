import { isEqual, last } from 'lodash-es';
import type { DrawingContent, IssuedFinal } from './drawing';

/** I and O are omitted, because on a drawing they read as digits. */
const REVISION_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Returns `A` for index 0, and continues `AA`, `AB` after `Z`. */
export function formatRevision(index: number): string {
  const base = REVISION_LETTERS.length;
  const prefix = index < base ? '' : formatRevision(Math.floor(index / base) - 1);
  return prefix + REVISION_LETTERS[index % base];
}

export function getDrawingContent({ name, type, system, params }: DrawingContent): DrawingContent {
  return { name, type, system, params };
}

/** A drawing that equals its latest final is that revision. Any other content is a draft of the next one. */
export function deriveRevision(
  drawing: DrawingContent,
  finals: readonly IssuedFinal[],
): { revision: string; pdfKey: string | null } {
  const latest = last(finals);
  return latest && isEqual(latest.content, getDrawingContent(drawing))
    ? { revision: latest.revision, pdfKey: latest.pdfKey }
    : { revision: formatRevision(finals.length), pdfKey: null };
}
