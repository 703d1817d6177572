import { begunEarlier } from '@/domain/counts/attacks';
import { episodesStartedOn, type Day } from '@/domain/counts/days';
import type { Episode, Kind } from '@/domain/records/records';
import { msBetween, type Timestamp } from '@/domain/time/timestamps';
import { isolate } from '@/wording/isolate';
import { REPORT_WORDS } from '@/wording/reports';
import { column, type ReportSource, type ReportTable } from './report';
import { reportDate, reportMoment } from './reportDates';

interface Noted {
  at: Timestamp;
  timeUnknown?: boolean;
  note: string;
}

const tidy = (note = ''): string => isolate(note.trim());

const episodeNote = ({ startedAt, timeUnknown, notes }: Episode): Noted => ({
  at: startedAt,
  timeUnknown,
  note: tidy(notes),
});

/** The notes of this condition's episodes. Warning signs and daily logs belong to neither, so both reports have theirs. */
export function noteTable(kind: Kind, source: ReportSource): ReportTable {
  const timedRows = (notes: Noted[]): string[][] =>
    notes
      .filter(({ note }) => note)
      .sort((a, b) => msBetween(b.at, a.at))
      .map((noted) => [reportMoment(noted, source, ', '), noted.note]);

  function rowsOn(day: Day): string[][] {
    const daily = tidy(day.log?.note);
    return [
      ...timedRows([
        ...episodesStartedOn([day], kind).map(episodeNote),
        ...day.warningSigns.map(({ at, note }) => ({
          at,
          note: tidy(note) && REPORT_WORDS.signNote(tidy(note)),
        })),
      ]),
      ...(daily ? [[reportDate(day.date, source), REPORT_WORDS.dailyNote(daily)]] : []),
    ];
  }

  return {
    title: REPORT_WORDS.notes,
    look: 'grid',
    columns: [column(REPORT_WORDS.when, 20), column(REPORT_WORDS.note, 80)],
    rows: [...timedRows(begunEarlier(source.days, kind).map(episodeNote)), ...source.days.flatMap(rowsOn)],
  };
}
