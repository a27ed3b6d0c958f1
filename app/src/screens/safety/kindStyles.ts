import type { IconName, Status } from '@/components/common';
import type { Tone } from '@/theme';
import type { SafetyKind } from '@soleboard/core/records/safety/safetyDoc';

interface KindStyle {
  listTitle: string;
  purpose: string;
  addLabel: string;
  icon: IconName;
  tone: Tone;
}

export const kindStyles: Record<SafetyKind, KindStyle> = {
  safeStart: {
    listTitle: 'Safe Start',
    purpose: 'The gang’s morning briefing',
    addLabel: 'New Safe Start',
    icon: 'weather-sunset-up',
    tone: 'good',
  },
  powra: {
    listTitle: 'POWRA',
    purpose: 'Stop, think, act, review',
    addLabel: 'New POWRA',
    icon: 'hand-back-right-outline',
    tone: 'warning',
  },
  rams: {
    listTitle: 'RAMS',
    purpose: 'Risks, method and rescue',
    addLabel: 'New RAMS',
    icon: 'file-document-outline',
    tone: 'info',
  },
  toolbox: {
    listTitle: 'Toolbox talks',
    purpose: 'Short talks to read out',
    addLabel: 'New toolbox talk',
    icon: 'account-voice',
    tone: 'hire',
  },
  accident: {
    listTitle: 'Accidents',
    purpose: 'Injuries, kept confidential',
    addLabel: 'Report an accident',
    icon: 'medical-bag',
    tone: 'danger',
  },
  nearMiss: {
    listTitle: 'Near misses',
    purpose: 'Close calls to learn from',
    addLabel: 'Report a near miss',
    icon: 'alert-outline',
    tone: 'warning',
  },
  defect: {
    listTitle: 'Defects',
    purpose: 'Open until closed out',
    addLabel: 'Report a defect',
    icon: 'wrench-outline',
    tone: 'info',
  },
  loler: {
    listTitle: 'LOLER register',
    purpose: 'Wheels, ropes and hoists',
    addLabel: 'Record examination',
    icon: 'hook',
    tone: 'hire',
  },
  harness: {
    listTitle: 'Harness checks',
    purpose: 'Harnesses and lanyards',
    addLabel: 'Record check',
    icon: 'carabiner',
    tone: 'good',
  },
};

const toneIcons: Partial<Record<Tone, IconName>> = {
  good: 'check',
  warning: 'clock-alert-outline',
  danger: 'alert',
  info: 'information-outline',
};
const labelIcons: Record<string, IconName | undefined> = { Draft: 'pencil-outline' };

export function createStatus({ label, tone }: Pick<Status, 'label' | 'tone'>): Status {
  return { label, tone, icon: labelIcons[label] ?? toneIcons[tone] ?? 'cancel' };
}
