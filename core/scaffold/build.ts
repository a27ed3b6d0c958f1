import { memoize } from 'lodash-es';
import type * as z from 'zod';
import { createResult } from './checks/result';
import { listSharedExclusions } from './exclusions';
import { layherSystem } from './layher/layherSystem';
import { createLayout } from './layout/createLayout';
import { createLoadList } from './loadList';
import { calculateMeasures } from './measures';
import type { BuildResult, CheckOutcome, DrawingInput, ScaffoldModel } from './model';
import {
  listAccessTypes,
  listTieTypes,
  OPTION_LABELS,
  SYSTEM_LABELS,
  type ScaffoldSystem,
  type ScaffoldType,
} from './options';
import { listParamNames } from './paramNames';
import { applyDefaults, paramsSchemas, type ScaffoldParams } from './params';
import { groupParts } from './partGroups';
import { assertPartCount, ScaffoldError } from './ScaffoldError';
import type { SystemDefinition } from './system';
import { createTitleBlock } from './titleBlock';
import { tubeSystem } from './tube/tubeSystem';

/** Increase this when a change alters the parts or results of existing drawings. The server then rechecks them. */
export const RULES_VERSION = 4;

const SYSTEMS: Record<ScaffoldSystem, SystemDefinition> = { tube: tubeSystem, layher: layherSystem };
const OUTCOME_ORDER: CheckOutcome[] = ['fail', 'confirm', 'asEntered', 'toDesign', 'pass'];

/** Callers share the result and must not mutate it. */
export const getDefaultParams = memoize(
  (type: ScaffoldType, system: ScaffoldSystem): ScaffoldParams =>
    paramsSchemas[type].parse(SYSTEMS[system].defaults?.[type] ?? {}),
  (type, system) => `${type} ${system}`,
);

/** A parameter that the type's editor does not show must not affect the drawing. */
function resetUnusedParams(type: ScaffoldType, system: ScaffoldSystem, params: ScaffoldParams): ScaffoldParams {
  const usedEntries = listParamNames(type, system).map((name) => [name, params[name]]);
  return { ...getDefaultParams(type, system), ...Object.fromEntries(usedEntries) };
}

function assertChoicesOffered(type: ScaffoldType, system: ScaffoldSystem, { tieType, access }: ScaffoldParams): void {
  const describeRefusal = (choice: string): string =>
    `“${choice}” cannot be drawn here in ${SYSTEM_LABELS[system]}. Choose another.`;
  if (!listTieTypes(type, system).includes(tieType)) {
    throw new ScaffoldError('tieType', describeRefusal(OPTION_LABELS.tieType[tieType]));
  }
  if (listAccessTypes(type, system).includes(access)) return;
  const message =
    type === 'liftShaft'
      ? 'There is no room for outside access in a shaft. Use inside ladders.'
      : describeRefusal(OPTION_LABELS.access[access]);
  throw new ScaffoldError('access', message);
}

function createModel(type: ScaffoldType, system: ScaffoldSystem, params: ScaffoldParams): ScaffoldModel {
  const definition = SYSTEMS[system];
  assertChoicesOffered(type, system, params);
  definition.assertBuildable?.(params);
  const { lattice, layout } = createLayout(type, params, definition.getDimensions(params));
  const assembly = definition.assembleParts(type, params, lattice);
  assertPartCount(assembly.parts.length);
  const partGroups = groupParts(assembly.parts, definition.catalogue);
  const scaffold = { type, params, lattice, layout, assembly, partGroups };

  const results = definition.runChecks(scaffold).map((finding) => createResult(params, finding));
  const countOutcome = (outcome: CheckOutcome): number => results.filter((check) => check.outcome === outcome).length;
  const measures = calculateMeasures(scaffold);
  const exclusions = [...listSharedExclusions(params, measures), ...(definition.listExclusions?.(scaffold) ?? [])];
  return {
    type,
    system,
    params,
    layout: { ...layout, legs: [...layout.legs, ...assembly.addedLegs] },
    parts: assembly.parts,
    checks: OUTCOME_ORDER.flatMap((outcome) => results.filter((check) => check.outcome === outcome)),
    summary: {
      name: definition.checkName,
      passCount: countOutcome('pass'),
      failCount: countOutcome('fail'),
      confirmCount: countOutcome('confirm'),
      enteredCount: countOutcome('asEntered') + countOutcome('toDesign'),
    },
    loadList: createLoadList(partGroups, exclusions),
    measures,
    titleBlock: createTitleBlock(scaffold, system, definition, exclusions),
  };
}

/** Returns a dotted path and a message for each parameter that `issue` concerns. */
function listFieldErrors(issue: z.core.$ZodIssue): [path: string, message: string][] {
  if (issue.code !== 'unrecognized_keys') return [[issue.path.join('.'), issue.message]];
  return issue.keys.map((key) => [[...issue.path, key].join('.'), `A drawing has no setting called “${key}”.`]);
}

/** Builds the whole model. Invalid, impossible and oversized drawings are returned as refusals, not thrown. */
export function buildScaffold({ type, system, params }: DrawingInput): BuildResult {
  const parsed = paramsSchemas[type].safeParse(applyDefaults(SYSTEMS[system].defaults?.[type] ?? {}, params));
  if (!parsed.success) {
    const errors = parsed.error.issues.flatMap(listFieldErrors);
    const [[, message]] = errors;
    return { ok: false, message, fields: Object.fromEntries(errors) };
  }
  try {
    return { ok: true, model: createModel(type, system, resetUnusedParams(type, system, parsed.data)) };
  } catch (error) {
    if (!(error instanceof ScaffoldError)) throw error;
    return { ok: false, message: error.message, fields: { [error.path]: error.message } };
  }
}
