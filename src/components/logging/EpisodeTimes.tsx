import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FieldLine } from '@/components/common/FieldLine';
import { MomentButtons } from '@/components/common/MomentField';
import { accents } from '@/constants/colors';
import { durationSec } from '@/domain/logging/episodes';
import {
  retiming,
  timeProblem,
  timesOf,
  withStart,
  withTimeUnknown,
  type Times,
} from '@/domain/logging/episodeTimes';
import { useCalendar } from '@/hooks/useCalendar';
import { useField } from '@/hooks/useField';
import { now } from '@/stores/clock';
import { formatDurationInUnits } from '@/wording/formats';
import { endWords, startWords } from '@/wording/logging';
import { NO_END_CHOSEN, TIME_PROBLEM_WORDS } from '@/wording/problems';
import { EndButtons } from './EndButtons';
import type { EpisodeForm } from './episodeForm';

export function EpisodeTimes({ form }: { form: EpisodeForm }): ReactElement {
  const calendar = useCalendar();
  const { zone } = calendar;
  const { episode, apply } = form;
  const {
    value: times,
    problem,
    onChange,
  } = useField(timesOf(episode), (picked) => apply(...retiming(form, picked, zone)), {
    check: (picked) => timeProblem(form, picked, now(), zone),
  });
  const [end, setEnd] = useState<'asked' | 'answered'>();
  const unanswered = end === 'asked' && !times.endedAt;
  const error = problem && TIME_PROBLEM_WORDS[problem];
  const atEnd = problem === 'endBeforeStart' || problem === 'endInFuture';
  const seconds = problem ? undefined : durationSec(episode);

  function answerEnd(picked: Times): void {
    setEnd('answered');
    onChange(picked);
  }

  return (
    <Card
      title="When"
      aside={seconds === undefined ? undefined : `Lasted ${formatDurationInUnits(seconds)}`}
      style={{ gap: 0 }}
    >
      <FieldLine label="Start" shown={startWords(times, calendar)} error={atEnd ? undefined : error}>
        <MomentButtons
          subject="Start"
          accent={accents[times.kind]}
          withSeconds={times.kind === 'vertigo'}
          value={times.startedAt}
          unknown={{
            selected: Boolean(times.timeUnknown),
            onPress: () => onChange(withTimeUnknown(times, zone)),
          }}
          onChange={(picked) => onChange(withStart(times, picked, zone))}
        />
      </FieldLine>
      {times.endedAt || end ? (
        <FieldLine
          label="End"
          shown={unanswered ? 'Not chosen' : endWords(times, calendar)}
          startOpen={end !== undefined}
          error={unanswered ? NO_END_CHOSEN : atEnd ? error : undefined}
        >
          {/* Only the timer, or logging an earlier one, makes a running spell. */}
          <EndButtons
            times={times}
            unanswered={unanswered}
            others={times.kind === 'headache' ? ['stillGoing', 'unknown'] : ['unknown']}
            onChange={answerEnd}
          />
        </FieldLine>
      ) : (
        <Row spread wrap>
          <AppText variant="label">End</AppText>
          <Button look="quiet" icon="add" label="Add an end" onPress={() => setEnd('asked')} />
        </Row>
      )}
    </Card>
  );
}
