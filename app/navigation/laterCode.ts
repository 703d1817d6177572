import { RestoreButton } from '@/components/backup/RestoreControls';
import { HomeExtras } from '@/components/home/HomeExtras';
import { PressureStrip } from '@/components/weather/PressureStrip';
import { FirstLaunch } from '@/components/firstLaunch/FirstLaunch';
import { SheetHost } from '@/components/logging/SheetHost';
import { EndQuestion } from '@/components/logging/spell/EndQuestion';
import { DayScreen } from '../history/DayScreen';
import { LookBackScreen } from '../insights/LookBackScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import { VisitScreen } from '../reports/VisitScreen';
import { DailyLogScreen } from '../logging/DailyLogScreen';
import { EpisodeScreen } from '../logging/EpisodeScreen';
import { NewEpisodeScreen } from '../logging/NewEpisodeScreen';
import { AboutScreen } from '../settings/AboutScreen';
import { MedicationsScreen } from '../medicines/MedicinesScreen';
import { PaywallScreen } from '../access/PaywallScreen';
import { PlaceScreen } from '../weather/PlaceScreen';
import { HistoryScreen } from '../history/HistoryScreen';
import { InsightsScreen } from '../insights/InsightsScreen';
import { PressureScreen } from '../weather/PressureScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { Upkeep } from '../Upkeep';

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
