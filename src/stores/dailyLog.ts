import { answerDay } from '@/domain/edits';
import type { DailyLog } from '@/domain/records';
import { dateOf } from '@/domain/timestamps';
import { now } from './clock';
import { save } from './saving';

/** Answers for the date of the tap itself, even if the screen has not yet seen midnight pass. */
export const answerToday = (answers: Partial<DailyLog>): Promise<boolean> =>
  save(answerDay(dateOf(now()), (log) => ({ ...log, ...answers })));
