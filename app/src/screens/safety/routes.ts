import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';
import type { RegisterKind } from '@soleboard/core/safety/equipmentTypes';

export type SafetyRoutes = {
  SafetyList: { kind: SafetyKind };
  /** `templateId` is an earlier RAMS to start from. */
  NewSafetyDoc: { kind: SafetyKind; jobId?: string; equipmentItemId?: string; templateId?: string };
  SafetyDoc: { safetyDocId: string };
  EquipmentRegister: { register: RegisterKind };
  EquipmentItem: { equipmentItemId: string };
  TrainingMatrix: undefined;
  RescuePlan: undefined;
};
