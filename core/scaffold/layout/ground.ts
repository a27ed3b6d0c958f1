import { clamp } from 'lodash-es';
import { formatMetres } from '../format';
import type { Face } from '../model';
import { ScaffoldError } from '../ScaffoldError';
import { getSum, sortUnique } from '../sequences';
import { toWorld, type Block } from './lattice';

interface GroundStep {
  distance: number;
  drop: number;
}

/** The ground along one axis. It varies between offsets `start` and `end`, and is level beyond them. */
export interface GroundProfile {
  start: number;
  end: number;
  startZ: number;
  fall: number;
  steps: readonly GroundStep[];
}

export function assertStepsWithin(steps: readonly GroundStep[], length: number, path: string): void {
  const index = steps.findIndex((step) => step.distance > length);
  if (index === -1) return;
  throw new ScaffoldError(
    `${path}.${index}.distance`,
    `A ground step is past the end of the scaffold. Keep it within ${formatMetres(length)}, or remove it.`,
  );
}

function getStepOffset(profile: GroundProfile, step: GroundStep): number {
  return clamp(step.distance, profile.start + 1, profile.end);
}

export function getGroundZ(profile: GroundProfile, offset: number): number {
  const { start, end, startZ, fall, steps } = profile;
  if (fall === 0 && steps.length === 0) return startZ;
  const drops = steps.filter((step) => getStepOffset(profile, step) <= offset).map((step) => step.drop);
  return startZ - Math.round(fall * clamp((offset - start) / (end - start), 0, 1)) - getSum(drops);
}

/** Returns the ground line between two offsets of `profile`, with offsets measured from `first`. */
export function traceGround(profile: GroundProfile, first: number, last: number): Face['ground'] {
  const stepOffsets = profile.steps.map((step) => getStepOffset(profile, step));
  return sortUnique([first, profile.start, ...stepOffsets, profile.end, last]).flatMap((offset) => {
    const point = { offset: offset - first, z: getGroundZ(profile, offset) };
    const drop = getSum(profile.steps.filter((_, index) => stepOffsets[index] === offset).map((step) => step.drop));
    return drop === 0 ? [point] : [{ ...point, z: point.z + drop }, point];
  });
}

/** Sets `Edge.stepPoints` along `block`. Throws `ScaffoldError` at `path` if a step rises above `maxZ`. */
export function assignStepPoints(block: Block, profile: GroundProfile, maxZ: number, path: string): void {
  profile.steps.forEach((step, index) => {
    const offset = getStepOffset(profile, step);
    const bay = block.lineOffsets.findIndex((lineOffset) => lineOffset >= offset) - 1;
    const bayStartZ = getGroundZ(profile, block.lineOffsets[bay]);
    const rises = [offset - 1, offset].map((side) => getGroundZ(profile, side) - bayStartZ);
    if (block.direction.x + block.direction.y < 0) rises.reverse();
    const cells = block.cells[bay];
    [cells[0].front, ...cells.map((cell) => cell.back)].forEach((edge, row) => {
      const { baseZ } = block.legs[bay][row];
      edge.stepPoints.push(...rises.map((rise) => toWorld(block, offset, block.rowOffsets[row], baseZ + rise)));
      if (edge.stepPoints.every((point) => point.z <= maxZ)) return;
      const message = 'The ground rises to the first lift between two standards. Move a step, or change the bays.';
      throw new ScaffoldError(`${path}.${index}.drop`, message);
    });
  });
}
