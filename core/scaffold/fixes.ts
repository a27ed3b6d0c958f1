import { buildScaffold } from './build';
import type { CheckResult, Fix, ScaffoldModel } from './model';

function listFailedRules({ checks }: ScaffoldModel): string[] {
  return checks.filter((check) => !check.pass).map((check) => check.rule);
}

/**
 * Returns the candidate fixes that clear `check`, verified by building each one.
 * A fix that causes a new failure is returned only if every fix does.
 */
export function findFixes(model: ScaffoldModel, check: CheckResult): Fix[] {
  const failedRules = listFailedRules(model);
  const verified = check.candidateFixes.flatMap((fix) => {
    const result = buildScaffold({ type: model.type, system: model.system, params: fix.params });
    if (!result.ok) return [];
    const remainingRules = listFailedRules(result.model);
    if (remainingRules.includes(check.rule)) return [];
    return [{ fix, causesFailure: remainingRules.some((rule) => !failedRules.includes(rule)) }];
  });
  const harmless = verified.filter(({ causesFailure }) => !causesFailure);
  return (harmless.length > 0 ? harmless : verified).map(({ fix }) => fix);
}
