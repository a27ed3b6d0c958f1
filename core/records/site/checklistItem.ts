import * as z from 'zod';
import * as fields from '../fields';

const MAX_ITEM_COUNT = 100;

export const checklistItemSchema = z.object({
  label: fields.requireText('Name what was checked.'),
  ok: z.boolean('Answer every item on the checklist.'),
  note: fields.longText.trim().default(''),
  /** For a defect: it was put right during the inspection. */
  isFixed: z.boolean().optional(),
  /** For a defect: those of the record's `photoKeys` that show it. */
  photoKeys: fields.photoKeys.optional(),
});

export type ChecklistItem = z.output<typeof checklistItemSchema>;

export const checklistSchema = z.array(checklistItemSchema).max(MAX_ITEM_COUNT, `Use ${MAX_ITEM_COUNT} items at most.`);
