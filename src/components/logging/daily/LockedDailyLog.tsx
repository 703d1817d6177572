import { useState, type ReactElement } from 'react';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { Note } from '@/components/common/Note';
import { overlaid } from '@/domain/records/answers';
import { answerDay } from '@/domain/records/edits';
import type { DailyLog } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { save } from '@/stores/diary/saving';
import { showToast } from '@/stores/toast';
import { DailyLogForm } from './DailyLogForm';

/**
 * Shows only what is tapped during this visit. It reacts alike whether or not a question had an earlier answer, so
 * tapping reveals none.
 */
export function LockedDailyLog({ date, stored }: { date: DateKey; stored?: DailyLog }): ReactElement {
  const [earlier] = useState(stored);
  const [tapped, setTapped] = useState<DailyLog>({ date });

  async function answer(update: (log: DailyLog) => DailyLog): Promise<void> {
    setTapped(update);
    const saved = await save(answerDay(date, (log) => overlaid(update(log), earlier ?? { date })));
    if (saved && earlier) showToast('Earlier answers were kept');
  }

  return (
    <>
      <LockedDateNote date={date} />
      <Note text="Any earlier answers for this day stay hidden and unchanged. Only a question without one takes your answer." />
      <DailyLogForm log={tapped} onAnswer={(update) => void answer(update)} />
    </>
  );
}
