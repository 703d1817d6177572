import { shiftDate, type DateKey } from '@/domain/dates';
import type { EpisodeDraft } from '@/domain/episodeDraft';
import { coveredDates } from '@/domain/episodes';
import { useRecords, type ReadState } from './useRecords';

/** A dose can be taken a little before an episode or some days into one that has no end. */
const DOSE_MARGIN_DAYS = 7;

/** An episode that starts on `date`, with its doses. */
export function useStoredEpisode(date: DateKey, id: string): ReadState & { found?: EpisodeDraft } {
  const episode = useRecords({ from: date, to: date }).records.episodes.find((other) => other.id === id);
  const to = shiftDate(episode ? coveredDates(episode).to : date, DOSE_MARGIN_DAYS);
  const { records, ...state } = useRecords({ from: shiftDate(date, -DOSE_MARGIN_DAYS), to });
  const doses = records.doses.filter(({ episodeId }) => episodeId === id);
  return { ...state, found: episode && !state.loading ? { episode, doses } : undefined };
}
