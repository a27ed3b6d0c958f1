import { buildEquipmentRegister, buildTrainingMatrixDocument } from './registers';
import { buildSafetyDocument } from './safetyDoc';

export const safetyDocuments = {
  safetyDoc: buildSafetyDocument,
  equipmentRegister: buildEquipmentRegister,
  trainingMatrix: buildTrainingMatrixDocument,
};
