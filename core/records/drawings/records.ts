import { drawingDefinition } from './drawing';

export const drawingRecords = { drawings: drawingDefinition };
