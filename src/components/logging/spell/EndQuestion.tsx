import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/Note';
import { EndButtons } from '@/components/logging/EndButtons';
import { space } from '@/constants/layout';
import { timeProblem, timesOf, type Times } from '@/domain/logging/episodeTimes';
import type { Episode } from '@/domain/records/records';
import { msBetween, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { endWords, startWords } from '@/wording/logging';
import { TIME_PROBLEM_WORDS } from '@/wording/problems';

interface Props {
  spell: Episode;
  /** The time, or that of the tap which is waiting to start the next spell. */
  now: Timestamp;
  onStillGoing: () => void;
  /** Undefined stands for "don't know". */
  onEnd: (endedAt: Timestamp | undefined) => void;
}

/** Asks when a spell ended, where the timer cannot know. It stands in the timer's place and never covers Call. */
export function EndQuestion({ spell, now, onStillGoing, onEnd }: Props): ReactElement {
  const calendar = useCalendar();
  const [picking, setPicking] = useState(false);
  const [times, setTimes] = useState<Times>();
  const endedAt = times?.endedAt;
  // A clock that has been set back cannot tell which ends lie in the future.
  const setBack = msBetween(spell.startedAt, now) < 0;
  const problem =
    endedAt &&
    timeProblem({ episode: spell, doses: [] }, { ...spell, endedAt }, setBack ? endedAt : now, calendar.zone);
  return (
    <Column gap="sm" style={styles.question}>
      <AppText variant="screenTitle">Is this spell still going?</AppText>
      <AppText muted>
        Started: {startWords(spell, calendar)}.{setBack && ' The clock has been set back since.'}
      </AppText>
      <Button look="outline" label="Still going" onPress={onStillGoing} />
      <Button look="outline" label="Don't know" onPress={() => onEnd(undefined)} />
      {picking ? (
        <>
          <AppText variant="label">How long did it last?</AppText>
          <EndButtons times={times ?? timesOf(spell)} unanswered={!times} others={[]} onChange={setTimes} />
          <Button
            label="Save this end"
            disabled={!endedAt || Boolean(problem)}
            onPress={() => onEnd(endedAt)}
          />
          {times && !problem && <AppText digits>End: {endWords(times, calendar)}</AppText>}
          <FieldError message={problem ? TIME_PROBLEM_WORDS[problem] : undefined} />
        </>
      ) : (
        <Button look="outline" label="Ended at…" onPress={() => setPicking(true)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1, paddingTop: space.lg } });
