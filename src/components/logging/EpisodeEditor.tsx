import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { FieldError } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { TextField, lengthError } from '@/components/common/TextField';
import { colors } from '@/constants/colors';
import { EPISODE_WORDS } from '@/constants/words';
import type { EpisodeDraft } from '@/domain/episodeDraft';
import { coveredDates } from '@/domain/episodes';
import { useEpisodeForm } from '@/hooks/useEpisodeForm';
import { deleteWithUndo } from '@/stores/saving';
import { showToast } from '@/stores/toast';
import { EpisodeDoses } from './EpisodeDoses';
import { EpisodeTimes } from './EpisodeTimes';
import { EpisodeTopics, rememberEpisodeChips } from './EpisodeTopics';
import { LockedDateNote } from './LockedDateNote';
import { SeverityChoice } from './SeverityChoice';

interface Props {
  initial: EpisodeDraft;
  isNew?: boolean;
  /** Leaves the screen, after Save or Delete. */
  onDone: () => void;
}

/** Episode Details, for both kinds. Everything in it is optional. */
export function EpisodeEditor({ initial, isNew = false, onDone }: Props): ReactElement {
  const form = useEpisodeForm(initial, isNew);
  const { episode } = form;
  const name = EPISODE_WORDS[episode.kind];
  const [step, setStep] = useState<'editing' | 'refused' | 'saving' | 'done'>('editing');
  const problem = form.timesAreValid
    ? lengthError(episode.notes, true) && 'The notes are too long.'
    : 'Correct the time marked in red first.';

  // Leaving waits for a render, so that the guard has let go by then.
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    if (step === 'done') leave();
  }, [step]);

  async function submit(): Promise<void> {
    if (problem) return setStep('refused');
    setStep('saving');
    rememberEpisodeChips(episode);
    const stored = await form.save();
    if (stored) showToast(`${name} saved`);
    setStep(stored ? 'done' : 'editing');
  }

  function remove(): void {
    void deleteWithUndo(name, 'episodes', initial.episode);
    setStep('done');
  }

  return (
    <Screen
      title={name}
      action={
        !isNew && <IconButton icon="trash-outline" color={colors.redText} label="Delete" onPress={remove} />
      }
      footer={
        <>
          <FieldError message={step === 'refused' ? problem : undefined} />
          <Button label="Save" disabled={step === 'saving'} onPress={() => void submit()} />
        </>
      }
    >
      <EpisodeTimes form={form} isNew={isNew} />
      <LockedDateNote date={coveredDates(episode).to} />
      <Card title="Severity">
        <SeverityChoice episode={episode} onChange={(severity) => form.change({ severity })} />
      </Card>
      <EpisodeTopics form={form} />
      <EpisodeDoses form={form} />
      <Card title="Notes">
        <TextField
          hideLabel
          multiline
          label="Notes"
          value={episode.notes}
          onChangeText={(notes) => form.change({ notes })}
        />
      </Card>
      <LeaveGuard
        dirty={form.changed && step !== 'done'}
        message={isNew ? undefined : 'The entry and its time are kept. What you changed here will be lost.'}
      />
    </Screen>
  );
}
