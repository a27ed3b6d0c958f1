import { copyParties } from '@soleboard/core/records/parties';
import type { RecordOf } from '@soleboard/core/records/registry';
import { getLondonDate } from '@soleboard/core/rules/calendar';
import { buildTrainingMatrix } from '@soleboard/core/safety/training';
import type { DocumentRequest } from '@soleboard/documents/registry';
import {
  createEquipmentRegisterRequest,
  createSafetyDocRequest,
  createTrainingMatrixRequest,
} from '@soleboard/documents/safety/requests';
import { findRecord } from '../recordService';
import { getCompany, listRecords } from './storedRecords';

export function buildSafetyDocRequest(safetyDoc: RecordOf<'safetyDocs'>): DocumentRequest {
  const company = getCompany(safetyDoc.companyId);
  const job = findRecord('jobs', safetyDoc.jobId);
  return createSafetyDocRequest(
    safetyDoc,
    copyParties(company, findRecord('clients', job?.clientId), job),
    company.rescuePlan,
  );
}

export function buildEquipmentRegisterRequest(item: RecordOf<'equipmentItems'>): DocumentRequest {
  const records = {
    items: listRecords('equipmentItems'),
    safetyDocs: listRecords('safetyDocs'),
    users: listRecords('users'),
  };
  const { company } = copyParties(getCompany(item.companyId));
  return createEquipmentRegisterRequest(item, records, company, getLondonDate(new Date()));
}

export function buildTrainingMatrixRequest({ companyId }: RecordOf<'trainingRecords'>): DocumentRequest {
  const matrix = buildTrainingMatrix(listRecords('users'), listRecords('trainingRecords'));
  return createTrainingMatrixRequest(matrix, copyParties(getCompany(companyId)).company, getLondonDate(new Date()));
}
