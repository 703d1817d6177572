import { useState, type ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';
import { EpisodeEditor } from '@/components/logging/EpisodeEditor';
import { isDateKey } from '@/domain/dates';
import { newEpisode } from '@/domain/episodes';
import { KINDS } from '@/domain/records';
import { suggestedTime } from '@/domain/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { newId } from '@/services/ids';
import { now } from '@/stores/clock';
import { useParams, useStack } from '../useScreen';

/** Adds a past spell or headache. Nothing is stored before Save. */
export function NewEpisodeScreen(): ReactElement {
  const navigation = useStack();
  const { zone } = useCalendar();
  const { date, kind } = useParams<'NewEpisode'>();
  const [episode] = useState(() =>
    isDateKey(date) && KINDS.includes(kind)
      ? newEpisode(newId(), kind, suggestedTime(date, now(), zone), now())
      : undefined,
  );
  if (!episode) return <NotFound hint="This link does not name a date and a kind of entry." />;
  return <EpisodeEditor isNew initial={{ episode, doses: [] }} onDone={() => navigation.goBack()} />;
}
