import { isInternalLeg } from '../layout/lattice';
import { accumulateOffsets, countAtMost, getMax, getMin } from '../sequences';
import { getFamilyItem, ITEMS, STANDARDS, TOP_STANDARDS, type Family } from './catalogue';
import { getCollarZ } from './dimensions';
import type { LayherAssembler } from './LayherAssembler';
import { FULL_LIFT_HEIGHT, ROSETTE_MARGIN, ROSETTE_SPACING } from './sizes';
import type { Upright } from './structure';

/** The top standard is long enough to pass through the top deck unjointed. */
const MAX_TOP_LENGTHS = { guardrail: 3000, catchWall: 4000 };
const ROSETTES = { offset: ROSETTE_SPACING - ROSETTE_MARGIN, spacing: ROSETTE_SPACING };

/** Returns stock lengths from the bottom up: any short standard, 2.0 m standards, then the top one. */
function divideHeight(height: number, topFamily: Family, maxTopLength: number): number[] {
  const maxLength = Math.min(height, maxTopLength);
  const topLength = topFamily.has(maxLength)
    ? maxLength
    : getMax([...topFamily.keys()].filter((length) => length < maxLength));
  const fullCount = Math.floor((height - topLength) / FULL_LIFT_HEIGHT);
  const lengths = [(height - topLength) % FULL_LIFT_HEIGHT];
  for (let count = 0; count < fullCount; count += 1) lengths.push(FULL_LIFT_HEIGHT);
  lengths.push(topLength);
  return lengths.filter((length) => length > 0);
}

function getMaxTopLength({ lattice }: LayherAssembler, { leg, topZ, carriesCatchWall }: Upright): number {
  if (carriesCatchWall) return MAX_TOP_LENGTHS.catchWall;
  return leg && topZ === lattice.levels[leg.lastLift] ? FULL_LIFT_HEIGHT : MAX_TOP_LENGTHS.guardrail;
}

/** A stairtower's outer leg has one span in each direction. */
function measureUnrestrainedFoot({ spans, baseZ }: Upright): number {
  return getMax(spans.map(({ members }) => getMin([...members.keys()]))) - baseZ;
}

/** A leg that ends in the middle of a deck has no spigot to trip over. Joints that could lift are pinned. */
export function addStandards(assembler: LayherAssembler, upright: Upright): void {
  const { lattice, params, assembly } = assembler;
  const { x, y, leg, bracketLift, faceIndex, baseZ, topZ } = upright;
  const isPost = bracketLift !== null;
  const bottomZ = isPost ? baseZ : getCollarZ(baseZ);
  const endsInDeck = leg !== null && isInternalLeg(leg) && topZ === lattice.levels[leg.lastLift];
  const topFamily = endsInDeck ? TOP_STANDARDS : STANDARDS;
  const lengths = divideHeight(topZ - bottomZ, topFamily, getMaxTopLength(assembler, upright));
  const joints = accumulateOffsets(lengths, bottomZ + ROSETTE_MARGIN).map((z) => ({ x, y, z }));
  const isPinned = params.tieType === 'none' || params.cladding !== 'none' || upright.carriesCatchWall;

  const partIndexes = lengths.map((length, index) => {
    const item = getFamilyItem(index === lengths.length - 1 ? topFamily : STANDARDS, length);
    const start = joints[index];
    const shape = { kind: 'tube', start, end: joints[index + 1], nodes: ROSETTES } as const;
    const lift = bracketLift ?? Math.min(countAtMost(lattice.levels, start.z), lattice.levels.length - 1);
    const partIndex = assembler.addPart(item, isPost ? 'post' : 'standard', shape, { faceIndex, lift });
    if (isPost || (isPinned && index > 0)) assembler.addFitting(ITEMS.lockingPin, start, partIndex);
    if (isPost) {
      assembler.addDetail(partIndex, 'post', { kind: 'tube', start: { x, y, z: baseZ }, end: start });
    }
    return partIndex;
  });
  if (leg) assembly.standardIndexes[leg.index] = partIndexes;
  else if (!isPost) assembly.addedLegFeet.push({ height: measureUnrestrainedFoot(upright), partIndexes });
}
