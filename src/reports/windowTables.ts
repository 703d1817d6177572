import { migraineDays } from '@/domain/counts/attacks';
import { countDays, type Day } from '@/domain/counts/days';
import { IMPACTS } from '@/domain/logging/dailyLog';
import {
  MEDICATION_WINDOW_DAYS,
  medicationDays,
  reachesThreshold,
  type MedicationDays,
} from '@/domain/medicines/medicationDays';
import type { DateRange } from '@/domain/time/dates';
import { HEADACHE_REPORT_WORDS } from '@/wording/headacheReport';
import { MEDICATION_DAYS_WORDS } from '@/wording/labels';
import { REPORT_WORDS } from '@/wording/reports';
import { COUNT_WORDS, IMPACT_WORDS, describeRange } from '@/wording/summaries';
import { VERTIGO_REPORT_WORDS } from '@/wording/vertigoReport';
import { centered, column, type ReportSource, type ReportTable } from './report';
import { lostDays } from './summaryFacts';

interface Window extends DateRange {
  label: string;
  days: readonly Day[];
}

/** Counts back from today or the report's end, so that the latest window is whole and agrees with Home. */
function windowsOf({ days, today, conventions }: ReportSource): Window[] {
  const windows: Window[] = [];
  const untilToday = days.filter(({ date }) => date <= today).length || days.length;
  for (let end = untilToday; end > 0; end -= MEDICATION_WINDOW_DAYS) {
    const inside = days.slice(
      Math.max(0, end - MEDICATION_WINDOW_DAYS),
      end === untilToday ? undefined : end,
    );
    const range = { from: inside[0]?.date ?? today, to: inside.at(-1)?.date ?? today };
    const dates = describeRange(range, conventions);
    const label = inside.length < MEDICATION_WINDOW_DAYS ? REPORT_WORDS.span(dates, inside.length) : dates;
    windows.unshift({ ...range, days: inside, label });
  }
  return windows;
}

const typeWord = ({ type }: MedicationDays): string => MEDICATION_DAYS_WORDS[type];

export function headacheWindows(source: ReportSource): ReportTable {
  const { days, range, records, today } = source;
  const medicines = { medications: records.medications, doses: days.flatMap(({ doses }) => doses) };
  // The type "other" would show a daily preventive as a month of medication days.
  const types = medicationDays(medicines, range).filter(({ threshold }) => threshold);
  const labelled = migraineDays(days) !== undefined;
  const rows = windowsOf(source).map((window) => {
    const { headache, medication } = countDays(window.days, today);
    const used = medicationDays(medicines, window);
    const cells = types.map(({ type }) => {
      const row = used.find((other) => other.type === type);
      if (row) return `${row.days}${reachesThreshold(row) ? ' *' : ''}`;
      // With one type in the window there is nothing to add up, and its own column holds the count.
      return type === 'any' && used.some(({ threshold }) => threshold) ? '–' : '0';
    });
    return [
      window.label,
      REPORT_WORDS.share(headache.affected, headache.recorded),
      ...(labelled ? [String(migraineDays(window.days) ?? (headache.affected > 0 ? '–' : 0))] : []),
      String(medication),
      ...cells,
    ];
  });
  const keys = [
    HEADACHE_REPORT_WORDS.daysKey,
    labelled && HEADACHE_REPORT_WORDS.migraineKey,
    types.length > 0 && HEADACHE_REPORT_WORDS.typesKey,
    types.some(({ type }) => type === 'any') && HEADACHE_REPORT_WORDS.anyKey,
    types.length > 0 && HEADACHE_REPORT_WORDS.thresholdsKey(types),
  ];
  return {
    title: HEADACHE_REPORT_WORDS.windows,
    look: 'grid',
    columns: [
      column(REPORT_WORDS.dates, types.length > 4 ? 1.6 : 2.8),
      centered(COUNT_WORDS.headacheDays, 1.1),
      ...(labelled ? [centered(HEADACHE_REPORT_WORDS.migraineColumn)] : []),
      centered(HEADACHE_REPORT_WORDS.rescueColumn, 1.15),
      ...types.map((row) => centered(typeWord(row), row.type === 'combination' ? 1.35 : 1)),
    ],
    rows,
    key: keys.filter(Boolean).join(' '),
  };
}

export function vertigoWindows(source: ReportSource): ReportTable {
  const windows = windowsOf(source);
  const titles = [
    COUNT_WORDS.vertigoDays,
    COUNT_WORDS.dizzySpells,
    ...IMPACTS.map((impact) => IMPACT_WORDS[impact]),
  ];
  return {
    title: VERTIGO_REPORT_WORDS.windows,
    look: 'grid',
    columns: [
      column(REPORT_WORDS.dates, 2.2),
      ...titles.map((title, at) => centered(title, at < 2 ? 0.9 : 1.3)),
    ],
    // A single window would only repeat the summary.
    rows: (windows.length > 1 ? windows : []).map(({ label, days }) => {
      const counts = countDays(days, source.today);
      const { vertigo } = counts;
      const share = REPORT_WORDS.share(vertigo.affected, vertigo.recorded);
      return [label, share, String(vertigo.episodes), ...IMPACTS.map((impact) => lostDays(counts, impact))];
    }),
    key: VERTIGO_REPORT_WORDS.daysKey,
  };
}
