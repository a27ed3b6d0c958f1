import { defineRecordTable } from '../../database/recordTable';

export const termsTemplates = defineRecordTable('termsTemplates');
export const hireTerms = defineRecordTable('hireTerms');
