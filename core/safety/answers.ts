/** The stored form of each type of answer. Choices are stored as their labels, so a signed document keeps its wording. */
import * as z from 'zod';
import * as fields from '../records/fields';
import { equipmentItemDefinition } from '../records/safety/equipmentItem';
import { MAX_SIGNATURE_COUNT } from '../records/safety/safetyDoc';
import { hazardSchema, methodSectionSchema, scaffoldSchema } from './rams/schemas';

const MAX_LIST_LENGTH = 100;

function createList<Element extends z.ZodType>(
  element: Element,
  maxLength: number = MAX_LIST_LENGTH,
): z.ZodType<z.output<Element>[]> {
  return z.array(element).max(maxLength, `Add ${maxLength} at most.`).default([]);
}

const personSchema = z.object({
  /** Null for a visitor. */
  userId: fields.allowBlank(fields.id),
  name: fields.requireText('Enter their name.'),
  /** Their training as it stood when the document was written. */
  cards: createList(fields.longText),
});

const equipmentSnapshotSchema = equipmentItemDefinition.input
  .pick({ type: true, serialNumber: true, model: true, safeWorkingLoadKg: true, manufacturedOn: true })
  .extend({ id: fields.id });

const checkSchema = z.object({ ok: z.boolean(), note: fields.longText.trim().default('') });

export const answerSchemas = {
  text: fields.longText.trim().default(''),
  date: fields.allowBlank(fields.date),
  time: fields.allowBlank(fields.time),
  choice: fields.shortText.default(''),
  ticks: createList(fields.shortText),
  checklist: z.record(z.string(), checkSchema.optional()).default({}),
  people: createList(personSchema, MAX_SIGNATURE_COUNT),
  photos: fields.photoKeys.default([]),
  equipment: fields.allowBlank(equipmentSnapshotSchema),
  scaffolds: createList(scaffoldSchema),
  hazards: createList(hazardSchema),
  method: createList(methodSectionSchema),
  rescuePlan: fields.longText.default(''),
};

export type AnswerType = keyof typeof answerSchemas;
export type AnswerOf<Type extends AnswerType> = z.output<(typeof answerSchemas)[Type]>;
export type Person = z.output<typeof personSchema>;
export type Check = z.output<typeof checkSchema>;
export type EquipmentSnapshot = z.output<typeof equipmentSnapshotSchema>;

/** Answers by question key. */
export type Answers = Record<string, unknown>;

export function createBlankAnswer<Type extends AnswerType>(type: Type): AnswerOf<Type> {
  return answerSchemas[type].parse(undefined) as AnswerOf<Type>;
}

/** `answers` must come from `readAnswers` or from a form, so that each value has its question's type. */
export function getAnswer<Type extends AnswerType>(answers: Answers, key: string, type: Type): AnswerOf<Type> {
  return (answers[key] as AnswerOf<Type> | undefined) ?? createBlankAnswer(type);
}

export function copyEquipment(item: EquipmentSnapshot): EquipmentSnapshot {
  return equipmentSnapshotSchema.parse(item);
}
