import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MomentField } from '@/components/common/MomentField';
import { Note } from '@/components/common/Note';
import { TIME_PROBLEM_WORDS } from '@/wording/problems';
import { coveredDates, durationSec } from '@/domain/logging/episodes';
import {
  overlappingSpell,
  retiming,
  timeProblem,
  withEnd,
  withStart,
  type Times,
} from '@/domain/logging/episodeTimes';
import { isEpisodeUnlocked } from '@/domain/access/access';
import { formatDurationInUnits, formatMoment } from '@/wording/formats';
import type { Episode } from '@/domain/records/records';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useField } from '@/hooks/useField';
import { useRecords } from '@/hooks/useRecords';
import { now } from '@/stores/clock';
import type { EpisodeForm } from './episodeForm';

function OverlapNote({ episode }: { episode: Episode }): ReactElement | null {
  const { today, conventions } = useCalendar();
  const firstOpen = useFirstOpenDate();
  const { episodes } = useRecords(coveredDates(episode)).records;
  const other = overlappingSpell(
    episode,
    episodes.filter((one) => isEpisodeUnlocked(one, firstOpen)),
  );
  return other ? (
    <Note
      tone="amber"
      text={`This overlaps another spell: ${formatMoment(other.startedAt, today, conventions)}.`}
    />
  ) : null;
}

export function EpisodeTimes({ form }: { form: EpisodeForm }): ReactElement {
  const { zone } = useCalendar();
  const { episode, isNew, apply } = form;
  const { kind, startedAt, endedAt } = episode;
  const {
    value: times,
    problem,
    onChange,
  } = useField<Times, keyof typeof TIME_PROBLEM_WORDS>(
    { kind, startedAt, endedAt },
    (picked) => apply(...retiming(form, picked, zone)),
    { check: (picked) => timeProblem(form, picked, now(), zone) },
  );
  const [addingEnd, setAddingEnd] = useState(false);
  const error = problem && TIME_PROBLEM_WORDS[problem];
  const atEnd = problem === 'endBeforeStart' || problem === 'endInFuture';
  const seconds = problem ? undefined : durationSec(episode);
  const withSeconds = kind === 'vertigo';

  function removeEnd(): void {
    setAddingEnd(false);
    onChange({ ...times, endedAt: undefined });
  }

  return (
    <>
      <Card
        title="When"
        aside={seconds === undefined ? undefined : `Lasted ${formatDurationInUnits(seconds)}`}
        style={{ gap: 0 }}
      >
        <MomentField
          label="Start"
          startOpen={isNew}
          withSeconds={withSeconds}
          value={times.startedAt}
          error={atEnd ? undefined : error}
          onChange={(picked) => onChange(withStart(times, picked, zone))}
        />
        {times.endedAt || addingEnd ? (
          <MomentField
            label="End"
            startOpen={addingEnd}
            withSeconds={withSeconds}
            value={times.endedAt ?? times.startedAt}
            unchosen={!times.endedAt}
            error={atEnd ? error : undefined}
            onChange={(picked) => onChange(withEnd(times, picked, zone))}
          >
            <Button look="quiet" label="Remove the end" onPress={removeEnd} />
          </MomentField>
        ) : (
          <Row spread wrap>
            <AppText variant="label">End</AppText>
            <Button look="quiet" icon="add" label="Add an end" onPress={() => setAddingEnd(true)} />
          </Row>
        )}
      </Card>
      <OverlapNote episode={episode} />
    </>
  );
}
