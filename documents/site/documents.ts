import { buildHandoverDocument } from './handover';
import { buildInspectionDocument } from './inspection';
import { buildRegisterDocument } from './register';
import { buildTagDocument } from './tag';

export const siteDocuments = {
  scaffoldTag: buildTagDocument,
  handover: buildHandoverDocument,
  inspection: buildInspectionDocument,
  inspectionRegister: buildRegisterDocument,
};
