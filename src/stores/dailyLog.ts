import type { DateKey } from '@/domain/dates';
import { answerDay } from '@/domain/edits';
import { formatDate } from '@/domain/formats';
import type { DailyLog } from '@/domain/records';
import { dateOf } from '@/domain/timestamps';
import { now, useClock } from './clock';
import { save } from './saving';

export const changeDailyLog = (date: DateKey, update: (log: DailyLog) => DailyLog): Promise<boolean> =>
  save(`Daily log for ${formatDate(date, useClock.getState().conventions)}`, answerDay(date, update));

/** Answers for the date of the tap itself, even if the screen has not yet seen midnight pass. */
export const answerToday = (answers: Partial<DailyLog>): Promise<boolean> =>
  changeDailyLog(dateOf(now()), (log) => ({ ...log, ...answers }));
