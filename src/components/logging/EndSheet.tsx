import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { FieldError } from '@/components/common/Note';
import { timeProblem, timesOf, type Times } from '@/domain/logging/episodeTimes';
import type { Episode } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { now } from '@/stores/clock';
import { endHeadache } from '@/stores/logging/episodes';
import { endWords, sinceWords } from '@/wording/logging';
import { NO_END_CHOSEN, TIME_PROBLEM_WORDS } from '@/wording/problems';
import { EndButtons } from './EndButtons';
import { EntrySheet } from './EntrySheet';

/** Ends an open headache at some time before now. */
export function EndSheet({ episode }: { episode: Episode }): ReactElement {
  const calendar = useCalendar();
  const [times, setTimes] = useState<Times>();
  const problem = times && timeProblem({ episode, doses: [] }, times, now(), calendar.zone);
  const error = problem && TIME_PROBLEM_WORDS[problem];
  return (
    <EntrySheet
      title="How long did it last?"
      lacking={times ? error : NO_END_CHOSEN}
      onSave={() => endHeadache(episode, times?.endedAt)}
    >
      <AppText muted digits>
        {sinceWords(episode, calendar)}
      </AppText>
      <Column gap="xs">
        <EndButtons
          times={times ?? timesOf(episode)}
          unanswered={!times}
          others={['unknown']}
          onChange={setTimes}
        />
      </Column>
      {times && !error && <AppText digits>End: {endWords(times, calendar)}</AppText>}
      <FieldError message={error} />
    </EntrySheet>
  );
}
