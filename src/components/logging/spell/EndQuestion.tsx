import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { MomentField } from '@/components/common/MomentField';
import { space } from '@/constants/layout';
import { TIME_PROBLEM_WORDS } from '@/wording/problems';
import { timeProblem, withEnd } from '@/domain/logging/episodeTimes';
import { formatMoment } from '@/wording/formats';
import type { Episode } from '@/domain/records/records';
import { msBetween, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';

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
  const { today, zone, conventions } = useCalendar();
  const [picking, setPicking] = useState(false);
  const [endedAt, setEndedAt] = useState<Timestamp>();
  // A clock that has been set back cannot tell which ends lie in the future.
  const setBack = msBetween(spell.startedAt, now) < 0;
  const problem =
    endedAt &&
    timeProblem({ episode: spell, doses: [] }, { ...spell, endedAt }, setBack ? endedAt : now, zone);
  return (
    <Column gap="sm" style={styles.question}>
      <AppText variant="screenTitle">Is this spell still going?</AppText>
      <AppText muted>
        Started: {formatMoment(spell.startedAt, today, conventions)}.
        {setBack && ' The clock has been set back since.'}
      </AppText>
      <Button look="outline" label="Still going" onPress={onStillGoing} />
      <Button look="outline" label="Don't know" onPress={() => onEnd(undefined)} />
      {picking ? (
        <>
          <MomentField
            startOpen
            withSeconds
            label="End"
            value={endedAt ?? spell.startedAt}
            unchosen={!endedAt}
            onChange={(picked) => setEndedAt(withEnd(spell, picked, zone).endedAt)}
            error={problem ? TIME_PROBLEM_WORDS[problem] : undefined}
          />
          <Button
            label="Save this end"
            disabled={!endedAt || Boolean(problem)}
            onPress={() => onEnd(endedAt)}
          />
        </>
      ) : (
        <Button look="outline" label="Ended at…" onPress={() => setPicking(true)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1, paddingTop: space.lg } });
