import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { DayRating } from '@/components/logging/daily/DayRating';
import type { Day } from '@/domain/counts/days';
import { kindsRecordedIn } from '@/domain/history/dayMarks';
import { conditionsInUse } from '@/domain/logging/questions';
import { KINDS, type DailyLog } from '@/domain/records/records';
import { useIsLocked } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useDayAnswers } from '@/hooks/useDayAnswers';
import { recentRecords } from '@/stores/diary/diary';
import { currentSettings } from '@/stores/diary/settings';
import { LOCKED_RATING } from '@/wording/days';
import { KIND_WORDS } from '@/wording/labels';

/** The one-tap ratings of the conditions in use, and of any other that the day shows. */
export function DayRatings({ day, stored }: { day: Day; stored?: DailyLog }): ReactElement {
  const { today } = useCalendar();
  const { log, answer } = useDayAnswers(day.date, stored);
  // Clearing a rating must not take its buttons away.
  const [atFirst] = useState(() => [
    ...conditionsInUse(recentRecords(), currentSettings().mode, today),
    ...kindsRecordedIn([day]),
  ]);
  const offered = [...atFirst, ...kindsRecordedIn([day])];
  return (
    <>
      {useIsLocked(day.date) && <Note icon="lock-closed-outline" text={LOCKED_RATING} />}
      {KINDS.filter((kind) => offered.includes(kind)).map((kind) => (
        <Card key={kind} title={KIND_WORDS[kind]}>
          <DayRating
            kind={kind}
            log={log}
            onAnswer={(answers) => answer((old) => ({ ...old, ...answers }))}
          />
        </Card>
      ))}
    </>
  );
}
