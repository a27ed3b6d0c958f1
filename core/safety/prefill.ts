/** Fills a new safety form with what is already known. It never answers a check. */
import { compact, intersection, maxBy, omit, pick, sortBy, union } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import type { SafetyKind } from '../records/safety/safetyDoc';
import { getLondonDate, getLondonTime, type CalendarDate, type Instant } from '../rules/calendar';
import { joinParts } from '../rules/text';
import { copyEquipment, getAnswer, type Answers, type Person } from './answers';
import { getEquipmentState } from './equipmentState';
import { formatEquipmentName } from './equipmentTypes';
import { CONSTANT_HAZARDS, workTypes } from './forms/common';
import { REGISTERED_CATEGORY } from './forms/defect';
import { examinationBases } from './forms/loler';
import { safetyForms } from './forms/registry';
import { createScaffoldFromDrawing, type Drawing } from './rams/fromDrawing';
import type { RamsTick } from './rams/options';
import { isStanding, readSafetyDoc, type SafetyDoc } from './safetyDoc';
import { describeCards, hasFirstAidCard, type TrainingCard } from './training';

export interface PrefillContext {
  now: Instant;
  user: RecordOf<'users'>;
  company: Pick<RecordOf<'companies'>, 'name' | 'address' | 'postcode' | 'phone'>;
  users: ReadonlyMap<string, RecordOf<'users'>>;
  trainingCards: readonly TrainingCard[];
  safetyDocs: readonly SafetyDoc[];
  job?: RecordOf<'jobs'>;
  clientName?: string;
  /** The job's bookings and drawings. */
  bookings: readonly RecordOf<'bookings'>[];
  drawings: readonly Drawing[];
  equipmentItem?: RecordOf<'equipmentItems'>;
  /** An earlier RAMS to start from. */
  template?: SafetyDoc;
}

const STANDARD_CONTROLS =
  'Work from a guarded platform to SG4 and clip on outside it. Keep the area below closed off. Pass gear hand to hand or by rope, and share heavy lifts.';

/** Site hazards, with the RAMS site conditions that imply each. */
const conditionsByHazard: Record<string, RamsTick[]> = {
  'The public': ['Pavement or road', 'Occupied building', 'School or play area'],
  'Traffic and plant': ['Pavement or road', 'Site plant'],
  'Overhead lines': ['Overhead lines'],
  'Fragile roof': ['Fragile roof'],
  'Poor ground': ['Soft or sloping ground', 'Cellars or drains'],
  'Poor light': ['Work in the dark'],
};

export function createPerson(
  user: Pick<RecordOf<'users'>, 'id' | 'name'>,
  trainingCards: readonly TrainingCard[],
  today: CalendarDate,
): Person {
  return {
    userId: user.id,
    name: user.name,
    cards: describeCards(
      trainingCards.filter((card) => card.userId === user.id),
      today,
    ),
  };
}

/** Returns the job's next booking from today, preferring the user's own, then one that is not yet done. */
function findNextBooking({ bookings, user, now }: PrefillContext): RecordOf<'bookings'> | undefined {
  const upcoming = bookings.filter((booking) => booking.status !== 'cancelled' && booking.date >= getLondonDate(now));
  return sortBy(upcoming, [
    'date',
    (booking) => !booking.gangUserIds.includes(user.id),
    (booking) => booking.status === 'done',
    'arrivalTime',
  ])[0];
}

function listGang({ users }: PrefillContext, booking: RecordOf<'bookings'> | undefined): RecordOf<'users'>[] {
  return compact(booking?.gangUserIds.map((userId) => users.get(userId))).filter((member) => member.active);
}

/** Returns the answers of the last standing document that satisfies `predicate`, or none. */
function readLatest({ safetyDocs }: PrefillContext, predicate: (safetyDoc: SafetyDoc) => boolean): Answers {
  const latest = maxBy(
    safetyDocs.filter((safetyDoc) => isStanding(safetyDoc) && predicate(safetyDoc)),
    'signedAt',
  );
  return latest ? readSafetyDoc(latest) : {};
}

function prefillBriefing(context: PrefillContext): Answers {
  const { job, now } = context;
  const today = getLondonDate(now);
  const nextBooking = findNextBooking(context);
  const booking = nextBooking?.date === today ? nextBooking : undefined;
  const rams = readLatest(context, ({ kind, jobId }) => kind === 'rams' && jobId === job?.id);
  const safeStart = readLatest(
    context,
    ({ kind, jobId, data }) => kind === 'safeStart' && jobId === job?.id && data.date === today,
  );
  const knownHazards = Object.keys(conditionsByHazard).filter(
    (hazard) => intersection<string>(conditionsByHazard[hazard], getAnswer(rams, 'siteConditions', 'ticks')).length > 0,
  );
  return {
    workType: booking && workTypes[booking.type],
    task: safeStart.task ?? joinParts([job?.description, booking?.note], '\n'),
    place: job?.siteAddress,
    people: listGang(context, booking).map((member) => createPerson(member, [], today)),
    siteHazards: union(CONSTANT_HAZARDS, knownHazards, getAnswer(safeStart, 'siteHazards', 'ticks')),
    controls: STANDARD_CONTROLS,
  };
}

function prefillRams(context: PrefillContext): Answers {
  const { job, user, company, trainingCards, now } = context;
  const today = getLondonDate(now);
  const booking = findNextBooking(context);
  const gang = listGang(context, booking);
  return {
    scope: job?.description,
    date: booking?.date ?? null,
    principalContractor: context.clientName,
    supervisor: gang.find((member) => member.email)?.name,
    author: user.name,
    revision: '1',
    people: gang.map((member) => createPerson(member, trainingCards, today)),
    scaffolds: context.drawings.map(createScaffoldFromDrawing),
    firstAider: gang.find(({ id }) =>
      hasFirstAidCard(
        trainingCards.filter((card) => card.userId === id),
        booking?.date ?? today,
      ),
    )?.name,
    emergencyContact: company.phone ? `Our office, ${company.phone}` : '',
  };
}

/** A RAMS of the same job is the next revision. One of another job lends its wording but none of its site details. */
function prefillFromTemplate(context: PrefillContext, template: SafetyDoc): Answers {
  const earlier = readSafetyDoc(template);
  if (template.jobId !== context.job?.id) {
    const genericScaffolds = getAnswer(earlier, 'scaffolds', 'scaffolds').map((scaffold) =>
      omit(scaffold, 'size', 'designBasis', 'designReference'),
    );
    return {
      ...prefillRams(context),
      ...pick(earlier, 'hazards', 'method', 'protectiveEquipment'),
      ...(context.drawings.length === 0 && { scaffolds: genericScaffolds }),
    };
  }
  const people = getAnswer(earlier, 'people', 'people').map((person) => {
    const member = context.users.get(person.userId ?? '');
    return member ? createPerson(member, context.trainingCards, getLondonDate(context.now)) : person;
  });
  const revision = getAnswer(earlier, 'revision', 'text');
  return {
    ...omit(earlier, 'rescuePlan'),
    people,
    author: context.user.name,
    revision: /^\d+$/.test(revision) ? String(Number(revision) + 1) : '',
  };
}

function prefillExamination(context: PrefillContext): Answers {
  const { equipmentItem, user, company, safetyDocs, now } = context;
  const itemDocs = safetyDocs.filter((safetyDoc) => safetyDoc.equipmentItemId === equipmentItem?.id);
  const address = joinParts([company.address, company.postcode], ' ');
  const ownLastReport = readLatest(context, ({ kind, data }) => kind === 'loler' && data.examiner === user.name);
  return {
    previousDate: equipmentItem && getEquipmentState(equipmentItem, itemDocs, getLondonDate(now)).lastCheckDate,
    basis: examinationBases.periodic,
    premises: address,
    examiner: user.name,
    examinerEmployer: joinParts([company.name, address], ', '),
    qualifications: ownLastReport.qualifications,
  };
}

function prefillKind(kind: SafetyKind, context: PrefillContext): Answers {
  const { template, equipmentItem } = context;
  switch (kind) {
    case 'rams':
      return template ? prefillFromTemplate(context, template) : prefillRams(context);
    case 'safeStart':
    case 'powra':
    case 'toolbox':
      return prefillBriefing(context);
    case 'loler':
      return prefillExamination(context);
    case 'defect':
      return equipmentItem ? { category: REGISTERED_CATEGORY, location: formatEquipmentName(equipmentItem) } : {};
    default:
      return {};
  }
}

export function prefillAnswers(kind: SafetyKind, context: PrefillContext): Answers {
  const { now, equipmentItem, template } = context;
  const data = {
    date: getLondonDate(now),
    time: getLondonTime(now),
    item: equipmentItem && copyEquipment(equipmentItem),
    ...prefillKind(kind, context),
  };
  const answers = readSafetyDoc({ kind, data });
  return {
    ...answers,
    ...safetyForms[kind].deriveAnswers?.(readSafetyDoc({ kind, data: template?.data ?? {} }), answers),
  };
}
