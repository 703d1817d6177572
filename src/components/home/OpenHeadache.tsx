import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ButtonGrid } from '@/components/common/ButtonGrid';
import { Choice } from '@/components/common/Choice';
import { accents } from '@/constants/colors';
import { periodAt } from '@/domain/counts/periodMarks';
import { stopOutcome } from '@/domain/logging/episodes';
import { answerDay } from '@/domain/records/edits';
import type { Episode, Severity } from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { now, useClock } from '@/stores/clock';
import { save } from '@/stores/diary/saving';
import { endHeadache } from '@/stores/logging/episodes';
import { openSheet } from '@/stores/logging/sheets';
import { SEVERITY_WORDS } from '@/wording/labels';
import { PAIN_NOW_WORDS } from '@/wording/logging';
import { useToday } from './useToday';

const PAINS: readonly Severity[] = [1, 2, 3];

/** For the period of the tap itself, even if the screen has not yet seen it begin. */
function markNow(mark: Severity | undefined): void {
  const at = now();
  void save(
    answerDay(dateOf(at), (log) => ({
      ...log,
      headachePeriods: { ...log.headachePeriods, [periodAt(at)]: mark },
    })),
  );
}

/** How bad an open headache is at this time of day, and the ways to end it. */
export function OpenHeadache({ headache }: { headache: Episode }): ReactElement {
  const period = useClock((clock) => periodAt(clock.now));
  const { log } = useToday();
  const endEarlier = (): void => openSheet({ name: 'end', id: headache.id });
  function endNow(): void {
    const at = now();
    // With no time for its start, the time of its end would give it a length that nobody knows.
    if (headache.timeUnknown || stopOutcome(headache, at) === 'askForEnd') endEarlier();
    else endHeadache(headache, at);
  }
  return (
    <>
      <AppText variant="label">{PAIN_NOW_WORDS[period]}</AppText>
      <Choice
        subject={PAIN_NOW_WORDS[period]}
        options={PAINS}
        words={SEVERITY_WORDS}
        accent={accents.headache}
        value={log?.headachePeriods?.[period]}
        onChange={markNow}
      />
      <ButtonGrid
        subject="End"
        buttons={[
          { label: "It's over", onPress: endNow },
          { label: 'Ended earlier', onPress: endEarlier },
        ]}
      />
    </>
  );
}
