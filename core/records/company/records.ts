import { companyDefinition } from './company';
import { messageDefinition } from './message';

export const companyRecords = { companies: companyDefinition, messages: messageDefinition };
