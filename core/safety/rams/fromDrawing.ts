import { compact } from 'lodash-es';
import type { RecordOf } from '../../records/registry';
import { formatCount, joinParts } from '../../rules/text';
import type { ScaffoldType } from '../../scaffold/options';
import { paramsSchemas, type ScaffoldParams } from '../../scaffold/params';
import { designBases, LOAD_CLASSES, scaffoldSystems, type RamsTick } from './options';
import { scaffoldSchema, type RamsScaffold } from './schemas';

export type Drawing = Pick<
  RecordOf<'drawings'>,
  'id' | 'name' | 'type' | 'system' | 'params' | 'checkResults' | 'loadList'
>;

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

/** Ticks implied by the name of a part on the load list. */
const partTicks: [RegExp, RamsTick][] = [
  [/stair/i, 'Four-leg stairtower'],
  [/bracket/i, 'Brackets or cantilever'],
];

function getDesignBasis({ system, checkResults }: Drawing, params: ScaffoldParams): string {
  if (checkResults.length === 0 || checkResults.some((check) => !check.pass)) return '';
  if (params.compliance?.kind === 'design') return designBases.engineered;
  return system === 'layher' ? designBases.manufacturer : designBases.standard;
}

function describeSize(type: ScaffoldType, params: ScaffoldParams): string {
  const elevations = type === 'independent' ? params.elevations : [];
  const liftCounts = elevations.map((elevation) => (elevation.lifts ?? params.lifts) + elevation.gableLifts);
  return joinParts(
    [
      elevations.length > 0 && formatCount(elevations.length, 'elevation'),
      formatCount(elevations.length > 0 ? Math.max(...liftCounts) : params.lifts, 'lift'),
    ],
    ', ',
  );
}

/** The design basis is left for the writer to choose if the drawing fails a check. */
export function createScaffoldFromDrawing(drawing: Drawing): RamsScaffold {
  const { id, type, system, loadList } = drawing;
  const params = paramsSchemas[type].safeParse(drawing.params).data;
  return scaffoldSchema.parse({
    id,
    name: drawing.name || typeTicks[type],
    system: scaffoldSystems[system],
    layherSystems: system === 'layher' ? ['Allround Lightweight'] : [],
    types: compact([
      typeTicks[type],
      params && accessTicks[params.access],
      params && params.cladding !== 'none' && 'Sheeting or netting',
      params?.pavementLift && 'Pedestrian protection',
      ...partTicks.map(([pattern, tick]) => loadList.some((line) => pattern.test(line.name)) && tick),
    ]),
    ...(params && {
      tieMethods: tieTicks[params.tieType],
      size: describeSize(type, params),
      loadClass: LOAD_CLASSES[params.dutyClass - 1],
      designBasis: getDesignBasis(drawing, params),
      designReference: params.compliance?.reference,
    }),
  });
}
