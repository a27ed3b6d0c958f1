import { compact, uniq } from 'lodash-es';
import type { QuotedDrawing } from '../records/quotes/quote';
import { formatCount } from '../rules/text';
import { buildScaffold } from '../scaffold/build';
import { describeScaffold, listUnpricedExtras, type Rate } from './priceDrawing';

/** What the contractor should know about `drawings` before the quote goes out. */
export function listDrawingWarnings(drawings: readonly QuotedDrawing[], rates: readonly Rate[]): string[] {
  const warnings = drawings.flatMap((drawing) => {
    const result = buildScaffold(drawing);
    if (!result.ok) return [result.message];
    const { summary, measures } = result.model;
    return [
      summary.failCount > 0 && `${describeScaffold(drawing)} fails ${formatCount(summary.failCount, 'check')}.`,
      ...listUnpricedExtras(measures, rates).map((label) => `${label}: drawn, but not priced because it has no rate.`),
    ];
  });
  return uniq(compact(warnings));
}
