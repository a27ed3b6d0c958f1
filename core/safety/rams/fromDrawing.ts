import { compact, difference } from 'lodash-es';
import type { RecordOf } from '../../records/registry';
import { formatCount } from '../../rules/text';
import { buildScaffold } from '../../scaffold/build';
import type { ScaffoldModel } from '../../scaffold/model';
import type { ScaffoldType } from '../../scaffold/options';
import { designBases, LOAD_CLASSES, scaffoldSystems, type RamsTick } from './options';
import { scaffoldSchema, type RamsScaffold } from './schemas';

export type Drawing = Pick<RecordOf<'drawings'>, 'id' | 'name' | 'type' | 'system' | 'params'>;

const typeTicks: Record<ScaffoldType, RamsTick> = {
  independent: 'Independent',
  birdcage: 'Birdcage',
  liftShaft: 'Lift shaft',
  tower: 'Tower',
  platformOnPlant: 'Platform on plant',
};

const accessTicks: Record<string, RamsTick | undefined> = {
  insideLadder: 'Internal ladder',
  outsideLadder: 'External ladder',
  stair: 'Stair bay',
};

const tieTicks: Record<string, RamsTick[] | undefined> = {
  anchor: ['Drilled anchors'],
  through: ['Through ties'],
  halfReveal: ['Drilled anchors', 'Reveal ties'],
  reveal: ['Reveal ties'],
  raker: ['Rakers or buttresses'],
  butt: ['Butted to the walls'],
  clamp: ['Girder clamps'],
  none: ['Free-standing'],
};

/** Returns an empty string, for the writer to fill, if a check fails or the type has no standard design. */
function getDesignBasis({ type, system, summary, params: { compliance } }: ScaffoldModel): string {
  if (summary.failCount > 0 || (type === 'platformOnPlant' && !compliance)) return '';
  if (compliance?.kind === 'design') return designBases.engineered;
  return system === 'layher' ? designBases.manufacturer : designBases.standard;
}

function describeSize({ type, measures }: ScaffoldModel): string {
  const extent = type === 'independent' ? `${measures.runLength} m long` : `${measures.planArea} m² on plan`;
  return `${extent}, ${measures.height} m high, ${formatCount(measures.liftCount, 'lift')}`;
}

function listFeatureTicks({ params, measures }: ScaffoldModel): RamsTick[] {
  return compact<RamsTick>([
    accessTicks[params.access],
    params.cladding !== 'none' && 'Sheeting or netting',
    params.pavementLift && 'Pedestrian protection',
    params.access === 'stair' && measures.ladderCount > 0 && 'Internal ladder',
    measures.bracketLength > 0 && 'Brackets or cantilever',
    measures.roofCatchLength > 0 && 'Roof catch',
  ] as const);
}

/** A drawing that cannot be built gives only its name, system and type. */
export function createScaffoldFromDrawing(drawing: Drawing): RamsScaffold {
  const { id, type, system } = drawing;
  const identity = {
    id,
    name: drawing.name || typeTicks[type],
    system: scaffoldSystems[system],
    layherSystems: system === 'layher' ? ['Allround Lightweight'] : [],
    types: [typeTicks[type]],
  };
  const result = buildScaffold(drawing);
  if (!result.ok) return scaffoldSchema.parse(identity);
  const { model } = result;
  return scaffoldSchema.parse({
    ...identity,
    types: [...identity.types, ...listFeatureTicks(model)],
    tieMethods: tieTicks[model.params.tieType],
    size: describeSize(model),
    loadClass: LOAD_CLASSES[model.params.dutyClass - 1],
    designBasis: getDesignBasis(model),
    designReference: model.params.compliance?.reference,
  });
}

function listDrawnFacts({ system, types, size, loadClass, tieMethods }: RamsScaffold): string[] {
  return compact([system, ...types, size, loadClass, ...tieMethods]);
}

/** Lists the facts of `drawn` that `scaffold` lacks. Extra ticks and an engineer's design are the writer's to add. */
export function listDrawingDifferences(scaffold: RamsScaffold, drawn: RamsScaffold): string[] {
  const differences = difference(listDrawnFacts(drawn), listDrawnFacts(scaffold));
  const isBasisSupported = ['', designBases.engineered, drawn.designBasis].includes(scaffold.designBasis);
  return isBasisSupported ? differences : [...differences, drawn.designBasis || 'Outside the standard design'];
}
