import { isObject } from './fields';

const namesIn = (...groups: object[]): string[] => Object.keys(Object.assign({}, ...groups));

/** Whether two values say the same. An answer that is undefined is left out, and so is a group with no answer. */
export function sameAnswers(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, index) => sameAnswers(item, b[index]));
  const [one, other] = [a ?? {}, b ?? {}];
  if (a === b || !isObject(one) || !isObject(other)) return a === b;
  return namesIn(one, other).every((name) => name === 'updatedAt' || sameAnswers(one[name], other[name]));
}

/** Turns `after` back into `before`, in every answer that has not been given anew since. */
export function reverted<T>(before: T, after: T, current: T): T {
  if (sameAnswers(before, after)) return current;
  if (sameAnswers(current, after)) return before;
  const [was, became] = [before ?? {}, after ?? {}];
  if (!isObject(current) || !isObject(was) || !isObject(became)) return current;
  return Object.fromEntries(
    namesIn(was, current).map((name) => [name, reverted(was[name], became[name], current[name])]),
  ) as T;
}

/** Lays `newer` over `older` answer by answer, down to those of one ear. */
export function overlaid<T extends object>(older: T, newer: Partial<T>): T {
  const result = { ...older } as Record<string, unknown>;
  for (const [name, value] of Object.entries(newer)) {
    const under = result[name];
    if (value !== undefined)
      result[name] = isObject(under) && isObject(value) ? overlaid(under, value) : value;
  }
  return result as T;
}
