import type { Parties } from '@soleboard/core/records/parties';
import { formatInstant } from '@soleboard/core/rules/calendar';
import { formatJobReference } from '@soleboard/core/rules/text';
import { getAnswer } from '@soleboard/core/safety/answers';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { listOtherDetails } from '@soleboard/core/safety/otherDetails';
import {
  formatSafetyReference,
  getCapacity,
  getCurrentOutcome,
  isComplete,
  listPendingSigners,
  readSafetyDoc,
  type SafetyDoc,
} from '@soleboard/core/safety/safetyDoc';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildHeading, buildNotice, buildPartiesBlock, buildSignatures } from '../parts/blocks';
import { buildA4Document } from '../parts/page';
import { buildFactTable } from '../parts/tables';
import { buildAnswers } from './answers';
import { buildFactGrid } from './blocks';
import { buildRescuePlan } from './rams';

function buildSection(heading: string, content: Content[]): Content[] {
  return content.length > 0 ? [buildHeading(heading), ...content] : [];
}

function listDetails({ kind, signedAt }: SafetyDoc, { job }: Parties): [string, string][] {
  const details: [string, string][] = [['Signed', signedAt ? formatInstant(signedAt) : 'Not yet']];
  if (job) details.unshift(['Job', formatJobReference(job.number)]);
  if (kind === 'accident') details.push(['Confidential', 'Keep for three years']);
  return details;
}

function buildOutcome(safetyDoc: SafetyDoc): Content[] {
  const outcome = getCurrentOutcome(safetyDoc);
  return [
    ...(outcome ? [buildNotice(outcome.tone, outcome.title, outcome.detail)] : []),
    ...(isComplete(safetyDoc) ? [] : [buildNotice('neutral', 'Some questions are not answered here')]),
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
  return [{ unbreakable: true, stack: [buildHeading('Signatures'), declaration, firstRow] }, ...otherRows];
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
    reference: formatSafetyReference(safetyDoc) || 'Draft',
    content: [
      parties.job
        ? buildPartiesBlock(parties, listDetails(safetyDoc, parties))
        : buildFactGrid(listDetails(safetyDoc, parties)),
      ...buildOutcome(safetyDoc),
      ...form.steps.flatMap((step) => buildSection(step.heading, buildAnswers(step.questions, answers))),
      ...buildSection('Other details', otherDetails.length > 0 ? [buildFactTable(otherDetails)] : []),
      ...buildSignOff(safetyDoc),
      ...buildFollowUp(safetyDoc),
      ...(rescuePlan.trim() ? buildRescuePlan(rescuePlan) : []),
    ],
  });
}
