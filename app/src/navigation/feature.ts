import type { IconName } from '@/components/common';
import type { Tone } from '@/theme';
import type { RecordOf } from '@soleboard/core/records/registry';
import type { Role } from '@soleboard/core/records/roles';
import type { ComponentType } from 'react';
import type { AppNavigation, ScreenProps, SectionName, StackParams } from './types';

/** Without `roles`, every role has the entry. The server enforces access; this only hides what would be refused. */
export interface RoleLimited {
  roles?: readonly Role[];
}

export interface ScreenRoute<Name extends keyof StackParams> extends RoleLimited {
  /** The website address under `/app/`. Params that it does not name go in the query string, so all are strings. */
  path: string;
  component: ComponentType<ScreenProps<Name>>;
  /** Overrides the feature's `parentSection`. */
  parentSection?: SectionName;
}

/** An entry in the sidebar, and on a phone in the tab bar or the More screen. */
export interface AppSection extends RoleLimited {
  name: SectionName;
  icon: IconName;
  component: ComponentType;
  isTab?: boolean;
}

export const JOB_TAB_KEYS = [
  'drawings',
  'quotes',
  'terms',
  'bookings',
  'scaffolds',
  'inspections',
  'safety',
  'invoices',
  'photos',
] as const;
export type JobTabKey = (typeof JOB_TAB_KEYS)[number];

export interface JobTabProps {
  job: RecordOf<'jobs'>;
}

/** The component is placed inside the job screen's `ScrollBody`. */
export interface JobTab extends RoleLimited {
  key: JobTabKey;
  label: string;
  component: ComponentType<JobTabProps>;
}

/** A square on the phone's Home. With `openForJob`, the user first picks a job. */
export interface Shortcut extends RoleLimited {
  label: string;
  icon: IconName;
  tone: Tone;
  open?(navigation: AppNavigation): unknown;
  openForJob?(navigation: AppNavigation, jobId: string): unknown;
}

export interface HomeBlock extends RoleLimited {
  key: string;
  /** `tile` is a `FigureTile`. `panel` is half of a desk's width and `wide` all of it. `alert` comes first. */
  slot: 'alert' | 'tile' | 'panel' | 'wide';
  component: ComponentType;
}

export interface SettingsLink extends RoleLimited {
  label: string;
  hint: string;
  /** Listed under "You" rather than "Company". */
  isPersonal?: boolean;
  icon: IconName;
  open(navigation: AppNavigation): unknown;
}

/** What one feature adds to the app's frame. */
export interface AppFeature {
  /** The sidebar entry that is highlighted while one of `screens` is open. */
  parentSection?: SectionName;
  screens?: { [Name in keyof StackParams]?: ScreenRoute<Name> };
  sections?: readonly AppSection[];
  jobTabs?: readonly JobTab[];
  shortcuts?: readonly Shortcut[];
  homeBlocks?: readonly HomeBlock[];
  settingsLinks?: readonly SettingsLink[];
  /** Mounted for as long as someone is signed in, for background effects. It renders nothing. */
  Effects?: ComponentType;
}

export function isAvailableTo(role: Role, entry: RoleLimited): boolean {
  return entry.roles?.includes(role) ?? true;
}
