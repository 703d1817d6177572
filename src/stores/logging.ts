import { EPISODE_WORDS } from '@/constants/words';
import { change, logEpisode } from '@/domain/edits';
import { ended, episodeToResume, newEpisode } from '@/domain/episodes';
import { formatTime } from '@/domain/formats';
import type { Episode, Kind } from '@/domain/records';
import { shiftTimestamp, MINUTE_MS, type Timestamp } from '@/domain/timestamps';
import { hapticConfirm } from '@/services/haptics';
import { newId } from '@/services/ids';
import { afterPaint } from '@/services/paint';
import { now, syncClock, useClock } from './clock';
import { recentRecords } from './diary';
import { readForecastCache, realPressureAt, useForecastCache } from './forecast';
import { deleteWithUndo, save } from './saving';
import { closeSheet, openSheet } from './sheets';
import { showToast } from './toast';

const clockTime = (at: Timestamp): string => formatTime(at, useClock.getState().conventions);

export const episodeLabel = ({ kind, startedAt }: Episode): string =>
  `${EPISODE_WORDS[kind]} at ${clockTime(startedAt)}`;

const episodeAt = (kind: Kind, tappedAt: Timestamp): Episode => ({
  ...newEpisode(newId(), kind, tappedAt),
  pressureHpa: realPressureAt(tappedAt),
});

/** A shortcut logs before the cached forecast has been read, and must not wait for it. */
async function addPressureLater(episode: Episode): Promise<void> {
  await readForecastCache();
  const pressureHpa = realPressureAt(episode.startedAt);
  if (pressureHpa !== undefined) await changeEpisode(episode, { pressureHpa });
}

/** The episode that a tap on the log button stands for, and whether that is stored. */
function logTap(
  kind: Kind,
  tappedAt: Timestamp,
): { episode: Episode; resumed: boolean; stored: Promise<boolean> } {
  hapticConfirm();
  syncClock();
  const resumed = episodeToResume(recentRecords().episodes, kind, tappedAt);
  const episode = resumed ?? episodeAt(kind, tappedAt);
  // For a repeated tap this changes nothing, but it tells whether the first tap has been stored.
  const stored = save(episodeLabel(episode), logEpisode(episode));
  if (!resumed && !useForecastCache.getState().read)
    void stored.then((done) => (done ? addPressureLater(episode) : undefined));
  return { episode, resumed: Boolean(resumed), stored };
}

/** Starts a spell, unless one is running. Gives the tap's time when it found one. */
export function dizzyNow(): Timestamp | undefined {
  const tappedAt = now();
  return logTap('vertigo', tappedAt).resumed ? tappedAt : undefined;
}

export async function hurtsNow(): Promise<void> {
  const { episode, stored } = logTap('headache', now());
  if (!(await stored)) return;
  showToast(`Saved ${clockTime(episode.startedAt)}`, () => {
    closeSheet();
    const latest = recentRecords().episodes.find(({ id }) => id === episode.id);
    void deleteWithUndo(EPISODE_WORDS.headache, 'episodes', latest ?? episode);
  });
  // The sheet takes longer to draw than all of the above, and "Saved" must not wait for it.
  afterPaint(() => openSheet({ name: 'headache', id: episode.id }));
}

export function changeEpisode(episode: Episode, changes: Partial<Episode>): Promise<boolean> {
  const updatedAt = now();
  return save(
    episodeLabel(episode),
    change('episodes', episode, (current) => ({ ...current, ...changes, updatedAt })),
  );
}

export function startEarlier(spell: Episode, minutes: number): void {
  void changeEpisode(spell, {
    startedAt: shiftTimestamp(spell.startedAt, -minutes * MINUTE_MS, useClock.getState().zone),
  });
}

/** Ends an episode, with "don't know" for no time. With `nextSpellAt`, a new spell starts then, in the same write. */
export function endEpisode(
  episode: Episode,
  endedAt: Timestamp | undefined,
  nextSpellAt?: Timestamp,
): Promise<boolean> {
  const tappedAt = now();
  // Another tab may have ended it first.
  const end = change('episodes', episode, (current) =>
    current.endedAt ? current : ended(current, endedAt, tappedAt),
  );
  return save(
    episodeLabel(episode),
    end,
    ...(nextSpellAt ? [logEpisode(episodeAt('vertigo', nextSpellAt))] : []),
  );
}

export async function endHeadache(headache: Episode, endedAt: Timestamp): Promise<void> {
  hapticConfirm();
  if (await endEpisode(headache, endedAt))
    showToast(`Ended ${clockTime(endedAt)}`, () => void changeEpisode(headache, { endedAt: undefined }));
}
