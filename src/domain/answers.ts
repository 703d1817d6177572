type Answers = Record<string, unknown>;

const isGroup = (value: unknown): value is Answers =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const namesIn = (...groups: Answers[]): string[] => Object.keys(Object.assign({}, ...groups));

/** Whether two values say the same. An answer that is undefined is left out, and so is a group with no answer. */
export function sameAnswers(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b))
    return a.length === b.length && a.every((item, index) => sameAnswers(item, b[index]));
  const [one, other] = [a ?? {}, b ?? {}];
  if (a === b || !isGroup(one) || !isGroup(other)) return a === b;
  return namesIn(one, other).every((name) => name === 'updatedAt' || sameAnswers(one[name], other[name]));
}

/** Turns `after` back into `before`, in every answer that has not been given anew since. */
export function reverted<T>(before: T, after: T, current: T): T {
  if (sameAnswers(before, after)) return current;
  if (sameAnswers(current, after)) return before;
  const [was, became] = [before ?? {}, after ?? {}];
  if (!isGroup(current) || !isGroup(was) || !isGroup(became)) return current;
  return Object.fromEntries(
    namesIn(was, current).map((name) => [name, reverted(was[name], became[name], current[name])]),
  ) as T;
}
