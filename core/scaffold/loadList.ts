import type { PartOverride } from '../records/company/partOverride';
import { getPanelArea } from './measures';
import { LOAD_GROUP_LABELS, type LoadExclusion, type LoadLine, type LoadList, type Part } from './model';
import type { ExtraLine } from './params';
import { getSum } from './sequences';
import type { Catalogue } from './system';

const GROUP_ORDER = Object.keys(LOAD_GROUP_LABELS);

function roundWeight(kilograms: number): number {
  return Math.round(kilograms * 100) / 100;
}

function totalLines(unweighedLines: readonly Omit<LoadLine, 'weightKg'>[], exclusions: LoadExclusion[]): LoadList {
  const lines = GROUP_ORDER.flatMap((group) => unweighedLines.filter((line) => line.group === group)).map((line) => ({
    ...line,
    weightKg: roundWeight(line.qty * line.unitWeightKg),
  }));
  return { lines, totalWeightKg: roundWeight(getSum(lines.map((line) => line.weightKg))), exclusions };
}

/** A line's `key` stays the catalogue's code, so a tick outlives a change of number. */
function applyPartOverride(line: LoadLine, overrides: readonly PartOverride[]): LoadLine {
  const override = overrides.find(({ catalogueCode }) => catalogueCode === line.key);
  return { ...line, code: override?.code ?? line.code, unitWeightKg: override?.weightKg ?? line.unitWeightKg };
}

/** Counts `parts` by code. Material on a roll is counted in whole rolls from the area of its panels. */
export function createLoadList(parts: readonly Part[], catalogue: Catalogue, exclusions: LoadExclusion[]): LoadList {
  const counts = new Map<string, number>();
  parts.forEach(({ code, isDetail }) => {
    if (!isDetail) counts.set(code, (counts.get(code) ?? 0) + 1);
  });
  const countRolls = (code: string, coverage: number): number =>
    Math.ceil(getSum(parts.filter((part) => part.code === code).map(getPanelArea)) / coverage);

  const lines = [...catalogue.values()]
    .filter(({ code }) => counts.has(code))
    .map(({ code, name, group, weightKg, coverage }) => {
      const qty = coverage === undefined ? (counts.get(code) ?? 0) : countRolls(code, coverage);
      return { key: code, code, name, group, qty, spareQty: 0, unitWeightKg: weightKg };
    });
  if (lines.length !== counts.size) throw new Error('A part has a code that is not in the catalogue.');
  return totalLines(lines, exclusions);
}

/** Applies the company's `overrides` and adds spares, rounded up, to each drawn line. Appends `extraLines` as they are. */
export function extendLoadList(
  loadList: LoadList,
  { sparesPercent, extraLines }: { sparesPercent: number; extraLines: readonly ExtraLine[] },
  overrides: readonly PartOverride[],
): LoadList {
  const drawnLines = loadList.lines.map((line) => {
    const spareQty = Math.ceil((line.qty * sparesPercent) / 100);
    return { ...applyPartOverride(line, overrides), qty: line.qty + spareQty, spareQty };
  });
  // The key comes from the name, so removing one line does not move a tick to another.
  const addedLines = extraLines.map(({ code, name, qty, unitWeightKg }, index) => {
    const occurrence = extraLines.slice(0, index).filter((other) => other.name === name).length;
    return { key: `extra:${occurrence}:${name}`, code, name, group: 'extras' as const, qty, spareQty: 0, unitWeightKg };
  });
  return totalLines([...drawnLines, ...addedLines], loadList.exclusions);
}
