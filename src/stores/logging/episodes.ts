import { ended, episodeToResume, newEpisode } from '@/domain/logging/episodes';
import { isInDoubt } from '@/domain/logging/forgottenSpell';
import { change, logEpisode, patch, type Edit } from '@/domain/records/edits';
import type { Episode, Kind } from '@/domain/records/records';
import type { Timestamp } from '@/domain/time/timestamps';
import { hapticConfirm } from '@/services/device/haptics';
import { newId } from '@/services/device/ids';
import { afterPaint } from '@/services/device/paint';
import { now, syncClock } from '@/stores/clock';
import { recentRecords } from '@/stores/diary/diary';
import { clockTime } from '@/stores/diary/labels';
import { save } from '@/stores/diary/saving';
import { currentSettings } from '@/stores/diary/settings';
import { saveWithUndo } from '@/stores/diary/undo';
import { showToast } from '@/stores/toast';
import { readForecastCache, realPressureAt, useForecastCache } from '@/stores/weather/forecast';
import { openSheet } from './sheets';

const episodeAt = (kind: Kind, tappedAt: Timestamp): Episode => ({
  ...newEpisode(newId(), kind, tappedAt),
  pressureHpa: realPressureAt(tappedAt),
});

/** A shortcut logs before the cached forecast has been read, and must not wait for it. */
async function addPressureLater(episode: Episode): Promise<void> {
  await readForecastCache();
  const pressureHpa = realPressureAt(episode.startedAt);
  if (pressureHpa !== undefined) await save(patch('episodes', episode, { pressureHpa }));
}

/** The entry that a tap on the log button returns to, if it does not start one. */
function feelTap(kind: Kind, tappedAt: Timestamp): Episode | undefined {
  hapticConfirm();
  syncClock();
  return episodeToResume(recentRecords().episodes, kind, tappedAt);
}

async function logNew(episode: Episode, text: string): Promise<boolean> {
  const lacksPressure = !useForecastCache.getState().read;
  const stored = await saveWithUndo(text, logEpisode(episode));
  if (stored && lacksPressure) void addPressureLater(episode);
  return stored;
}

/** Starts a spell, unless one is running. Gives the tap's time when that one may have been forgotten. */
export function dizzyNow(): Timestamp | undefined {
  const tappedAt = now();
  const running = feelTap('vertigo', tappedAt);
  if (!running) void logNew(episodeAt('vertigo', tappedAt), 'Timer started');
  return running && isInDoubt(running, currentSettings().spellAttended, tappedAt) ? tappedAt : undefined;
}

export async function hurtsNow(): Promise<void> {
  const tappedAt = now();
  const resumed = feelTap('headache', tappedAt);
  const episode = resumed ?? episodeAt('headache', tappedAt);
  const saved = `Saved ${clockTime(episode.startedAt)}`;
  // A repeated tap changes nothing, so it has nothing to undo. It only tells whether the first has been stored.
  if (!(await (resumed ? save(patch('episodes', resumed, {})) : logNew(episode, saved)))) return;
  if (resumed) showToast(saved);
  // The sheet takes longer to draw than all of the above, and "Saved" must not wait for it.
  afterPaint(() => openSheet({ name: 'headache', id: episode.id }));
}

/** Another tab may have ended it first. */
const ending = (episode: Episode, endedAt: Timestamp | undefined): Edit =>
  change('episodes', episode, (current) => (current.endedAt ? current : ended(current, endedAt, now())));

/** Ends a spell, with "don't know" for no time. With `nextSpellAt`, a new one starts then, in the same write. */
export const endSpell = (spell: Episode, endedAt: Timestamp | undefined, nextSpellAt?: Timestamp): void =>
  void save(ending(spell, endedAt), ...(nextSpellAt ? [logEpisode(episodeAt('vertigo', nextSpellAt))] : []));

export function endHeadache(headache: Episode, endedAt: Timestamp | undefined): void {
  hapticConfirm();
  void saveWithUndo(
    endedAt && !headache.timeUnknown ? `Ended ${clockTime(endedAt)}` : 'Ended',
    ending(headache, endedAt),
  );
}
