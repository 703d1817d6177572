import { useState } from 'react';
import { overlaid } from '@/domain/records/answers';
import { answerDay } from '@/domain/records/edits';
import type { DailyLog } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { save } from '@/stores/diary/saving';
import { showToast } from '@/stores/toast';
import { useIsLocked } from './useAccess';

export interface DayAnswers {
  log: DailyLog;
  answer: (update: (log: DailyLog) => DailyLog) => void;
}

/**
 * A date's answers, once its `stored` log has been read. A locked date shows only what is tapped during this visit. It
 * reacts alike whether or not a question had an earlier answer, so tapping reveals none.
 */
export function useDayAnswers(date: DateKey, stored: DailyLog | undefined): DayAnswers {
  const locked = useIsLocked(date);
  const [earlier] = useState(stored);
  const [tapped, setTapped] = useState<DailyLog>({ date });
  if (!locked) return { log: stored ?? { date }, answer: (update) => void save(answerDay(date, update)) };

  async function addAnswer(update: (log: DailyLog) => DailyLog): Promise<void> {
    setTapped(update);
    const saved = await save(answerDay(date, (log) => overlaid(update(log), earlier ?? { date })));
    if (saved && earlier) showToast('Earlier answers were kept');
  }
  return { log: tapped, answer: (update) => void addAnswer(update) };
}
