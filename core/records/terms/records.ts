import { hireTermsDefinition } from './hireTerms';
import { termsTemplateDefinition } from './termsTemplate';

export const termsRecords = { termsTemplates: termsTemplateDefinition, hireTerms: hireTermsDefinition };
