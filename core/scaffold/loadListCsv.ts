import { buildCsv } from '../rules/csv';
import { LOAD_GROUP_LABELS, type LoadList } from './model';

const HEADER = ['Group', 'Code', 'Item', 'Quantity', 'Of which spares', 'Each (kg)', 'Weight (kg)'];

export function formatLoadListCsv({ lines, totalWeightKg }: LoadList): string {
  const rows = lines.map((line) => [
    LOAD_GROUP_LABELS[line.group],
    line.code,
    line.name,
    line.qty,
    line.spareQty,
    line.unitWeightKg,
    line.weightKg,
  ]);
  return buildCsv(HEADER, [...rows, ['Total', null, null, null, null, null, totalWeightKg]]);
}
