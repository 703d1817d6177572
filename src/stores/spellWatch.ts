import { isRunning } from '@/domain/episodes';
import { isInDoubt } from '@/domain/forgottenSpell';
import type { Episode } from '@/domain/records';
import { MINUTE_MS, msBetween } from '@/domain/timestamps';
import { onTouch } from '@/services/touches';
import { now } from './clock';
import { recentRecords } from './diary';
import { changeSettings, currentSettings } from './settings';

/** "Still going", said or shown by using the app. */
export const confirmSpell = ({ id }: Episode): void =>
  void changeSettings({ spellAttended: { id, at: now() } });

/** For each touch. Once a spell is in doubt only an answer settles that, and a touch is stored once a minute at most. */
function attendToSpell(): void {
  const spell = recentRecords().episodes.find(isRunning);
  const attended = currentSettings().spellAttended;
  if (!spell || isInDoubt(spell, attended, now())) return;
  const last = attended?.id === spell.id ? attended.at : (spell.createdAt ?? spell.startedAt);
  if (Math.abs(msBetween(last, now())) >= MINUTE_MS) confirmSpell(spell);
}

export const watchSpell = (): (() => void) => onTouch(attendToSpell);
