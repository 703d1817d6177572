import {
  dateIn,
  momentOf,
  offsetOfMinutes,
  type DateOrder,
  type When,
  type WhenReader,
} from '@/domain/import/dateCells';
import { readDecimal, readLength, type LengthUnit } from '@/domain/import/numberCells';
import { refuse } from '@/domain/import/problems';
import type { Episode } from '@/domain/records/records';
import { shiftDate } from '@/domain/time/dates';
import {
  instantOf,
  isFuture,
  msBetween,
  shiftTimestamp,
  withOffset,
  type Timestamp,
} from '@/domain/time/timestamps';
import type { Role } from './columns';

/** The cells of one row that have a role and are not blank. */
export type Cells = (role: Role) => string[];

export interface TimeRules {
  when: WhenReader;
  order?: DateOrder;
  unit: LengthUnit;
  /** True when every date has the time 00:00, as a spreadsheet writes a date that has none. */
  datesOnly: boolean;
  zone: string;
  now: Timestamp;
}

type Times = Pick<Episode, 'startedAt' | 'endedAt' | 'endUnknown' | 'timeUnknown'>;

/** The roles whose cells are kept in the notes when they give no time, as “morning” and “all day” do not. */
const TIME_ROLES = ['start', 'end', 'length'] as const;
const MOST_OFFSET_MINUTES = 14 * 60;

function minutesIn([cell]: string[]): number | undefined {
  if (cell === undefined) return undefined;
  const minutes = readDecimal(cell);
  return Number.isInteger(minutes) && Math.abs(minutes) <= MOST_OFFSET_MINUTES
    ? minutes
    : refuse('notZone', cell);
}

function startOf(cells: Cells, { when, order, datesOnly, zone }: TimeRules): Times {
  const [[dateCell = refuse('noDate')], [timeCell]] = [cells('date'), cells('start')];
  const dated = when(dateCell);
  const date = dateIn(dated, order) ?? refuse('notDate', dateCell);
  const time = timeCell ? when(timeCell) : datesOnly ? undefined : dated;
  if (timeCell && !time?.clock) refuse('notTime', timeCell);
  const minutes = minutesIn(cells('startOffset'));
  const offset = minutes === undefined ? time?.offset : offsetOfMinutes(minutes);
  return {
    startedAt: momentOf(date, { clock: time?.clock, offset }, zone),
    timeUnknown: time?.clock ? undefined : true,
  };
}

/** The end may be in two columns. A time of day that is earlier than the start's is on the next date. */
function writtenEnd(
  written: string[],
  { startedAt, timeUnknown }: Times,
  { when, order, zone }: TimeRules,
): Timestamp | undefined {
  const parts = written.map((cell): When => when(cell) ?? refuse('notTime', cell));
  const date = parts.map((part) => dateIn(part, order)).find(Boolean);
  const time = parts.findLast(({ clock }) => clock);
  if (!time || timeUnknown) return undefined;
  const end = momentOf(date ?? startedAt.slice(0, 10), time, zone);
  if (msBetween(startedAt, end) >= 0) return end;
  return date
    ? refuse('endBeforeStart', written.join(' '))
    : momentOf(shiftDate(startedAt.slice(0, 10), 1), time, zone);
}

/** `unused` are the roles that have a cell which gives no time. */
export function timesOf(all: Cells, rules: TimeRules): { times: Times; unused: Role[] } {
  const cells: Cells = (role) => all(role).filter((cell) => role === 'date' || /[\d０-９]/.test(cell));
  const start = startOf(cells, rules);
  if (isFuture(start.startedAt, rules.now)) refuse('future', cells('date').join());
  const [length] = cells('length');
  const written = writtenEnd(cells('end'), start, rules);
  const end =
    written ?? (length && shiftTimestamp(start.startedAt, readLength(length, rules.unit) * 1000, rules.zone));
  if (end && !start.timeUnknown && isFuture(end, rules.now))
    refuse('future', length ?? cells('end').join(' '));
  const minutes = minutesIn(cells('endOffset'));
  const unused = TIME_ROLES.filter((role) => (role === 'end' ? !written : cells(role).length === 0));
  if (!end) return { times: { endUnknown: true, ...start }, unused };
  const endedAt = minutes === undefined ? end : withOffset(instantOf(end), minutes);
  return { times: { endedAt, ...start }, unused };
}
