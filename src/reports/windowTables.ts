import { countDays, type Day } from '@/domain/counts/days';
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
import { COUNT_WORDS, describeRange } from '@/wording/summaries';
import { VERTIGO_REPORT_WORDS } from '@/wording/vertigoReport';
import { centered, column, type ReportSource, type ReportTable } from './report';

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
  const { days, records, today } = source;
  const medicines = { medications: records.medications, doses: days.flatMap(({ doses }) => doses) };
  const types = medicationDays(medicines, { from: days[0]?.date ?? today, to: days.at(-1)?.date ?? today });
  const rows = windowsOf(source).map((window) => {
    const { affected, recorded } = countDays(window.days, today).headache;
    const used = medicationDays(medicines, window);
    const cells = types.map(({ type }) => {
      const row = used.find((other) => other.type === type);
      if (row) return `${row.days}${reachesThreshold(row) ? ' *' : ''}`;
      // With one type in the window there is nothing to add up, and its own column holds the count.
      return type === 'any' && used.some(({ threshold }) => threshold) ? '–' : '0';
    });
    return [window.label, REPORT_WORDS.share(affected, recorded), ...cells];
  });
  const thresholds = types.filter(({ threshold }) => threshold);
  const keys = [
    HEADACHE_REPORT_WORDS.daysKey,
    types.length > 0 && HEADACHE_REPORT_WORDS.typesKey,
    types.some(({ type }) => type === 'any') && HEADACHE_REPORT_WORDS.anyKey,
    thresholds.length > 0 && HEADACHE_REPORT_WORDS.thresholdsKey(thresholds),
  ];
  return {
    title: HEADACHE_REPORT_WORDS.windows,
    look: 'grid',
    columns: [
      column(REPORT_WORDS.dates, types.length > 5 ? 1.5 : 3),
      centered(COUNT_WORDS.headacheDays),
      ...types.map((row) => centered(typeWord(row), row.type === 'combination' ? 1.25 : 1)),
    ],
    rows,
    key: keys.filter(Boolean).join(' '),
  };
}

export function vertigoWindows(source: ReportSource): ReportTable {
  const windows = windowsOf(source);
  const titles = ['vertigoDays', 'dizzySpells', 'daysInBed', 'daysOffWork', 'daysNotDriving'] as const;
  return {
    title: VERTIGO_REPORT_WORDS.windows,
    look: 'grid',
    columns: [column(REPORT_WORDS.dates, 2.2), ...titles.map((title) => centered(COUNT_WORDS[title]))],
    // A single window would only repeat the summary.
    rows: (windows.length > 1 ? windows : []).map(({ label, days }) => {
      const { vertigo, inBed, offWork, noDriving } = countDays(days, source.today);
      const share = REPORT_WORDS.share(vertigo.affected, vertigo.recorded);
      return [label, share, ...[vertigo.episodes, inBed, offWork, noDriving].map(String)];
    }),
    key: VERTIGO_REPORT_WORDS.daysKey,
  };
}
