import { act } from '@testing-library/react-native';
import { repository } from '@/data/diary/deviceRepository';
import { USAGE_FEATURES, USAGE_SCREENS } from '@/domain/wire';
import { openDiary } from '@/stores/diary/diary';
import { launch, settle, openLink, phone, relaunch, screen, tap, type, wait } from '../support/app';
import { network } from '../support/native/network';
import { TEN_TRIPTAN_DAYS } from '../support/tenTriptanDays';
import { SCREEN_LINKS } from '../support/usageWalk';

const sent = () =>
  network.requests.filter(({ path }) => path === '/usage').map(({ body }) => JSON.parse(body!));

async function logSpell() {
  await tap('Dizzy now');
  await wait(6_000);
  await tap('Stop');
  await type('Notes', 'Private words');
  await tap('Save');
}

async function walk(answer: string) {
  await launch({ fresh: true, pro: true });
  await tap('I understand');
  expect(sent()).toEqual([]);
  await tap(answer, 'Skip', 'Vertigo');
  await logSpell();
  for (const path of SCREEN_LINKS) await openLink(path);
}

test('check 5: ten triptan days show 10/10 with the note to ask a doctor', async () => {
  await launch({ records: TEN_TRIPTAN_DAYS });
  expect(screen.getByText('10/10')).toBeTruthy();
  expect(screen.getByText(/Ask a doctor or pharmacist about/)).toBeTruthy();
});

test("check 12: with Don't send, no screen makes a usage request", async () => {
  await walk("Don't send");
  expect(sent()).toEqual([]);
  expect(phone.secrets.has('installId')).toBe(false);
});

test('with Send, requests hold only listed names, and opting out deletes the install id', async () => {
  await walk('Send');
  expect(new Set(sent().map((event) => event.screen))).toEqual(new Set(USAGE_SCREENS));
  for (const { screen: _name, feature, ...rest } of sent()) {
    expect(USAGE_FEATURES).toContain(feature);
    expect(rest).toEqual({ appVersion: expect.any(String), installId: phone.secrets.get('installId') });
  }
  await relaunch({ path: '/settings' });
  await tap('Send usage data');
  network.requests.length = 0;
  await tap('About');
  expect(sent()).toEqual([]);
  expect(phone.secrets.has('installId')).toBe(false);
});

test('a spell and a headache send the same requests', async () => {
  await launch({ settings: { usageOptIn: true } });
  network.requests.length = 0;
  await logSpell();
  const forSpell = sent();
  network.requests.length = 0;
  await tap('Headache', 'Hurts now', 'Done');
  expect(forSpell).toHaveLength(3);
  expect(sent()).toEqual(forSpell);
});

test('erasing the diary deletes the install id', async () => {
  await launch({ settings: { usageOptIn: true } });
  expect(phone.secrets.has('installId')).toBe(true);
  await act(() => repository.erase().then(openDiary));
  await settle();
  expect(phone.secrets.has('installId')).toBe(false);
});
