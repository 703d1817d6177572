import { remembering } from '@/domain/import/dateCells';
import { isFigure, readNumber, severityOn, type Scale } from '@/domain/import/numberCells';
import { checkedRecord, refuse } from '@/domain/import/problems';
import { folded } from '@/domain/records/matching';
import {
  noRecords,
  type DailyLog,
  type Dose,
  type Kind,
  type Medication,
  type Records,
  type Severity,
} from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { isCoordinates, type Role } from './columns';
import { EFFECT_OF, dosesIn } from './rowDoses';
import { timesOf, type Cells, type TimeRules } from './rowTimes';
import { chipsIn, isBlank, itemsIn, kindNamed, severityNamed, typeNamed } from './vocabulary';

export interface RowRules extends TimeRules {
  headers: readonly string[];
  roles: readonly Role[];
  /** For a row that names none. */
  kind?: Kind;
  /** True when every row is of that kind, whatever it names. */
  oneKind: boolean;
  scale: Scale;
}

interface Cell {
  header: string;
  text: string;
}

const COORDINATES = /^-?\d{1,3}\.\d{3,}[,; ]+-?\d{1,3}\.\d{3,}$/;
/** A row with none of these need not be an attack. */
const ATTACK_ROLES: Role[] = ['severity', 'start', 'end', 'length', 'kind'];
const CHIP_ROLES: Role[] = ['symptoms', 'triggers', 'sites'];

/** `note` is what the severity alone would lose. */
function severityIn(cell: string | undefined, scale: Scale): { severity?: Severity; note?: string } {
  if (cell === undefined) return {};
  const [figure = '', top] = cell.split('/');
  if (isFigure(figure) && (top === undefined || /^ ?(3|5|10)$/.test(top))) {
    const [value, outOf] = [readNumber(figure), top ? Number(top) : scale];
    return { severity: severityOn(value, outOf), note: `${value}/${outOf}` };
  }
  const severity = severityNamed(cell);
  return { severity, note: severity === undefined ? cell : undefined };
}

const noted = ({ header, text }: Cell): string => (header ? `${header}: ${text}` : text);

/** Gathers the records in the rows of another diary's table. A row that throws adds nothing. */
export function rowReader(rules: RowRules): { read(row: string[]): void; records(): Records } {
  const columns = rules.headers.map((header, index) => ({
    header: header.trim(),
    role: isCoordinates(header) ? 'leftOut' : (rules.roles[index] ?? 'other'),
  }));
  const rating = columns.find(({ role }) => role === 'severity')?.header ?? '';
  const ratesKind = kindNamed(rating);
  const asksWhether = ratesKind !== undefined && /^\S+\s*(\(.*\))?$/.test(rating);
  // The same few words come up in most rows.
  const [dosesOf, chipsOf, kindOf] = [remembering(dosesIn), remembering(chipsIn), remembering(kindNamed)];
  const { episodes, doses } = noRecords();
  const days = new Map<string, DailyLog>();
  const medicines = new Map<string, Medication>();
  const rowsAt = new Map<string, string[][]>();

  function byRole(row: string[]): (role: Role) => Cell[] {
    const found: Partial<Record<Role, Cell[]>> = {};
    columns.forEach(({ header, role }, index) => {
      const text = row[index]?.trim().replace(/\r\n?/g, '\n') ?? '';
      if (!isBlank(text) && !COORDINATES.test(text)) (found[role] ??= []).push({ header, text });
    });
    return (role) => found[role] ?? [];
  }

  function addToDay(date: string, free: Kind | undefined, notes: string): void {
    const log = days.get(date);
    const note = [log?.note, notes].filter(Boolean).join('\n') || undefined;
    const answer =
      free && ({ headache: { headacheLevel: 'none' }, vertigo: { dizziness: 0 } } as const)[free];
    if (free || note) days.set(date, checkedRecord('dailyLogs', { ...log, date, ...answer, note }));
  }

  function read(row: string[]): void {
    const filled = byRole(row);
    const cells: Cells = (role) => filled(role).map(({ text }) => text);
    const { unused, times } = timesOf(cells, rules);
    const [label = ''] = cells('kind');
    const kind = (!rules.oneKind && kindOf(label)) || (rules.kind ?? refuse('unknownKind', label));
    const { severity, note } = severityIn(cells('severity')[0], rules.scale);
    // "Headache: none" is a day without one, and an empty answer to "Headache" says nothing of the day.
    const isFree = severity === 0 && ratesKind === kind;
    const isDay = isFree || (asksWhether && ATTACK_ROLES.every((role) => filled(role).length === 0));

    // The same file must give the same ids, so that a record is known again after the user has edited it.
    const start = `import-${kind}-${times.startedAt.replace(/\W/g, '')}`;
    const earlier = rowsAt.get(start) ?? [];
    // Only a time of day can show that two rows are of one attack.
    if (!times.timeUnknown && earlier[0]?.join() === row.join()) refuse('sameRow');
    const id = `${start}-${earlier.length}`;

    const extras = new Set(filled('other'));
    const keep = (role: Role): void => filled(role).forEach((cell) => extras.add(cell));
    (isDay ? [...unused, ...CHIP_ROLES, 'length' as const] : unused).forEach(keep);
    if (label && !typeNamed(label) && folded(label) !== kind) keep('kind');
    const given: [Dose, Medication][] = [];
    const attack = { takenAt: times.startedAt, episodeId: isDay ? undefined : id };
    for (const [role, effect] of EFFECT_OF) {
      for (const cell of filled(role)) {
        const { taken, saysMore } = dosesOf(cell.text);
        if (saysMore) extras.add(cell);
        for (const { dose, medicine } of taken)
          given.push([
            checkedRecord('doses', { id: `${id}-${given.length}`, effect, ...attack, ...dose }),
            medicine,
          ]);
      }
    }
    const figure = note && !isFree ? [{ header: rating, text: note }] : [];
    const notes = [...cells('notes'), ...[...figure, ...extras].map(noted)].join('\n');

    if (isDay) addToDay(dateOf(times.startedAt), isFree ? kind : undefined, notes);
    else {
      const [symptoms, triggers, painSites] = CHIP_ROLES.map((role) => chipsOf(cells(role).join('\n')));
      const headacheType =
        label && kind === 'headache' ? itemsIn(label).map(typeNamed).find(Boolean) : undefined;
      episodes.push(
        checkedRecord('episodes', {
          id,
          kind,
          headacheType,
          severity,
          symptoms,
          triggers,
          painSites,
          notes,
          ...times,
        }),
      );
    }
    earlier.push(row);
    rowsAt.set(start, earlier);
    for (const [dose, medicine] of given) {
      doses.push(dose);
      if (!medicines.has(medicine.id)) medicines.set(medicine.id, medicine);
    }
  }

  return {
    read,
    records: () => ({
      ...noRecords(),
      episodes,
      doses,
      dailyLogs: [...days.values()],
      medications: [...medicines.values()],
    }),
  };
}
