import { equipmentItemDefinition } from './equipmentItem';
import { safetyDocDefinition } from './safetyDoc';
import { trainingRecordDefinition } from './trainingRecord';

export const safetyRecords = {
  equipmentItems: equipmentItemDefinition,
  safetyDocs: safetyDocDefinition,
  trainingRecords: trainingRecordDefinition,
};
