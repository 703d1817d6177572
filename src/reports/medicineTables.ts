import { tally } from '@/domain/counts/shares';
import { beforeAndAfter, preventivesTried } from '@/domain/medicines/preventives';
import { isRated, medicineResults } from '@/domain/medicines/ranking';
import type { Dose, Kind, Medication } from '@/domain/records/records';
import { msBetween } from '@/domain/time/timestamps';
import { isolate } from '@/wording/isolate';
import { EFFECT_WORDS } from '@/wording/labels';
import {
  MEDICINE_REPORT_WORDS as WORDS,
  describeCourse,
  describeDoses,
  describeSide,
  withStrengths,
} from '@/wording/medicineReport';
import { UNKNOWN_MEDICINE, doseName } from '@/wording/medicines';
import { REPORT_WORDS } from '@/wording/reports';
import { centered, column, factsTable, type Fact, type ReportSource, type ReportTable } from './report';

const BEST_FIRST = ['good', 'partial', 'none'] as const;

/** Like doses are counted together, in the order first taken. */
export function dosesCell(doses: readonly Dose[], medications: readonly Medication[]): string {
  const nameOf = (dose: Dose): string => isolate(doseName(medications, dose));
  const inOrder = [...doses].sort((a, b) => msBetween(b.takenAt, a.takenAt));
  return [...new Set(inOrder.map(nameOf))]
    .map((name) => {
      const taken = doses.filter((dose) => nameOf(dose) === name);
      return describeDoses(name, taken.length, tally(taken.flatMap(({ effect }) => effect ?? [])));
    })
    .join('; ');
}

function rescueTable({ days, records: { medications } }: ReportSource): ReportTable {
  const doses = days.flatMap(({ rescueDoses }) => rescueDoses);
  return {
    title: '',
    look: 'grid',
    columns: [
      column(WORDS.rescue, 3.4),
      ...[
        WORDS.days,
        WORDS.doses,
        ...BEST_FIRST.map((effect) => EFFECT_WORDS[effect]),
        REPORT_WORDS.notRated,
      ].map((title) => centered(title)),
    ],
    rows: medicineResults({ medications, doses }).map((result) => {
      const { medication, good, effects } = result;
      const strengths = doses
        .filter(({ medicationId }) => medicationId === medication?.id)
        .map(({ strength }) => strength);
      return [
        withStrengths(medication?.name ?? UNKNOWN_MEDICINE, strengths),
        ...[
          result.days,
          good.of,
          ...BEST_FIRST.map((effect) => (isRated(result) ? effects[effect] : '–')),
          effects.unrated,
        ].map(String),
      ];
    }),
  };
}

/** A doctor asks what has been tried, so those that were stopped before the range are listed too. */
function preventiveTable(
  kind: Kind,
  { diary, records, range, today, conventions }: ReportSource,
): ReportTable {
  const tried = preventivesTried(records.medications, range.to);
  return {
    title: '',
    look: 'grid',
    columns: [column(WORDS.preventive, 3.4), column(WORDS.before[kind], 3), column(WORDS.after[kind], 3)],
    rows: tried.map((medicine) => {
      const { name, strength, preventiveStart: start, preventiveEnd: stop } = medicine;
      const sides = start && beforeAndAfter(diary, kind, { start, stop }, today);
      return [
        `${withStrengths(name, [strength])}\n${describeCourse(medicine, conventions)}`,
        ...(sides ? [sides.before, sides.after].map(describeSide) : [WORDS.noStart, WORDS.noStart]),
      ];
    }),
    key: tried.some(({ preventiveStart }) => preventiveStart) ? WORDS.preventiveKey : undefined,
  };
}

export function medicineTables(kind: Kind, source: ReportSource): ReportTable[] {
  const tables = [rescueTable(source), preventiveTable(kind, source)];
  const empty = tables.flatMap(({ columns, rows }): Fact[] =>
    rows.length > 0 ? [] : [[columns[0]?.title ?? '', WORDS.none]],
  );
  return [...tables, factsTable('', empty)];
}
