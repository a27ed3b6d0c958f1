/** Chooses where ties go: to a wall, to the sides of a shaft, or to plant. */
import { clamp, sortBy, uniqBy } from 'lodash-es';
import { castRay, createPoint, getDirection, getDistance, movePoint } from '../geometry';
import { getOutwardNormal, type Block, type Wall } from '../layout/lattice';
import { crossesPlant, MAX_PLANT_TIE_REACH } from '../layout/platform';
import { TUBE_DIAMETER, type Bounds, type Point2, type Point3 } from '../model';
import type { ScaffoldParams } from '../params';
import { countAtMost, getLast, getMin, listIntegers } from '../sequences';
import { ITEMS as TUBE_ITEMS, TUBES } from '../tube/catalogue';
import { listTiedLifts } from '../tube/ties';
import { ITEMS } from './catalogue';
import { getCollarZ } from './dimensions';
import type { LayherAssembler } from './LayherAssembler';
import { BRACKET_WIDTHS } from './sizes';
import type { BuiltBracket } from './structure';
import { addTie, addWallTie, planHook, TIE_DROP } from './tieKits';
import { getLineTopLift, getRequiredPattern, listTieRows, TIE_PATTERNS } from './tiePattern';

/** Fewer tied legs would leave the platform free to swing about them. */
const MIN_PLANT_TIE_LEG_COUNT = 3;

/** Returns the lifts of `line` that are tied whatever the pattern: wide brackets, the top deck and gable steps. */
function listExtraLifts(
  params: ScaffoldParams,
  wideBrackets: readonly BuiltBracket[],
  block: Block,
  wall: Wall,
  line: number,
): number[] {
  const topLift = getLineTopLift(block, line);
  const bracketLifts = wideBrackets
    .filter(({ leg }) => block.legs[line].includes(leg))
    .flatMap(({ lift }) => [lift - 1, lift]);
  const topLifts = params.tieTopLift ? listIntegers(wall.liftCount, topLift) : [];
  return bracketLifts.concat(topLifts).filter((lift) => lift > 0 && lift <= topLift);
}

function addWallTies(assembler: LayherAssembler, block: Block, wall: Wall): void {
  const { params, assembly } = assembler;
  const { levels } = assembler.lattice;
  const pattern = params.tiePattern === 'auto' ? getRequiredPattern(params, assembly).pattern : params.tiePattern;
  const { rowSpacing, innerSpacing } = TIE_PATTERNS[pattern];
  const rows = listTieRows(levels, getMin(block.legs.flat().map((leg) => leg.baseZ)), rowSpacing);
  const stairtowerLines = assembly.stairtowerCells.flatMap((cell) =>
    cell.block === block ? [cell.bay, cell.bay + 1] : [],
  );
  const fullyTiedLines = [0, block.bayCount, ...stairtowerLines];
  const wideBrackets = assembly.brackets.filter(({ width }) => width === BRACKET_WIDTHS.wide);

  for (const line of listIntegers(0, block.bayCount)) {
    const isInEveryRow = innerSpacing === rowSpacing || fullyTiedLines.includes(line);
    const collarZ = getCollarZ(getLast(block.legs[line]).baseZ);
    const topLift = getLineTopLift(block, line);
    const lineRows = rows.filter(
      ({ z, lift, index }) => z > collarZ && lift <= topLift && (isInEveryRow || (index + line) % 2 !== 0),
    );
    const liftsByLevel = new Map<number, number>();
    lineRows.forEach(({ z, lift }) => liftsByLevel.set(z, lift));
    listExtraLifts(params, wideBrackets, block, wall, line).forEach((lift) => liftsByLevel.set(levels[lift], lift));
    liftsByLevel.forEach((lift, z) => addWallTie(assembler, wall, { block, line, lift, z }));
  }
}

/** Anchors each corner leg to both of the walls beside it, one tie below the other. */
function addShaftTies(assembler: LayherAssembler, block: Block): void {
  const { legs, levels, solids } = assembler.lattice;
  const cornerLegs = legs.filter((leg) => leg.edges.length === 2);
  for (const lift of listTiedLifts(assembler, assembler.params.lifts, getMin(legs.map((leg) => leg.baseZ)))) {
    for (const leg of cornerLegs.filter(({ baseZ }) => getCollarZ(baseZ) < levels[lift])) {
      leg.edges.forEach((edge, index) => {
        const coupler = createPoint(leg, levels[lift] - TIE_DROP - index * 2 * TUBE_DIAMETER);
        const direction = createPoint(getOutwardNormal(edge), 0);
        const anchor = movePoint(coupler, direction, castRay(coupler, direction, solids));
        addTie(assembler, planHook(anchor, [coupler]), { block, line: 0, lift, z: levels[lift] });
      });
    }
  }
}

/** Clamps each leg beside the plant to it with a tube, at the tied lifts that the plant reaches. */
function addPlantTies(assembler: LayherAssembler, block: Block, plant: Bounds): void {
  const { legs, levels } = assembler.lattice;
  const { min, max } = plant;
  const locateClamp = ({ x, y }: Point2, z: number): Point3 => ({
    x: clamp(x, min.x, max.x),
    y: clamp(y, min.y, max.y),
    z,
  });
  const getReach = (leg: Point2): number => getDistance(locateClamp(leg, 0), createPoint(leg, 0));
  const candidates = legs.filter((leg) => !crossesPlant(plant, leg, leg) && getReach(leg) <= MAX_PLANT_TIE_REACH);
  const nearLegs = uniqBy(sortBy(candidates, getReach), (leg) => JSON.stringify(locateClamp(leg, 0)));
  const lastLift = countAtMost(levels, max.z) - 1;
  if (lastLift < 1) return;
  for (const lift of listTiedLifts(assembler, lastLift, getMin(legs.map((leg) => leg.baseZ)))) {
    const z = levels[lift];
    const tiedLegs = nearLegs.filter((leg) => getCollarZ(leg.baseZ) < z);
    for (const leg of tiedLegs.length < MIN_PLANT_TIE_LEG_COUNT ? [] : tiedLegs) {
      const coupler = createPoint(leg, z - TIE_DROP);
      const anchor = locateClamp(leg, coupler.z);
      const tail = movePoint(anchor, getDirection(anchor, coupler), TUBES[0].length);
      const tubeIndex = assembler.addTube(TUBES[0], 'tieTube', anchor, tail, { faceIndex: 0, lift });
      assembler.addFitting(ITEMS.tieCoupler, coupler, tubeIndex);
      const clampIndex = assembler.addFitting(TUBE_ITEMS.clampTie, anchor, tubeIndex);
      const partIndex = assembler.addDetail(clampIndex, 'tie', { kind: 'point', position: anchor });
      assembler.assembly.ties.push({ block, line: 0, lift, z, isReveal: false, partIndex });
    }
  }
}

export function addTies(assembler: LayherAssembler): void {
  const { type, params, lattice } = assembler;
  if (params.tieType === 'none') return;
  for (const block of lattice.blocks) {
    if (type === 'liftShaft') addShaftTies(assembler, block);
    else if (lattice.plant) addPlantTies(assembler, block, lattice.plant);
    else if (block.wall) addWallTies(assembler, block, block.wall);
  }
}
