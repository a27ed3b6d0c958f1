/** Estimates vertical leg loads by tributary area. Wind, continuity and brace forces all add to the result. */
import { groupBy } from 'lodash-es';
import type { LatticeLeg } from '../layout/lattice';
import { getCellArea, getPanelArea } from '../measures';
import { DUTY_CLASSES } from '../options';
import type { PartGroup } from '../partGroups';
import { flatten, getMax } from '../sequences';
import type { BuiltScaffold } from '../system';
import { createTributaries, type Tributaries } from './tributaries';

const KILONEWTONS_PER_KILOGRAM = 0.00980665;
/** 0.75 kN/m² on a 225 mm board, in kN per millimetre of length. */
const INSIDE_BOARD_LOAD = (0.75 * 0.225) / 1000;

function addGroupWeight(tributaries: readonly Tributaries[], { item: { weightKg, coverage }, parts }: PartGroup): void {
  parts.forEach((part) => {
    const { shape } = part;
    const { kind } = shape;
    const face = tributaries[part.faceIndex];
    if (kind === 'point') face.addPointWeight(shape.position, weightKg);
    else if (kind !== 'box') face.addSpreadWeight(shape.start, shape.end, weightKg);
    else face.addSpreadWeight(shape.min, shape.max, coverage ? (weightKg * getPanelArea(part)) / coverage : weightKg);
  });
}

function addSelfWeight({ lattice, partGroups }: BuiltScaffold, addLoad: (leg: LatticeLeg, load: number) => void): void {
  const tributaries = lattice.blocks.map(createTributaries);
  partGroups.forEach((group) => addGroupWeight(tributaries, group));
  lattice.blocks.forEach(({ legs, faceIndex }) => {
    const { getWeightKg } = tributaries[faceIndex];
    flatten(legs).forEach((leg) => addLoad(leg, getWeightKg(leg) * KILONEWTONS_PER_KILOGRAM));
  });
}

/** Returns the imposed load in full lifts. Where several lifts are loaded, the last carries half. */
function countFullLoads(loadedLiftCount: number): number {
  return loadedLiftCount > 1 ? loadedLiftCount - 0.5 : loadedLiftCount;
}

/** Returns the self-weight plus imposed load of each leg in kN. */
export function estimateLegLoads(scaffold: BuiltScaffold): Map<LatticeLeg, number> {
  const { params, lattice, assembly } = scaffold;
  const loads = new Map<LatticeLeg, number>();
  const addLoad = (leg: LatticeLeg, load: number): void => void loads.set(leg, (loads.get(leg) ?? 0) + load);
  addSelfWeight(scaffold, addLoad);

  const insideBoardCount = getMax(assembly.decks.map((deck) => deck.insideBoardCount));
  for (const cell of lattice.cells) {
    const factor = countFullLoads(Math.min(params.loadedLifts, cell.boardedLifts.size));
    const cornerLoad = (factor * DUTY_CLASSES[params.dutyClass].load * getCellArea(cell)) / 4;
    cell.legs.forEach((leg) => addLoad(leg, cornerLoad));
    if (!cell.back.wall) continue;
    const { start, end, length } = cell.back;
    for (const leg of [start, end]) addLoad(leg, (factor * insideBoardCount * INSIDE_BOARD_LOAD * length) / 2);
  }
  for (const decks of Object.values(groupBy(assembly.bracketDecks, (deck) => deck.edge.index))) {
    const { edge, width } = decks[0];
    const factor = countFullLoads(Math.min(params.loadedLifts, decks.length));
    const legLoad = (factor * DUTY_CLASSES[params.dutyClass].load * edge.length * width) / 2e6;
    addLoad(edge.start, legLoad);
    addLoad(edge.end, legLoad);
  }
  return loads;
}
