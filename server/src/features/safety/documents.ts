import { getReadableFields, type RecordOf } from '@soleboard/core/records/registry';
import type { SafetyDoc } from '@soleboard/core/safety/safetyDoc';
import { buildTrainingMatrix } from '@soleboard/core/safety/training';
import {
  createEquipmentRegisterRequest,
  createSafetyDocRequest,
  createTrainingMatrixRequest,
} from '@soleboard/documents/safety/requests';
import { isNotNull } from 'drizzle-orm';
import type { DocumentSource } from '../../records/behaviour';
import type { CompanyRecords } from '../../records/CompanyRecords';
import type { Viewer } from '../../records/visibility';
import { safetyDocs } from './tables';

export async function buildSafetyDocSource(records: CompanyRecords, record: SafetyDoc): Promise<DocumentSource> {
  const { rescuePlan } = await records.getCompany();
  return createSafetyDocRequest(record, await records.getParties(record.jobId), rescuePlan);
}

export async function buildRegisterSource(
  records: CompanyRecords,
  item: RecordOf<'equipmentItems'>,
): Promise<DocumentSource> {
  const registerRecords = {
    items: await records.list('equipmentItems'),
    safetyDocs: await records.select('safetyDocs', { where: isNotNull(safetyDocs.equipmentItemId) }),
    users: await records.list('users'),
  };
  const { company } = await records.getParties(null);
  return createEquipmentRegisterRequest(item, registerRecords, company, records.today);
}

export async function buildMatrixSource(
  records: CompanyRecords,
  _record: RecordOf<'trainingRecords'>,
  _query: Record<string, string>,
  viewer?: Viewer,
): Promise<DocumentSource> {
  const cards = (await records.list('trainingRecords')).map((card) => ({
    ...card,
    cardNumber: (viewer && getReadableFields('trainingRecords', viewer.user, card).cardNumber) ?? null,
  }));
  const matrix = buildTrainingMatrix(await records.list('users'), cards);
  const { company } = await records.getParties(null);
  return createTrainingMatrixRequest(matrix, company, records.today);
}
