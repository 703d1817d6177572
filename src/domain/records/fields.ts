import * as v from 'valibot';
import { isDateKey } from '@/domain/time/dates';
import { isTimestamp } from '@/domain/time/timestamps';

/** The longest note, or any other text, that a record may hold. */
export const MAX_TEXT = 10_000;
/** The longest name or chip that a form lets one type. */
export const MAX_LABEL = 80;

/** What a value must be. */
export type Rule =
  | 'present'
  | 'form'
  | 'text'
  | 'shortEnough'
  | 'notEmpty'
  | 'flag'
  | 'date'
  | 'timestamp'
  | 'clock'
  | 'phoneNumber'
  | 'list'
  | 'version'
  | 'notBeforeStart'
  | 'threeAnswers'
  | { min: number; max: number }
  | { options: readonly (string | number)[] };

/** A schema can only report a text, so the rule that was broken travels as one. */
export const rule = (broken: Rule): string => JSON.stringify(broken);
export const brokenRule = ({ message }: v.BaseIssue<unknown>): Rule => JSON.parse(message) as Rule;

const anyText = v.string(rule('text'));

export const text = v.pipe(anyText, v.maxLength(MAX_TEXT, rule('shortEnough')));
export const id = v.pipe(text, v.nonEmpty(rule('notEmpty')));
export const flag = v.boolean(rule('flag'));
export const date = v.pipe(anyText, v.check(isDateKey, rule('date')));
export const timestamp = v.pipe(
  anyText,
  // RFC 3339 allows a space in the place of the T, and databases write one.
  v.transform((at) => at.replace(' ', 'T')),
  v.check(isTimestamp, rule('timestamp')),
);
export const note = v.nullish(text, '');
export const texts = v.nullish(v.array(text, rule('list')), () => []);

export function between(min: number, max: number): v.GenericSchema<number> {
  const message = rule({ min, max });
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export function oneOf<const T extends readonly (string | number)[]>(options: T): v.GenericSchema<T[number]> {
  return v.picklist(options, rule({ options }));
}

/** An answer that may be missing. Left out and null both mean "not answered". */
export function answer<T>(
  schema: v.GenericSchema<unknown, T>,
): v.OptionalSchema<v.GenericSchema<unknown, T | undefined>, undefined> {
  return v.optional(v.nullish(schema, () => undefined));
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The fields that hold something in `given` and that a schema left out of `parsed`, such as `earLeft.pain`. */
export function droppedFields(given: unknown, parsed: unknown): string[] {
  if (!isObject(given) || !isObject(parsed)) return [];
  return Object.keys(given)
    .filter((name) => given[name] != null && given[name] !== parsed[name])
    .flatMap((name) =>
      Object.hasOwn(parsed, name)
        ? droppedFields(given[name], parsed[name]).map((inner) => `${name}.${inner}`)
        : name,
    );
}
