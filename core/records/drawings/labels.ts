import { formatJobReference } from '../../rules/text';
import { SCAFFOLD_TYPE_LABELS } from '../../scaffold/options';
import type { DrawingContent } from './drawing';

export function getDrawingTitle({ name, type }: Pick<DrawingContent, 'name' | 'type'>): string {
  return name || SCAFFOLD_TYPE_LABELS[type];
}

/** Returns `J-0012-01`. Either number is null until the server has assigned it. */
export function formatDrawingReference(jobNumber: number | null, drawingNumber: number | null): string {
  if (jobNumber === null || drawingNumber === null) return 'New drawing';
  return `${formatJobReference(jobNumber)}-${String(drawingNumber).padStart(2, '0')}`;
}
