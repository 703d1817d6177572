import { answerDay } from '@/domain/records/edits';
import type { DailyLog } from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { now } from '@/stores/clock';
import { save } from '@/stores/diary/saving';

/** Answers for the date of the tap itself, even if the screen has not yet seen midnight pass. */
export const answerToday = (answers: Partial<DailyLog>): Promise<boolean> =>
  save(answerDay(dateOf(now()), (log) => ({ ...log, ...answers })));
