import { expect, test, type Page } from '@playwright/test';
import { NOW, dose, headache, medicine, spell } from '@/__tests__/support/samples';
import { button, launch, setTime, stored, tap } from './support/app';

const medications = [medicine('Sumatriptan', 'triptan'), medicine('Ibuprofen', 'simpleAnalgesic')];
const settings = { mode: 'headache' as const };

/** Each name is one tap, on a control that is whole on screen with no scrolling. */
async function inTaps(page: Page, ...names: string[]) {
  for (const name of names) {
    await expect(button(page, name).last()).toBeInViewport({ ratio: 0.99 });
    await tap(page, name);
  }
}

const expectStored = (page: Page, records: Record<string, unknown>) =>
  expect.poll(() => stored(page)).toMatchObject(records);

test('yesterday evening’s headache, with its length and two tablets, takes 7 taps', async ({ page }) => {
  await launch(page, { settings, records: { medications } });
  await inTaps(page, 'Log an earlier one', 'Yesterday', '18:00', '4 h', 'Sumatriptan', 'Ibuprofen', 'Save');
  const takenAt = '2027-03-09T18:00:00+01:00';
  await expectStored(page, {
    episodes: [{ kind: 'headache', startedAt: takenAt, endedAt: '2027-03-09T22:00:00+01:00' }],
    doses: [
      { medicationId: 'Sumatriptan', takenAt },
      { medicationId: 'Ibuprofen', takenAt },
    ],
  });
});

test('a spell like the last takes 4 taps, and a tablet during it 2, with Call and Stop in view', async ({
  page,
}) => {
  const details = { severity: 2 as const, symptoms: ['Spinning'], triggers: ['Looking up'] };
  await launch(page, {
    records: {
      medications,
      episodes: [spell('2027-03-08T08:00:00+01:00', { endUnknown: true, ...details })],
    },
  });
  await inTaps(page, 'Dizzy now', 'Took medicine');
  for (const name of ['Call 112', 'Stop']) await button(page, name).click({ trial: true });
  await inTaps(page, 'Ibuprofen');
  await expect(page.getByRole('timer')).toBeInViewport();
  await setTime(page, '2027-03-10T14:34:00+01:00');
  await inTaps(page, 'Stop', 'Same as last time', 'Save');
  await expectStored(page, { episodes: [{}, { startedAt: NOW, ...details }], doses: [{ takenAt: NOW }] });
});

test('two medicines take the sheet once, and rating yesterday one tap', async ({ page }) => {
  await launch(page, { settings, records: { medications } });
  await inTaps(page, 'Headache yesterday, half', 'Took medicine', 'Sumatriptan', 'Ibuprofen');
  await expectStored(page, { dailyLogs: [{ date: '2027-03-09', headacheLevel: 'half' }], doses: [{}, {}] });
});

test('that a dose worked takes one tap, and so does that the pain is worse', async ({ page }) => {
  const doses = [dose('Sumatriptan', '2027-03-10T09:00:00+01:00')];
  await launch(page, { settings, records: { medications, doses } });
  await inTaps(page, 'Sumatriptan effect, good', 'Hurts now', 'Done');
  await page.reload();
  await inTaps(page, 'Pain this afternoon, severe');
  await expectStored(page, {
    doses: [{ effect: 'good' }],
    dailyLogs: [{ headachePeriods: { afternoon: 3 } }],
  });
});

test('fourteen spells and an open headache leave Home’s controls where they are on an empty day', async ({
  page,
  browser,
}) => {
  const places = (tab: Page) =>
    Promise.all(
      ['Dizziness, none', 'Took medicine', 'Warning sign', 'Log an earlier one'].map((name) =>
        button(tab, name).boundingBox(),
      ),
    );
  const spells = Array.from({ length: 14 }, (_, index) =>
    spell(`2027-03-10T07:${10 + index}:00+01:00`, { endUnknown: true }),
  );
  await launch(page, { records: { episodes: [...spells, headache('2027-03-10T06:00:00+01:00')] } });
  await expect(button(page, '14 spells, 07:10–07:23')).toBeVisible();
  const empty = await browser.newPage();
  await launch(empty);
  expect(await places(page)).toEqual(await places(empty));
  await expect(button(page, 'Log an earlier one')).toBeInViewport({ ratio: 1 });
  await empty.close();
});
