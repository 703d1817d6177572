import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { DayRating } from '@/components/logging/daily/DayRating';
import { conditionsInUse } from '@/domain/logging/questions';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSetting';
import { answerToday } from '@/stores/logging/dailyLog';
import { useToday } from './useToday';

const TITLES = { vertigo: 'Vertigo today', headache: 'Headache today' };

/** For someone with both conditions: the rating of the one that Home is not set to. */
export function OtherRating(): ReactElement | null {
  const { today } = useCalendar();
  const { log } = useToday();
  const [, kind] = conditionsInUse(useRecentRecords().records, useSetting('mode'), today);
  return kind ? (
    <Card title={TITLES[kind]}>
      <DayRating kind={kind} log={log} onAnswer={answerToday} />
    </Card>
  ) : null;
}
