import { colors, tones } from '@soleboard/core/brand/tokens';
import {
  getRiskBand,
  getRiskScore,
  LIKELIHOOD_LABELS,
  RISK_BANDS,
  SEVERITY_LABELS,
  STOP_BAND,
} from '@soleboard/core/safety/rams/risk';
import {
  listScaffoldFacts,
  splitLines,
  type Hazard,
  type MethodSection,
  type RamsScaffold,
  type Rating,
} from '@soleboard/core/safety/rams/schemas';
import type { Content, TableCell } from 'pdfmake/interfaces';
import { buildTypedText } from '../parts/blocks';
import { CONTENT_WIDTH, headlineLevels, pointSizes } from '../parts/page';
import { buildFactTable, ruledLayout } from '../parts/tables';
import { buildHeaderRow, buildToneCell, getRemainingWidth } from './blocks';

const STEP_NUMBER_WIDTH = 28;
/** pdfmake drops an unbreakable row that is taller than the page, so rows past these limits may split. */
const UNBREAKABLE_CONTROLS = { length: 1200, lineCount: 15 };

/** The first title stays with its section's band instead of moving to the next page alone. */
function buildTitle(text: string, index: number): Content {
  return {
    text,
    bold: true,
    color: colors.brand,
    headlineLevel: index === 0 ? undefined : headlineLevels.section,
    margin: [0, 6, 0, 3],
  };
}

export function buildScaffolds(scaffolds: readonly RamsScaffold[]): Content {
  return scaffolds.map((scaffold, index) => [
    buildTitle(`Scaffold ${index + 1}: ${scaffold.name}`, index),
    buildFactTable(listScaffoldFacts(scaffold), 90),
  ]);
}

function buildRiskMatrix(): Content {
  const header = ['Likelihood × severity', ...SEVERITY_LABELS.map((label, index) => `${index + 1} ${label}`)];
  const rows = LIKELIHOOD_LABELS.map((label, rowIndex): TableCell[] => [
    `${rowIndex + 1} ${label}`,
    ...SEVERITY_LABELS.map((_label, columnIndex): TableCell => {
      const rating = { likelihood: rowIndex + 1, severity: columnIndex + 1 };
      const { color, tint } = tones[getRiskBand(rating).tone];
      const isStop = getRiskBand(rating) === STOP_BAND;
      return {
        text: String(getRiskScore(rating)),
        alignment: 'center',
        bold: true,
        color: isStop ? colors.card : color,
        fillColor: isStop ? color : tint,
      };
    }),
  ]);
  const legend = RISK_BANDS.map(({ label, tone, minScore, maxScore, meaning }): Content => ({
    text: [{ text: `${minScore} to ${maxScore}: ${label}\n`, bold: true, color: tones[tone].color }, meaning],
    margin: [0, 2, 0, 1],
  }));
  return {
    unbreakable: true,
    fontSize: pointSizes.fine,
    columnGap: 14,
    margin: [0, 0, 0, 8],
    columns: [
      {
        width: 'auto',
        table: { widths: [76, 'auto', 44, 'auto', 'auto', 44], body: [header, ...rows] },
        layout: { hLineColor: () => colors.card, vLineColor: () => colors.card },
      },
      { stack: legend },
    ],
  };
}

function buildRatingCell(rating: Rating): TableCell {
  const band = getRiskBand(rating);
  return buildToneCell(
    band.tone,
    `${getRiskScore(rating)}\n${band.label}`,
    `${rating.likelihood} × ${rating.severity}`,
  );
}

export function buildRiskAssessment(hazards: readonly Hazard[]): Content {
  const rows = hazards.map(({ title, peopleAtRisk, controls, before, after }): TableCell[] => [
    [
      { text: title, bold: true },
      { text: peopleAtRisk, color: colors.secondary },
    ],
    buildRatingCell(before),
    { ul: splitLines(controls) },
    buildRatingCell(after),
  ]);
  const dontBreakRows = hazards.every(
    ({ controls }) =>
      controls.length < UNBREAKABLE_CONTROLS.length && splitLines(controls).length < UNBREAKABLE_CONTROLS.lineCount,
  );
  const header = buildHeaderRow(['Hazard and who is at risk', 'Before', 'Controls', 'After']);
  return [
    buildRiskMatrix(),
    {
      fontSize: pointSizes.small,
      layout: ruledLayout,
      table: {
        headerRows: 1,
        keepWithHeaderRows: dontBreakRows ? 1 : 0,
        dontBreakRows,
        widths: [112, 38, getRemainingWidth(112, 38, 38), 38],
        body: [header, ...rows],
      },
    },
  ];
}

export function buildMethod(sections: readonly MethodSection[]): Content {
  return sections.map(({ title, steps }, sectionIndex) => [
    buildTitle(`${sectionIndex + 1}. ${title}`, sectionIndex),
    ...splitLines(steps).map((step, stepIndex): Content => ({
      margin: [0, 0, 0, 2],
      columns: [
        { width: STEP_NUMBER_WIDTH, text: `${sectionIndex + 1}.${stepIndex + 1}`, color: colors.secondary },
        { width: CONTENT_WIDTH - STEP_NUMBER_WIDTH, text: step },
      ],
    })),
  ]);
}

export function buildRescuePlan(plan: string): Content[] {
  return [
    {
      text: 'Appendix: rescue plan',
      bold: true,
      fontSize: pointSizes.name,
      pageBreak: 'before',
      margin: [0, 0, 0, 10],
    },
    buildTypedText(plan),
  ];
}
