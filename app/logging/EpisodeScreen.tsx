import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { UnlockPrompt } from '@/components/access/ProGate';
import { AfterPaint } from '@/components/common/AfterPaint';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { EpisodeEditor } from '@/components/logging/EpisodeEditor';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { isEpisodeUnlocked } from '@/domain/access/access';
import { startDate } from '@/domain/logging/episodes';
import { remove } from '@/domain/records/edits';
import type { Episode } from '@/domain/records/records';
import { isDateKey } from '@/domain/time/dates';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useEditSession } from '@/hooks/useEditSession';
import { useAllRecords, useRecords } from '@/hooks/useRecords';
import { useParams, useStack, type Routes } from '@/hooks/useScreen';
import { useDosesOf, useStoredRecord } from '@/hooks/useStoredRecord';
import { LOCKED_HINT } from '@/wording/labels';

const MISSING = 'This entry was deleted or moved to another date. Look for it in History.';

/** A dose is stored under its own date, which can be any. */
function ReadEveryDose(): ReactElement {
  const { failed } = useAllRecords();
  return <ReadProblems failed={failed} />;
}

interface DetailsProps {
  episode: Episode;
  /** It has only just been logged, so all of its doses are at hand. */
  fresh: boolean;
  onDone: () => void;
}

function Details({ episode, fresh, onDone }: DetailsProps): ReactElement {
  const session = useEditSession();
  const doses = useDosesOf(episode.id);
  return (
    <EpisodeEditor
      form={{ episode, doses, apply: session.apply }}
      onSave={onDone}
      onDelete={() => session.remove(remove('episodes', episode))}
    >
      {!fresh && (
        <AfterPaint>
          <ReadEveryDose />
        </AfterPaint>
      )}
    </EpisodeEditor>
  );
}

function StoredEpisode({ date, id, after }: Routes['Episode']): ReactElement | null {
  const navigation = useStack();
  const firstOpen = useFirstOpenDate();
  const { loading, failed, damaged } = useRecords({ from: date, to: date });
  const episode = useStoredRecord('episodes', id);
  // Once it is open the form stays, though an edit or midnight may lock the entry.
  const [opened, setOpened] = useState(false);
  if (!opened && episode && isEpisodeUnlocked(episode, firstOpen)) setOpened(true);
  const focused = useIsFocused();
  const leave = useCallback(
    () => (after ? navigation.popTo('Tabs', { screen: 'Home' }) : navigation.goBack()),
    [after, navigation],
  );

  useEffect(() => {
    if (!opened || !focused) return;
    if (!episode) leave();
    // The link follows the entry, so that a reload finds it.
    else if (startDate(episode) !== date) navigation.setParams({ date: startDate(episode) });
  }, [date, episode, focused, leave, navigation, opened]);

  if (opened)
    return episode ? <Details episode={episode} fresh={after === 'logging'} onDone={leave} /> : null;
  if (!episode && !loading && failed.length === 0) return <NotFound hint={MISSING} />;
  return (
    <Screen title="Entry">
      {episode ? (
        <UnlockPrompt title="This entry is locked" hint={LOCKED_HINT} />
      ) : (
        <ReadProblems failed={failed} damaged={damaged} />
      )}
    </Screen>
  );
}

export function EpisodeScreen(): ReactElement {
  const params = useParams<'Episode'>();
  return isDateKey(params.date) ? <StoredEpisode key={params.id} {...params} /> : <NotFound hint={MISSING} />;
}
