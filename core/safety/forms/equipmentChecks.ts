import type { EquipmentType } from '../../records/safety/equipmentItem';
import { addMonths, type CalendarDate } from '../../rules/calendar';
import { getAnswer, type Answers } from '../answers';
import { equipmentTypes } from '../equipmentTypes';
import type { Question } from '../questions';

/** Orders the checks of one day. It is optional, because a stored check may have no time. */
export const checkTimeQuestion: Question = { key: 'time', type: 'time', label: 'Time' };

/** Returns an `isAsked` predicate that holds when the item being checked is one of `types`. */
export function createTypeCondition(...types: EquipmentType[]): (answers: Answers) => boolean {
  return (answers) => types.some((type) => type === getAnswer(answers, 'item', 'equipment')?.type);
}

/** Returns null until the item and the date are chosen. */
export function getLatestDueDate(answers: Answers): CalendarDate | null {
  const item = getAnswer(answers, 'item', 'equipment');
  const date = getAnswer(answers, 'date', 'date');
  return item && date ? addMonths(date, equipmentTypes[item.type].intervalMonths) : null;
}
