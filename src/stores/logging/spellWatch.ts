import { isInDoubt } from '@/domain/logging/forgottenSpell';
import type { Episode } from '@/domain/records/records';
import { MINUTE_MS, msBetween } from '@/domain/time/timestamps';
import { onTouch } from '@/services/device/touches';
import { now } from '@/stores/clock';
import { runningSpell } from '@/stores/diary/diary';
import { changeSettings, currentSettings } from '@/stores/diary/settings';

/** "Still going", said or shown by using the app. */
export const confirmSpell = ({ id }: Episode): void =>
  void changeSettings({ spellAttended: { id, at: now() } });

/** For each touch. Once a spell is in doubt only an answer settles that, and a touch is stored once a minute at most. */
function attendToSpell(): void {
  const spell = runningSpell();
  const attended = currentSettings().spellAttended;
  if (!spell || isInDoubt(spell, attended, now())) return;
  const last = attended?.id === spell.id ? attended.at : (spell.createdAt ?? spell.startedAt);
  if (Math.abs(msBetween(last, now())) >= MINUTE_MS) confirmSpell(spell);
}

export const watchSpell = (): (() => void) => onTouch(attendToSpell);
