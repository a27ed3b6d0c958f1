import type { Parties } from '@soleboard/core/records/parties';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { formatJobReference, formatSiteAddress } from '@soleboard/core/rules/text';
import { getAnswer } from '@soleboard/core/safety/answers';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { listOtherDetails } from '@soleboard/core/safety/otherDetails';
import {
  formatSafetyReference,
  getCapacity,
  isComplete,
  listOutcomes,
  listPendingSigners,
  readSafetyDoc,
  type SafetyDoc,
} from '@soleboard/core/safety/safetyDoc';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildNotice, buildSignatures } from '../parts/blocks';
import { breakLongWords } from '../parts/longWords';
import { buildA4Document, headlineLevels } from '../parts/page';
import { buildFactTable } from '../parts/tables';
import { buildAnswers } from './answers';
import { buildBand } from './blocks';
import { buildRescuePlan } from './rams';

const DETAILS_WORD_LENGTH = 18;

function buildSection(heading: string, content: Content[], headlineLevel?: number): Content[] {
  return content.length > 0 ? [buildBand(heading, headlineLevel), ...content] : [];
}

/** The client's billing address is left out, because these documents are passed round a site. */
function buildDetails({ kind, signedAt }: SafetyDoc, { job, client }: Parties): Content {
  const details: [string, string][] = [];
  if (job) details.push([`Site, job ${formatJobReference(job.number)}`, formatSiteAddress(job)]);
  if (client) details.push(['Client', client.name]);
  details.push(['Signed', signedAt ? formatInstant(signedAt) : 'Not yet']);
  if (kind === 'accident') details.push(['Confidential', 'Keep for three years']);
  const columns = details.map(([label, value], index) => ({
    width: index === 0 ? '38%' : '*',
    stack: [{ text: label, style: 'label' }, breakLongWords(value, DETAILS_WORD_LENGTH)],
  }));
  return { columns, columnGap: 12, margin: [0, -6, 0, 2] };
}

function buildOutcome(safetyDoc: SafetyDoc): Content[] {
  const isUnfinishedDraft = !safetyDoc.signedAt && !isComplete(safetyDoc);
  return [
    ...listOutcomes(safetyDoc).map(({ tone, title, detail }) => buildNotice(tone, title, detail)),
    ...(isUnfinishedDraft ? [buildNotice('neutral', 'Some questions are not answered here')] : []),
  ];
}

/** Those who have not signed get a blank line, so that a printed copy can be signed in ink. */
function buildSignOff(safetyDoc: SafetyDoc): Content[] {
  const [firstRow, ...otherRows] = buildSignatures([
    ...safetyDoc.signatures.map((signature, index) => ({ ...signature, capacity: getCapacity(safetyDoc, index) })),
    ...listPendingSigners(safetyDoc).map(({ name }) => ({
      name,
      capacity: 'Not yet signed',
      imageKey: null,
      signedAt: null,
    })),
  ]);
  if (!firstRow) return [];
  const declaration: Content = { text: safetyForms[safetyDoc.kind].declaration, margin: [0, 0, 0, 2] };
  return [{ unbreakable: true, stack: [buildBand('Signatures'), declaration, firstRow] }, ...otherRows];
}

function buildFollowUp({ kind, followUp }: SafetyDoc): Content[] {
  const definition = safetyForms[kind].followUp;
  if (!definition || !followUp) return [];
  return buildSection(definition.heading, [
    ...buildAnswers(definition.questions, followUp.data),
    { text: `Added after signing by ${followUp.name}, ${formatInstant(followUp.recordedAt)}`, style: 'muted' },
  ]);
}

export function buildSafetyDocument({
  safetyDoc,
  parties,
}: {
  safetyDoc: SafetyDoc;
  parties: Parties;
}): TDocumentDefinitions {
  const form = safetyForms[safetyDoc.kind];
  const answers = readSafetyDoc(safetyDoc);
  const otherDetails = listOtherDetails(safetyDoc);
  const rescuePlan = getAnswer(answers, 'rescuePlan', 'rescuePlan');
  return buildA4Document({
    company: parties.company,
    title: form.title,
    reference: safetyDoc.signedAt ? formatSafetyReference(safetyDoc) : 'Draft',
    content: [
      buildDetails(safetyDoc, parties),
      ...buildOutcome(safetyDoc),
      ...form.steps.flatMap((step) =>
        buildSection(
          step.heading,
          buildAnswers(
            step.questions.filter(({ key }) => key in safetyDoc.data),
            answers,
          ),
          step.questions.some(({ type }) => type === 'hazards') ? headlineLevels.figure : headlineLevels.section,
        ),
      ),
      ...buildSection('Other details', otherDetails.length > 0 ? [buildFactTable(otherDetails)] : []),
      ...buildSignOff(safetyDoc),
      ...buildFollowUp(safetyDoc),
      ...(rescuePlan.trim() ? buildRescuePlan(rescuePlan) : []),
    ],
  });
}
