import type { ReactElement } from 'react';
import { DraftNote } from '@/components/common/DraftNote';
import { NotFound } from '@/components/common/NotFound';
import { EpisodeEditor } from '@/components/logging/EpisodeEditor';
import { isDateKey } from '@/domain/time/dates';
import { newEpisode } from '@/domain/logging/episodes';
import { KINDS } from '@/domain/records/records';
import { suggestedTime } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecordsDraft } from '@/hooks/useDraft';
import { newId } from '@/services/device/ids';
import { now } from '@/stores/clock';
import { useParams, useStack, type Routes } from '@/hooks/useScreen';

function NewEpisode({ date, kind }: Routes['NewEpisode']): ReactElement | null {
  const navigation = useStack();
  const { zone } = useCalendar();
  const draft = useRecordsDraft(`${kind}/${date}`, () => {
    const blank = newEpisode(newId(), kind, suggestedTime(date, now(), zone), now());
    // Only the timer makes a running spell.
    return { episodes: [{ ...blank, endUnknown: kind === 'vertigo' || undefined }] };
  });
  const {
    episodes: [episode],
    doses,
  } = draft.value;
  if (!episode) return null;
  return (
    <EpisodeEditor
      key={episode.id}
      form={{ episode, doses, isNew: true, apply: draft.apply }}
      onSave={() => {
        draft.submit();
        navigation.goBack();
      }}
    >
      <DraftNote draft={draft} />
    </EpisodeEditor>
  );
}

/** Adds a past spell or headache. It is a draft until Save. */
export function NewEpisodeScreen(): ReactElement {
  const { date, kind } = useParams<'NewEpisode'>();
  return isDateKey(date) && KINDS.includes(kind) ? (
    <NewEpisode key={kind + date} date={date} kind={kind} />
  ) : (
    <NotFound hint="This link does not name a date and a kind of entry." />
  );
}
