/** Measures the ties as built. */
import { hasLift, listPairs, listStraightCells, type Block, type LatticeLeg } from '../layout/lattice';
import { getMax, getMaxInterval, getMin, sortUnique } from '../sequences';
import type { BuiltScaffold, BuiltTie } from '../system';

/** Legs that are restrained together: one line of an elevation, or the whole of a shaft or platform. */
export interface TiedLine {
  legs: LatticeLeg[];
  /** The lifts at which the line is tied, or lies between two ties. */
  tiedLifts: number[];
  /** The longest vertical distance from the base to a tie, or between ties. */
  spacingUp: number;
  liftsAboveTopTie: number;
}

export interface TieSpan {
  ties: BuiltTie[];
  length: number;
  bayCount: number;
}

export interface TieSurvey {
  lines: TiedLine[];
  spans: TieSpan[];
  spacingUp: number;
  spacingAlong: number;
}

function createLine(legs: LatticeLeg[], ties: readonly BuiltTie[], lastLift: number): TiedLine {
  const baseZ = getMin(legs.map((leg) => leg.baseZ));
  const tiedLifts = ties.map((tie) => tie.lift);
  const spacingUp = getMaxInterval(sortUnique([baseZ].concat(ties.map((tie) => tie.z))));
  return { legs, tiedLifts, spacingUp, liftsAboveTopTie: lastLift - getMax(tiedLifts) };
}

function surveyWall(block: Block, ties: BuiltTie[]): Pick<TieSurvey, 'lines' | 'spans'> {
  const cells = listStraightCells(block);
  const pairs = listPairs(block);
  const tiesByLine = pairs.map((): BuiltTie[] => []);
  const spans: TieSpan[] = [];
  ties.sort((first, second) => first.z - second.z || first.line - second.line);
  ties.forEach((tie, index) => {
    tiesByLine[tie.line].push(tie);
    const next = ties[index + 1];
    if (next?.z !== tie.z || !cells.slice(tie.line, next.line).every((cell) => hasLift(cell, tie.lift))) return;
    const length = block.lineOffsets[next.line] - block.lineOffsets[tie.line];
    spans.push({ ties: [tie, next], length, bayCount: next.line - tie.line });
    for (let line = tie.line + 1; line < next.line; line += 1) tiesByLine[line].push(tie);
  });
  return { spans, lines: pairs.map(({ lastLift }, line) => createLine(block.legs[line], tiesByLine[line], lastLift)) };
}

export function surveyTies({ lattice, assembly }: BuiltScaffold): TieSurvey {
  const surveys = lattice.blocks.map((block) => {
    const ties = assembly.ties.filter((tie) => tie.block === block);
    return block.wall
      ? surveyWall(block, ties)
      : { spans: [], lines: [createLine(lattice.legs, ties, lattice.levels.length - 1)] };
  });
  const lines = surveys.flatMap((survey) => survey.lines);
  const spans = surveys.flatMap((survey) => survey.spans);
  return {
    lines,
    spans,
    spacingUp: getMax(lines.map((line) => line.spacingUp)),
    spacingAlong: getMax(spans.map((span) => span.length)),
  };
}
