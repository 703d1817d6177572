import { IMPACTS } from '@/domain/logging/dailyLog';
import { EARS } from '@/domain/records/records';
import { EAR_WORDS } from '@/wording/labels';
import { REPORT_WORDS } from '@/wording/reports';
import { IMPACT_LETTERS, VERTIGO_REPORT_WORDS as WORDS, digits, earDigits } from '@/wording/vertigoReport';
import { centered, column, withoutBlankColumns, type ReportSource, type ReportTable } from './report';
import { reportDate } from './reportDates';

/** The daily logs' vertigo answers, one short row a date. */
export function ratingTable(source: ReportSource): ReportTable {
  const rows = source.days.flatMap(({ log }) => {
    if (!log) return [];
    const answers = [
      digits([log.dizziness, log.distress, log.activity]),
      ...EARS.map((side) => earDigits(log[side])),
      IMPACTS.flatMap((impact) => (log[impact] ? IMPACT_LETTERS[impact] : [])).join(' '),
    ];
    return answers.some(Boolean) ? [[reportDate(log.date, source), ...answers]] : [];
  });
  const table = withoutBlankColumns({
    title: WORDS.ratings,
    look: 'halves',
    columns: [
      column(REPORT_WORDS.date, 66),
      centered(WORDS.day, 48),
      ...EARS.map((side) => centered(EAR_WORDS[side], 50)),
      centered(WORDS.dailyLife, 52),
    ],
    rows,
  });
  const has = (...titles: string[]): boolean => table.columns.some(({ title }) => titles.includes(title));
  const keys = [
    has(WORDS.day) && WORDS.dayKey,
    has(...Object.values(EAR_WORDS)) && WORDS.earsKey,
    WORDS.unansweredKey,
    has(WORDS.dailyLife) && WORDS.dailyLifeKey,
    WORDS.ratingsKey,
  ];
  return { ...table, key: keys.filter(Boolean).join(' ') };
}
