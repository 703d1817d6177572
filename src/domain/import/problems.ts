import * as v from 'valibot';
import { brokenRule, rule, type Rule } from '@/domain/records/fields';
import { RECORD_SCHEMAS, type Collection, type RecordOf } from '@/domain/records/records';

export type CellCause =
  | 'noDate'
  | 'noName'
  | 'notDate'
  | 'notTime'
  | 'notZone'
  | 'notLength'
  | 'notNumber'
  | 'thousands'
  | 'offScale'
  | 'unknownWord'
  | 'unknownKind'
  | 'future'
  | 'endBeforeStart'
  | 'extraCells'
  | 'otherTable'
  | 'sameRow'
  | 'repeated';

/** Why a row cannot be read. */
export type RowCause = { code: CellCause; value: string } | { code: 'invalid'; value: string; rule: Rule };

export class RowError extends Error {
  override name = 'RowError';
  constructor(readonly problem: RowCause) {
    super(problem.code);
  }
}

export function refuse(code: CellCause, value = ''): never {
  throw new RowError({ code, value });
}

const PARSING: v.Config<v.BaseIssue<unknown>> = {
  abortEarly: true,
  message: ({ input }) => rule(input === undefined ? 'present' : 'form'),
};

/** Holds what was read from a row to the schema of every other record. */
export function checkedRecord<C extends Collection>(
  collection: C,
  fields: Partial<RecordOf<C>>,
): RecordOf<C> {
  const result = v.safeParse(RECORD_SCHEMAS[collection], fields, PARSING);
  if (result.success) return result.output as RecordOf<C>;
  const [issue] = result.issues;
  throw new RowError({ code: 'invalid', value: v.getDotPath(issue) ?? '', rule: brokenRule(issue) });
}
