import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DateKey } from '@/domain/time/dates';
import type { Kind } from '@/domain/records/records';

export type TabRoutes = {
  Home: undefined;
  History: undefined;
  Pressure: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** Parameters can come from a typed link, so a screen checks them before use. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LogDizzy: undefined;
  LogHeadache: undefined;
  /** `tappedAt` is set when a Dizzy now tap found a spell already running. */
  Spell: { tappedAt?: string } | undefined;
  /** `date` is the episode's start date. Save goes back to where the user was, or to Home `after` logging. */
  Episode: { date: DateKey; id: string; after?: 'logging' };
  NewEpisode: { date: DateKey; kind: Kind };
  Day: { date: DateKey };
  DailyLog: { date: DateKey };
  Medications: undefined;
  LookBack: undefined;
  Reports: undefined;
  Visit: undefined;
  Paywall: undefined;
  Place: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation finds the routes by merging this interface.
    interface RootParamList extends StackRoutes {}
  }
}
