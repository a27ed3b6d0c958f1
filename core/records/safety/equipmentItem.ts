import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import * as fields from '../fields';
import { ALL_ROLES } from '../roles';

export const EQUIPMENT_TYPES = [
  'ginWheel',
  'rope',
  'liftingBag',
  'sling',
  'shackle',
  'goodsHoist',
  'passengerHoist',
  'otherLifting',
  'harness',
  'lanyard',
  'inertiaReel',
  'rescueKit',
] as const;
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];

/** One item of the LOLER or harness register. Its state is derived from the safety documents that name it. */
export const equipmentItemDefinition = {
  label: 'equipment record',
  input: z.object({
    type: z.enum(EQUIPMENT_TYPES, 'Choose what it is.'),
    serialNumber: fields.requireText('Enter its serial number or your own mark.'),
    model: fields.shortText.default(''),
    safeWorkingLoadKg: fields.allowBlank(fields.createInteger(1, 100_000)),
    manufacturedOn: fields.allowBlank(fields.date),
    holderId: fields.allowBlank(fields.id),
    location: fields.shortText.default(''),
    retiredOn: fields.allowBlank(fields.date),
  }),
  managed: z.object({}),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
  references: { holderId: { collection: 'users', onDelete: 'setNull' } },
} satisfies RecordDefinition;
