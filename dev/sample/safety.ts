import type { SampleStep } from './context';
import { addDocuments } from './safety/documents';
import { addEquipment, addTraining } from './safety/registers';

export const safetySteps: SampleStep[] = [addTraining, addEquipment, addDocuments];
