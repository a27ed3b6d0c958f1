import { clientDefinition } from './client';
import { jobDefinition } from './job';

export const jobRecords = { clients: clientDefinition, jobs: jobDefinition };
