import { getPanelArea } from './measures';
import { LOAD_GROUP_LABELS, type LoadLine, type LoadList, type Part } from './model';
import type { ExtraLine } from './params';
import { getSum } from './sequences';
import { getCatalogueItem, type Catalogue } from './system';

const GROUP_ORDER = Object.keys(LOAD_GROUP_LABELS);

function roundWeight(kilograms: number): number {
  return Math.round(kilograms * 100) / 100;
}

function totalLines(unweighedLines: readonly Omit<LoadLine, 'weightKg'>[]): LoadList {
  const lines = GROUP_ORDER.flatMap((group) => unweighedLines.filter((line) => line.group === group)).map((line) => ({
    ...line,
    weightKg: roundWeight(line.qty * line.unitWeightKg),
  }));
  return { lines, totalWeightKg: roundWeight(getSum(lines.map((line) => line.weightKg))) };
}

/** Counts `parts` by code. Material on a roll is counted in whole rolls from the area of its panels. */
export function createLoadList(parts: readonly Part[], catalogue: Catalogue): LoadList {
  const counts = new Map<string, number>();
  parts.forEach(({ code }) => counts.set(code, (counts.get(code) ?? 0) + 1));
  const codeOrder = [...catalogue.keys()];
  const countRolls = (code: string, coverage: number): number =>
    Math.ceil(getSum(parts.filter((part) => part.code === code).map(getPanelArea)) / coverage);

  const lines = [...counts]
    .sort(([first], [second]) => codeOrder.indexOf(first) - codeOrder.indexOf(second))
    .map(([key, count]) => {
      const { code, name, group, weightKg, coverage } = getCatalogueItem(catalogue, key);
      const qty = coverage === undefined ? count : countRolls(key, coverage);
      return { key, code, name, group, qty, spareQty: 0, unitWeightKg: weightKg };
    });
  return totalLines(lines);
}

/** Adds spares, rounded up, to each drawn line of `loadList`, and appends `extraLines` without spares. */
export function extendLoadList(
  loadList: LoadList,
  { sparesPercent, extraLines }: { sparesPercent: number; extraLines: readonly ExtraLine[] },
): LoadList {
  const drawnLines = loadList.lines.map((line) => {
    const spareQty = Math.ceil((line.qty * sparesPercent) / 100);
    return { ...line, qty: line.qty + spareQty, spareQty };
  });
  // The key comes from the name, so removing one line does not move a tick to another.
  const addedLines = extraLines.map(({ code, name, qty, unitWeightKg }, index) => {
    const occurrence = extraLines.slice(0, index).filter((other) => other.name === name).length;
    return { key: `extra:${occurrence}:${name}`, code, name, group: 'extras' as const, qty, spareQty: 0, unitWeightKg };
  });
  return totalLines([...drawnLines, ...addedLines]);
}
