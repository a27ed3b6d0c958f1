import { createPoint } from '../geometry';
import type { Cell, Edge, Lattice, LatticeLeg } from '../layout/lattice';
import type { Part, PartRole, PartShape, Point2, Point3 } from '../model';
import type { ScaffoldType } from '../options';
import type { ScaffoldParams } from '../params';
import { assertPartCount } from '../ScaffoldError';
import { createAssembly } from '../system';
import { getFamilyItem, LEDGERS, type Family } from './catalogue';
import type { Bay, LayherAssembly, Level, Span, Upright } from './structure';

type Owner = Pick<Level, 'faceIndex' | 'lift'>;
type Stock = Pick<Part, 'code'>;

/** Collects the parts, and keeps one horizontal member between any two rosettes. */
export class LayherAssembler {
  readonly type: ScaffoldType;
  readonly params: ScaffoldParams;
  readonly lattice: Lattice;
  readonly assembly: LayherAssembly = {
    ratings: { decksAndTransoms: [], accessDecks: [], narrowDecks: [] },
    deckBearers: new Map(),
    brackets: [],
    jacks: [],
    catchNets: [],
    planBracedCells: new Map(),
    stairtowerCells: [],
    inaccessibleCells: [],
    entryHeights: [],
    ...createAssembly((edge) => this.findEdgeParts(edge)),
  };
  readonly uprights: Upright[] = [];
  /** Indexed by `LatticeLeg.index`. */
  private readonly legUprights: Upright[] = [];
  /** Indexed by `Edge.index`. */
  private readonly edgeSpans: Span[] = [];
  private readonly parts: Part[] = this.assembly.parts;

  constructor(type: ScaffoldType, params: ScaffoldParams, lattice: Lattice) {
    this.type = type;
    this.params = params;
    this.lattice = lattice;
    for (const leg of lattice.legs) {
      const upright = this.addUpright(leg, leg.faceIndex, leg.baseZ, null);
      upright.leg = leg;
      this.legUprights[leg.index] = upright;
    }
    for (const edge of lattice.edges) {
      const span = this.getSpan(this.getUpright(edge.start), this.getUpright(edge.end));
      span.edge = edge;
      this.edgeSpans[edge.index] = span;
    }
  }

  addUpright({ x, y }: Point2, faceIndex: number, baseZ: number, bracketLift: number | null): Upright {
    const upright = { x, y, faceIndex, leg: null, bracketLift, baseZ, topZ: baseZ, carriesCatchWall: false, spans: [] };
    this.uprights.push(upright);
    return upright;
  }

  getUpright(leg: LatticeLeg): Upright {
    return this.legUprights[leg.index];
  }

  /** A span keeps the order of `start` and `end` from its first request. */
  getSpan(start: Upright, end: Upright): Span {
    const existing = end.spans.find((span) => span.start === start || span.end === start);
    if (existing) return existing;
    const length = Math.abs(end.x - start.x) + Math.abs(end.y - start.y);
    const span = { start, end, length, edge: null, members: new Map(), panelCounts: new Map() };
    start.spans.push(span);
    end.spans.push(span);
    return span;
  }

  getEdgeSpan(edge: Edge): Span {
    return this.edgeSpans[edge.index];
  }

  getCellBay({ block, legs, front, back, left, right }: Cell): Bay {
    return {
      origin: createPoint(legs[0], 0),
      direction: block.direction,
      inward: block.inward,
      front: this.getEdgeSpan(front),
      back: this.getEdgeSpan(back),
      left: this.getEdgeSpan(left),
      right: this.getEdgeSpan(right),
    };
  }

  addPart({ code }: Stock, role: PartRole, shape: PartShape, { faceIndex, lift }: Owner): number {
    return this.parts.push({ code, role, shape, faceIndex, lift, isMetal: role === 'board' }) - 1;
  }

  addTube({ code }: Stock, role: PartRole, start: Point3, end: Point3, { faceIndex, lift }: Owner): number {
    const shape = { kind: 'tube', start, end } as const;
    return this.parts.push({ code, role, shape, faceIndex, lift, isMetal: false }) - 1;
  }

  /** Adds a further shape of the part at `partIndex`. It is drawn but not counted. */
  addDetail(partIndex: number, role: PartRole, shape: PartShape): number {
    const { code, faceIndex, lift } = this.parts[partIndex];
    return this.parts.push({ code, role, shape, faceIndex, lift, isDetail: true }) - 1;
  }

  /** The fitting takes the face and lift of the part at `partIndex`, which it is fixed to. */
  addFitting({ code }: Stock, position: Point3, partIndex: number): number {
    const { faceIndex, lift } = this.parts[partIndex];
    const shape = { kind: 'point', position } as const;
    return this.parts.push({ code, role: 'fitting', shape, faceIndex, lift, joins: [partIndex] }) - 1;
  }

  /** Returns the part index of the member of `span` at `height` above `level`. An existing member stays. */
  addMember(family: Family, role: PartRole, span: Span, level: Level, height: number = 0): number {
    const { start, end, members } = span;
    const z = level.z + height;
    const existingIndex = members.get(z);
    if (existingIndex !== undefined) return existingIndex;
    const item = getFamilyItem(family, span.length);
    const partIndex = this.addTube(item, role, { x: start.x, y: start.y, z }, { x: end.x, y: end.y, z }, level);
    // Every bay has members, so an oversized drawing is refused before it is complete.
    assertPartCount(partIndex + 1);
    members.set(z, partIndex);
    if (z > start.topZ) start.topZ = z;
    if (z > end.topZ) end.topZ = z;
    return partIndex;
  }

  addLedger(span: Span, level: Level): number {
    return this.addMember(LEDGERS, 'ledger', span, level);
  }

  addRail(span: Span, level: Level, height: number): number {
    return this.addMember(LEDGERS, 'guardrail', span, level, height);
  }

  /** An edge along a deck may have no member of its own, so its standards light up with it. */
  private findEdgeParts(edge: Edge): number[] {
    const { standardIndexes } = this.assembly;
    const memberIndexes = [...this.getEdgeSpan(edge).members.values()];
    return memberIndexes.concat(standardIndexes[edge.start.index], standardIndexes[edge.end.index]);
  }
}
