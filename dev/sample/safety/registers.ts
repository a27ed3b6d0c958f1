import type { EquipmentType } from '@soleboard/core/records/safety/equipmentItem';
import { addDays } from '@soleboard/core/rules/calendar';
import { equipmentTypes } from '@soleboard/core/safety/equipmentTypes';
import type { SampleStep } from '../context';
import { inspectorLogin, leadLogin, managerLogin, ownerLogin, secondLeadLogin } from '../logins';
import { labourerNames } from '../staff';
import { createDocWriter } from './writer';

const FIRST_CARD_NUMBER = 4_071_200;

/** Days from today to each course's expiry, by person. */
const training: Record<string, Record<string, number>> = {
  [ownerLogin.name]: { 'CISRS Advanced': 910, 'CISRS Supervisor': 640 },
  [managerLogin.name]: { 'First aid': 420 },
  [leadLogin.name]: { 'CISRS Advanced': 1130, 'Harness and rescue': 380, 'First aid': 21 },
  [secondLeadLogin.name]: { 'CISRS Advanced': 760, 'Harness and rescue': 380, 'First aid': 590 },
  [inspectorLogin.name]: { 'CISRS Advanced Inspection': 1290, 'Harness and rescue': 510 },
  [labourerNames[0]]: { 'CISRS Scaffolder': 1480, 'Harness and rescue': 380 },
  [labourerNames[1]]: { 'CISRS Labourer': 830 },
  [labourerNames[2]]: { 'CISRS Scaffolder': 245, 'Harness and rescue': -9 },
  [labourerNames[3]]: { 'CISRS Labourer': 1610 },
};

interface SampleItem {
  type: EquipmentType;
  serialNumber: string;
  model: string;
  safeWorkingLoadKg?: number;
  holderName?: string;
  location?: string;
  /** Days from today to its last check. */
  dayOffset: number;
  failedChecks?: Record<string, string>;
}

const items: SampleItem[] = [
  {
    type: 'ginWheel',
    serialNumber: 'GW-01',
    model: '250 mm ring type',
    safeWorkingLoadKg: 250,
    location: 'Lorry 1',
    dayOffset: -120,
  },
  {
    type: 'ginWheel',
    serialNumber: 'GW-02',
    model: 'Braked pulley',
    safeWorkingLoadKg: 50,
    location: 'Lorry 2',
    dayOffset: -120,
  },
  {
    type: 'rope',
    serialNumber: 'R-07',
    model: '18 mm polypropylene, 30 m',
    safeWorkingLoadKg: 50,
    location: 'Lorry 1',
    dayOffset: -174,
  },
  {
    type: 'liftingBag',
    serialNumber: 'LB-03',
    model: 'Fittings bag',
    safeWorkingLoadKg: 30,
    location: 'Lorry 2',
    dayOffset: -40,
  },
  { type: 'harness', serialNumber: 'H-101', model: 'Two-point', holderName: leadLogin.name, dayOffset: -30 },
  { type: 'harness', serialNumber: 'H-102', model: 'Two-point', holderName: secondLeadLogin.name, dayOffset: -84 },
  { type: 'harness', serialNumber: 'H-104', model: 'Two-point', holderName: labourerNames[0], dayOffset: -30 },
  {
    type: 'lanyard',
    serialNumber: 'L-211',
    model: '1.75 m with scaffold hook',
    holderName: leadLogin.name,
    dayOffset: -30,
  },
  {
    type: 'lanyard',
    serialNumber: 'L-208',
    model: '1.75 m with scaffold hook',
    location: 'Quarantine box',
    dayOffset: -2,
    failedChecks: { webbing: '3 mm cut in the edge, near the hook' },
  },
];

export const addTraining: SampleStep = async ({ owner, today }) => {
  const users = await owner.listRecords('users');
  const cards = users.flatMap(({ id, name }) =>
    Object.entries(training[name] ?? {}).map(([course, dayOffset]) => ({
      userId: id,
      course,
      expires: addDays(today, dayOffset),
    })),
  );
  for (const [index, card] of cards.entries()) {
    const isCisrsCard = card.course.startsWith('CISRS');
    await owner.createRecord('trainingRecords', {
      ...card,
      showInWallet: isCisrsCard,
      cardNumber: isCisrsCard ? String(FIRST_CARD_NUMBER + index) : null,
    });
  }
};

export const addEquipment: SampleStep = async (context) => {
  const { owner, today } = context;
  const users = await owner.listRecords('users');
  const signDoc = await createDocWriter(context);
  for (const { holderName, dayOffset, failedChecks, ...values } of items) {
    const holderId = users.find((user) => user.name === holderName)?.id;
    const equipmentItem = await owner.createRecord('equipmentItems', {
      ...values,
      holderId,
      manufacturedOn: addDays(today, -500),
    });
    const kind = equipmentTypes[values.type].register;
    const answers =
      kind === 'loler' ? { qualifications: 'Lifting equipment examiner’s certificate' } : { arrestedFall: 'No' };
    await signDoc({
      kind,
      equipmentItem,
      dayOffset,
      time: '15:30',
      signerNames: [inspectorLogin.name],
      answers,
      failedChecks,
    });
  }
};
