/** The wording of reports and certificates, shared by their screens, client pages and PDFs. */
import type { InputOf, RecordOf } from '../records/registry';
import type { ChecklistItem } from '../records/site/checklistItem';
import { formatCount, joinParts } from '../rules/text';
import { formatLoadClass, formatMaximumLoad } from './loadClass';

type Inspection = RecordOf<'inspections'>;
export type Fact = [label: string, value: string];

export const inspectionResults = {
  safe: { label: 'Safe to use', tone: 'good' },
  unsafe: { label: 'Unsafe: do not use', tone: 'danger' },
} as const;

export const CONTRACTOR_DECLARATION =
  'This scaffold was built as specified and checked on completion. At the time of handover it was fit for the duty stated and met the Work at Height Regulations 2005.';

export const CLIENT_DECLARATION =
  'I accept this scaffold. I will keep within the loading and restrictions stated, let only the scaffolding contractor alter it, and make sure that it is inspected every seven days, after any alteration and after bad weather.';

export function listDefects({ items }: Pick<Inspection, 'items'>): ChecklistItem[] {
  return items.filter((item) => !item.ok);
}

export function formatItemOutcome({ ok, isFixed }: ChecklistItem): string {
  if (ok) return 'OK';
  return isFixed ? 'Fixed' : 'Defect';
}

/** Particulars 5 to 7 of Schedule 7 to the Work at Height Regulations 2005. Each is `None` if empty. */
export function describeFindings(inspection: Inspection): { found: string; actionTaken: string; actionNeeded: string } {
  const defects = listDefects(inspection);
  const repairs = defects.filter((item) => item.isFixed).map((item) => `${item.label}: fixed on the spot`);
  return {
    found: defects.map((item) => joinParts([item.label, item.note], ': ')).join('\n') || 'None',
    actionTaken: joinParts([...repairs, inspection.actionTaken], '\n') || 'None',
    actionNeeded: inspection.actionNeeded || 'None',
  };
}

export function listFindingFacts(inspection: Inspection): Fact[] {
  const { found, actionTaken, actionNeeded } = describeFindings(inspection);
  const facts: Fact[] = [
    ['Risks to health or safety found', found],
    ['Action taken', actionTaken],
    ['Further action needed', actionNeeded],
  ];
  return inspection.safeExplanation ? [...facts, ['Why it is safe to use', inspection.safeExplanation]] : facts;
}

/** Returns every photo of an inspection, captioned with the defect that it shows. */
export function listInspectionPhotos(inspection: Inspection): { key: string; caption: string }[] {
  return inspection.photoKeys.map((key, index) => {
    const defect = inspection.items.find((item) => item.photoKeys?.includes(key));
    return { key, caption: joinParts([`Photo ${index + 1}`, defect?.label], ': ') };
  });
}

/** What the signers of a certificate agree to. */
export function listHandoverTerms(handover: InputOf<'handovers'> & { inspectorName: string }): Fact[] {
  const { loadClass, loadedLiftCount, inspectorName } = handover;
  return [
    ['Loading class', formatLoadClass(loadClass)],
    ['Maximum load', `${formatMaximumLoad(loadClass)} on ${formatCount(loadedLiftCount, 'lift')} at a time`],
    ['Built to', handover.designBasis || 'Not stated'],
    ['Ties', handover.ties || 'Not stated'],
    ['Sheeting or netting', handover.allowsSheeting ? 'Allowed, as designed' : 'Not designed for it. Do not fit any'],
    ['Restrictions', handover.restrictions || 'None'],
    ['Weekly inspections', inspectorName ? `By ${inspectorName}` : 'To be arranged by the client'],
  ];
}

export function listHandoverFacts(handover: RecordOf<'handovers'>): Fact[] {
  return [...listHandoverTerms(handover), ['Tag', handover.tagFitted ? 'Fitted' : 'Not fitted at handover']];
}

export function describeClientSigning({ clientSignedAt, clientEvidence }: RecordOf<'handovers'>): string {
  if (!clientSignedAt) return 'Not present at handover';
  return clientEvidence ? 'For the client, signed online' : 'For the client';
}
