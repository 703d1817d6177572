import type { ReactElement } from 'react';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { Note } from '@/components/common/Note';
import type { DailyLog } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { useDayAnswers } from '@/hooks/useDayAnswers';
import { DailyLogForm } from './DailyLogForm';

export function LockedDailyLog({ date, stored }: { date: DateKey; stored?: DailyLog }): ReactElement {
  const { log, answer } = useDayAnswers(date, stored);
  return (
    <>
      <LockedDateNote date={date} />
      <Note text="Any earlier answers for this day stay hidden and unchanged. Only a question without one takes your answer." />
      <DailyLogForm log={log} onAnswer={answer} />
    </>
  );
}
