import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Chip } from '@/components/common/Chip';
import { patch } from '@/domain/records/edits';
import { overlappingSpell } from '@/domain/logging/episodeTimes';
import { counted } from '@/wording/formats';
import type { Episode } from '@/domain/records/records';
import { MINUTE_MS, shiftTimestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { hapticTick } from '@/services/device/haptics';
import { saveWithUndo } from '@/stores/diary/undo';

const MINUTES = [1, 5, 15];

/** Moves the start back, but never into the spell before. */
export function StartedEarlier({ episode }: { episode: Episode }): ReactElement {
  const { zone } = useCalendar();
  const { episodes } = useRecentRecords().records;
  const steps = MINUTES.map((minutes) => {
    const startedAt = shiftTimestamp(episode.startedAt, -minutes * MINUTE_MS, zone);
    const blocked = overlappingSpell({ ...episode, startedAt, endedAt: episode.startedAt }, episodes);
    return { minutes, startedAt, blocked: blocked !== undefined };
  });
  return (
    <Column gap="xs">
      <AppText variant="caption" muted center>
        {steps.some(({ blocked }) => blocked)
          ? 'Started earlier? Only back to your last spell'
          : 'Started earlier?'}
      </AppText>
      <Row wrap>
        {steps.map(({ minutes, startedAt, blocked }) => (
          <Chip
            key={minutes}
            boxed
            label={`${minutes} min`}
            spoken={`Started earlier by ${counted(minutes, 'minute')}`}
            disabled={blocked}
            onPress={() => {
              hapticTick();
              void saveWithUndo(`Started ${minutes} min earlier`, patch('episodes', episode, { startedAt }));
            }}
          />
        ))}
      </Row>
    </Column>
  );
}
