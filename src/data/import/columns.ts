import { dateIn, type WhenReader } from '@/domain/import/dateCells';
import { folded } from '@/domain/records/matching';
import { kindNamed } from './vocabulary';

/** What a column of another diary's table can be. `other` goes into the notes under the column's name. */
export const ROLES = [
  'date',
  'start',
  'end',
  'length',
  'kind',
  'severity',
  'medicine',
  'helpful',
  'partlyHelpful',
  'unhelpful',
  'symptoms',
  'triggers',
  'sites',
  'notes',
  'startOffset',
  'endOffset',
  'other',
  'leftOut',
] as const;
export type Role = (typeof ROLES)[number];

/** Only one column can be each of these. */
const SINGLE_ROLES: readonly Role[] = [
  'date',
  'start',
  'length',
  'kind',
  'severity',
  'startOffset',
  'endOffset',
];

/** A header as it is compared. */
export const plain = (text: string): string =>
  folded(text)
    .replace(/[\s_]+/g, ' ')
    .trim();

/** The columns of Migraine Buddy's table of attacks, in their order. */
const MIGRAINE_BUDDY = new Map<string, Role>([
  ['#', 'leftOut'],
  ['started', 'date'],
  ['lasted', 'length'],
  ['start utc offset (min)', 'startOffset'],
  ['end utc offset (min)', 'endOffset'],
  ['geohash', 'leftOut'],
  ['attack types', 'kind'],
  ['attack location', 'other'],
  ['pain level', 'severity'],
  ['affected activities', 'other'],
  ['potential triggers', 'triggers'],
  ['symptoms', 'symptoms'],
  ['most bothersome symptom', 'other'],
  ['premonitory symptoms', 'other'],
  ['pain positions', 'sites'],
  ['helpful medication', 'helpful'],
  ['somewhat helpful medication', 'partlyHelpful'],
  ['unhelpful medication', 'unhelpful'],
  ['unsure medication', 'medicine'],
  ['helpful non drug relief methods', 'other'],
  ['somewhat helpful non drug relief methods', 'other'],
  ['unhelpful non drug relief methods', 'other'],
  ['unsure non drug relief methods', 'other'],
  ['notes', 'notes'],
]);

export const isMigraineBuddy = (headers: readonly string[]): boolean =>
  [/^\s*lasted\s*$/i, /^\s*started\s*$/i, /^\s*pain.level\s*$/i, /^\s*helpful.medication\s*$/i].every(
    (name) => headers.some((header) => name.test(header)),
  );

/** In another language it has the same columns under other names. */
export const hasMigraineBuddyLayout = (headers: readonly string[]): boolean =>
  isMigraineBuddy(headers) ||
  (headers[0]?.trim() === '#' && headers.filter((header) => header.trim()).length === MIGRAINE_BUDDY.size);

/** Coordinates are never stored, whatever the user says of the column. */
export const isCoordinates = (header: string): boolean =>
  /geohash|\b(lat|lon|lng|gps)\b|latitud|longitud|[ck]oordin/.test(plain(header));

/** The first that fits a header is proposed. */
const NAMES: [Role, RegExp][] = [
  ['leftOut', /^(#|id|no\.?|nr\.?)$/],
  ['other', /sleep|relief|effect|cycle|bed/],
  ['length', /length|duration|lasted|how long|dauer|duree|durat|duracion|^(minutes|mins?|hours|seconds)$/],
  ['end', /\b(end|ended|until|finish\w*|stop\w*|ende|fin|fine)\b|^(to|bis)$/],
  ['date', /\b(date|datetime|datum|data|fecha|timestamp)\b|^(day|tag|when)$/],
  [
    'start',
    /\b(start\w*|time|onset|beg[aiu]n\w*|\w*zeit|heure|hora|ora|debut|inizi\w+|inicio)\b|^(from|von)$/,
  ],
  ['medicine', /medic|medik|\bmeds?\b|drug|tablet|pill|painkiller|farmac/],
  ['symptoms', /sympt|sintom/],
  ['triggers', /trigger|ausloser|declench|desencaden|scatenant/],
  ['sites', /pain (location|position|site)|^side$/],
  ['severity', /sever|intens|how bad|pain|level|score|rating|starke|dolor/],
  ['kind', /\b(kind|type|typ|art|tipo|condition)\b/],
  ['notes', /\b(notes?|notas?|notiz\w*|comment\w*|komment\w*|remarks?|bemerkung\w*|description)\b/],
];

export function roleNamed(header: string): Role | undefined {
  if (isCoordinates(header)) return 'leftOut';
  const name = plain(header);
  return NAMES.find(([, pattern]) => pattern.test(name))?.[0];
}

/** `samples` are some of each column's values. */
export function proposeRoles(
  headers: readonly string[],
  samples: readonly string[][],
  when: WhenReader,
): Role[] {
  if (isMigraineBuddy(headers))
    return headers.map(
      (header) => MIGRAINE_BUDDY.get(plain(header)) ?? (isCoordinates(header) ? 'leftOut' : 'other'),
    );
  if (hasMigraineBuddyLayout(headers)) return [...MIGRAINE_BUDDY.values()];
  const roles = headers.map((header) => roleNamed(header) ?? 'other');
  const rating = headers.findIndex((header, index) => roles[index] === 'other' && kindNamed(header));
  if (rating >= 0 && !roles.includes('severity')) roles[rating] = 'severity';

  const hasDates = (index: number): boolean => samples[index]?.some((cell) => dateIn(when(cell))) ?? false;
  const [date] = (['date', 'start', 'other'] as const).flatMap((wanted) =>
    roles.flatMap((role, index) => (role === wanted && hasDates(index) ? index : [])),
  );
  return roles.map((role, index) => {
    if (index === date) return 'date';
    if (role === 'date' && date !== undefined) return 'other';
    const isSecond = roles.some((other, at) => at < index && at !== date && other === role);
    return isSecond && SINGLE_ROLES.includes(role) ? 'other' : role;
  });
}

/** Gives a column a role, and takes that from another column if only one can have it. */
export const withRole = (roles: readonly Role[], column: number, role: Role): Role[] =>
  roles.map((other, index) =>
    index === column ? role : other === role && SINGLE_ROLES.includes(role) ? 'other' : other,
  );
