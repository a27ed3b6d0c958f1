import { absences, personStatuses, treatments } from '@soleboard/core/safety/riddor';
import type { SampleStep } from '../context';
import { leadLogin, managerLogin, secondLeadLogin } from '../logins';
import { drawSitePhoto } from '../pictures';
import { labourerNames } from '../staff';
import { createDocWriter } from './writer';

const RESCUE_PLAN = `1. Raising the alarm
Whoever sees a fall shouts for the lead scaffolder, who stops all work and takes charge.
One person rings 999, says that someone is hanging in a harness, and waits at the gate for the ambulance.

2. Equipment
Each lorry carries a rescue kit and a first-aid box behind the passenger seat. The lead puts them at the foot of the scaffold before work starts.

3. Reaching the casualty
Rescuers clip on before they do anything else.
    a) If the casualty is awake and unhurt, talk them back on to the nearest lift.
    b) If they cannot help themselves, board out the lift below their feet and bring them on to it.
    c) If no lift is in reach, a trained rescuer lowers them with the kit.

4. Afterwards
The first aider stays with the casualty until the ambulance crew takes over. Anyone who has fallen goes to hospital.
Leave the scaffold as it is, quarantine the harness and lanyard, and ring the office.`;

const firstGang = [leadLogin.name, ...labourerNames.slice(0, 2)];
const secondGang = [secondLeadLogin.name, ...labourerNames.slice(2)];

export const addDocuments: SampleStep = async (context) => {
  const { owner, companyId, jobs } = context;
  await owner.updateRecord('companies', companyId, { rescuePlan: RESCUE_PLAN });
  const signDoc = await createDocWriter(context);
  const photoKeys = [await owner.uploadMedia(await drawSitePhoto(2))];

  await signDoc({
    kind: 'powra',
    job: jobs.millLane,
    dayOffset: -21,
    time: '07:45',
    signerNames: secondGang,
    answers: {
      siteHazards: ['Falls from height', 'Falling materials', 'Manual handling', 'Traffic and plant', 'Poor ground'],
      extraControls:
        'Telehandler kept off the north side until 14:00. Double sole boards over the backfill at the rear.',
      remainingRisk: 'Low',
    },
  }).then(({ id }) =>
    owner.runAction('safetyDocs', id, 'follow-up', {
      data: { hadNewHazards: 'No', lessons: 'Ask for the backfill to be rolled before we arrive.' },
    }),
  );
  await signDoc({
    kind: 'toolbox',
    job: jobs.parkView,
    dayOffset: -14,
    time: '08:05',
    signerNames: firstGang,
    answers: {
      topic: 'Falling objects',
      feedback: 'Lee says the fittings bag on lorry 1 is wearing through.',
      actions: 'Danny to collect a new bag from the yard tonight.',
    },
  });
  await signDoc({
    kind: 'nearMiss',
    job: jobs.millLane,
    dayOffset: -21,
    time: '11:20',
    signerNames: [secondLeadLogin.name],
    answers: {
      location: 'North-east corner, ground level',
      description:
        'The telehandler reversed to within a foot of the corner standard while two of us were on the first lift.',
      witnesses: 'Marcus Bell',
      potentialSeverity: 'Serious injury',
      cause: 'A brick delivery had blocked its usual route.',
      actions: 'The site manager has put barriers round the corner and briefed the driver.',
    },
  });
  await signDoc({
    kind: 'accident',
    job: jobs.parkView,
    dayOffset: -1,
    time: '14:10',
    signerNames: [leadLogin.name],
    answers: {
      location: 'Gable, second lift',
      description: 'A hop-up bracket swung as Lee released it and trapped his hand against the standard.',
      personName: labourerNames[1],
      personStatus: personStatuses.employee,
      occupation: 'Labourer',
      injury: 'Bruised and grazed left hand',
      treatment: treatments.firstAid,
      firstAid: 'Cleaned and dressed by Danny Marsh',
      absence: absences.none,
      cause: 'The bracket was undone without its weight being held.',
      actions: 'Gang reminded to take the weight of a bracket before undoing it.',
    },
  });
  await signDoc({
    kind: 'defect',
    job: jobs.parkView,
    dayOffset: -1,
    time: '13:20',
    signerNames: [leadLogin.name],
    answers: {
      category: 'Ladder',
      location: 'Spare 4 m steel ladder on lorry 1',
      description: 'Weld cracked on the third rung',
      severity: 'Dangerous',
      repair: 'Scrap and replace',
      immediateActions: ['Taken out of use', 'Tagged and quarantined'],
    },
  });
  await signDoc({
    kind: 'rams',
    job: jobs.albionTerrace,
    dayOffset: -1,
    time: '16:30',
    signerNames: [managerLogin.name, ...firstGang],
    answers: {
      scope:
        'Erect, hand over and later dismantle an independent scaffold to the front and gable of an occupied end terrace, for re-roofing by others.',
      duration: '1 day to erect, half a day to dismantle',
      siteConditions: ['Occupied building', 'Built before 2000'],
      deliveries:
        'The lorry parks on Back Albion Terrace. Materials are stacked in the front garden, clear of the path.',
      hospital: 'Leeds General Infirmary, LS1 3EX',
      assemblyPoint: 'Beside the lorry',
      welfare: 'The client’s downstairs toilet',
      photoKeys,
    },
  });
  await signDoc({
    kind: 'safeStart',
    job: jobs.albionTerrace,
    dayOffset: 0,
    time: '07:35',
    signerNames: firstGang.slice(0, 2),
    answers: { weather: 'Dry', changes: 'Bin lorry due about 09:00.' },
  });
};
