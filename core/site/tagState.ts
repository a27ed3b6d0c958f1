/** The one rule for what a tag shows and when its scaffold is next inspected. */
import { compact, differenceBy, max, maxBy, min, sortBy } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import type { AlterationKind } from '../records/site/alteration';
import type { ScaffoldStatus } from '../records/site/scaffold';
import { addDays, countDaysBetween, getLondonDate, getLondonInstant, type CalendarDate } from '../rules/calendar';

/** Work at Height Regulations 2005, regulation 12(4). */
export const INSPECTION_INTERVAL_DAYS = 7;

/** In order of precedence. Only `handedOver` and `safe` allow use. */
export type TagState = 'struck' | 'unsafe' | 'building' | 'altered' | 'overdue' | 'handedOver' | 'safe';

type Inspection = RecordOf<'inspections'>;

export interface ScaffoldHistory {
  scaffold: RecordOf<'scaffolds'>;
  handovers: readonly RecordOf<'handovers'>[];
  inspections: readonly Inspection[];
  alterations: readonly RecordOf<'alterations'>[];
  /** The bookings of the scaffold's job that the caller can see. */
  bookings: readonly RecordOf<'bookings'>[];
}

/** An event that only a later inspection clears. */
export interface InspectionTrigger {
  kind: AlterationKind;
  date: string;
  /** For staff only. A booking's trigger has none. */
  note?: string;
  /** Set if the office has voided the alteration. */
  isVoid?: boolean;
}

export interface Tag {
  state: TagState;
  handedOverAt: string | null;
  /** The latest handover certificate that is not void. Its restrictions are the ones in force. */
  certificate: RecordOf<'handovers'> | null;
  /** The report that decides the state. It is void only if it is unsafe. */
  latestInspection: Inspection | null;
  /** The uninspected event that decides the state. */
  trigger: InspectionTrigger | null;
  /** Null if the state is `struck` or `building`. */
  dueDate: CalendarDate | null;
  /** True from `dueDate` onwards. */
  isDue: boolean;
  overdueDayCount: number;
}

function getLondonIsoTime(date: CalendarDate, time: string = '00:00'): string {
  return getLondonInstant(date, time).toISOString();
}

/** Returns an empty string, which precedes every instant, if `times` holds none. */
export function getLatestTime(times: readonly (string | null | undefined)[]): string {
  return max(compact(times)) ?? '';
}

function listCertificates({ handovers }: ScaffoldHistory): RecordOf<'handovers'>[] {
  return handovers.filter((handover) => !handover.voidedAt);
}

/** Returns the earliest of the entered date and the certificates that are not void. */
function getHandoverTime(history: ScaffoldHistory): string | null {
  const { scaffold, handovers } = history;
  const isFromCertificate = handovers.some((handover) => handover.signedAt === scaffold.handedOverAt);
  const certificateTimes = listCertificates(history).map((handover) => handover.signedAt);
  return min(compact([isFromCertificate ? null : scaffold.handedOverAt, ...certificateTimes])) ?? null;
}

/** Voiding withdraws a safe report but not an unsafe one. At equal times the unsafe report wins. */
function findLatestInspection(inspections: readonly Inspection[]): Inspection | null {
  const isUnsafe = (inspection: Inspection): boolean => inspection.result === 'unsafe';
  const effective = inspections.filter((inspection) => !inspection.voidedAt || isUnsafe(inspection));
  return sortBy(effective, ['date', isUnsafe]).pop() ?? null;
}

/** A dismantle counts, because whatever it leaves standing has been altered. */
export function altersScaffolds({ type }: Pick<RecordOf<'bookings'>, 'type'>): boolean {
  return type !== 'erect';
}

export function isTriggerBooking(booking: RecordOf<'bookings'>): boolean {
  return altersScaffolds(booking) && booking.status !== 'cancelled';
}

/** A booking that is not marked done takes effect when its day ends, because the work may finish at any hour. */
export function getBookingDayEnd({ date }: { date: CalendarDate }): string {
  return getLondonIsoTime(addDays(date, 1));
}

function listBookingTriggers({ scaffold, bookings }: ScaffoldHistory): InspectionTrigger[] {
  const copies = differenceBy(scaffold.plannedAlterations, bookings, 'id');
  const dates = [
    ...copies.map((copy) => copy.doneAt ?? getBookingDayEnd(copy)),
    ...bookings
      .filter(isTriggerBooking)
      .map((booking) =>
        booking.status === 'done' ? (booking.doneAt ?? booking.updatedAt) : getBookingDayEnd(booking),
      ),
  ];
  return dates.map((date) => ({ kind: 'alteration', date }));
}

/**
 * A void alteration still needs an inspection. The office cannot see the scaffold, and anyone who saw the warning on the
 * tag had no reason to record another.
 */
function listAlterationTriggers({ alterations }: ScaffoldHistory): InspectionTrigger[] {
  return alterations.map(({ kind, date, note, voidedAt }) =>
    voidedAt ? { kind, date, isVoid: true } : { kind, date, note },
  );
}

/** Returns the latest trigger that is not void, or else the latest void one. */
function findDecidingTrigger(triggers: readonly InspectionTrigger[]): InspectionTrigger | undefined {
  return sortBy(triggers, [({ isVoid }) => !isVoid, 'date']).pop();
}

/** `today` is London's date. The result does not depend on the order of any list in `history`. */
export function deriveTag(history: ScaffoldHistory, today: CalendarDate): Tag {
  const { scaffold } = history;
  const alterations = listAlterationTriggers(history);
  const handedOverAt = getHandoverTime(history);
  const latestInspection = findLatestInspection(history.inspections);
  const certificate = maxBy(listCertificates(history), 'signedAt') ?? null;
  const buildTag = (state: TagState, dueDate: CalendarDate | null, trigger: InspectionTrigger | null = null): Tag => ({
    state,
    handedOverAt,
    certificate,
    latestInspection,
    trigger,
    dueDate,
    isDue: dueDate !== null && dueDate <= today,
    overdueDayCount: dueDate === null ? 0 : Math.max(0, countDaysBetween(dueDate, today)),
  });
  // A device's clock can be behind the one that dated the event.
  const getEventDate = ({ date }: { date: string }): CalendarDate => [getLondonDate(date), today].sort()[0];

  if (scaffold.struckAt) return buildTag('struck', null);

  const closure = findDecidingTrigger(
    alterations.filter(({ kind, date }) => kind === 'unsafe' && (!latestInspection || date >= latestInspection.date)),
  );
  if (closure) return buildTag('unsafe', getEventDate(closure), closure);
  if (latestInspection?.result === 'unsafe') return buildTag('unsafe', getEventDate(latestInspection));

  if (!handedOverAt) return buildTag('building', null);

  // Only the first handover starts the clock, even if it is void, so that a new certificate cannot replace an inspection.
  const certificateTimes = compact(history.handovers.map((handover) => handover.signedAt));
  const [firstHandoverTime] = [handedOverAt, ...certificateTimes].sort();
  const priorInspectionTime = scaffold.priorInspectionDate && getLondonIsoTime(scaffold.priorInspectionDate);
  const checkedAt = getLatestTime([firstHandoverTime, priorInspectionTime, latestInspection?.date]);
  // An entered date can be edited, so only a signed document supersedes a recorded alteration.
  const firstCertificateTime = certificateTimes.find((time) => time === firstHandoverTime);
  const signedCheckAt = getLatestTime([firstCertificateTime, latestInspection?.date]);
  const bookingTriggers = listBookingTriggers(history).filter(({ date }) => date >= checkedAt);
  const activeTriggers = [
    ...alterations.filter(({ date }) => date >= signedCheckAt),
    ...bookingTriggers.filter(({ date }) => getLondonDate(date) <= today),
  ];
  const [dueDate] = [
    addDays(getLondonDate(checkedAt), INSPECTION_INTERVAL_DAYS),
    ...activeTriggers.map(getEventDate),
    ...bookingTriggers.map(({ date }) => getLondonDate(date)),
  ].sort();

  if (activeTriggers.length > 0) return buildTag('altered', dueDate, findDecidingTrigger(activeTriggers));
  if (dueDate < today) return buildTag('overdue', dueDate);
  // A scaffold that was entered as standing stays on the due list, but is not green while every certificate is void.
  if (!certificate && certificateTimes.length > 0) return buildTag('building', null);
  return buildTag(latestInspection || priorInspectionTime ? 'safe' : 'handedOver', dueDate);
}

/** Returns the stored `status`, which does not depend on the date. */
export function getScaffoldStatus({ state }: Tag): ScaffoldStatus {
  return state === 'struck' || state === 'unsafe' || state === 'building' ? state : 'handedOver';
}

/** Orders unsafe scaffolds first, then by due date, with those not handed over last. */
export function sortByUrgency<Item extends { tag: Tag }>(items: readonly Item[]): Item[] {
  return sortBy(items, [({ tag }) => tag.state !== 'unsafe', ({ tag }) => tag.dueDate]);
}
