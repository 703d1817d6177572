import type { PartName } from '@/data/diary/parts';
import { dateIn, orderOf, type DateOrder, type When } from '@/domain/import/dateCells';
import { SCALES, isFigure, lacksUnit, unitInHeader } from '@/domain/import/numberCells';
import type { Incoming } from '@/domain/records/combining';
import { plain, type Role } from './columns';
import type { Answers, Questions, Surroundings, Unreadable } from './format';
import type { OtherDiary, Source } from './openFile';
import { rowReader } from './otherRows';
import { ownDates, readOwnTables } from './ownTables';
import { eachRow } from './table';
import { kindNamed } from './vocabulary';

export interface Found extends Incoming {
  unreadable: Unreadable[];
  /** Files, columns and fields that are left out. */
  ignored: string[];
  /** The parts that a backup lacks. */
  incomplete?: PartName[];
}

export interface Reading {
  questions: Questions;
  /** Missing until every question is answered, and while no column is the date. */
  found?: Found;
}

const DATES_SHOWN = 2;

function dateOrder(
  dates: readonly (When | undefined)[],
  answers: Answers,
): { order?: DateOrder; question: Questions['order'] } {
  const { order, doubtful } = orderOf(dates);
  return doubtful.length > 0
    ? { order: answers.order, question: doubtful.slice(0, DATES_SHOWN) }
    : { order, question: undefined };
}

const allAnswered = (questions: Questions, answers: Answers): boolean =>
  (Object.keys(questions) as (keyof Questions)[]).every(
    (name) => !questions[name] || answers[name] !== undefined,
  );

async function readOtherDiary(
  source: OtherDiary,
  answers: Answers,
  { now, zone, onProgress }: Surroundings,
): Promise<Reading> {
  const { table, when, buddyLayout } = source;
  const roles = answers.roles ?? source.roles;
  if (!roles.includes('date')) return { questions: {} };
  const header = (role: Role): string => plain(table.headers[roles.indexOf(role)] ?? '');
  // A row such as a total is no reason to ask anything.
  const dated = table.rows.filter(({ cells }) => dateIn(when(cells[roles.indexOf('date')] ?? '')));
  const values = (role: Role): string[] =>
    roles.flatMap((other, column) =>
      other === role ? dated.flatMap(({ cells }) => cells[column]?.trim() || []) : [],
    );

  const dates = values('date').map(when);
  const { order, question } = dateOrder([...dates, ...values('end').map(when)], answers);
  const kind = buddyLayout
    ? 'headache'
    : kindNamed(table.headers.filter((_, at) => !['other', 'leftOut'].includes(roles[at] ?? '')).join());
  const labels = values('kind');
  const unit = unitInHeader(header('length'));
  const scale = buddyLayout
    ? 10
    : SCALES.find((top) => new RegExp(`([01] ?(-|–|to) ?|/|of )${top}\\b`).test(header('severity')));
  const questions: Questions = {
    order: question,
    kind: !kind && (labels.length < dates.length || ![...new Set(labels)].every(kindNamed)),
    unit: !unit && values('length').some(lacksUnit),
    scale: !scale && values('severity').some(isFigure),
  };
  if (!allAnswered(questions, answers)) return { questions };

  const reader = rowReader({
    headers: table.headers,
    roles,
    when,
    order,
    now,
    zone,
    kind: kind ?? answers.kind,
    oneKind: buddyLayout,
    unit: unit ?? answers.unit ?? 'minutes',
    scale: scale ?? answers.scale ?? 10,
    datesOnly: !buddyLayout && dates.every((date) => (date?.clock ?? '00:00:00') === '00:00:00'),
  });
  const unreadable = await eachRow(table, onProgress, reader.read);
  return { questions, found: { records: reader.records(), fromAnotherApp: true, unreadable, ignored: [] } };
}

/** The records in a file, or what must be asked first. */
export async function readSource(
  source: Source,
  answers: Answers,
  surroundings: Surroundings,
): Promise<Reading> {
  if (source.type === 'backup') {
    const { records, ignored, incomplete } = source.backup;
    return { questions: {}, found: { records, ignored, incomplete, unreadable: [] } };
  }
  if (source.type !== 'ownCsv') return readOtherDiary(source, answers, surroundings);
  const { tables, when, ignored } = source;
  const { order, question } = dateOrder(ownDates(tables, when), answers);
  const questions = { order: question };
  if (!allAnswered(questions, answers)) return { questions };
  return { questions, found: { ...(await readOwnTables(tables, when, order, surroundings)), ignored } };
}
