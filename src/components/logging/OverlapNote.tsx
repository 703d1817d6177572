import type { ReactElement } from 'react';
import { Note } from '@/components/common/Note';
import { isEpisodeUnlocked } from '@/domain/access/access';
import { coveredDates } from '@/domain/logging/episodes';
import { overlappingSpell } from '@/domain/logging/episodeTimes';
import type { Episode } from '@/domain/records/records';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecords } from '@/hooks/useRecords';
import { startWords } from '@/wording/logging';

/** Two spells never overlap without the user knowing. */
export function OverlapNote({ episode }: { episode: Episode }): ReactElement | null {
  const calendar = useCalendar();
  const firstOpen = useFirstOpenDate();
  const { episodes } = useRecords(coveredDates(episode)).records;
  const other = overlappingSpell(
    episode,
    episodes.filter((one) => isEpisodeUnlocked(one, firstOpen)),
  );
  return other ? (
    <Note tone="amber" text={`This overlaps another spell: ${startWords(other, calendar)}.`} />
  ) : null;
}
