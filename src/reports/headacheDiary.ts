import { describeRange } from '@/wording/summaries';
import { EFFECT_WORDS, HEADACHE_LEVEL_MEANINGS, HEADACHE_LEVEL_WORDS, PERIOD_WORDS } from '@/wording/labels';
import type { Day } from '@/domain/counts/days';
import { formatDate } from '@/wording/formats';
import { PERIOD_HOURS, periodMark, type PeriodMark } from '@/domain/counts/periodMarks';
import { HEADACHE_LEVELS, PERIODS, medicineName, type Medication } from '@/domain/records/records';
import { tally } from '@/domain/counts/shares';
import { msBetween } from '@/domain/time/timestamps';
import { centered, column, type ReportSource, type ReportTable } from './report';

const DAYS_A_PAGE = 28;

const MARKS: Record<PeriodMark, string> = { 0: '–', 1: '+', 2: '++', 3: '+++', unrated: '•' };

const WARNING_SIGN = 'Warning sign';
/** A symptom that has no letter is written out. */
const SYMPTOM_MARKS: ReadonlyMap<string, string> = new Map([
  ['Throbbing', 'T'],
  ['Pressing', 'P'],
  ['Nausea', 'N'],
  ['Vomiting', 'V'],
  ['Light sensitivity', 'L'],
  ['Sound sensitivity', 'S'],
  ['Smell sensitivity', 'O'],
  ['Visual aura', 'A'],
  ['Worse on moving', 'M'],
  ['Watery eye', 'E'],
  ['Stiff neck', 'K'],
  [WARNING_SIGN, 'W'],
]);

const IMPACT_KEY = HEADACHE_LEVELS.map(
  (level) => `${HEADACHE_LEVEL_WORDS[level]} = ${HEADACHE_LEVEL_MEANINGS[level].toLowerCase()}`,
).join('; ');

const symptomsOn = ({ episodes, warningSigns }: Day): Set<string> =>
  new Set([
    ...episodes.flatMap(({ kind, symptoms }) => (kind === 'headache' ? symptoms : [])),
    ...warningSigns.map(() => WARNING_SIGN),
  ]);

const markedOf = (symptoms: Set<string>): [string, string][] =>
  [...SYMPTOM_MARKS].filter(([symptom]) => symptoms.has(symptom));

function symptomCell(day: Day): string {
  const symptoms = symptomsOn(day);
  const letters = markedOf(symptoms).map(([, mark]) => mark);
  const others = [...symptoms].filter((symptom) => !SYMPTOM_MARKS.has(symptom));
  return [letters.join(' '), ...others].filter(Boolean).join(', ');
}

/** "Sumatriptan ×3 (2 good, 1 partial); Ibuprofen (no effect)", in the order first taken. */
function medicineCell({ doses }: Day, medications: readonly Medication[]): string {
  const inOrder = [...doses].sort((a, b) => msBetween(b.takenAt, a.takenAt));
  const firsts = new Map(inOrder.map((dose) => [dose.medicationId, medicineName(medications, dose)]));
  return [...firsts]
    .map(([id, name]) => {
      const taken = doses.filter(({ medicationId }) => medicationId === id);
      const several = taken.length > 1;
      const effects = tally(taken.flatMap(({ effect }) => effect ?? []))
        .map(([effect, count]) => `${several ? `${count} ` : ''}${EFFECT_WORDS[effect].toLowerCase()}`)
        .join(', ');
      return `${name}${several ? ` ×${taken.length}` : ''}${effects && ` (${effects})`}`;
    })
    .join('; ');
}

function keyFor(days: readonly Day[]): string {
  const hours = PERIODS.map((period) => `${PERIOD_WORDS[period]} ${PERIOD_HOURS[period].join('–')}`);
  const letters = markedOf(new Set(days.flatMap((day) => [...symptomsOn(day)])));
  return [
    `Key: + mild, ++ moderate, +++ severe, • headache with no severity, – none. ${hours.join(', ')} h. Blank: no entry.`,
    `Impact: ${IMPACT_KEY}.`,
    'Menses: menstruation. A dose without brackets was not rated.',
    letters.length > 0 &&
      `Symptoms: ${letters.map(([symptom, mark]) => `${mark}\u00a0${symptom.toLowerCase()}`).join(', ')}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** The paper diary: four weeks a page, a row a day. */
export function headacheDiary({ days, records, conventions }: ReportSource): ReportTable[] {
  const row = (day: Day): string[] => {
    const { headacheLevel, menstruation } = day.log ?? {};
    return [
      formatDate(day.date, conventions, { weekday: true }),
      ...PERIODS.map((period) => periodMark(day, period)).map((mark) =>
        mark === undefined ? '' : MARKS[mark],
      ),
      headacheLevel ? HEADACHE_LEVEL_WORDS[headacheLevel] : '',
      medicineCell(day, records.medications),
      menstruation === undefined ? '' : menstruation ? 'Yes' : '–',
      symptomCell(day),
    ];
  };
  return Array.from({ length: Math.ceil(days.length / DAYS_A_PAGE) }, (_, page) => {
    const weeks = days.slice(page * DAYS_A_PAGE, (page + 1) * DAYS_A_PAGE);
    const range = { from: weeks[0]?.date ?? '', to: weeks.at(-1)?.date ?? '' };
    return {
      title: `Diary, ${describeRange(range, conventions)}`,
      look: 'diary',
      columns: [
        column('Date', 67),
        centered(PERIOD_WORDS.morning, 48),
        centered(PERIOD_WORDS.afternoon, 55),
        centered(PERIOD_WORDS.night, 38),
        column('Impact', 60),
        column('Medicine (effect)', 146),
        centered('Menses', 47),
        column('Symptoms', 62),
      ],
      rows: weeks.map(row),
      key: keyFor(weeks),
    };
  });
}
