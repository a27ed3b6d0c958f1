import type { PartOverride } from '@soleboard/core/records/company/partOverride';
import type { RecordOf } from '@soleboard/core/records/registry';
import { buildScaffold } from '@soleboard/core/scaffold/build';
import { formatTonnes } from '@soleboard/core/scaffold/format';
import { extendLoadList } from '@soleboard/core/scaffold/loadList';

/** Returns the weight of the drawings' load lists with spares, or null if there are none or one cannot be built. */
export function formatLoadWeight(
  drawings: readonly RecordOf<'drawings'>[],
  partOverrides: readonly PartOverride[],
): string | null {
  let totalWeightKg = 0;
  for (const drawing of drawings) {
    const result = buildScaffold(drawing);
    if (!result.ok) return null;
    totalWeightKg += extendLoadList(result.model.loadList, drawing, partOverrides).totalWeightKg;
  }
  return totalWeightKg > 0 ? formatTonnes(totalWeightKg) : null;
}
