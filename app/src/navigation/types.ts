import type { DrawingsRoutes } from '@/screens/drawings/routes';
import type { JobsRoutes } from '@/screens/jobs/routes';
import type { MoneyRoutes } from '@/screens/money/routes';
import type { QuotesRoutes } from '@/screens/quotes/routes';
import type { SafetyRoutes } from '@/screens/safety/routes';
import type { ScheduleRoutes } from '@/screens/schedule/routes';
import type { SettingsRoutes } from '@/screens/settings/routes';
import type { SiteRoutes } from '@/screens/site/routes';
import type { StaffRoutes } from '@/screens/staff/routes';
import type { TermsRoutes } from '@/screens/terms/routes';
import type { TimesheetsRoutes } from '@/screens/timesheets/routes';
import type { TransferRoutes } from '@/screens/transfer/routes';
import type { WalletRoutes } from '@/screens/wallet/routes';
import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type SectionName =
  | 'Home'
  | 'Jobs'
  | 'Schedule'
  | 'Quotes'
  | 'Inspections'
  | 'Safety'
  | 'Timesheets'
  | 'Money'
  | 'Wallet'
  | 'Settings'
  | 'More';
/** `view` selects one of a section's lists and `date` its day or week. */
export type SectionParams = { view?: string; date?: string } | undefined;
export type SectionRoutes = Record<SectionName, SectionParams>;
export type SectionRoute = RouteProp<SectionRoutes>;

export type StackParams = { Sections: NavigatorScreenParams<SectionRoutes> } & JobsRoutes &
  ScheduleRoutes &
  DrawingsRoutes &
  QuotesRoutes &
  TermsRoutes &
  SiteRoutes &
  SafetyRoutes &
  TimesheetsRoutes &
  MoneyRoutes &
  WalletRoutes &
  StaffRoutes &
  TransferRoutes &
  SettingsRoutes;

export type AppNavigation = NativeStackNavigationProp<StackParams>;
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
