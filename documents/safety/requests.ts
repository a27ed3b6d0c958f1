/** Maps records to document requests, for the server and for a device with no signal. */
import type { Letterhead, Parties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { CalendarDate } from '@soleboard/core/rules/calendar';
import { buildRegisterRows, type RegisterRecords } from '@soleboard/core/safety/equipmentState';
import { equipmentTypes, registerTitles } from '@soleboard/core/safety/equipmentTypes';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import type { SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import type { TrainingMatrix } from '@soleboard/core/safety/training';
import type { DocumentRequest } from '../registry';

function formatFilename(title: string): string {
  return `${title.replaceAll(' ', '-')}.pdf`;
}

/** `currentParties` and `currentRescuePlan` are used only where the document has no signed copy of its own. */
export function createSafetyDocRequest(
  safetyDoc: SafetyDoc,
  currentParties: Parties,
  currentRescuePlan: string,
): DocumentRequest {
  const { kind, number, signedAt } = safetyDoc;
  const data = kind === 'rams' && !signedAt ? { ...safetyDoc.data, rescuePlan: currentRescuePlan } : safetyDoc.data;
  return {
    kind: 'safetyDoc',
    filename: formatFilename(`${safetyForms[kind].name} ${number ?? (signedAt ? 'signed' : 'draft')}`),
    watermark: signedAt ? undefined : 'DRAFT',
    data: {
      // The renderer loads every media key in its data, so the stored PDFs are left out.
      safetyDoc: { ...safetyDoc, data, pdfKey: null, earlierPdfKeys: [] },
      parties: safetyDoc.parties ?? currentParties,
    },
  };
}

/** The document of an equipment item is the whole register that holds it. */
export function createEquipmentRegisterRequest(
  item: RecordOf<'equipmentItems'>,
  records: RegisterRecords,
  company: Letterhead,
  today: CalendarDate,
): DocumentRequest {
  const { register } = equipmentTypes[item.type];
  const rows = buildRegisterRows(register, records, today);
  return {
    kind: 'equipmentRegister',
    filename: formatFilename(registerTitles[register]),
    data: { company, register, rows, today },
  };
}

/** The document of a training record is the whole matrix. */
export function createTrainingMatrixRequest(
  matrix: TrainingMatrix,
  company: Letterhead,
  today: CalendarDate,
): DocumentRequest {
  return { kind: 'trainingMatrix', filename: formatFilename('Training matrix'), data: { company, matrix, today } };
}
