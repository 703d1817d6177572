import * as v from 'valibot';
import { readBackup } from '@/data/backup/readBackup';
import { HOUR_MS } from '@/domain/time/timestamps';
import { logFailure, useFailureLog } from '@/services/failureLog';
import { backupFile } from '../support/backups';
import { NOW, dose } from '../support/samples';

const failures = () => useFailureLog.getState().failures;

function causeFrom(fail: () => unknown) {
  try {
    fail();
  } catch (error) {
    logFailure('testing', error);
  }
  return failures().at(-1)?.cause;
}

const throwing = (error: unknown) => () => {
  throw error;
};
const withMessage = (message: string) => throwing(new Error(message));

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  useFailureLog.setState({ failures: [] });
});

test.each<[string, () => unknown]>([
  ['Invalid value in notes', () => v.parse(v.object({ notes: v.number() }), { notes: 'Aspirin' })],
  [
    'Invalid value in own',
    () => v.parse(v.object({ own: v.record(v.string(), v.number()) }), { own: { Aspirin: '' } }),
  ],
  ['SyntaxError', throwing(new SyntaxError('Unexpected token A in Aspirin'))],
  ['Thrown string', throwing('Aspirin')],
  ['Thrown object', throwing({ notes: 'Aspirin' })],
  ['Error: Cannot read properties (reading …', withMessage("Cannot read properties (reading 'Aspirin')")],
  ['Error: Not handled: …', withMessage('Not handled: {notes: Aspirin}')],
  ['Error: Cut off at …', withMessage('Cut off at "Aspirin')],
  ['Error: Could not open …', withMessage('Could not open file:///cache/Aspirin diary.json')],
  ['Error: Invalid time # at # #', withMessage('Invalid time 2027-03-10T14:32:00+01:00 at 52.5, 13.4')],
  ["Error: Couldn't fetch, status code 503", withMessage("Couldn't fetch, status code 503")],
])('only the verdict is kept: %s', (cause, fail) => {
  expect(causeFrom(fail)).toBe(cause);
});

test('a refused backup leaves no name in the log', () => {
  const file = Buffer.from(
    JSON.stringify({ ...JSON.parse(String(backupFile())), doses: [dose('Aspirin', NOW)] }),
  );
  expect(causeFrom(() => readBackup(file))).toBe('BackupError: unknownMedicine');
});

test('repeats are one entry, which changes at most once an hour, and the log stays small', () => {
  logFailure('vibrating', new Error('No motor'));
  const first = failures();
  jest.advanceTimersByTime(HOUR_MS - 1);
  logFailure('vibrating', new Error('No motor'));
  expect(failures()).toBe(first);
  jest.advanceTimersByTime(1);
  logFailure('vibrating', new Error('No motor'));
  expect(failures()).toEqual([{ at: Date.now(), during: 'vibrating', cause: 'Error: No motor' }]);
  for (let kind = 1; kind <= 60; kind++) logFailure(`step ${kind}`, new Error());
  expect(failures()).toHaveLength(50);
  expect(failures().at(-1)?.during).toBe('step 60');
});
