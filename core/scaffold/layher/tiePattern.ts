/** Layher's three tie patterns. A line is one pair of standards across the scaffold. */
import type { Block } from '../layout/lattice';
import type { Option } from '../options';
import type { ScaffoldParams } from '../params';
import { countAtMost, getLast, getMax } from '../sequences';
import type { LayherAssembly } from './structure';

export type TiePattern = Exclude<Option<'tiePattern'>, 'auto'>;

/** End lines are tied in every row. Inner lines are tied every `innerSpacing`, offset from their neighbours. */
export const TIE_PATTERNS: Record<TiePattern, { rowSpacing: number; innerSpacing: number }> = {
  staggered: { rowSpacing: 4000, innerSpacing: 8000 },
  every4m: { rowSpacing: 4000, innerSpacing: 4000 },
  every2m: { rowSpacing: 2000, innerSpacing: 2000 },
};

/** Returns the lightest pattern for the scaffold, and the `reason` as it reads after "needed". */
export function getRequiredPattern(
  { cladding }: ScaffoldParams,
  { brackets }: LayherAssembly,
): { pattern: TiePattern; reason: string } {
  if (cladding === 'sheeting') return { pattern: 'every2m', reason: 'when sheeted' };
  if (cladding === 'netting') return { pattern: 'every4m', reason: 'when netted' };
  return brackets.length > 0
    ? { pattern: 'every4m', reason: 'with brackets' }
    : { pattern: 'staggered', reason: 'when unclad' };
}

export interface TieRow {
  z: number;
  lift: number;
  /** 0 at the base frame, counting up. Rows down a slope are negative. */
  index: number;
}

/** Returns rows at most `rowSpacing` apart, from `lowestZ` up to the last one that `levels` needs. */
export function listTieRows(levels: readonly number[], lowestZ: number, rowSpacing: number): TieRow[] {
  const rows: TieRow[] = [{ z: levels[0], lift: 0, index: 0 }];
  while (rows[0].z - rowSpacing > lowestZ) {
    rows.unshift({ z: rows[0].z - rowSpacing, lift: 0, index: rows[0].index - 1 });
  }
  for (let row = getLast(rows); row.z + rowSpacing <= getLast(levels); row = getLast(rows)) {
    const lift = Math.max(row.lift + 1, countAtMost(levels, row.z + rowSpacing) - 1);
    rows.push({ z: levels[lift], lift, index: row.index + 1 });
  }
  return rows;
}

/** Returns the top lift of the straight bays beside `line`. */
export function getLineTopLift({ cells, bayCount }: Block, line: number): number {
  return getMax(cells.slice(Math.max(line - 1, 0), Math.min(line + 1, bayCount)).map((row) => row[0].lastLift));
}
