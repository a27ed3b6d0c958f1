import { findLast, findLastIndex, groupBy, sortBy } from 'lodash-es';
import type { Tone } from '../brand/tokens';
import type { RecordOf } from '../records/registry';
import { addMonths, countDaysBetween, type CalendarDate } from '../rules/calendar';
import { getAnswer } from './answers';
import { equipmentTypes, type RegisterKind } from './equipmentTypes';
import { hasArrestedFall } from './forms/harness';
import { getCheckDate, sortSignedChecks } from './history';
import { getOutcome, isIncompletePaperRecord, isOpenDefect, readSafetyDoc, type SafetyDoc } from './safetyDoc';

export const DUE_SOON_DAYS = 14;

/** In order of urgency. */
export const equipmentStatuses = {
  quarantined: { label: 'Quarantined', tone: 'danger' },
  overdue: { label: 'Overdue', tone: 'danger' },
  unchecked: { label: 'Not checked', tone: 'warning' },
  dueSoon: { label: 'Due soon', tone: 'warning' },
  inDate: { label: 'In date', tone: 'good' },
  retired: { label: 'Scrapped', tone: 'neutral' },
} satisfies Record<string, { label: string; tone: Tone }>;

export interface EquipmentState {
  status: keyof typeof equipmentStatuses;
  lastCheckDate: CalendarDate | null;
  nextDueDate: CalendarDate | null;
}

export interface RegisterRow extends EquipmentState {
  item: RecordOf<'equipmentItems'>;
  holderName: string;
}

type Item = Pick<RecordOf<'equipmentItems'>, 'type' | 'retiredOn'>;

function isVoidedWhileOpen({ kind, voidedAt, followUp }: SafetyDoc): boolean {
  return kind === 'defect' && voidedAt !== null && !followUp;
}

function isFailed(safetyDoc: SafetyDoc): boolean {
  return isVoidedWhileOpen(safetyDoc) || getOutcome(safetyDoc)?.tone === 'danger';
}

function isValidPass(check: SafetyDoc): boolean {
  if (check.voidedAt || isIncompletePaperRecord(check)) return false;
  return ['good', 'info'].includes(getOutcome(check)?.tone ?? '');
}

/** Returns the earliest of the type's interval, the examiner's own date and a repair deadline. */
function getNextDueDate(item: Item, check: SafetyDoc): CalendarDate {
  const answers = readSafetyDoc(check);
  const latestDate = addMonths(getCheckDate(check), equipmentTypes[item.type].intervalMonths);
  const statedDates = ['nextDueDate', 'repairByDate'].map((key) => getAnswer(answers, key, 'date') ?? latestDate);
  return [latestDate, ...statedDates].sort()[0];
}

/**
 * `safetyDocs` are the documents that name the item. Voiding a failed check, a repair deadline or an open defect does
 * not clear it: a later pass does. No pass lifts a quarantine while a standing check records an arrested fall, or a
 * defect report is open.
 */
export function getEquipmentState(item: Item, safetyDocs: readonly SafetyDoc[], today: CalendarDate): EquipmentState {
  const { register } = equipmentTypes[item.type];
  const history = sortSignedChecks(
    safetyDocs.filter((safetyDoc) => safetyDoc.kind === register || isVoidedWhileOpen(safetyDoc)),
  );
  const lastCheck = findLast(history, (check) => !check.voidedAt);
  const undated = { lastCheckDate: lastCheck ? getCheckDate(lastCheck) : null, nextDueDate: null };
  if (item.retiredOn) return { ...undated, status: 'retired' };

  const passIndex = findLastIndex(history, isValidPass);
  const isQuarantined =
    history.slice(passIndex + 1).some(isFailed) ||
    history.some((check) => !check.voidedAt && hasArrestedFall(check.data)) ||
    safetyDocs.some(isOpenDefect);
  if (isQuarantined) return { ...undated, status: 'quarantined' };
  if (passIndex < 0) return { ...undated, status: 'unchecked' };

  const dueDates = history.slice(passIndex).map((check) => getNextDueDate(item, check));
  const [nextDueDate] = dueDates.sort();
  const dayCount = countDaysBetween(today, nextDueDate);
  if (dayCount < 0) return { ...undated, nextDueDate, status: 'overdue' };
  return { ...undated, nextDueDate, status: dayCount <= DUE_SOON_DAYS ? 'dueSoon' : 'inDate' };
}

/** True for an item that is still on the register but must not be used. */
export function isUnusable(status: EquipmentState['status']): boolean {
  return status === 'quarantined' || status === 'overdue' || status === 'unchecked';
}

export interface RegisterRecords {
  items: readonly RecordOf<'equipmentItems'>[];
  safetyDocs: readonly SafetyDoc[];
  users: readonly RecordOf<'users'>[];
}

/** Returns a row for each item of `register`, most urgent first. */
export function buildRegisterRows(
  register: RegisterKind,
  { items, safetyDocs, users }: RegisterRecords,
  today: CalendarDate,
): RegisterRow[] {
  const statusOrder = Object.keys(equipmentStatuses);
  const docsByItem = groupBy(safetyDocs, 'equipmentItemId');
  const userNames = new Map(users.map((user) => [user.id, user.name]));
  const rows = items
    .filter((item) => equipmentTypes[item.type].register === register)
    .map((item) => ({
      item,
      holderName: userNames.get(item.holderId ?? '') ?? '',
      ...getEquipmentState(item, docsByItem[item.id] ?? [], today),
    }));
  return sortBy(rows, [(row) => statusOrder.indexOf(row.status), 'nextDueDate', 'item.serialNumber']);
}
