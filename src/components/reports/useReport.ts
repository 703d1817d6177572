import { useMemo } from 'react';
import { countryAt } from '@/data/bundled/emergencyNumbers';
import { daysOf, entryCount } from '@/domain/counts/days';
import { daysSince } from '@/domain/counts/diarySpan';
import type { Kind } from '@/domain/records/records';
import { windowEndingToday, type DateRange } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecords, type LoadedRecords } from '@/hooks/useRecords';
import { buildReport } from '@/reports/buildReport';
import { paginate, type ReportPage } from '@/reports/pages';
import { paperFor, type Paper } from '@/reports/paper';
import type { Report } from '@/reports/report';
import { useClock } from '@/stores/clock';
import { describeParts } from '@/wording/parts';

export interface PagedReport {
  report: Report;
  pages: ReportPage[];
  paper: Paper;
}

/**
 * `span` is a number of days that end today, of which those before the first entry are left off, or exact dates.
 * There is no report while a part of the diary is unread, or when the dates hold no entry.
 */
export function useReport(kind: Kind, span: number | DateRange): LoadedRecords & { paged?: PagedReport } {
  const { today, conventions } = useCalendar();
  const paper = useClock(({ zone, region }) => paperFor(countryAt(zone, region)));
  const exact = typeof span !== 'number';
  const { from, to } = exact ? span : windowEndingToday(today, span);
  const loaded = useRecords({ from, to });

  const paged = useMemo(() => {
    const { records, loading, failed, damaged } = loaded;
    if (loading || failed.length > 0) return undefined;
    const days = exact ? daysOf(records, { from, to }) : daysSince(records, from, today);
    if (!days.some(entryCount)) return undefined;
    const report = buildReport(kind, { days, records, today, conventions, damaged: describeParts(damaged) });
    return { report, pages: paginate(report.tables, paper), paper };
  }, [conventions, exact, from, kind, loaded, paper, to, today]);

  return { ...loaded, paged };
}
