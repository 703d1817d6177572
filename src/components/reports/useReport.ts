import { useMemo } from 'react';
import { wholeDiary } from '@/domain/counts/diarySpan';
import type { Kind } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useAllRecords, type ReadState } from '@/hooks/useRecords';
import { buildReport } from '@/reports/buildReport';
import { paginate, type ReportPage } from '@/reports/pages';
import type { Paper } from '@/reports/paper';
import type { Report } from '@/reports/report';
import { reportDays, type Span } from '@/reports/reportDays';
import { describeParts } from '@/wording/parts';
import { usePaper } from './usePaper';

export interface PagedReport {
  report: Report;
  pages: ReportPage[];
  paper: Paper;
}

/**
 * There is no report while a part of the diary is unread, or when the dates hold no entry. Any part may matter: the
 * first entry, the last spell and the months around a preventive's start can all lie outside the dates.
 */
export function useReport(kind: Kind, span: Span, withNotes: boolean): ReadState & { paged?: PagedReport } {
  const { today, conventions } = useCalendar();
  const paper = usePaper();
  const { records, ...read } = useAllRecords();
  const ready = !read.loading && read.failed.length === 0;
  const damaged = describeParts(read.damaged);
  const diary = useMemo(() => (ready ? wholeDiary(records, today) : []), [ready, records, today]);

  const paged = useMemo(() => {
    const dates = reportDays(records, diary, span, today);
    if (!dates) return undefined;
    const report = buildReport(kind, { ...dates, diary, records, today, conventions, damaged, withNotes });
    return { report, pages: paginate(report, paper), paper };
  }, [conventions, damaged, diary, kind, paper, records, span, today, withNotes]);

  return { ...read, paged };
}
