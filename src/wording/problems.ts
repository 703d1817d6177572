import type { WriteFailure } from '@/data/diary/writeFailure';
import type { TimeProblem } from '@/domain/logging/episodeTimes';
import type { NameProblem } from '@/domain/medicines/medicines';
import { MAX_LABEL } from '@/domain/records/fields';

export const FUTURE_TIME = 'This time is in the future.';
export const NO_END_CHOSEN = 'Choose when it ended.';

export const TIME_PROBLEM_WORDS: Record<TimeProblem, string> = {
  startInFuture: FUTURE_TIME,
  endBeforeStart: 'The end is before the start.',
  endInFuture: 'That would end in the future.',
  timerWithoutStart: 'A spell that is still going needs its start time.',
  doseInFuture: 'This date would put a dose in the future.',
};

export const NAME_PROBLEM_WORDS: Record<NameProblem, string> = {
  missing: 'Enter the medicine’s name.',
  taken: 'This medicine is already in your list.',
  tooLong: `A name can have ${MAX_LABEL} characters at most.`,
};

export const UNSTORED_WORDS: Record<WriteFailure, string> = {
  full: 'Storage is full. Free some space.',
  invalid: 'It is not valid.',
  newer: 'A newer version of the app wrote this part of the diary. Update the app.',
  unknown: 'Storage reported an error.',
};

export const RESERVED_NAME = 'The app uses this name itself. Choose another.';
