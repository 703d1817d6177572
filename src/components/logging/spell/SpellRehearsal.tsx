import { memo, Suspense, type ReactElement } from 'react';
import { newEpisode } from '@/domain/logging/episodes';
import { logEpisode } from '@/domain/records/edits';
import { newId } from '@/services/device/ids';
import { now } from '@/stores/clock';
import { labelOf } from '@/stores/diary/labels';
import { changesOf } from '@/stores/diary/undo';
import { SpellActions } from './SpellActions';
import { StopButton } from './SpellControls';
import { SpellFrame } from './SpellFrame';
import { SpellTimer } from './SpellTimer';

const nothing = (): null => null;

/** React takes this for a wait that never ends, and throws away what it has drawn up to here. */
function Halt(): never {
  throw { then: nothing };
}

/**
 * Code that runs for the first time takes twice as long, and Dizzy now is mostly that. So the timer is drawn once
 * ahead of time, for a made-up spell. None of it is shown or stored, and no effect of it runs.
 */
export const SpellRehearsal = memo(function SpellRehearsal(): ReactElement {
  const spell = newEpisode(newId(), 'vertigo', now());
  changesOf([logEpisode(spell)]).forEach(labelOf);
  return (
    <Suspense>
      <SpellFrame footer={<StopButton onPress={nothing} />}>
        <SpellTimer spell={spell} now={spell.startedAt} />
        <SpellActions spell={spell} onBack={nothing} Medicines={nothing} />
      </SpellFrame>
      <Halt />
    </Suspense>
  );
});
