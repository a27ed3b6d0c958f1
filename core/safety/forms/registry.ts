import type { SafetyKind } from '../../records/safety/safetyDoc';
import type { SafetyForm } from '../questions';
import { defectForm } from './defect';
import { harnessForm } from './harness';
import { accidentForm, nearMissForm } from './incidents';
import { lolerForm } from './loler';
import { powraForm } from './powra';
import { ramsForm } from './rams';
import { safeStartForm } from './safeStart';
import { toolboxForm } from './toolbox';

export const safetyForms: Record<SafetyKind, SafetyForm> = {
  rams: ramsForm,
  powra: powraForm,
  toolbox: toolboxForm,
  safeStart: safeStartForm,
  accident: accidentForm,
  nearMiss: nearMissForm,
  defect: defectForm,
  loler: lolerForm,
  harness: harnessForm,
};
