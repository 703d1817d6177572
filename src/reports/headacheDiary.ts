import { begunEarlier } from '@/domain/counts/attacks';
import { daysOf, type Day } from '@/domain/counts/days';
import { PERIOD_HOURS, periodMarks, type PeriodMark } from '@/domain/counts/periodMarks';
import { startDate } from '@/domain/logging/episodes';
import { PERIODS, type Episode } from '@/domain/records/records';
import { SYMPTOM_CHIPS, chipLabel, chipOf } from '@/wording/chips';
import { formatDate } from '@/wording/formats';
import { HEADACHE_REPORT_WORDS as WORDS } from '@/wording/headacheReport';
import { isolate } from '@/wording/isolate';
import { HEADACHE_LEVEL_WORDS, PERIOD_WORDS, YES_OR_NO } from '@/wording/labels';
import { MEDICINE_REPORT_WORDS } from '@/wording/medicineReport';
import { REPORT_WORDS } from '@/wording/reports';
import { describeRange } from '@/wording/summaries';
import { dosesCell } from './medicineTables';
import { centered, column, type ReportSource, type ReportTable } from './report';

const DAYS_A_PAGE = 28;

const MARKS: Record<PeriodMark, string> = { 0: '–', 1: '+', 2: '++', 3: '+++', unrated: '•' };

const headachesOn = ({ episodes }: Day): Episode[] => episodes.filter(({ kind }) => kind === 'headache');

const symptomsOn = (day: Day): string[] => headachesOn(day).flatMap(({ symptoms }) => symptoms);

/** The letters that these days need, in the order of the chips. */
function lettersOf(days: readonly Day[]): { letter?: string; inKey?: string }[] {
  const symptoms = new Set(days.flatMap(symptomsOn));
  const chips = [...new Set([...SYMPTOM_CHIPS.headache, ...symptoms])].filter((key) => symptoms.has(key));
  const signs = days.some(({ warningSigns }) => warningSigns.length > 0) ? [WORDS.warningSign] : [];
  return [...chips.map(chipOf).filter(({ letter }) => letter), ...signs];
}

/** A symptom that has no letter is written out. So is a headache with no time, which marks no period. */
function symptomCell(day: Day): string {
  const letters = lettersOf([day]).map(({ letter }) => letter);
  const others = [...new Set(symptomsOn(day))]
    .filter((key) => !chipOf(key).letter)
    .map(chipLabel)
    .map(isolate);
  const untimed = headachesOn(day).some(({ timeUnknown }) => timeUnknown) && WORDS.timeUnknown;
  return [untimed, letters.join(' '), ...others].filter(Boolean).join(', ');
}

function keyFor(days: readonly Day[]): string {
  const hours = PERIODS.map((period) => `${PERIOD_WORDS[period]} ${PERIOD_HOURS[period].join('–')}`);
  const letters = lettersOf(days).map(({ letter, inKey }) => `${letter}\u00a0${inKey}`);
  return [
    WORDS.marksKey(hours.join(', ')),
    WORDS.impactKey,
    WORDS.mensesKey,
    letters.length > 0 && WORDS.symptomsKey(letters.join(', ')),
  ]
    .filter(Boolean)
    .join('\n');
}

/** The paper diary: four weeks a page, a row a day. */
export function headacheDiary({ days, range, records, conventions }: ReportSource): ReportTable[] {
  // A mark can carry on from before the first date.
  const from = begunEarlier(days, 'headache').map(startDate)[0] ?? range.from;
  const marks = periodMarks(daysOf(records, { ...range, from }));
  const row = (day: Day): string[] => {
    const { headacheLevel, menstruation } = day.log ?? {};
    return [
      formatDate(day.date, conventions, { weekday: true }),
      ...PERIODS.map((period) => marks.get(day.date)?.[period]).map((mark) =>
        mark === undefined ? '' : MARKS[mark],
      ),
      headacheLevel ? HEADACHE_LEVEL_WORDS[headacheLevel] : '',
      dosesCell(day.rescueDoses, records.medications),
      menstruation === undefined ? '' : menstruation ? YES_OR_NO.yes : '–',
      symptomCell(day),
    ];
  };
  return Array.from({ length: Math.ceil(days.length / DAYS_A_PAGE) }, (_, page) => {
    const weeks = days.slice(page * DAYS_A_PAGE, (page + 1) * DAYS_A_PAGE);
    const dates = { from: weeks[0]?.date ?? '', to: weeks.at(-1)?.date ?? '' };
    return {
      title: WORDS.diary(describeRange(dates, conventions)),
      look: 'diary',
      columns: [
        column(REPORT_WORDS.date, 67),
        centered(PERIOD_WORDS.morning, 48),
        centered(PERIOD_WORDS.afternoon, 55),
        centered(PERIOD_WORDS.night, 38),
        column(WORDS.impact, 60),
        column(MEDICINE_REPORT_WORDS.withEffect, 132),
        centered(WORDS.menses, 47),
        column(REPORT_WORDS.symptoms, 76),
      ],
      rows: weeks.map(row),
      key: keyFor(weeks),
    };
  });
}
