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
    ...createAssembly(),
    ratings: [],
    deckBearers: new Map(),
    brackets: [],
    jacks: [],
    catchNets: [],
    planBracedCells: new Map(),
    stairtowerCells: [],
    inaccessibleCells: [],
    entryHeights: [],
  };
  readonly uprights: Upright[] = [];
  /** Indexed by `LatticeLeg.index`. */
  private readonly legUprights: Upright[] = [];
  /** Indexed by `Edge.index`. */
  private readonly edgeSpans: Span[] = [];
  private readonly spans = new Map<string, Span>();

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
    const index = this.uprights.length;
    const upright = { x, y, index, faceIndex, leg: null, bracketLift, baseZ, topZ: baseZ, carriesCatchWall: false };
    this.uprights.push(upright);
    return upright;
  }

  getUpright(leg: LatticeLeg): Upright {
    return this.legUprights[leg.index];
  }

  /** A span keeps the order of `start` and `end` from its first request. */
  getSpan(start: Upright, end: Upright): Span {
    const key = start.index < end.index ? `${start.index},${end.index}` : `${end.index},${start.index}`;
    const length = Math.abs(end.x - start.x) + Math.abs(end.y - start.y);
    const span = this.spans.get(key) ?? { start, end, length, edge: null, members: new Map(), panelCounts: new Map() };
    this.spans.set(key, span);
    return span;
  }

  getEdgeSpan(edge: Edge): Span {
    return this.edgeSpans[edge.index];
  }

  getCellBay({ block, legs, front, back, left, right }: Cell): Bay {
    return {
      origin: legs[0],
      direction: block.direction,
      inward: block.inward,
      front: this.getEdgeSpan(front),
      back: this.getEdgeSpan(back),
      left: this.getEdgeSpan(left),
      right: this.getEdgeSpan(right),
    };
  }

  addPart({ code }: Stock, role: PartRole, shape: PartShape, { faceIndex, lift }: Owner): number {
    const partCount = this.assembly.parts.push({ code, role, shape, faceIndex, lift, isMetal: role === 'board' });
    assertPartCount(partCount);
    return partCount - 1;
  }

  addTube(stock: Stock, role: PartRole, start: Point3, end: Point3, owner: Owner): number {
    return this.addPart(stock, role, { kind: 'tube', start, end }, owner);
  }

  /** Adds a further shape of the part at `partIndex`. It is drawn but not counted. */
  addDetail(partIndex: number, role: PartRole, shape: PartShape): number {
    const { parts } = this.assembly;
    const detailIndex = this.addPart(parts[partIndex], role, shape, parts[partIndex]);
    parts[detailIndex].isDetail = true;
    return detailIndex;
  }

  /** The fitting takes the face and lift of the part at `partIndex`, which it is fixed to. */
  addFitting(stock: Stock, position: Point3, partIndex: number): number {
    const { parts } = this.assembly;
    const fittingIndex = this.addPart(stock, 'fitting', { kind: 'point', position }, parts[partIndex]);
    parts[fittingIndex].joins = [partIndex];
    return fittingIndex;
  }

  /** Returns the part index of the member of `span` at `level`. An existing member stays, so bearers go in first. */
  addMember(family: Family, role: PartRole, span: Span, level: Level): number {
    const { start, end, length, members } = span;
    const { z } = level;
    const existingIndex = members.get(z);
    if (existingIndex !== undefined) return existingIndex;
    const item = getFamilyItem(family, length);
    const partIndex = this.addTube(item, role, createPoint(start, z), createPoint(end, z), level);
    members.set(z, partIndex);
    if (z > start.topZ) start.topZ = z;
    if (z > end.topZ) end.topZ = z;
    return partIndex;
  }

  addLedger(span: Span, level: Level): number {
    return this.addMember(LEDGERS, 'ledger', span, level);
  }

  addRail(span: Span, { z, lift, faceIndex }: Level, height: number): number {
    return this.addMember(LEDGERS, 'guardrail', span, { z: z + height, lift, faceIndex });
  }
}
