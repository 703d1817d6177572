import { expect, type Page } from '@playwright/test';
import { backupFile } from '@/__tests__/support/backups';
import { BERLIN } from '@/__tests__/support/forecasts';
import { LIGHT_DIARY } from '@/__tests__/support/reportSamples';
import { dose, headache, medicine, spell } from '@/__tests__/support/samples';
import type { Start } from '@/__tests__/support/startingDiary';
import { DOUBTFUL_TABLE } from '@/__tests__/support/tables';
import { giveFile, tap } from './app';
import { front } from './reach';

/** One thing that can be on screen, and the way there from the one before it. */
export interface View {
  name: string;
  path?: string;
  taps?: (string | RegExp)[];
  arrange?: (page: Page) => Promise<unknown>;
  /** A text that proves that it is showing. */
  shows: string | RegExp;
  /** It is a sheet or dialog, which Escape closes. */
  overlay?: boolean;
}

const settings = { ...BERLIN, firstLaunchAt: '2027-01-10T09:00:00+01:00' };
const today = {
  episodes: [headache('2027-03-10T09:00:00+01:00', { severity: 2 }), headache('2027-03-01T09:00:00+01:00')],
  medications: [medicine('Sumatriptan', 'triptan')],
  doses: [dose('Sumatriptan', '2027-03-10T09:30:00+01:00')],
};
const failEveryRead = async (page: Page) => {
  await page.addInitScript(
    `if (location.search) IDBObjectStore.prototype.get = () => { throw new Error('Disk error'); }`,
  );
  await page.goto('/?unreadable');
};
const failEveryWrite = (page: Page) =>
  page.evaluate(`void (IDBObjectStore.prototype.put = () => { throw new Error('Disk full'); })`);

const throwUncaught = (page: Page) => page.evaluate(`reportError(new Error('Out of memory'))`);

const chooseFile = (action: string, content: Buffer | string) => (page: Page) =>
  giveFile(page, action, content);

export const proofOf = (page: Page, { shows }: View) =>
  front(page).getByText(shows).filter({ visible: true }).first();

/** Goes to a view from the one before it. */
export async function show(page: Page, view: View) {
  if (view.path) await page.goto(view.path);
  await tap(page, ...(view.taps ?? []));
  await view.arrange?.(page);
  await expect(proofOf(page, view)).toBeVisible();
}

export async function closeOverlay(page: Page) {
  // A dialog takes the keyboard a moment after it is drawn.
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(page.locator('[aria-modal=true]')).toHaveCount(0, { timeout: 1_000 });
  }).toPass({ timeout: 15_000 });
}

/** Every screen, sheet and dialog, in tours that each begin with one launch. */
export const TOURS: Record<string, { start: Start; views: View[] }> = {
  'first launch': {
    start: { fresh: true },
    views: [
      { name: 'disclaimer', shows: 'Step 1 of 4' },
      { name: 'usage choice', taps: ['I understand'], shows: 'Step 2 of 4' },
      { name: 'place choice', taps: ["Don't send"], shows: 'Step 3 of 4' },
      { name: 'city search', taps: ['Enter a city'], shows: 'Choose a place', overlay: true },
      { name: 'mode choice', taps: ['Skip'], shows: 'Step 4 of 4' },
      { name: 'empty Home', taps: ['Vertigo'], shows: 'Pressure unavailable' },
      { name: 'empty Pressure', path: '/pressure', shows: 'Choose a place' },
      { name: 'empty Medicines', path: '/medicines', shows: /^No medicines/ },
    ],
  },
  'a spell': {
    start: {},
    views: [
      { name: 'timer', taps: ['Dizzy now'], shows: '00:00' },
      { name: 'medicines on the dimmed timer', taps: ['Dim', 'Took medicine'], shows: 'New medicine' },
      { name: 'Discard', taps: ['Stop'], shows: 'Discard?', overlay: true },
      { name: 'Episode Details', taps: ['Triggers', 'Ears'], shows: 'Left ear' },
    ],
  },
  trouble: {
    start: { records: { episodes: [spell('2027-03-09T20:00:00+01:00')] } },
    views: [
      { name: 'forgotten timer', shows: 'Is this spell still going?' },
      { name: 'end of a forgotten timer', taps: ['Ended at…'], shows: 'Save this end' },
      { name: 'Home during a spell', taps: ['Back'], arrange: failEveryWrite, shows: 'How is today?' },
      { name: 'unsaved entry', taps: ['Dizziness, strong'], shows: /^Not stored yet/ },
      { name: 'storage trouble', arrange: failEveryRead, shows: 'Your diary could not be read' },
    ],
  },
  sheets: {
    start: { records: today, settings: { ...settings, mode: 'headache' } },
    views: [
      { name: 'Hurts now', taps: ['Hurts now'], shows: 'Same headache', overlay: true },
      {
        name: 'emergency signs',
        taps: ['Hurts now', 'When to call an ambulance'],
        shows: /^Also /,
        overlay: true,
      },
      { name: 'full Home', shows: 'Still hurting?' },
      { name: 'earlier end', taps: ['Ended earlier'], shows: 'How long did it last?', overlay: true },
      {
        name: 'stored dose',
        taps: [/Sumatriptan.*09:30|09:30.*Sumatriptan/],
        shows: 'How well did it work?',
        overlay: true,
      },
      {
        name: 'warning sign',
        taps: ['Warning sign', 'Add your own sign'],
        shows: 'Your own sign',
        overlay: true,
      },
      {
        name: 'new dose',
        taps: ['Took medicine', 'Sumatriptan', 'New medicine'],
        shows: 'Strength',
        overlay: true,
      },
      { name: 'daily log', taps: ['Daily log'], shows: 'None of these' },
    ],
  },
  History: {
    start: { pro: true, records: LIGHT_DIARY, settings },
    views: [
      { name: 'calendar', path: '/history', shows: 'March in days' },
      { name: 'year', taps: ['Year'], shows: '12 months in days' },
      { name: 'trend table', taps: ['Table'], shows: 'Of recorded days' },
      { name: 'year chooser', taps: [/, choose a year$/], shows: 'Go to a year', overlay: true },
      { name: 'list', taps: ['List'], shows: 'Headaches' },
      { name: 'day', path: '/history/2027-03-02', shows: 'Add to this day' },
      { name: 'an earlier headache', taps: ['Add headache', 'Another day', 'Exact time'], shows: 'Lasted' },
    ],
  },
  'the free version': {
    start: { records: today, settings },
    views: [
      { name: 'locked History', path: '/history', shows: 'Unlock' },
      { name: 'missed days', path: '/missed-days', shows: /^Each tap is saved/ },
      { name: 'locked day', path: '/history/2027-03-01', shows: 'Unlock' },
      { name: 'locked daily log', taps: ['Add daily log'], shows: 'None of these' },
      { name: 'locked Insights', path: '/insights', shows: 'Visit Prep' },
      { name: 'Paywall', path: '/paywall', shows: 'Restore purchases' },
      { name: 'bad link', path: '/history/nonsense', shows: /not /i },
    ],
  },
  Pro: {
    start: { pro: true, records: LIGHT_DIARY, settings },
    views: [
      { name: 'Pressure', path: '/pressure', shows: /^Berlin · / },
      { name: 'Insights', path: '/insights', shows: 'Visit Prep' },
      { name: 'Visit Prep', taps: ['Visit Prep'], shows: 'Clinic' },
      {
        name: 'another appointment',
        taps: ['Add another appointment', 'When, No date yet'],
        shows: 'Use this date',
      },
      { name: 'look-back', taps: ['Back', 'Look-back'], shows: 'What helped?' },
      { name: 'Reports', path: '/reports', taps: ['Headache'], shows: 'Print or save PDF' },
    ],
  },
  importing: {
    start: {
      records: {
        episodes: Array.from({ length: 20 }, (_, day) => headache(`2027-01-${day + 10}T09:00:00+01:00`)),
      },
      settings,
    },
    views: [
      { name: 'backup question', shows: 'Time for a backup?' },
      {
        name: 'refused import',
        path: '/settings',
        arrange: chooseFile('Import records', '%PDF-1.7'),
        shows: /It is a PDF/,
      },
      {
        name: 'import questions',
        arrange: chooseFile('Choose another file', DOUBTFUL_TABLE),
        shows: 'Which kind are these?',
      },
      { name: 'import preview', taps: ['Vertigo', /^1 February/], shows: '3 new, 0 already here' },
      { name: 'finished import', taps: ['Add to my diary'], shows: 'Records added' },
    ],
  },
  Settings: {
    start: { pro: true, records: today, settings: { ...settings, customSigns: ['Hiccups'] } },
    views: [
      { name: 'Settings', path: '/settings', shows: 'Default mode' },
      { name: 'emergency number', taps: [/^Emergency number/], shows: 'Calling for help', overlay: true },
      {
        name: 'restore',
        arrange: chooseFile('Restore from backup', backupFile()),
        shows: 'Restore this backup?',
        overlay: true,
      },
      {
        name: 'refused restore',
        arrange: chooseFile('Restore from backup', 'Not a backup'),
        shows: 'Not restored',
        overlay: true,
      },
      { name: 'Delete all data', taps: [/^Delete all data/], shows: 'Delete all data?', overlay: true },
      { name: 'Medicines', taps: [/^Medicines/], shows: 'Sumatriptan' },
      { name: 'medicine form', taps: [/^Sumatriptan/], shows: 'Edit medicine', overlay: true },
      { name: 'own chips', path: '/settings/chips', shows: 'Hiccups' },
      { name: 'own chip', taps: ['Hiccups'], shows: 'Rename it in past records too', overlay: true },
      { name: 'place', path: '/settings/place', shows: 'Enter a city' },
      { name: 'About', path: '/settings/about', shows: /not a medical device/ },
      { name: 'problem log', taps: [/^Problem log/], arrange: throwUncaught, shows: 'Share log' },
    ],
  },
};
