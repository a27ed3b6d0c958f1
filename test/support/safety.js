import { scaffoldSchema } from '@soleboard/core/safety/rams/schemas';
import { applySuggestions } from '@soleboard/core/safety/rams/suggestions';
import { randomUUID } from 'node:crypto';
import { drawSignature } from '../../dev/sample/pictures';
import { buildChecks } from '../../dev/sample/safety/writer';

export { buildChecks };

const people = [{ userId: null, name: 'Kyle Brennan' }];
const event = { location: 'Rear elevation', description: 'A board slipped', actions: 'Boards clamped' };
const scaffolds = [createRamsScaffold()];

export function createRamsScaffold(values) {
  return scaffoldSchema.parse({
    id: 'front',
    name: 'Front',
    system: 'Tube and fitting',
    types: ['Independent'],
    designBasis: 'TG20:21',
    ...values,
  });
}

const answersByKind = {
  safeStart: {
    workType: 'Erect',
    weather: 'Dry',
    task: 'Front elevation',
    people,
    siteHazards: ['Falls from height'],
    controls: 'Work to SG4',
  },
  powra: { task: 'Front elevation', people, siteHazards: ['Falls from height'], remainingRisk: 'Low' },
  toolbox: { topic: 'Falling objects', points: 'Never throw fittings', place: 'Yard', people },
  accident: {
    ...event,
    personName: 'Lee Dawson',
    personStatus: 'Our employee',
    occupation: 'Labourer',
    injury: 'Cut hand',
    treatment: 'First aid on site',
    absence: 'None',
  },
  nearMiss: { ...event, potentialSeverity: 'Serious injury' },
  defect: { category: 'Ladder', location: 'Lorry 1', description: 'Cracked rung', severity: 'Minor' },
  harness: { item: { id: randomUUID(), type: 'harness', serialNumber: 'H-1' }, arrestedFall: 'No' },
  loler: {
    item: { id: randomUUID(), type: 'rope', serialNumber: 'R-1', safeWorkingLoadKg: 50 },
    basis: 'Periodic',
    premises: 'Yard',
    nextDueDate: '2025-09-03',
    examiner: 'Jo Reid',
    qualifications: 'Examiner’s certificate',
    examinerEmployer: 'Example Scaffolding',
  },
  rams: {
    scope: 'Re-roof',
    duration: '2 days',
    supervisor: 'Danny Marsh',
    author: 'Sam Hartley',
    revision: '1',
    people,
    scaffolds,
    ...applySuggestions({}, { scaffolds }),
    firstAider: 'Danny Marsh',
    emergencyContact: '0113 496 0000',
    hospital: 'Leeds General Infirmary',
  },
};

/** Returns complete answers dated 3 March 2025, with every check passed. A RAMS has no rescue plan. */
export function createAnswers(kind, overrides) {
  const checks = buildChecks(kind);
  return {
    date: '2025-03-03',
    time: '07:30',
    ...(Object.keys(checks).length > 0 && { checks }),
    ...answersByKind[kind],
    ...overrides,
  };
}

export async function createSignature(member, name = member.user.name) {
  return { name, imageKey: await member.uploadMedia(await drawSignature()) };
}

export async function signSafetyDoc(member, kind, { data, id = randomUUID(), ...fields } = {}) {
  return member.runAction('safetyDocs', id, 'sign', {
    kind,
    data: createAnswers(kind, data),
    signatures: [await createSignature(member)],
    ...fields,
  });
}
