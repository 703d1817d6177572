import { isFigure, readNumber, severityOn, type Scale } from '@/domain/import/numberCells';
import { checkedRecord, refuse } from '@/domain/import/problems';
import { folded } from '@/domain/records/matching';
import {
  noRecords,
  type DailyLog,
  type Dose,
  type Effect,
  type Kind,
  type Medication,
  type Records,
  type Severity,
} from '@/domain/records/records';
import { dateOf } from '@/domain/time/timestamps';
import { ROLES, isCoordinates, type Role } from './columns';
import { timesOf, type Cells, type TimeRules } from './rowTimes';
import {
  chipsIn,
  isBlank,
  itemsIn,
  kindNamed,
  knownMedicine,
  readDose,
  severityNamed,
  typeNamed,
} from './vocabulary';

export interface RowRules extends TimeRules {
  headers: readonly string[];
  roles: readonly Role[];
  /** For a row that names none. */
  kind?: Kind;
  /** True when every row is of that kind, whatever it names. */
  oneKind: boolean;
  scale: Scale;
}

const EFFECTS: [Role, Effect | undefined][] = [
  ['helpful', 'good'],
  ['partlyHelpful', 'partial'],
  ['unhelpful', 'none'],
  ['medicine', undefined],
];
const COORDINATES = /^-?\d{1,3}\.\d{3,}[,; ]+-?\d{1,3}\.\d{3,}$/;
const ATTACK_ROLES: Role[] = ['severity', 'start', 'end', 'length', 'kind'];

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

function doseOf(name: string, dose: Partial<Dose>): [Dose, Medication] {
  const id = `import ${folded(name)}`;
  const medicine = checkedRecord('medications', { id, name, type: 'other', ...knownMedicine(name) });
  return [checkedRecord('doses', { ...dose, medicationId: id }), medicine];
}

/** Gathers the records in the rows of another diary's table. A row that throws adds nothing. */
export function rowReader(rules: RowRules): { read(row: string[]): void; records(): Records } {
  const { headers, roles } = rules;
  const columns = new Map(
    ROLES.map((role) => [
      role,
      roles.flatMap((other, at) => (other === role && !isCoordinates(headers[at] ?? '') ? at : [])),
    ]),
  );
  const rating = headers[roles.indexOf('severity')]?.trim() ?? '';
  const ratesKind = kindNamed(rating);
  const asksWhether = ratesKind !== undefined && /^[^\s]+\s*(\(.*\))?$/.test(rating);
  const records = noRecords();
  const days = new Map<string, DailyLog>();
  const medicines = new Map<string, Medication>();
  const rowsAt = new Map<string, string[][]>();

  function read(row: string[]): void {
    const at = (column: number): string => row[column]?.trim().replace(/\r\n?/g, '\n') ?? '';
    const filled = (role: Role): number[] =>
      (columns.get(role) ?? []).filter((column) => !isBlank(at(column)));
    const cells: Cells = (role) => filled(role).map(at);
    const noted = (column: number, text = at(column)): string =>
      [headers[column]?.trim(), text].filter(Boolean).join(': ');

    const { unused, ...times } = timesOf(cells, rules);
    const [label = ''] = cells('kind');
    const kind = (!rules.oneKind && kindNamed(label)) || (rules.kind ?? refuse('unknownKind', label));
    const headacheType = kind === 'headache' ? itemsIn(label).map(typeNamed).find(Boolean) : undefined;
    const { severity, note } = severityIn(cells('severity')[0], rules.scale);
    const extras = [
      ...filled('other').filter((column) => !COORDINATES.test(at(column))),
      ...unused.flatMap(filled),
    ];
    if (label && !typeNamed(label) && folded(label) !== kind) extras.push(...filled('kind'));

    // The same file must give the same ids, so that a record is known again after the user has edited it.
    const start = `import ${kind} ${times.startedAt}`;
    const earlier = rowsAt.get(start) ?? [];
    // Only a time of day can show that two rows are of one attack.
    if (!times.timeUnknown && earlier[0]?.join() === row.join()) refuse('sameRow');
    const id = `${start} ${earlier.length}`.replace(/\W+/g, '-');
    // "Headache: none" is a day without one, and an empty answer to "Headache" says nothing of the day.
    const isFreeDay = severity === 0 && ratesKind === kind;
    const isDay = isFreeDay || (asksWhether && ATTACK_ROLES.every((role) => cells(role).length === 0));
    const taken = EFFECTS.flatMap(([role, effect]) =>
      filled(role).flatMap((column) =>
        itemsIn(at(column)).flatMap((item) => {
          const { rest, ...dose } = readDose(item);
          if (rest) extras.push(column);
          return dose.name ? { ...dose, effect } : [];
        }),
      ),
    ).map(({ name, ...dose }, index) =>
      doseOf(name, {
        ...dose,
        id: `${id}-${index}`,
        takenAt: times.startedAt,
        episodeId: isDay ? undefined : id,
      }),
    );
    if (isDay) extras.push(...(['symptoms', 'triggers', 'sites', 'length'] as const).flatMap(filled));
    const notes = [
      ...cells('notes'),
      ...(note && !isFreeDay ? [noted(roles.indexOf('severity'), note)] : []),
      ...[...new Set(extras)].map((column) => noted(column)),
    ].join('\n');

    if (isDay) {
      const free = kind === 'headache' ? { headacheLevel: 'none' as const } : { dizziness: 0 as const };
      const date = dateOf(times.startedAt);
      const log = days.get(date);
      const note = [log?.note, notes].filter(Boolean).join('\n') || undefined;
      if (isFreeDay || note)
        days.set(date, checkedRecord('dailyLogs', { ...log, date, ...(isFreeDay && free), note }));
    } else {
      const chips = {
        symptoms: chipsIn(cells('symptoms')),
        triggers: chipsIn(cells('triggers')),
        painSites: chipsIn(cells('sites')),
      };
      records.episodes.push(
        checkedRecord('episodes', { id, kind, ...times, headacheType, severity, ...chips, notes }),
      );
    }
    earlier.push(row);
    rowsAt.set(start, earlier);
    for (const [dose, medicine] of taken) {
      records.doses.push(dose);
      if (!medicines.has(medicine.id)) medicines.set(medicine.id, medicine);
    }
  }

  return {
    read,
    records: () => ({ ...records, dailyLogs: [...days.values()], medications: [...medicines.values()] }),
  };
}
