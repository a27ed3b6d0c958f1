import type { PartOverride } from '../records/company/partOverride';
import { getPanelArea } from './measures';
import { LOAD_GROUP_LABELS, type LoadExclusion, type LoadLine, type LoadList } from './model';
import type { ExtraLine } from './extraLine';
import type { PartGroup } from './partGroups';
import { getSum } from './sequences';

const GROUP_ORDER = Object.keys(LOAD_GROUP_LABELS);

function roundWeight(kilograms: number): number {
  return Math.round(kilograms * 100) / 100;
}

function totalLines(unweighedLines: readonly Omit<LoadLine, 'weightKg'>[], exclusions: LoadExclusion[]): LoadList {
  const lines = unweighedLines
    .map(({ key, code, name, group, qty, spareQty, unitWeightKg }) => {
      return { key, code, name, group, qty, spareQty, unitWeightKg, weightKg: roundWeight(qty * unitWeightKg) };
    })
    .sort((first, second) => GROUP_ORDER.indexOf(first.group) - GROUP_ORDER.indexOf(second.group));
  return { lines, totalWeightKg: roundWeight(getSum(lines.map((line) => line.weightKg))), exclusions };
}

/** A line's `key` stays the catalogue's code, so a tick outlives a change of number. */
function applyPartOverride(line: LoadLine, overrides: readonly PartOverride[]): LoadLine {
  const override = overrides.find(({ catalogueCode }) => catalogueCode === line.key);
  return { ...line, code: override?.code ?? line.code, unitWeightKg: override?.weightKg ?? line.unitWeightKg };
}

/** Material on a roll is counted in whole rolls from the area of its panels. */
export function createLoadList(groups: readonly PartGroup[], exclusions: LoadExclusion[]): LoadList {
  const lines = groups.map(({ item: { code, name, group, weightKg, coverage }, parts }) => {
    const qty = coverage === undefined ? parts.length : Math.ceil(getSum(parts.map(getPanelArea)) / coverage);
    return { key: code, code, name, group, qty, spareQty: 0, unitWeightKg: weightKg };
  });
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
