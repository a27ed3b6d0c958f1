import type { IconName, Status } from '@/components/common';
import type { AlterationKind } from '@soleboard/core/records/site/alteration';
import type { Tag, TagState } from '@soleboard/core/site/tagState';
import { summarizeTag } from '@soleboard/core/site/tagWording';

export const alterationIcons: Record<AlterationKind, IconName> = {
  alteration: 'wrench-outline',
  weather: 'weather-windy',
  incident: 'alert-octagon-outline',
  unsafe: 'cancel',
};

const stateIcons: Record<TagState, IconName> = {
  struck: 'archive-outline',
  unsafe: 'cancel',
  building: 'account-hard-hat-outline',
  altered: 'wrench-outline',
  overdue: 'alert',
  handedOver: 'check-circle-outline',
  safe: 'check-circle-outline',
};

export function getTagIcon({ state, trigger }: Tag): IconName {
  return trigger ? alterationIcons[trigger.kind] : stateIcons[state];
}

/** The props of a `StatusTag` for a scaffold in a list. */
export function getTagStatus(tag: Tag): Status {
  const summary = summarizeTag(tag);
  const isDueToday = summary.tone === 'warning' && !tag.trigger;
  return { ...summary, icon: isDueToday ? 'clipboard-clock-outline' : getTagIcon(tag) };
}
