import { truncate } from 'lodash-es';
import { formatJobReference } from '../../rules/text';
import { SCAFFOLD_TYPE_LABELS } from '../../scaffold/options';
import { MAX_NAME_LENGTH, type DrawingContent } from './drawing';

export function getDrawingTitle({ name, type }: Pick<DrawingContent, 'name' | 'type'>): string {
  return name || SCAFFOLD_TYPE_LABELS[type];
}

/** Returns `J-0012-01`. Either number is null until the server has assigned it. */
export function formatDrawingReference(jobNumber: number | null, drawingNumber: number | null): string {
  if (jobNumber === null || drawingNumber === null) return 'New drawing';
  return `${formatJobReference(jobNumber)}-${String(drawingNumber).padStart(2, '0')}`;
}

/** Returns `name`, or `name (2)`, `name (3)` and so on if it is taken. The result fits `MAX_NAME_LENGTH`. */
export function createUniqueName(name: string, takenNames: readonly string[]): string {
  const stem = name.replace(/ \(\d+\)$/, '');
  let candidate = name;
  for (let copyNumber = 2; takenNames.includes(candidate); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    candidate = truncate(stem, { length: MAX_NAME_LENGTH - suffix.length, omission: '' }) + suffix;
  }
  return candidate;
}
