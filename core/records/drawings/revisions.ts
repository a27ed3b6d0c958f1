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

interface IssueState {
  pdfKey: string | null;
  finals: readonly IssuedFinal[];
}

/** True if the drawing is unchanged since its latest final, but the rules now give it other parts or results. */
export function isIssueOutdated({ pdfKey, finals }: IssueState): boolean {
  return pdfKey !== null && last(finals)?.isOutdated === true;
}

/** Returns the revision that issuing a final would create, or null if the latest final is still current. */
export function findIssuableRevision(drawing: IssueState): string | null {
  return drawing.pdfKey === null || isIssueOutdated(drawing) ? formatRevision(drawing.finals.length) : null;
}
