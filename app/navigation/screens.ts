import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Kind } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import type { UsageScreen } from '@/stores/usage';
import { HomeScreen } from '../home/HomeScreen';
import { LogLinkScreen } from '../logging/LogLinkScreen';
import { SpellScreen } from '../logging/SpellScreen';
import { laterScreen } from './later';

interface Screen<Params = undefined> {
  path: string;
  /** What usage data calls it. A route's own name and parameters never leave the device. */
  usage: UsageScreen;
  /** Only what logging needs is named outright. The rest comes with the later code. */
  component: ComponentType;
  /** Never set: it carries the type. Parameters can come from a typed link, so a screen checks them before use. */
  params?: [Params];
}

const screen = <Params = undefined>(
  path: string,
  usage: UsageScreen,
  component: ComponentType,
): Screen<Params> => ({
  path,
  usage,
  component,
});

export const TABS = {
  Home: screen('', 'home', HomeScreen),
  History: screen(
    'history',
    'history',
    laterScreen((code) => code.HistoryScreen),
  ),
  Pressure: screen(
    'pressure',
    'pressure',
    laterScreen((code) => code.PressureScreen),
  ),
  Insights: screen(
    'insights',
    'insights',
    laterScreen((code) => code.InsightsScreen),
  ),
  Settings: screen(
    'settings',
    'settings',
    laterScreen((code) => code.SettingsScreen),
  ),
};

/** The screens that open over the tabs. */
export const STACK = {
  LogDizzy: screen('log/dizzy', 'log', LogLinkScreen),
  LogHeadache: screen('log/headache', 'log', LogLinkScreen),
  /** `tappedAt` is set when a Dizzy now tap found a spell that may have been forgotten. */
  Spell: screen<{ tappedAt?: string } | undefined>('spell', 'log', SpellScreen),
  /** `date` is the episode's start date. Save goes back to where the user was, or to Home `after` logging. */
  Episode: screen<{ date: DateKey; id: string; after?: 'logging' }>(
    'episode/:date/:id',
    'log',
    laterScreen((code) => code.EpisodeScreen),
  ),
  NewEpisode: screen<{ date: DateKey; kind: Kind }>(
    'add/:kind/:date',
    'log',
    laterScreen((code) => code.NewEpisodeScreen),
  ),
  Earlier: screen(
    'earlier',
    'log',
    laterScreen((code) => code.EarlierScreen),
  ),
  OwnChips: screen(
    'settings/chips',
    'settings',
    laterScreen((code) => code.OwnChipsScreen),
  ),
  DailyLog: screen<{ date: DateKey }>(
    'daily/:date',
    'log',
    laterScreen((code) => code.DailyLogScreen),
  ),
  Day: screen<{ date: DateKey }>(
    'history/:date',
    'history',
    laterScreen((code) => code.DayScreen),
  ),
  MissedDays: screen(
    'missed-days',
    'log',
    laterScreen((code) => code.MissedDaysScreen),
  ),
  Medicines: screen(
    'medicines',
    'settings',
    laterScreen((code) => code.MedicinesScreen),
  ),
  LookBack: screen(
    'look-back',
    'lookBack',
    laterScreen((code) => code.LookBackScreen),
  ),
  Reports: screen(
    'reports',
    'reports',
    laterScreen((code) => code.ReportsScreen),
  ),
  Visit: screen(
    'visit',
    'visit',
    laterScreen((code) => code.VisitScreen),
  ),
  Paywall: screen(
    'paywall',
    'paywall',
    laterScreen((code) => code.PaywallScreen),
  ),
  Place: screen(
    'settings/place',
    'settings',
    laterScreen((code) => code.PlaceScreen),
  ),
  Import: screen(
    'settings/import',
    'settings',
    laterScreen((code) => code.ImportScreen),
  ),
  About: screen(
    'settings/about',
    'settings',
    laterScreen((code) => code.AboutScreen),
  ),
};

type RoutesOf<Table> = { [Name in keyof Table]: Table[Name] extends Screen<infer Params> ? Params : never };

export type TabRoutes = RoutesOf<typeof TABS>;
export type StackRoutes = RoutesOf<typeof STACK> & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation finds the routes by merging this interface.
    interface RootParamList extends StackRoutes {}
  }
}

export const rowsOf = <Name extends string>(
  table: Record<Name, Screen<unknown>>,
): [Name, Screen<unknown>][] => Object.entries(table) as [Name, Screen<unknown>][];

/** The tabs themselves show before any tab does: at first launch, and while the diary cannot be read. */
export const usageNameOf = (route: string | undefined): UsageScreen =>
  rowsOf({ ...TABS, ...STACK }).find(([name]) => name === route)?.[1].usage ?? 'home';
