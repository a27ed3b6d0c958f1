import { EQUIPMENT_TYPES, type EquipmentType } from '../records/safety/equipmentItem';
import { formatDate } from '../rules/calendar';
import { groupThousands } from '../rules/money';
import type { EquipmentSnapshot } from './answers';

/** Each register is named by the kind of safety document that checks its items. */
export type RegisterKind = 'loler' | 'harness';

export const registerTitles: Record<RegisterKind, string> = { loler: 'LOLER register', harness: 'Harness register' };

/**
 * `intervalMonths` is the longest gap between checks. LOLER regulation 9 sets 6 months for accessories and for anything
 * that lifts people, and 12 otherwise. HSE's INDG367 advises 3 months for fall-arrest equipment used in scaffolding.
 */
export const equipmentTypes: Record<EquipmentType, { label: string; register: RegisterKind; intervalMonths: number }> =
  {
    ginWheel: { label: 'Gin wheel', register: 'loler', intervalMonths: 12 },
    rope: { label: 'Rope', register: 'loler', intervalMonths: 6 },
    liftingBag: { label: 'Lifting bag', register: 'loler', intervalMonths: 6 },
    sling: { label: 'Sling', register: 'loler', intervalMonths: 6 },
    shackle: { label: 'Shackle', register: 'loler', intervalMonths: 6 },
    goodsHoist: { label: 'Goods hoist', register: 'loler', intervalMonths: 12 },
    passengerHoist: { label: 'Passenger hoist', register: 'loler', intervalMonths: 6 },
    otherLifting: { label: 'Other lifting gear', register: 'loler', intervalMonths: 6 },
    harness: { label: 'Harness', register: 'harness', intervalMonths: 3 },
    lanyard: { label: 'Lanyard', register: 'harness', intervalMonths: 3 },
    inertiaReel: { label: 'Inertia reel', register: 'harness', intervalMonths: 3 },
    rescueKit: { label: 'Rescue kit', register: 'harness', intervalMonths: 3 },
  };

export function isRegisterKind(kind: string): kind is RegisterKind {
  return kind === 'loler' || kind === 'harness';
}

export function listEquipmentTypes(register: RegisterKind): EquipmentType[] {
  return EQUIPMENT_TYPES.filter((type) => equipmentTypes[type].register === register);
}

export function formatEquipmentName(item: EquipmentSnapshot | null): string {
  return item ? `${equipmentTypes[item.type].label} ${item.serialNumber}` : '';
}

export function formatSafeWorkingLoad({ safeWorkingLoadKg }: EquipmentSnapshot): string {
  return safeWorkingLoadKg ? `${groupThousands(safeWorkingLoadKg)} kg` : '';
}

/** Lists the particulars that are filled in. */
export function listEquipmentFacts(item: EquipmentSnapshot): [label: string, value: string][] {
  const facts: [string, string][] = [
    ['Item', equipmentTypes[item.type].label],
    ['Serial number', item.serialNumber],
    ['Make and model', item.model],
    ['Safe working load', formatSafeWorkingLoad(item)],
    ['Made', item.manufacturedOn ? formatDate(item.manufacturedOn) : ''],
  ];
  return facts.filter(([, value]) => value !== '');
}
