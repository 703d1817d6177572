import { isFigure, readNumber, severityOn, type Scale } from '@/domain/import/numberCells';
import { checkedRecord, refuse } from '@/domain/import/problems';
import { MAX_LABEL } from '@/domain/records/fields';
import { folded } from '@/domain/records/matching';
import {
  noRecords,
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
const NO_NAME = /^(yes|y|x|true|[\d.\s]+)$/i;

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

/** Gathers the records in the rows of another diary's table. A row that throws adds nothing. */
export function rowReader(rules: RowRules): { read(row: string[]): void; records(): Records } {
  const { headers, roles } = rules;
  const columns = new Map(
    ROLES.map((role) => [
      role,
      roles.flatMap((other, at) => (other === role && !isCoordinates(headers[at] ?? '') ? at : [])),
    ]),
  );
  const ratesKind = kindNamed(headers[roles.indexOf('severity')] ?? '');
  const records = noRecords();
  const medicines = new Map<string, Medication>();
  const timesSeen = new Map<string, number>();

  function read(row: string[]): void {
    const at = (column: number): string => row[column]?.trim() ?? '';
    const filled = (role: Role): number[] =>
      (columns.get(role) ?? []).filter((column) => !isBlank(at(column)));
    const cells: Cells = (role) => filled(role).map(at);
    const noted = (column: number, text = at(column)): string =>
      [headers[column]?.trim(), text].filter(Boolean).join(': ');

    const { endUnused, ...times } = timesOf(cells, rules);
    const [label = ''] = cells('kind');
    const kind = (!rules.oneKind && kindNamed(label)) || (rules.kind ?? refuse('unknownKind', label));
    const headacheType = kind === 'headache' ? itemsIn(label).map(typeNamed).find(Boolean) : undefined;
    const { severity, note } = severityIn(cells('severity')[0], rules.scale);
    const extras = [
      ...filled('other').filter((column) => !COORDINATES.test(at(column))),
      ...(endUnused ? filled('end') : []),
    ];
    if (label && !typeNamed(label) && folded(label) !== kind) extras.push(...filled('kind'));

    // The same file must give the same ids, so that a record is known again after the user has edited it.
    const start = `import ${kind} ${times.startedAt}`;
    const id = `${start} ${timesSeen.get(start) ?? 0}`.replace(/\W+/g, '-');
    // "Headache: none" is a day without one.
    const isFreeDay = severity === 0 && ratesKind === kind;
    const taken: [Dose, Medication][] = [];
    for (const [role, effect] of EFFECTS) {
      for (const column of filled(role)) {
        for (const item of itemsIn(at(column))) {
          const { name, amount, strength, rest } =
            item.length > MAX_LABEL || NO_NAME.test(item)
              ? { name: '', rest: item, amount: undefined, strength: undefined }
              : readDose(item);
          if (rest) extras.push(column);
          if (!name) continue;
          const medicine = checkedRecord('medications', {
            id: `import ${folded(name)}`,
            name,
            type: 'other',
            ...knownMedicine(name),
          });
          const dose = {
            id: `${id}-${taken.length}`,
            medicationId: medicine.id,
            takenAt: times.startedAt,
            amount,
            strength,
            effect,
          };
          taken.push([checkedRecord('doses', { ...dose, episodeId: isFreeDay ? undefined : id }), medicine]);
        }
      }
    }
    if (isFreeDay) extras.push(...(['symptoms', 'triggers', 'sites'] as const).flatMap(filled));
    const notes = [
      ...cells('notes'),
      ...(note && !isFreeDay ? [noted(roles.indexOf('severity'), note)] : []),
      ...[...new Set(extras)].map((column) => noted(column)),
    ].join('\n');

    if (isFreeDay) {
      const rating = kind === 'headache' ? { headacheLevel: 'none' as const } : { dizziness: 0 as const };
      records.dailyLogs.push(
        checkedRecord('dailyLogs', { date: dateOf(times.startedAt), ...rating, note: notes || undefined }),
      );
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
    timesSeen.set(start, (timesSeen.get(start) ?? 0) + 1);
    for (const [dose, medicine] of taken) {
      records.doses.push(dose);
      if (!medicines.has(medicine.id)) medicines.set(medicine.id, medicine);
    }
  }

  return { read, records: () => ({ ...records, medications: [...medicines.values()] }) };
}
