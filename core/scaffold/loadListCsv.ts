import { buildCsv } from '../rules/csv';
import { describeExclusion, EXCLUSIONS_HEADING } from './exclusions';
import { LOAD_GROUP_LABELS, type LoadLine, type LoadList } from './model';

const HEADER = ['Group', 'Code', 'Item', 'Quantity', 'Of which spares', 'Each (kg)', 'Weight (kg)'];

/** A spreadsheet reads the code `2617.200` as a number and shows 2617.2, so the item repeats such a code as text. */
function describeItem({ code, name }: LoadLine): string {
  return /^[\d.]+$/.test(code) ? `${name} (${code})` : name;
}

export function formatLoadListCsv({ lines, totalWeightKg, exclusions }: LoadList): string {
  const rows = lines.map((line) => [
    LOAD_GROUP_LABELS[line.group],
    line.code,
    describeItem(line),
    line.qty,
    line.spareQty,
    line.unitWeightKg,
    line.weightKg,
  ]);
  const exclusionRows = exclusions.map((exclusion) => [
    EXCLUSIONS_HEADING,
    null,
    describeExclusion(exclusion),
    null,
    null,
    null,
    null,
  ]);
  return buildCsv(HEADER, [...rows, ...exclusionRows, ['Total', null, null, null, null, null, totalWeightKg]]);
}
