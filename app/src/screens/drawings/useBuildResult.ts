import { buildScaffold } from '@soleboard/core/scaffold/build';
import type { BuildResult, DrawingInput } from '@soleboard/core/scaffold/model';
import { useMemo } from 'react';

export function useBuildResult({ type, system, params }: DrawingInput): BuildResult {
  return useMemo(() => buildScaffold({ type, system, params }), [type, system, params]);
}
