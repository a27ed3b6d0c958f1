import {
  castRay,
  expandBounds,
  getDirection,
  getDistance,
  movePoint,
  projectPoint,
  reverseDirection,
} from '../geometry';
import type { Edge, Lattice, LatticeLeg } from '../layout/lattice';
import type { Bounds, Part, PartRole, Point3 } from '../model';
import type { ScaffoldType } from '../options';
import type { ScaffoldParams } from '../params';
import { assertPartCount } from '../ScaffoldError';
import { countAtMost, getLast, sortUnique } from '../sequences';
import { createAssembly, type Assembly } from '../system';
import { findStock, ITEMS, TUBES, type StockLength } from './catalogue';
import { MIN_TUBE_OVERHANG, TUBE_RADIUS } from './dimensions';
import { measureGroundClearance } from './groundClearance';
import { chooseTubes, MAX_FREE_EXCESS, shareExcess, type JointProblem } from './tubeLengths';

/** A straight line of one or more tubes, sleeved end to end. */
export interface Member {
  start: Point3;
  direction: Point3;
  partIndexes: number[];
  joints: Point3[];
  /** The distance of each joint from `start`. */
  jointOffsets: number[];
}

/** Limits on how far a member runs past its end node. */
export interface Overhang {
  min?: number;
  max?: number;
}

export interface MemberPlan {
  role: PartRole;
  faceIndex: number;
  lift: number;
  /** The collinear points at which the member is supported, in order. */
  nodes: Point3[];
  startOverhang?: Overhang;
  endOverhang?: Overhang;
  /** The legs at the first and last node. With them, the ends of a low member are kept out of the ground. */
  endLegs?: LatticeLeg[];
  /** Members whose joints this one's are staggered from. */
  neighbours?: Member[];
}

export type Coupler = 'double' | 'single' | 'swivel';

export function findPartIndex(member: Member, position: Point3): number {
  if (member.joints.length === 0) return member.partIndexes[0];
  return member.partIndexes[countAtMost(member.jointOffsets, projectPoint(position, member.start, member.direction))];
}

/** A ledger or rail may be jointed only to shorten its ends if it has an inner span for the sleeve. */
function canTakeOptionalJoint({ role, nodes }: MemberPlan): boolean {
  return (role === 'ledger' || role === 'guardrail') && nodes.length > 3;
}

/** Turns members into stock tubes and fittings, and collects the result. */
export class TubeAssembler {
  readonly type: ScaffoldType;
  readonly params: ScaffoldParams;
  readonly lattice: Lattice;
  readonly assembly: Assembly = createAssembly();
  /** Indexed by `LatticeLeg.index`. */
  readonly standards: Member[] = [];
  private readonly horizontals: (Map<number, Member> | undefined)[] = [];
  private readonly obstacles: Bounds[];
  private readonly tubeChoices = new Map<string, StockLength[]>();

  constructor(type: ScaffoldType, params: ScaffoldParams, lattice: Lattice) {
    this.type = type;
    this.params = params;
    this.lattice = lattice;
    // The real height of a wall is not entered, so nothing may overhang one at any level.
    this.obstacles = lattice.solids
      .filter((solid) => solid.kind !== 'roof')
      .map(({ kind, min, max }) =>
        expandBounds({ min, max: kind === 'plant' ? max : { ...max, z: Infinity } }, TUBE_RADIUS),
      );
  }

  addPart(part: Part): number {
    const partCount = this.assembly.parts.push(part);
    assertPartCount(partCount);
    return partCount - 1;
  }

  /** The fitting takes the face and lift of the first part in `joins`. */
  addFitting(code: string, position: Point3, joins: number[]): number {
    const { faceIndex, lift } = this.assembly.parts[joins[0]];
    const shape = { kind: 'point', position } as const;
    return this.addPart({ code, role: 'fitting', shape, faceIndex, lift, joins });
  }

  addCoupler(coupler: Coupler, position: Point3, member: Member, support: Member): void {
    const item = coupler === 'double' && this.params.couplerClass === 'B' ? ITEMS.doubleClassB : ITEMS[coupler];
    this.addFitting(item.code, position, [findPartIndex(member, position), findPartIndex(support, position)]);
  }

  /** Adds a member and couples each of its nodes to the support with the same index. */
  addCoupledMember(plan: MemberPlan, coupler: Coupler, supports: readonly Member[]): Member {
    const member = this.addMember(plan);
    supports.forEach((support, index) => this.addCoupler(coupler, plan.nodes[index], member, support));
    return member;
  }

  addMember(plan: MemberPlan): Member {
    const first = plan.nodes[0];
    const last = getLast(plan.nodes);
    const forward = getDirection(first, last);
    const backward = reverseDirection(forward);
    const startOverhang = plan.startOverhang?.min ?? MIN_TUBE_OVERHANG;
    const endOverhang = plan.endOverhang?.min ?? MIN_TUBE_OVERHANG;
    let startClearance = this.getClearance(first, backward, plan.startOverhang?.max);
    let endClearance = this.getClearance(last, forward, plan.endOverhang?.max);
    if (plan.endLegs && plan.lift <= 1 && !this.lattice.plant) {
      startClearance = Math.min(startClearance, measureGroundClearance(plan.endLegs[0], first.z, backward));
      endClearance = Math.min(endClearance, measureGroundClearance(plan.endLegs[1], last.z, forward));
    }
    const startSlack = Math.max(0, startClearance - startOverhang);
    const endSlack = Math.max(0, endClearance - endOverhang);
    const length = Math.round(getDistance(first, last)) + startOverhang + endOverhang;

    const tube = findStock(TUBES, length);
    const excess = tube.length - length;
    const startExcess = shareExcess(excess, startSlack, endSlack);
    const addWholeTube = (): Member => {
      const start = movePoint(first, backward, startOverhang + startExcess);
      return this.addTubes(plan, [tube], start, forward, length + startExcess + endSlack);
    };
    const projection = Math.max(startExcess, Math.min(excess - startExcess, endSlack));
    if (excess >= 0 && (projection <= MAX_FREE_EXCESS || !canTakeOptionalJoint(plan))) return addWholeTube();

    // A jointed member starts from the end with less slack, and all its excess runs past the other.
    const isForward = endSlack >= startSlack;
    const start = isForward ? movePoint(first, backward, startOverhang) : movePoint(last, forward, endOverhang);
    const direction = isForward ? forward : backward;
    const getOffset = (point: Point3): number => Math.round(projectPoint(point, start, direction));
    const nodeOffsets = sortUnique(plan.nodes.map(getOffset));
    const neighbourJoints = (plan.neighbours ?? []).flatMap((neighbour) => neighbour.joints);
    const maxExcess = Math.max(startSlack, endSlack);
    const tubes = this.chooseTubesOnce({
      kind: plan.role === 'standard' ? 'standard' : 'horizontal',
      length,
      maxExcess,
      nodeOffsets,
      jointedSpans: sortUnique(neighbourJoints.map((joint) => countAtMost(nodeOffsets, getOffset(joint)))),
    });
    return tubes.length === 1 ? addWholeTube() : this.addTubes(plan, tubes, start, direction, length + maxExcess);
  }

  /** Returns the free distance from `origin` along `direction` before a wall or plant, capped at `max`. */
  getClearance(origin: Point3, direction: Point3, max: number = Infinity): number {
    return Math.floor(Math.min(max, castRay(origin, direction, this.obstacles)));
  }

  setHorizontal(edge: Edge, z: number, member: Member): void {
    (this.horizontals[edge.index] ??= new Map()).set(z, member);
  }

  /** Returns the ledger or transom of `edge` at the lift whose level is `z`, if it has been added. */
  findHorizontal(edge: Edge, z: number): Member | undefined {
    return this.horizontals[edge.index]?.get(z);
  }

  getHorizontal(edge: Edge, z: number): Member {
    const member = this.findHorizontal(edge, z);
    if (!member) throw new Error(`Edge ${edge.index} has no horizontal member at z = ${z}.`);
    return member;
  }

  /** Memoises `chooseTubes`: most lifts and legs repeat one of a few problems. */
  private chooseTubesOnce(problem: JointProblem): StockLength[] {
    const { kind, length, maxExcess, nodeOffsets, jointedSpans } = problem;
    const key = `${kind} ${length} ${maxExcess} ${nodeOffsets} ${jointedSpans}`;
    const tubes = this.tubeChoices.get(key) ?? chooseTubes(problem);
    this.tubeChoices.set(key, tubes);
    return tubes;
  }

  private addTubes(
    plan: MemberPlan,
    tubes: StockLength[],
    start: Point3,
    direction: Point3,
    maxLength: number,
  ): Member {
    const { role, faceIndex, lift } = plan;
    const member: Member = { start, direction, partIndexes: [], joints: [], jointOffsets: [] };
    let offset = 0;
    let tubeStart = start;
    tubes.forEach(({ code, length }) => {
      const end = movePoint(start, direction, Math.min(offset + length, maxLength));
      const isCut = offset + length > maxLength;
      const shape = { kind: 'tube', start: tubeStart, end } as const;
      const partIndex = this.addPart({ code, role, shape, faceIndex, lift, isCut });
      if (offset > 0) {
        this.addFitting(ITEMS.sleeve.code, tubeStart, [partIndex, getLast(member.partIndexes)]);
        member.joints.push(tubeStart);
        member.jointOffsets.push(offset);
      }
      member.partIndexes.push(partIndex);
      offset += length;
      tubeStart = end;
    });
    return member;
  }
}
