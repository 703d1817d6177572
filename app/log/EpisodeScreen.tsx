import { useState, type ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';
import { UnlockPrompt } from '@/components/common/ProGate';
import { ReadProblems } from '@/components/common/ReadProblems';
import { Screen } from '@/components/common/Screen';
import { EpisodeEditor } from '@/components/logging/EpisodeEditor';
import type { StackRoutes } from '@/constants/routes';
import { LOCKED_HINT } from '@/constants/words';
import { isEpisodeOpen } from '@/domain/access';
import { isDateKey } from '@/domain/dates';
import type { EpisodeDraft } from '@/domain/episodeDraft';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useStoredEpisode } from '@/hooks/useStoredEpisode';
import { useParams, useStack } from '../useScreen';

const MISSING = 'This entry was deleted or moved to another date. Look for it in History.';

function StoredEpisode({ date, id, after }: StackRoutes['Episode']): ReactElement {
  const navigation = useStack();
  const firstOpen = useFirstOpenDate();
  const { found, loading, ...problems } = useStoredEpisode(date, id);
  // Once it is open the form stays, though an edit or midnight may move the entry out of reach.
  const [opened, setOpened] = useState<EpisodeDraft>();
  if (!opened && found && isEpisodeOpen(found.episode, firstOpen)) setOpened(found);

  if (opened) {
    return (
      <EpisodeEditor
        initial={opened}
        onDone={() => (after ? navigation.popTo('Tabs', { screen: 'Home' }) : navigation.goBack())}
      />
    );
  }
  if (!found && !loading && problems.failed.length === 0) return <NotFound hint={MISSING} />;
  return (
    <Screen title="Entry">
      {found ? (
        <UnlockPrompt title="This entry is locked" hint={LOCKED_HINT} />
      ) : (
        <ReadProblems {...problems} />
      )}
    </Screen>
  );
}

export function EpisodeScreen(): ReactElement {
  const params = useParams<'Episode'>();
  return isDateKey(params.date) ? <StoredEpisode key={params.id} {...params} /> : <NotFound hint={MISSING} />;
}
