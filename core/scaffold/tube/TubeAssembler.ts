import {
  castRay,
  createPoint,
  expandBounds,
  getDirection,
  getDistance,
  getDotProduct,
  movePoint,
  reverseDirection,
} from '../geometry';
import type { Edge, Lattice, LatticeLeg } from '../layout/lattice';
import type { Bounds, Part, PartRole, Point3 } from '../model';
import type { ScaffoldType } from '../options';
import type { ScaffoldParams } from '../params';
import { assertPartCount } from '../ScaffoldError';
import { countAtMost, sortUnique } from '../sequences';
import { createAssembly, type Assembly } from '../system';
import { findStock, ITEMS, TUBES, type StockLength } from './catalogue';
import { MIN_TUBE_OVERHANG, TUBE_RADIUS } from './dimensions';
import { isOverUnevenGround, measureGroundClearance } from './groundClearance';
import { createTubeChooser, MAX_FREE_EXCESS, shareExcess } from './tubeLengths';

/** A straight line of one or more tubes, sleeved end to end. */
export interface Member {
  /** The unit vector from the first tube towards the last. */
  direction: Point3;
  partIndexes: number[];
  joints: readonly Point3[];
  /** The position of each joint along `direction`. */
  jointOffsets: readonly number[];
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

const UNDER_DECK_ROLES: readonly PartRole[] = ['transom', 'boardTransom', 'tieTube', 'planBrace'];
const NO_JOINTS: readonly never[] = [];

/** Returns the part index of the tube of `member` at `position`. */
export function findPartIndex(member: Member, position: Point3): number {
  const { partIndexes } = member;
  if (partIndexes.length === 1) return partIndexes[0];
  const { jointOffsets } = member;
  const offset = getDotProduct(position, member.direction);
  return partIndexes[offset < jointOffsets[0] ? 0 : countAtMost(jointOffsets, offset)];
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
  readonly assembly: Assembly = createAssembly((edge) => this.findEdgeParts(edge));
  /** Indexed by `LatticeLeg.index`. */
  readonly standards: Member[] = [];
  private readonly horizontals: (Map<number, Member> | undefined)[] = [];
  private readonly obstacles: Bounds[];
  private readonly parts: Part[] = this.assembly.parts;
  private readonly couplerCodes: Record<Coupler, string>;
  private readonly isGroundUneven: boolean;
  private readonly chooseTubes = createTubeChooser();

  constructor(type: ScaffoldType, params: ScaffoldParams, lattice: Lattice) {
    this.type = type;
    this.params = params;
    this.lattice = lattice;
    const double = params.couplerClass === 'B' ? ITEMS.doubleClassB : ITEMS.double;
    this.couplerCodes = { double: double.code, single: ITEMS.single.code, swivel: ITEMS.swivel.code };
    this.isGroundUneven = !lattice.plant && lattice.edges.some(isOverUnevenGround);
    // The real height of a wall is not entered, so nothing may overhang one at any level.
    this.obstacles = lattice.solids
      .filter((solid) => solid.kind !== 'roof')
      .map(({ kind, min, max }) =>
        expandBounds({ min, max: kind === 'plant' ? max : { ...max, z: Infinity } }, TUBE_RADIUS),
      );
  }

  /** Refuses an oversized drawing before it is complete. */
  addPart(part: Part): number {
    const partCount = this.parts.push(part);
    assertPartCount(partCount);
    return partCount - 1;
  }

  /** The fitting takes the face and lift of the first part in `joins`. */
  addFitting(code: string, position: Point3, joins: number[]): void {
    const { parts } = this;
    const { faceIndex, lift } = parts[joins[0]];
    const shape = { kind: 'point', position } as const;
    parts.push({ code, role: 'fitting', shape, faceIndex, lift, joins });
  }

  addCoupler(coupler: Coupler, position: Point3, member: Member, support: Member): void {
    const joins = [findPartIndex(member, position), findPartIndex(support, position)];
    this.addFitting(this.couplerCodes[coupler], position, joins);
  }

  /** Adds a member and couples each of its nodes to the support with the same index. */
  addCoupledMember(plan: MemberPlan, coupler: Coupler, supports: readonly Member[]): Member {
    const member = this.addMember(plan);
    const code = this.couplerCodes[coupler];
    const { nodes } = plan;
    for (let index = 0; index < supports.length; index += 1) {
      const node = nodes[index];
      this.addFitting(code, node, [findPartIndex(member, node), findPartIndex(supports[index], node)]);
    }
    return member;
  }

  addMember(plan: MemberPlan): Member {
    const { nodes, startOverhang, endOverhang, endLegs } = plan;
    const first = nodes[0];
    const last = nodes[nodes.length - 1];
    const span = getDistance(first, last);
    const forward = getDirection(first, last, span);
    const backward = reverseDirection(forward);
    let startClearance = this.getClearance(first, backward, startOverhang?.max);
    let endClearance = this.getClearance(last, forward, endOverhang?.max);
    if (endLegs && this.isGroundUneven && plan.lift <= 1) {
      startClearance = Math.min(startClearance, measureGroundClearance(endLegs[0], first.z, backward));
      endClearance = Math.min(endClearance, measureGroundClearance(endLegs[1], last.z, forward));
    }
    const startReach = startOverhang?.min ?? MIN_TUBE_OVERHANG;
    const endReach = endOverhang?.min ?? MIN_TUBE_OVERHANG;
    const startSlack = startClearance > startReach ? startClearance - startReach : 0;
    const endSlack = endClearance > endReach ? endClearance - endReach : 0;
    const length = Math.round(span) + startReach + endReach;

    const tube = findStock(TUBES, length);
    const excess = tube.length - length;
    const startExcess = shareExcess(excess, startSlack, endSlack);
    const endExcess = Math.min(excess - startExcess, endSlack);
    const projectsTooFar = startExcess > MAX_FREE_EXCESS || endExcess > MAX_FREE_EXCESS;
    if (excess < 0 || (projectsTooFar && canTakeOptionalJoint(plan))) {
      // A jointed member starts from the end with less slack, and all its excess runs past the other.
      const jointedMember =
        endSlack >= startSlack
          ? this.addJointedMember(plan, movePoint(first, backward, startReach), forward, length, endSlack)
          : this.addJointedMember(plan, movePoint(last, forward, endReach), backward, length, startSlack);
      if (jointedMember) return jointedMember;
    }
    const start = movePoint(first, backward, startReach + startExcess);
    const end = movePoint(start, forward, length + startExcess + endExcess);
    const partIndex = this.addTube(plan, tube, start, end, startExcess + endExcess < excess);
    return { direction: forward, partIndexes: [partIndex], joints: NO_JOINTS, jointOffsets: NO_JOINTS };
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

  private findEdgeParts(edge: Edge): number[] {
    return [...(this.horizontals[edge.index] ?? [])].flatMap(([z, member]) =>
      [edge.start, edge.end].map((leg) => findPartIndex(member, createPoint(leg, z))),
    );
  }

  private addTube(plan: MemberPlan, { code }: StockLength, start: Point3, end: Point3, isCut: boolean): number {
    const { role, faceIndex, lift } = plan;
    const shape = { kind: 'tube', start, end } as const;
    if (UNDER_DECK_ROLES.includes(role)) (this.assembly.underDeckTubes[lift] ??= []).push(shape);
    return this.addPart({ code, role, shape, faceIndex, lift, isCut });
  }

  /** The member runs from `start` for `length`, and at most `maxExcess` more. Returns null if one tube is best. */
  private addJointedMember(
    plan: MemberPlan,
    start: Point3,
    direction: Point3,
    length: number,
    maxExcess: number,
  ): Member | null {
    const startOffset = getDotProduct(start, direction);
    const getOffset = (point: Point3): number => Math.round(getDotProduct(point, direction) - startOffset);
    const nodeOffsets = plan.nodes.map(getOffset);
    if (nodeOffsets[0] > nodeOffsets[1]) nodeOffsets.reverse();
    const jointedSpans: number[] = [];
    plan.neighbours?.forEach(({ joints }) =>
      joints.forEach((joint) => jointedSpans.push(countAtMost(nodeOffsets, getOffset(joint)))),
    );
    const kind = plan.role === 'standard' ? 'standard' : 'horizontal';
    const tubes = this.chooseTubes({ kind, length, maxExcess, nodeOffsets, jointedSpans: sortUnique(jointedSpans) });
    if (tubes.length === 1) return null;

    const maxLength = length + maxExcess;
    const partIndexes: number[] = [];
    const joints: Point3[] = [];
    const jointOffsets: number[] = [];
    let offset = 0;
    let tubeStart = start;
    for (let index = 0; index < tubes.length; index += 1) {
      const endOffset = offset + tubes[index].length;
      const tubeEnd = movePoint(start, direction, Math.min(endOffset, maxLength));
      partIndexes.push(this.addTube(plan, tubes[index], tubeStart, tubeEnd, endOffset > maxLength));
      if (index > 0) {
        this.addFitting(ITEMS.sleeve.code, tubeStart, [partIndexes[index], partIndexes[index - 1]]);
        joints.push(tubeStart);
        jointOffsets.push(startOffset + offset);
      }
      offset = endOffset;
      tubeStart = tubeEnd;
    }
    return { direction, partIndexes, joints, jointOffsets };
  }
}
