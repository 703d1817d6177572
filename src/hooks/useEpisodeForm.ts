import { useState } from 'react';
import { editsFor, isChanged, type EpisodeDraft } from '@/domain/episodeDraft';
import { timeErrors, type TimeErrors } from '@/domain/episodes';
import type { Dose, Episode } from '@/domain/records';
import { futureError } from '@/domain/timestamps';
import { now } from '@/stores/clock';
import { episodeLabel } from '@/stores/logging';
import { save } from '@/stores/saving';

export interface EpisodeForm extends EpisodeDraft {
  errors: TimeErrors;
  doseError: (dose: Dose) => string | undefined;
  timesAreValid: boolean;
  changed: boolean;
  change: (changes: Partial<Episode>) => void;
  setDoses: (doses: readonly Dose[]) => void;
  /** Resolves to whether it was stored. */
  save: () => Promise<boolean>;
}

/** Holds an episode and its doses while they are edited. Nothing is written before `save`. */
export function useEpisodeForm(initial: EpisodeDraft, isNew: boolean): EpisodeForm {
  const [before, setBefore] = useState({ draft: initial, isNew });
  const [draft, setDraft] = useState(initial);
  const stored = before.isNew ? undefined : before.draft;
  const errors = timeErrors(draft.episode, now(), stored?.episode);
  const doseError = ({ takenAt }: Dose): string | undefined =>
    stored?.doses.some((dose) => dose.takenAt === takenAt) ? undefined : futureError(takenAt, now());

  return {
    ...draft,
    errors,
    doseError,
    timesAreValid: !errors.start && !errors.end && !draft.doses.some(doseError),
    changed: isChanged(before.draft, draft),
    change: (changes) => setDraft((old) => ({ ...old, episode: { ...old.episode, ...changes } })),
    setDoses: (doses) => setDraft((old) => ({ ...old, doses })),
    save() {
      // From here on the diary holds this draft, stored or waiting for Retry, so a second Save builds on it.
      setBefore({ draft, isNew: false });
      return save(episodeLabel(draft.episode), ...editsFor(stored, draft, now()));
    },
  };
}
