import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { ButtonGrid } from '@/components/common/ButtonGrid';
import { accents } from '@/constants/colors';
import { overlappingSpell, retiming, timesOf } from '@/domain/logging/episodeTimes';
import type { Episode, Kind } from '@/domain/records/records';
import { shiftTimestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { saveWithUndo } from '@/stores/diary/undo';
import { formatDurationInUnits } from '@/wording/formats';

const MINUTES: Record<Kind, readonly number[]> = {
  vertigo: [1, 5, 15, 30, 60],
  headache: [5, 15, 30, 60, 120],
};

/** Moves the start back, but never into the spell before. */
export function StartedEarlier({ episode, aside }: { episode: Episode; aside?: string }): ReactElement {
  const { zone } = useCalendar();
  const { episodes } = useRecentRecords().records;
  const buttons = MINUTES[episode.kind].map((minutes) => {
    const seconds = minutes * 60;
    const label = formatDurationInUnits(seconds);
    const startedAt = shiftTimestamp(episode.startedAt, -seconds * 1000, zone);
    return {
      label,
      spoken: `Started earlier by ${formatDurationInUnits(seconds, 'spoken')}`,
      disabled:
        overlappingSpell({ ...episode, startedAt, endedAt: episode.startedAt }, episodes) !== undefined,
      onPress: () =>
        void saveWithUndo(
          `Started ${label} earlier`,
          ...retiming({ episode, doses: [] }, { ...timesOf(episode), startedAt }, zone),
        ),
    };
  });
  return (
    <Column gap="xs">
      <Row spread wrap>
        <AppText variant="label">Started earlier?</AppText>
        <AppText variant="small" muted digits>
          {buttons.some(({ disabled }) => disabled) ? 'Back to your last spell' : aside}
        </AppText>
      </Row>
      <ButtonGrid subject="Started earlier" accent={accents[episode.kind]} buttons={buttons} />
    </Column>
  );
}
