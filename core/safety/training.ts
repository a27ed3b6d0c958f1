import { groupBy, orderBy, sortBy, uniqBy } from 'lodash-es';
import type { RecordOf } from '../records/registry';
import { formatDate, type CalendarDate } from '../rules/calendar';
import { getExpiryState } from '../rules/expiry';
import { buildSearchText } from '../rules/search';
import { joinParts } from '../rules/text';

export const COMMON_COURSES = [
  'CISRS Labourer',
  'CISRS Trainee',
  'CISRS Scaffolder',
  'CISRS Advanced',
  'CISRS Supervisor',
  'CISRS BASE',
  'CISRS Basic Inspection',
  'CISRS Advanced Inspection',
  'Layher Allround',
  'Harness and rescue',
  'First aid',
  'Asbestos awareness',
  'Manual handling',
  'SSSTS',
  'SMSTS',
];

export type TrainingCard = Pick<RecordOf<'trainingRecords'>, 'id' | 'userId' | 'course' | 'cardNumber' | 'expires'>;
type Member = Pick<RecordOf<'users'>, 'id' | 'name' | 'active'>;

export interface TrainingMatrix {
  courses: string[];
  /** `cards` has one entry for each of `courses`. */
  rows: { userId: string; name: string; cards: (TrainingCard | null)[] }[];
}

const NEVER_EXPIRES = '9999-12-31';

/** Ignores letter case, spacing and punctuation, so that one course has one column however it was typed. */
export function getCourseKey(course: string): string {
  return buildSearchText([course]);
}

/** Returns the longest-lasting card of each person for each course. */
function listCurrentCards(cards: readonly TrainingCard[]): TrainingCard[] {
  return uniqBy(
    orderBy(cards, (card) => card.expires ?? NEVER_EXPIRES, 'desc'),
    (card) => `${card.userId}/${getCourseKey(card.course)}`,
  ).map(({ id, userId, course, cardNumber, expires }) => ({ id, userId, course, cardNumber, expires }));
}

/** Has a row for each active member, and a column for each course that one of them holds. */
export function buildTrainingMatrix(users: readonly Member[], cards: readonly TrainingCard[]): TrainingMatrix {
  const members = sortBy(
    users.filter((user) => user.active),
    (user) => user.name.toLowerCase(),
  );
  const cardsByUser = groupBy(listCurrentCards(cards), 'userId');
  const heldCourses = members.flatMap((user) => cardsByUser[user.id] ?? []).map((card) => card.course);
  const heldKeys = new Set(heldCourses.map(getCourseKey));
  const courses = uniqBy([...COMMON_COURSES, ...heldCourses.sort()], getCourseKey).filter((course) =>
    heldKeys.has(getCourseKey(course)),
  );
  return {
    courses,
    rows: members.map(({ id, name }) => ({
      userId: id,
      name,
      cards: courses.map(
        (course) => cardsByUser[id]?.find((card) => getCourseKey(card.course) === getCourseKey(course)) ?? null,
      ),
    })),
  };
}

/** Lists the matrix's cards that have expired or are about to, soonest first. */
export function listFlaggedCards(matrix: TrainingMatrix, today: CalendarDate): (TrainingCard & { name: string })[] {
  const cards = matrix.rows.flatMap(({ name, cards }) => cards.flatMap((card) => (card ? [{ ...card, name }] : [])));
  return sortBy(
    cards.filter((card) => getExpiryState(card.expires, today) !== 'valid'),
    'expires',
  );
}

/** Returns one line for each course in one person's `cards`, for a RAMS. */
export function describeCards(cards: readonly TrainingCard[], today: CalendarDate): string[] {
  return sortBy(listCurrentCards(cards), 'course').map(({ course, cardNumber, expires }) =>
    joinParts(
      [
        course,
        cardNumber && `no. ${cardNumber}`,
        expires && `${expires < today ? 'EXPIRED' : 'expires'} ${formatDate(expires)}`,
      ],
      ', ',
    ),
  );
}

export function hasFirstAidCard(cards: readonly TrainingCard[], today: CalendarDate): boolean {
  return cards.some(({ course, expires }) => {
    const key = getCourseKey(course);
    return key.includes('firstaid') && !key.includes('mental') && getExpiryState(expires, today) !== 'expired';
  });
}
