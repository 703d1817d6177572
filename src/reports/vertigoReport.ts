import { countDays, episodesStartedOn } from '@/domain/counts/days';
import { durationBands } from '@/domain/counts/durations';
import { shareOf } from '@/domain/counts/shares';
import { IMPACTS } from '@/domain/logging/dailyLog';
import { durationSec, isRunning } from '@/domain/logging/episodes';
import {
  EARS,
  EAR_SYMPTOMS,
  type Ear,
  type EarSide,
  type Episode,
  type Level,
} from '@/domain/records/records';
import { chipLabel } from '@/wording/chips';
import { DAY_FLAG_WORDS } from '@/wording/dailyLog';
import { earAnswers } from '@/wording/ears';
import { formatDurationInUnits } from '@/wording/formats';
import { EAR_WORDS, SEVERITY_WORDS } from '@/wording/labels';
import { REPORT_WORDS } from '@/wording/reports';
import { COUNT_WORDS } from '@/wording/summaries';
import { BAND_WORDS, VERTIGO_REPORT_WORDS as WORDS, describeEarShares } from '@/wording/vertigoReport';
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
import { reportDate, reportMoment } from './reportDates';
import { dayFigures, episodeFacts, medicineFacts } from './summaryFacts';
import { vertigoWindows } from './windowTables';

/** Spells with each ear symptom, out of the spells for which it was answered. */
function earFact(spells: readonly Episode[], side: EarSide): Fact {
  const shares = EAR_SYMPTOMS.map((symptom) => ({
    symptom,
    ...shareOf(
      spells.flatMap((spell) => spell[side]?.[symptom] ?? []),
      (level) => level > 0,
    ),
  }));
  return [EAR_WORDS[side], describeEarShares(shares.filter(({ of }) => of > 0))];
}

function describeLength(spell: Episode): string {
  const seconds = durationSec(spell);
  if (seconds !== undefined) return formatDurationInUnits(seconds);
  return isRunning(spell) ? WORDS.running : BAND_WORDS.notTimed;
}

const earCell = (ear: Ear | undefined): string => earAnswers(ear).join(',\n');

const earColumns = (share: number): ReportTable['columns'] =>
  EARS.map((side) => column(EAR_WORDS[side], share));

const spellTable = (spells: readonly Episode[], source: ReportSource): ReportTable => ({
  title: WORDS.spells,
  look: 'grid',
  columns: [
    column(WORDS.start, 65),
    column(REPORT_WORDS.duration, 60),
    column(REPORT_WORDS.severity, 50),
    column(REPORT_WORDS.symptoms, 76),
    column(WORDS.triggers, 74),
    ...earColumns(99),
  ],
  rows: spells.map((spell) => [
    reportMoment({ at: spell.startedAt, timeUnknown: spell.timeUnknown }, source),
    describeLength(spell),
    spell.severity === undefined ? '' : SEVERITY_WORDS[spell.severity],
    spell.symptoms.map(chipLabel).join(', '),
    spell.triggers.map(chipLabel).join(', '),
    ...EARS.map((side) => earCell(spell[side])),
  ]),
  key: WORDS.spellsKey,
});

function ratingTable(source: ReportSource): ReportTable {
  const digit = (level: Level | undefined): string => String(level ?? '');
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
    title: WORDS.ratings,
    look: 'grid',
    columns: [
      column(REPORT_WORDS.date, 70),
      centered(WORDS.dizziness, 56),
      centered(WORDS.distress, 50),
      centered(WORDS.activity, 52),
      ...earColumns(104),
      column(WORDS.dailyLife, 90),
    ],
    rows,
    key: WORDS.ratingsKey,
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
      figuresTable(REPORT_WORDS.summary, [
        ...dayFigures(counts, 'vertigo'),
        [COUNT_WORDS.dizzySpells, spells.length],
      ]),
      factsTable('', [
        [WORDS.dailyLife, lostDays.join(' · ')],
        ...episodeFacts(spells),
        ...(spells.length > 0 ? EARS.map((side) => earFact(spells, side)) : []),
        ...medicineFacts(source),
      ]),
      {
        title: WORDS.byDuration,
        look: 'grid',
        columns: bands.map(({ band }) => centered(BAND_WORDS[band], Math.max(BAND_WORDS[band].length, 8))),
        rows: spells.length > 0 ? [bands.map(({ count }) => String(count))] : [],
      },
    ],
    details: [vertigoWindows(source), spellTable(spells, source), ratingTable(source)],
  };
}
