import { compact, pick } from 'lodash-es';
import { getDefaultParams } from './build';
import { FULL_LIFT_HEIGHT, ROSETTE_SPACING } from './layher/sizes';
import type { ScaffoldModel } from './model';
import { listAccessTypes, listTieTypes, OPTION_LABELS, type ScaffoldSystem } from './options';
import type { ScaffoldParams } from './params';
import { getSum } from './sequences';

/** These follow the new system's practice unless the user has changed them. */
const SYSTEM_DEPENDENT_NAMES = [
  'loadedLifts',
  'facadeBraceEveryBays',
  'landingEveryLifts',
  'insideGuardrails',
  'tieType',
] as const;

/**
 * Returns the parameters of `model` redrawn in `system`. The building, ground, lifts and loading stay, and the bays are
 * fitted afresh. A compliance sheet or design is dropped, because it covers only the system that it was made for.
 */
export function switchSystem(model: ScaffoldModel, system: ScaffoldSystem): ScaffoldParams {
  const { type, params, layout } = model;
  const [oldDefaults, defaults] = [model.system, system].map((each) => getDefaultParams(type, each));
  const unchangedNames = SYSTEM_DEPENDENT_NAMES.filter((name) => params[name] === oldDefaults[name]);
  const fitLift = (height: number): number =>
    system === 'layher' ? Math.min(Math.round(height / ROSETTE_SPACING) * ROSETTE_SPACING, FULL_LIFT_HEIGHT) : height;
  const carried: ScaffoldParams = { ...params, ...pick(defaults, unchangedNames) };
  return {
    ...carried,
    elevations: params.elevations.map((elevation, index) => ({
      ...elevation,
      length:
        elevation.bayLengths.length > 0 ? (layout.faces[index].wall?.length ?? elevation.length) : elevation.length,
      bayLengths: [],
      ladderBay: null,
      roofCatch: false,
    })),
    length: getSum(params.bayLengths) || params.length,
    width: getSum(params.bayWidths) || params.width,
    bayLengths: [],
    bayWidths: [],
    bayLength: defaults.bayLength,
    liftHeight: fitLift(params.liftHeight),
    liftHeights: params.liftHeights.map((height) => height && fitLift(height)),
    pavementLift: false,
    // Leg labels follow the grid lines, which move with the bays.
    legLevels: [],
    tieType: listTieTypes(type, system).includes(carried.tieType) ? carried.tieType : 'anchor',
    access: listAccessTypes(type, system).includes(params.access) ? params.access : defaults.access,
    compliance: null,
  };
}

/** Names, in the user's words, what `switchSystem` would leave out of `model`. */
export function listSwitchLosses(model: ScaffoldModel, system: ScaffoldSystem): string[] {
  const { params, measures } = model;
  const switched = switchSystem(model, system);
  const enteredBays = [
    params.bayLengths,
    params.bayWidths,
    ...params.elevations.map((elevation) => elevation.bayLengths),
  ];
  const labels = compact([
    params.compliance && OPTION_LABELS.complianceKind[params.compliance.kind],
    switched.access !== params.access && OPTION_LABELS.access[params.access],
    switched.tieType !== params.tieType && OPTION_LABELS.tieType[params.tieType],
    measures.bracketLength > 0 && 'brackets',
    measures.roofCatchLength > 0 && 'roof catch',
    params.pavementLift && 'pavement lift',
    params.insideBoards > 0 && 'inside boards',
    enteredBays.some((lengths) => lengths.length > 0) && 'bays set one by one',
    params.legLevels.length > 0 && 'leg levels',
  ]);
  return labels.map((label) => label.toLowerCase());
}
