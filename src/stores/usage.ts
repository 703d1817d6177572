import pLimit from 'p-limit';
import { keyOf, type Collection } from '@/domain/records/records';
import type { USAGE_FEATURES, USAGE_SCREENS, UsageEvent } from '@/domain/wire';
import { backend, hasBackend } from '@/services/backend';
import { APP_VERSION } from '@/services/device/appVersion';
import { newId } from '@/services/device/ids';
import { readSecret, writeSecret } from '@/services/device/secrets';
import { logged } from '@/services/failureLog';
import { onSave } from './diary/saving';
import { currentSettings } from './diary/settings';

export type UsageScreen = (typeof USAGE_SCREENS)[number];
export type UsageFeature = (typeof USAGE_FEATURES)[number];

/** Work on the install id takes turns, so that only one is made and none is written after its deletion. */
const idTurns = pLimit(1);
const inTurn = (task: () => Promise<void>): void =>
  void idTurns(task).catch(logged('keeping the install id'));

let shownScreen: UsageScreen = 'home';

const agreed = (): boolean => hasBackend && currentSettings().usageOptIn;

async function installId(): Promise<string> {
  const known = await readSecret('installId');
  if (known) return known;
  const id = newId();
  await writeSecret('installId', id);
  return id;
}

export const forgetInstallId = (): void => inTurn(() => writeSecret('installId', null));

/** Sends one count, if the user has agreed. It never waits, and one that fails is not sent again. */
export function countFeature(feature: UsageFeature): void {
  if (!agreed()) return;
  const screen = feature === 'log' ? 'log' : shownScreen;
  inTurn(async () => {
    const event: UsageEvent = { screen, feature, appVersion: APP_VERSION, installId: await installId() };
    if (agreed()) backend.post('/usage', event).catch(logged('sending usage data'));
  });
}

export function countScreen(screen: UsageScreen): void {
  shownScreen = screen;
  countFeature('open');
}

const LOGGED: readonly Collection[] = ['episodes', 'doses', 'warningSigns', 'dailyLogs'];

/** Counts each entry as it is added. A run of answers for one day counts once, and later edits not at all. */
export function countLogging(): () => void {
  let latest: string | undefined;
  return onSave((edits) => {
    const added = edits.find(({ collection, existing }) => !existing && LOGGED.includes(collection));
    if (!added || keyOf(added.record) === latest) return;
    latest = keyOf(added.record);
    countFeature('log');
  });
}
