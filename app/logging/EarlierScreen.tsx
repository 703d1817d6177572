import { useState, type ReactElement } from 'react';
import { DraftNote } from '@/components/common/DraftNote';
import { Form, SaveButton } from '@/components/common/Form';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { EarlierForm } from '@/components/logging/EarlierForm';
import { EARLIER, earlierDoses, earlierEpisode, type Earlier } from '@/domain/logging/earlier';
import { newEpisode } from '@/domain/logging/episodes';
import { timeProblem } from '@/domain/logging/episodeTimes';
import { put } from '@/domain/records/edits';
import { KINDS, type Kind } from '@/domain/records/records';
import { isDateKey, type DateKey } from '@/domain/time/dates';
import { useDraft } from '@/hooks/useDraft';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { useParams, useStack } from '@/hooks/useScreen';
import { newId } from '@/services/device/ids';
import { now, useClock } from '@/stores/clock';
import { currentSettings } from '@/stores/diary/settings';
import { saveWithUndo } from '@/stores/diary/undo';
import { EARLIER_WORDS } from '@/wording/logging';
import { TIME_PROBLEM_WORDS } from '@/wording/problems';

/** Adds a past spell or headache. It is a draft until Save. */
function LogEarlier({ kind, date }: { kind: Kind; date?: DateKey }): ReactElement {
  const navigation = useStack();
  const { zone } = useClock();
  const medications = useMedicineNames();
  const draft = useDraft<Earlier>(`${kind}/${date ?? 'earlier'}`, EARLIER, () => ({
    episode: newEpisode(newId(), kind, now()),
    date,
    doses: [],
  }));
  const answers = draft.value;
  const episode = earlierEpisode(answers, zone);
  const doses = earlierDoses(answers, episode ?? answers.episode, medications);
  const problem = episode && timeProblem({ episode: answers.episode, doses: [] }, episode, now(), zone);

  function submit(): void {
    if (!episode) return;
    draft.take();
    const made = { ...episode, createdAt: now(), updatedAt: now() };
    void saveWithUndo('Saved', put('episodes', made), ...doses.map((dose) => put('doses', dose)));
    navigation.goBack();
  }

  return (
    <Form>
      <Screen
        title={EARLIER_WORDS[kind]}
        footer={
          <SaveButton
            lacking={episode ? problem && TIME_PROBLEM_WORDS[problem] : 'Choose the day.'}
            onSave={submit}
          />
        }
      >
        <DraftNote draft={draft} />
        <EarlierForm
          key={answers.episode.id}
          answers={answers}
          episode={episode}
          doses={doses}
          onChange={(update) => draft.change((old) => ({ ...old, ...update(old) }))}
        />
      </Screen>
    </Form>
  );
}

/** Of Home's mode. */
export function EarlierScreen(): ReactElement {
  const [kind] = useState(currentSettings().mode);
  return <LogEarlier kind={kind} />;
}

/** For one day of History. */
export function NewEpisodeScreen(): ReactElement {
  const { date, kind } = useParams<'NewEpisode'>();
  return isDateKey(date) && KINDS.includes(kind) ? (
    <LogEarlier key={kind + date} date={date} kind={kind} />
  ) : (
    <NotFound hint="This link does not name a date and a kind of entry." />
  );
}
