import type { RecordOf } from '@soleboard/core/records/registry';
import { buildRegisterRows } from '@soleboard/core/safety/equipmentState';
import { equipmentTypes, registerTitles } from '@soleboard/core/safety/equipmentTypes';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import type { SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { buildTrainingMatrix } from '@soleboard/core/safety/training';
import { isNotNull } from 'drizzle-orm';
import type { DocumentSource } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';
import { safetyDocs } from './tables';

function formatFilename(title: string): string {
  return `${title.replaceAll(' ', '-')}.pdf`;
}

export async function buildSafetyDocSource(records: CompanyRecords, record: SafetyDoc): Promise<DocumentSource> {
  const isDraftRams = record.kind === 'rams' && !record.signedAt;
  const data = isDraftRams ? { ...record.data, rescuePlan: (await records.getCompany()).rescuePlan } : record.data;
  return {
    kind: 'safetyDoc',
    filename: formatFilename(`${safetyForms[record.kind].name} ${record.number ?? 'draft'}`),
    watermark: record.signedAt ? undefined : 'DRAFT',
    data: {
      // The renderer loads every media key in its data, so the stored PDFs are left out.
      safetyDoc: { ...record, data, pdfKey: null, earlierPdfKeys: [] },
      parties: record.parties ?? (await records.getParties(record.jobId)),
    },
  };
}

/** The document of an equipment item is the whole register that holds it. */
export async function buildRegisterSource(
  records: CompanyRecords,
  item: RecordOf<'equipmentItems'>,
): Promise<DocumentSource> {
  const { register } = equipmentTypes[item.type];
  const registerRecords = {
    items: await records.list('equipmentItems'),
    safetyDocs: await records.select('safetyDocs', { where: isNotNull(safetyDocs.equipmentItemId) }),
    users: await records.list('users'),
  };
  const rows = buildRegisterRows(register, registerRecords, records.today);
  const { company } = await records.getParties(null);
  return {
    kind: 'equipmentRegister',
    filename: formatFilename(registerTitles[register]),
    data: { company, register, rows, today: records.today },
  };
}

/** The document of a training record is the whole matrix. */
export async function buildMatrixSource(records: CompanyRecords): Promise<DocumentSource> {
  const matrix = buildTrainingMatrix(await records.list('users'), await records.list('trainingRecords'));
  const { company } = await records.getParties(null);
  return {
    kind: 'trainingMatrix',
    filename: formatFilename('Training matrix'),
    data: { company, matrix, today: records.today },
  };
}
