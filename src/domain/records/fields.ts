import * as v from 'valibot';
import { isDateKey } from '@/domain/time/dates';
import { isTimestamp } from '@/domain/time/timestamps';

/** The longest note, or any other text, that a record may hold. */
export const MAX_TEXT = 10_000;
/** The longest name or chip that a form lets one type. */
export const MAX_LABEL = 80;

export const text = v.pipe(
  v.string('must be text'),
  v.maxLength(MAX_TEXT, `is longer than ${MAX_TEXT} characters`),
);
export const id = v.pipe(text, v.nonEmpty('must not be empty'));
export const flag = v.boolean('must be true or false');
export const date = v.pipe(v.string('must be text'), v.check(isDateKey, 'must be a date such as 2027-03-10'));
export const timestamp = v.pipe(
  v.string('must be text'),
  // RFC 3339 allows a space in the place of the T, and databases write one.
  v.transform((at) => at.replace(' ', 'T')),
  v.check(isTimestamp, 'must be a time with its UTC offset, such as 2027-03-10T08:00:00+01:00'),
);
export const note = v.nullish(text, '');
export const texts = v.nullish(v.array(text, 'must be a list'), () => []);

export function between(min: number, max: number): v.GenericSchema<number> {
  const message = `must be a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export function oneOf<const T extends readonly (string | number)[]>(options: T): v.GenericSchema<T[number]> {
  return v.picklist(options, `must be one of ${options.join(', ')}`);
}

/** An answer that may be missing. Left out and null both mean "not answered". */
export function answer<T>(
  schema: v.GenericSchema<unknown, T>,
): v.OptionalSchema<v.GenericSchema<unknown, T | undefined>, undefined> {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

export const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** The fields that hold something in `given` and that a schema left out of `parsed`, such as `earLeft.pain`. */
export function droppedFields(given: unknown, parsed: unknown): string[] {
  if (!isObject(given) || !isObject(parsed)) return [];
  return Object.keys(given).flatMap((name) => {
    if (given[name] == null) return [];
    if (!Object.hasOwn(parsed, name)) return [name];
    return droppedFields(given[name], parsed[name]).map((inner) => `${name}.${inner}`);
  });
}
