import { buildHireTermsDocument } from './hireTerms';

export const termsDocuments = { hireTerms: buildHireTermsDocument };
