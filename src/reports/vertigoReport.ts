import { describeEar } from '@/wording/ears';
import { COUNT_WORDS } from '@/wording/summaries';
import { ACTIVITY_WORDS, EAR_SYMPTOM_WORDS, EAR_WORDS, LEVEL_WORDS, SEVERITY_WORDS } from '@/wording/labels';
import { DAY_FLAG_WORDS } from '@/wording/dailyLog';
import { IMPACTS } from '@/domain/logging/dailyLog';
import { countDays, episodesStartedOn } from '@/domain/counts/days';
import { NOT_TIMED, durationBands } from '@/domain/counts/durations';
import { durationSec, isRunning } from '@/domain/logging/episodes';
import { formatDurationInUnits } from '@/wording/formats';
import {
  EARS,
  EAR_SYMPTOMS,
  LEVELS,
  type Ear,
  type EarSide,
  type Episode,
  type Level,
} from '@/domain/records/records';
import { shareOf } from '@/domain/counts/shares';
import { reportDate, reportMoment } from './reportDates';
import {
  centered,
  column,
  factsTable,
  figuresTable,
  type Fact,
  type ReportParts,
  type ReportSource,
  type ReportTable,
} from './report';
import { dayFigures, episodeFacts, medicineFacts } from './summaryFacts';
import { vertigoWindows } from './windowTables';

/** Spells with each ear symptom, out of the spells for which it was answered. */
function earFact(spells: readonly Episode[], side: EarSide): Fact {
  const shares = EAR_SYMPTOMS.flatMap((symptom) => {
    const { count, of } = shareOf(
      spells.flatMap((spell) => spell[side]?.[symptom] ?? []),
      (level) => level > 0,
    );
    return of > 0 ? `${EAR_SYMPTOM_WORDS[symptom]} in ${count} of ${of}` : [];
  });
  return [
    EAR_WORDS[side],
    shares.length > 0 ? `${shares.join(' · ')} spells answered` : 'Not answered for any spell',
  ];
}

function describeLength(spell: Episode): string {
  const seconds = durationSec(spell);
  if (seconds !== undefined) return formatDurationInUnits(seconds);
  return isRunning(spell) ? 'Still going' : NOT_TIMED;
}

const earCell = (ear: Ear | undefined): string => describeEar(ear).replaceAll(', ', ',\n');

const earColumns = (share: number): ReportTable['columns'] =>
  EARS.map((side) => column(EAR_WORDS[side], share));

const spellTable = (spells: readonly Episode[], source: ReportSource): ReportTable => ({
  title: 'Spells',
  look: 'grid',
  columns: [
    column('Start', 65),
    column('Duration', 60),
    column('Severity', 50),
    column('Symptoms', 76),
    column('Triggers', 74),
    ...earColumns(99),
  ],
  rows: spells.map((spell) => [
    reportMoment(spell.startedAt, source),
    describeLength(spell),
    spell.severity === undefined ? '' : SEVERITY_WORDS[spell.severity],
    spell.symptoms.join(', '),
    spell.triggers.join(', '),
    ...EARS.map((side) => earCell(spell[side])),
  ]),
  key: 'Blank: not answered. Ear symptoms are rated none, slight, moderate, strong or extreme.',
});

function ratingTable(source: ReportSource): ReportTable {
  const digit = (level: Level | undefined): string => String(level ?? '');
  const scale = (words: Record<Level, string>): string =>
    LEVELS.map((level) => `${level} ${words[level].toLowerCase()}`).join(', ');
  const rows = source.days.flatMap(({ log }) => {
    if (!log) return [];
    const answers = [
      ...[log.dizziness, log.distress, log.activity].map(digit),
      ...EARS.map((side) => earCell(log[side])),
      IMPACTS.flatMap((flag) => (log[flag] ? DAY_FLAG_WORDS[flag].yes : [])).join(', '),
    ];
    return answers.some(Boolean) ? [[reportDate(log.date, source), ...answers]] : [];
  });
  return {
    title: 'Daily ratings',
    look: 'grid',
    columns: [
      column('Date', 70),
      centered('Dizziness', 56),
      centered('Distress', 50),
      centered('Activity', 46),
      ...earColumns(104),
      column('Daily life', 96),
    ],
    rows,
    key: `Dizziness and distress: ${scale(LEVEL_WORDS)}. Activity: ${scale(ACTIVITY_WORDS)}. Blank: not answered. Days with no answer are not listed.`,
  };
}

export function vertigoReport(source: ReportSource): ReportParts {
  const counts = countDays(source.days, source.today);
  const spells = episodesStartedOn(source.days, 'vertigo');
  const bands = durationBands(spells);
  const lostDays = [
    `${COUNT_WORDS.daysInBed} ${counts.inBed}`,
    `${COUNT_WORDS.daysOffWork} ${counts.offWork}`,
    `${COUNT_WORDS.daysNotDriving} ${counts.noDriving}`,
  ];
  return {
    summary: [
      figuresTable('Summary', [...dayFigures(counts, 'vertigo'), [COUNT_WORDS.dizzySpells, spells.length]]),
      factsTable('', [
        ['Daily life', lostDays.join(' · ')],
        ...episodeFacts(spells),
        ...(spells.length > 0 ? EARS.map((side) => earFact(spells, side)) : []),
        ...medicineFacts(source),
      ]),
      {
        title: 'Spells by duration',
        look: 'grid',
        columns: bands.map(({ name }) => centered(name, Math.max(name.length, 8))),
        rows: spells.length > 0 ? [bands.map(({ count }) => String(count))] : [],
      },
    ],
    details: [vertigoWindows(source), spellTable(spells, source), ratingTable(source)],
  };
}
