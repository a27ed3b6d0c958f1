import { buildDrawingDocument } from './drawing';
import { buildLoadListDocument } from './loadList';

export const drawingsDocuments = { drawing: buildDrawingDocument, loadList: buildLoadListDocument };
