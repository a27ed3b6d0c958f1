import { useRecordStore } from '@/stores/recordStore';
import { copyParties } from '@soleboard/core/records/parties';
import type { Collection, RecordOf } from '@soleboard/core/records/registry';
import { getLondonDate } from '@soleboard/core/rules/calendar';
import { buildTrainingMatrix } from '@soleboard/core/safety/training';
import type { DocumentRequest } from '@soleboard/documents/registry';
import {
  createEquipmentRegisterRequest,
  createSafetyDocRequest,
  createTrainingMatrixRequest,
} from '@soleboard/documents/safety/requests';
import { findRecord } from '../recordService';

function listRecords<Name extends Collection>(collection: Name): RecordOf<Name>[] {
  return [...useRecordStore.getState()[collection].values()];
}

function getCompany(companyId: string): RecordOf<'companies'> {
  const company = findRecord('companies', companyId);
  if (!company) throw new Error(`Company "${companyId}" is not in the record store`);
  return company;
}

/** Builds the safety PDFs from the device's own records, by collection. */
export const safetyRequestBuilders = {
  safetyDocs(safetyDoc: RecordOf<'safetyDocs'>): DocumentRequest {
    const company = getCompany(safetyDoc.companyId);
    const job = findRecord('jobs', safetyDoc.jobId);
    return createSafetyDocRequest(
      safetyDoc,
      copyParties(company, findRecord('clients', job?.clientId), job),
      company.rescuePlan,
    );
  },

  equipmentItems(item: RecordOf<'equipmentItems'>): DocumentRequest {
    const records = {
      items: listRecords('equipmentItems'),
      safetyDocs: listRecords('safetyDocs'),
      users: listRecords('users'),
    };
    const { company } = copyParties(getCompany(item.companyId));
    return createEquipmentRegisterRequest(item, records, company, getLondonDate(new Date()));
  },

  trainingRecords({ companyId }: RecordOf<'trainingRecords'>): DocumentRequest {
    const matrix = buildTrainingMatrix(listRecords('users'), listRecords('trainingRecords'));
    return createTrainingMatrixRequest(matrix, copyParties(getCompany(companyId)).company, getLondonDate(new Date()));
  },
};
