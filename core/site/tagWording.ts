/** What the app, the public page, reminders and e-mails say about a tag. */
import type { Tone } from '../brand/tokens';
import type { AlterationKind } from '../records/site/alteration';
import { formatDate } from '../rules/calendar';
import { formatCount } from '../rules/text';
import type { InspectionTrigger, Tag } from './tagState';

export const alterationLabels: Record<AlterationKind, string> = {
  alteration: 'Altered',
  weather: 'Bad weather',
  incident: 'Knocked or damaged',
  unsafe: 'Taken out of use',
};

const triggerMessages: Record<AlterationKind, string> = {
  alteration: 'This scaffold has been altered. Do not use it until it has been inspected.',
  weather: 'There has been bad weather. Do not use this scaffold until it has been inspected.',
  incident: 'This scaffold may have been damaged. Do not use it until it has been inspected.',
  unsafe: 'This scaffold has been taken out of use.',
};

function describeTrigger(trigger: InspectionTrigger | null): string {
  if (trigger?.isVoid) return 'A warning on this scaffold was withdrawn. Do not use it until it has been inspected.';
  return triggerMessages[trigger?.kind ?? 'alteration'];
}

export interface TagWording {
  title: string;
  message: string;
  tone: Tone;
}

export function describeTag({ state, trigger, dueDate, isDue }: Tag): TagWording {
  const dueDateText = dueDate && formatDate(dueDate);
  const nextDue = isDue ? 'today' : `on ${dueDateText}`;
  switch (state) {
    case 'struck':
      return { title: 'STRUCK', message: 'This scaffold is recorded as taken down. Do not use it.', tone: 'neutral' };
    case 'unsafe': {
      const message = trigger ? describeTrigger(trigger) : 'This scaffold failed its last inspection.';
      return { title: 'DO NOT USE', message, tone: 'danger' };
    }
    case 'building':
      return { title: 'NOT HANDED OVER', message: 'This scaffold is not finished. Keep off it.', tone: 'warning' };
    case 'altered':
      return { title: 'INSPECTION NEEDED', message: describeTrigger(trigger), tone: 'warning' };
    case 'overdue': {
      const message = `It was due on ${dueDateText}. Do not use this scaffold until it has been inspected.`;
      return { title: 'INSPECTION OVERDUE', message, tone: 'danger' };
    }
    case 'handedOver':
      return { title: 'HANDED OVER', message: `Ready to use. Its first inspection is due ${nextDue}.`, tone: 'good' };
    case 'safe':
      return {
        title: 'SAFE TO USE',
        message: `It passed its last inspection. The next is due ${nextDue}.`,
        tone: 'good',
      };
  }
}

/** A few words for a list: what the scaffold needs, and how urgently. */
export function summarizeTag({ state, trigger, dueDate, isDue, overdueDayCount }: Tag): { label: string; tone: Tone } {
  if (state === 'struck') return { label: 'Struck', tone: 'neutral' };
  if (state === 'unsafe') return { label: 'Do not use', tone: 'danger' };
  if (!dueDate) return { label: 'Not handed over', tone: 'neutral' };
  if (trigger) {
    const label = trigger.isVoid ? 'Inspection needed' : alterationLabels[trigger.kind];
    return { label, tone: overdueDayCount > 0 ? 'danger' : 'warning' };
  }
  if (overdueDayCount > 0) return { label: `${formatCount(overdueDayCount, 'day')} overdue`, tone: 'danger' };
  if (isDue) return { label: 'Due today', tone: 'warning' };
  return { label: `Next ${formatDate(dueDate, 'ddd D MMM')}`, tone: 'good' };
}
