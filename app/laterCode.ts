import { RestoreButton } from '@/components/backup/RestoreControls';
import { HomeExtras } from '@/components/home/HomeExtras';
import { PressureStrip } from '@/components/home/PressureStrip';
import { FirstLaunch } from '@/components/launch/FirstLaunch';
import { SheetHost } from '@/components/logging/SheetHost';
import { EndQuestion } from '@/components/spell/EndQuestion';
import { DayScreen } from './history/DayScreen';
import { LookBackScreen } from './insights/LookBackScreen';
import { ReportsScreen } from './insights/ReportsScreen';
import { VisitScreen } from './insights/VisitScreen';
import { DailyLogScreen } from './log/DailyLogScreen';
import { EpisodeScreen } from './log/EpisodeScreen';
import { NewEpisodeScreen } from './log/NewEpisodeScreen';
import { AboutScreen } from './settings/AboutScreen';
import { MedicationsScreen } from './settings/MedicationsScreen';
import { PaywallScreen } from './settings/PaywallScreen';
import { PlaceScreen } from './settings/PlaceScreen';
import { HistoryScreen } from './tabs/HistoryScreen';
import { InsightsScreen } from './tabs/InsightsScreen';
import { PressureScreen } from './tabs/PressureScreen';
import { SettingsScreen } from './tabs/SettingsScreen';
import { Upkeep } from './Upkeep';

/** Each is behind a function so that, with Metro's inline requires, its modules run only when it is first shown. */
/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- each function's type is that of the component it names. */
export const LATER = {
  About: () => AboutScreen,
  DailyLog: () => DailyLogScreen,
  Day: () => DayScreen,
  EndQuestion: () => EndQuestion,
  Episode: () => EpisodeScreen,
  FirstLaunch: () => FirstLaunch,
  History: () => HistoryScreen,
  HomeExtras: () => HomeExtras,
  Insights: () => InsightsScreen,
  LookBack: () => LookBackScreen,
  Medications: () => MedicationsScreen,
  NewEpisode: () => NewEpisodeScreen,
  Paywall: () => PaywallScreen,
  Place: () => PlaceScreen,
  Pressure: () => PressureScreen,
  PressureStrip: () => PressureStrip,
  Reports: () => ReportsScreen,
  RestoreButton: () => RestoreButton,
  Settings: () => SettingsScreen,
  SheetHost: () => SheetHost,
  Upkeep: () => Upkeep,
  Visit: () => VisitScreen,
};
