import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { SpellActions } from '@/components/logging/spell/SpellActions';
import { BackAndDim, StopButton } from '@/components/logging/spell/SpellControls';
import { SpellFrame } from '@/components/logging/spell/SpellFrame';
import { SpellTimer } from '@/components/logging/spell/SpellTimer';
import { ended, isRunning, startDate, stopOutcome } from '@/domain/logging/episodes';
import { isInDoubt } from '@/domain/logging/forgottenSpell';
import type { Episode } from '@/domain/records/records';
import { isTimestamp, type Timestamp } from '@/domain/time/timestamps';
import { useRunningSpell, useSecondHand } from '@/hooks/useRunningSpell';
import { useParams, useStack } from '@/hooks/useScreen';
import { useSetting } from '@/hooks/useSetting';
import { hapticConfirm } from '@/services/device/haptics';
import { now } from '@/stores/clock';
import { useDiary } from '@/stores/diary/diary';
import { deleteWithUndo } from '@/stores/diary/undo';
import { endSpell } from '@/stores/logging/episodes';
import { confirmSpell } from '@/stores/logging/spellWatch';
import { laterPart } from '../navigation/later';

const EndQuestion = laterPart((code) => code.EndQuestion);
const SpellMedicines = laterPart((code) => code.SpellMedicines);

function Spell({ spell, onStopped }: { spell: Episode; onStopped: (spell: Episode) => void }): ReactElement {
  const navigation = useStack();
  const linkedTap = useParams<'Spell'>()?.tappedAt;
  const time = useSecondHand(spell.startedAt);
  const attended = useSetting('spellAttended');
  const [asking, setAsking] = useState<'askForEnd' | 'askToDiscard'>();
  const inDoubt = isRunning(spell) && isInDoubt(spell, attended, time);
  const nextSpellAt = inDoubt && linkedTap && isTimestamp(linkedTap) ? linkedTap : undefined;

  const goBack = (): void => navigation.goBack();
  const openDetails = (): void =>
    navigation.replace('Episode', { date: startDate(spell), id: spell.id, after: 'logging' });

  function end(endedAt: Timestamp | undefined): void {
    endSpell(spell, endedAt, nextSpellAt);
    if (nextSpellAt) return navigation.setParams({ tappedAt: undefined });
    onStopped(ended(spell, endedAt, now()));
    openDetails();
  }

  function stop(): void {
    const endedAt = now();
    const outcome = stopOutcome(spell, endedAt);
    hapticConfirm();
    if (outcome === 'done') return end(endedAt);
    setAsking(outcome);
    if (outcome === 'askToDiscard') {
      endSpell(spell, endedAt);
      onStopped({ ...spell, endedAt });
    }
  }

  function discard(): void {
    deleteWithUndo('episodes', spell);
    navigation.goBack();
  }

  function carryOn(): void {
    confirmSpell(spell);
    setAsking(undefined);
    navigation.setParams({ tappedAt: undefined });
  }

  const questioned = inDoubt || asking === 'askForEnd';
  return (
    <SpellFrame footer={!questioned && <StopButton onPress={stop} />}>
      {questioned ? (
        <EndQuestion spell={spell} now={nextSpellAt ?? time} onStillGoing={carryOn} onEnd={end} />
      ) : (
        <SpellTimer spell={spell} now={time} />
      )}
      {questioned ? (
        <BackAndDim onBack={goBack} />
      ) : (
        <SpellActions spell={spell} onBack={goBack} Medicines={SpellMedicines} />
      )}
      {asking === 'askToDiscard' && (
        <Dialog title="Discard?" message="This spell lasted under 5 seconds." onClose={openDetails}>
          <Button look="outline" label="Keep" onPress={openDetails} />
          <Button look="danger" label="Discard" onPress={discard} />
        </Dialog>
      )}
    </SpellFrame>
  );
}

export function SpellScreen(): ReactElement {
  const navigation = useStack();
  const running = useRunningSpell();
  const known = useDiary(({ status }) => status === 'open');
  // A spell that was stopped here stays on screen until the next one has taken over.
  const [stopped, setStopped] = useState<Episode>();
  const spell = running ?? stopped;
  useEffect(() => {
    if (!spell && known) void Promise.resolve().then(() => navigation.goBack());
  }, [known, navigation, spell]);
  return spell ? (
    <Spell key={spell.id} spell={spell} onStopped={setStopped} />
  ) : (
    <SpellFrame>
      <BackAndDim onBack={() => navigation.goBack()} />
    </SpellFrame>
  );
}
