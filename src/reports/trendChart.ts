import { trendOf } from '@/domain/counts/trend';
import { trendShapes } from '@/domain/counts/trendShapes';
import type { Kind } from '@/domain/records/records';
import { REPORT_WORDS } from '@/wording/reports';
import { monthLabel, trendMonthWords } from '@/wording/trend';
import { factsTable, type Fact, type ReportSource, type ReportTable } from './report';

/** In font sizes. From three preventives on, the bars give up some of their height to the lanes below. */
const heightOver = (lanes: number): number => (lanes < 3 ? 12 : 9);
/** More lanes would crowd out page 1, where a table lists every preventive anyway. */
const MOST_LANES = 6;
const FEW_MONTHS = 7;

/** History's chart, with a few facts beside it. */
export function trendTable(
  kind: Kind,
  { days, records, today }: ReportSource,
  facts: readonly Fact[],
): ReportTable {
  const trend = trendOf(days, kind, records.medications, today);
  const courses = trend.courses.length > MOST_LANES ? [] : trend.courses;
  return {
    ...factsTable('', facts, 37),
    chart: {
      share: trend.months.length > FEW_MONTHS ? 0.52 : 0.44,
      spoken: trend.months.map((month) => trendMonthWords(month, kind)).join('. '),
      draw: (width, fontSize) =>
        trendShapes(
          { ...trend, courses },
          { width, fontSize, height: heightOver(courses.length) * fontSize, monthLabel },
        ),
    },
    key: REPORT_WORDS.trendKey[kind],
  };
}
