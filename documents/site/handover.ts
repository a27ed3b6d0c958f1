import type { Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { formatInstant } from '@soleboard/core/rules/calendar';
import {
  CLIENT_DECLARATION,
  CONTRACTOR_DECLARATION,
  describeClientSigning,
  listHandoverFacts,
  type Fact,
} from '@soleboard/core/site/reportFacts';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';
import { buildPartiesBlock, buildSignatures } from '../parts/blocks';
import { buildA4Document, pointSizes } from '../parts/page';
import { buildEvidenceBlock } from '../parts/signing';
import { buildFactTable } from '../parts/tables';
import { buildChecklistSection, buildPhotoSection } from './sections';

type Handover = RecordOf<'handovers'>;

function buildDeclaration(party: string, text: string): Content {
  return { text: [{ text: `${party}: `, bold: true }, text], fontSize: pointSizes.small, margin: [0, 0, 0, 5] };
}

function buildSignOff(handover: Handover): Content {
  const signatures = buildSignatures([
    {
      name: handover.signerName,
      capacity: handover.signerPosition,
      imageKey: handover.signature,
      signedAt: handover.signedAt,
    },
    {
      name: handover.clientName || 'Client',
      capacity: describeClientSigning(handover),
      imageKey: handover.clientSignature,
      signedAt: handover.clientSignedAt,
    },
  ]);
  return {
    unbreakable: true,
    margin: [0, 14, 0, 0],
    stack: [
      buildDeclaration('Contractor', CONTRACTOR_DECLARATION),
      buildDeclaration('Client', CLIENT_DECLARATION),
      ...signatures,
    ],
  };
}

export function buildHandoverDocument({
  handover,
  parties,
}: {
  handover: Handover;
  parties: Parties;
}): TDocumentDefinitions {
  const signedAt = handover.signedAt ?? handover.createdAt;
  const details: Fact[] = [
    ['Handed over', formatInstant(signedAt, 'D MMM YYYY')],
    ['Time', formatInstant(signedAt, 'HH:mm')],
  ];
  return buildA4Document({
    company: parties.company,
    title: 'Handover certificate',
    reference: `Tag ${handover.scaffold?.tagCode}`,
    content: [
      buildPartiesBlock(parties, details, 'Handed over to'),
      buildFactTable([
        ['Scaffold', { text: handover.scaffold?.description ?? '', bold: true }],
        ...listHandoverFacts(handover),
      ]),
      ...buildChecklistSection(handover.items),
      buildSignOff(handover),
      ...buildPhotoSection(handover.photoKeys.map((key) => ({ key }))),
      ...(handover.clientEvidence ? [buildEvidenceBlock('Record of countersigning', handover.clientEvidence)] : []),
    ],
  });
}
