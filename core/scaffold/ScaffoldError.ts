import { limits } from '../rules/limits';
import { groupThousands } from '../rules/money';

/** Parameters that are each in range but cannot be built together. `message` is shown beside the field at `path`. */
export class ScaffoldError extends Error {
  readonly path: string;

  constructor(path: string, message: string) {
    super(message);
    this.path = path;
  }
}

export function assertPartCount(partCount: number): void {
  if (partCount <= limits.partsPerDrawing) return;
  throw new ScaffoldError(
    'lifts',
    `This needs more than ${groupThousands(limits.partsPerDrawing)} parts. Split it into smaller drawings.`,
  );
}
