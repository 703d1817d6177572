import { KNOWN_MEDICINES } from '@/data/bundled/knownMedicines';
import { readNumber } from '@/domain/import/numberCells';
import type { KnownMedicine } from '@/domain/medicines/medicines';
import { MAX_LABEL } from '@/domain/records/fields';
import { folded } from '@/domain/records/matching';
import { KINDS, SEVERITIES, type HeadacheType, type Kind, type Severity } from '@/domain/records/records';
import { CHIP_KEYS } from '@/reports/csvColumns';

// The words that other diaries use.

const KIND_NAMES: Record<Kind, RegExp> = {
  vertigo: /vertig|dizz|spell|schwindel|mareo/,
  headache: /headache|migra|tension|cluster|kopfschmerz|[ce]efal|cephal|emicran/,
};

/** Undefined also for a text that names both. */
export function kindNamed(text: string): Kind | undefined {
  const name = folded(text);
  const kinds = KINDS.filter((kind) => KIND_NAMES[kind].test(name));
  return kinds.length === 1 ? kinds[0] : undefined;
}

const TYPES: [HeadacheType, RegExp][] = [
  ['migraine', /^(migraine|migrane|migrana|emicrania)$/],
  ['tension', /^tension([- ]type)?( headache)?$/],
  ['cluster', /^cluster( headache)?$/],
];

/** Only a label that the user gave in so many words. */
export const typeNamed = (text: string): HeadacheType | undefined =>
  TYPES.find(([, pattern]) => pattern.test(folded(text.trim())))?.[0];

const NOTHING =
  /^(|-+|–|0|no|none|nil|nothing|n\/a|false|nein|non)$|^(no|kein\w*|aucune?|nessun\w?|ning[uú]na?|sin) ?(m[eé]di[ck]\w*|meds|farmac\w|s[iy]m?[np]t\S+)?$/i;
const SEVERITY_NAMES: Record<Severity, RegExp> = {
  0: /^(none|no|false)$/i,
  1: /^(mild|light|slight|leicht)$/i,
  2: /^(moderate|medium|mittel)$/i,
  3: /^(severe|very severe|strong|stark)$/i,
};

export const isBlank = (cell: string): boolean => /^(|-+|–|\?|n\/a|na|null|unknown)$/i.test(cell);

export const severityNamed = (cell: string): Severity | undefined =>
  SEVERITIES.find((severity) => SEVERITY_NAMES[severity].test(cell));

/** A comma between digits is a decimal one, and one in brackets divides nothing. */
export const itemsIn = (cell: string): string[] =>
  cell
    .replace(/(\d),(\d)/g, '$1.$2')
    .split(/[;\n]|,(?![^()]{0,80}\))/)
    .map((item) => item.trim().replace(/\.$/, ''))
    .filter((item) => !NOTHING.test(item));

/** Only words that plainly mean the same as a chip. */
const SYNONYMS: Record<string, string[]> = {
  'Light sensitivity': ['sensitivity to light', 'sensitive to light', 'photophobia'],
  'Sound sensitivity': ['sensitivity to noise', 'sensitivity to sound', 'noise sensitivity', 'phonophobia'],
  'Smell sensitivity': ['sensitivity to smell', 'osmophobia'],
  Throbbing: ['throbbing pain', 'pulsating pain', 'pounding pain'],
  'Worse on moving': ['worse pain if moving'],
  'Light-headed': ['lightheaded', 'light headed'],
  'Poor sleep': ['lack of sleep', 'interrupted sleep'],
  'Skipped meal': ['missed meal', 'skipped meals'],
  'Too little water': ['dehydration'],
  'Strong smell': ['strong smells', 'odd/strong smell'],
  'Bright light': ['bright lights', 'bright sun'],
  Exercise: ['physical exertion'],
  Menstruation: ['period'],
};

const CHIPS = new Map<string, readonly string[]>([
  ...[...CHIP_KEYS].map(([label, key]) => [folded(label), [key]] as const),
  ...Object.entries(SYNONYMS).flatMap(([key, words]) => words.map((word) => [word, [key]] as const)),
  ...['Left', 'Right'].flatMap((side) =>
    Object.entries({ temple: 'Temples', forehead: 'Forehead', 'back of head': 'Back of head' }).map(
      ([site, key]) => [`${side.toLowerCase()} ${site}`, [`${side} side`, key]] as const,
    ),
  ),
]);

/** Any other word stays as it is written. */
export const chipsIn = (cell: string): string[] => [
  ...new Set(itemsIn(cell).flatMap((item) => CHIPS.get(folded(item)) ?? item)),
];

const MEDICINES = new Map(KNOWN_MEDICINES.map((medicine) => [folded(medicine.name), medicine]));

export const knownMedicine = (name: string): KnownMedicine | undefined => MEDICINES.get(folded(name));

interface DoseText {
  /** Empty for a text that names no medicine, such as “yes”. */
  name: string;
  amount?: number;
  strength?: string;
  /** What has no field, such as the route. */
  rest?: string;
}

const DOSE = /^(?:(\d[\d.]*) ?[x×] ?)?(.+?)(?: ?(\d[\d.]*) ?(mg|mcg|µg|g|ml)\b(.*))?$/i;

const NO_NAME = /^(yes|y|x|true|ja|oui|s[iíì]|[\d.\s]+)$/i;

/** Reads `2x Rizatriptan 5mg Oral`. */
export function readDose(item: string): DoseText {
  if (item.length > MAX_LABEL || NO_NAME.test(item)) return { name: '', rest: item };
  const [, amount, name = item, figure, unit, rest] = DOSE.exec(item.replace(/\s+/g, ' ')) ?? [];
  return {
    name,
    amount: amount ? readNumber(amount) : undefined,
    strength: figure && `${figure} ${unit?.toLowerCase()}`,
    rest,
  };
}
