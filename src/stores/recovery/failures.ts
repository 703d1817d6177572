import pLimit from 'p-limit';
import * as v from 'valibot';
import { repository } from '@/data/diary/deviceRepository';
import { FAILURE, collapsed, logged, useFailureLog, type Failure } from '@/services/failureLog';
import { useDiary } from '@/stores/diary/diary';
import { currentSettings } from '@/stores/diary/settings';

const NAME = 'failureLog';
const STORING = 'storing this log';

/** Work on the stored log takes turns, so that a write that was under way cannot outlive an erasure. */
const turns = pLimit(1);
const inTurn = (task: () => Promise<void>): void => void turns(task).catch(logged(STORING));

/** What earlier launches and other tabs have stored. */
export async function storedFailures(): Promise<Failure[]> {
  return (await repository.readDeviceValue(NAME, v.array(FAILURE))) ?? [];
}

async function store(): Promise<void> {
  const { failures } = useFailureLog.getState();
  // A store that could not be opened is left exactly as it is.
  if (failures.length === 0 || useDiary.getState().status !== 'open') return;
  await repository.writeDeviceValue(NAME, collapsed([...(await storedFailures()), ...failures]));
}

function forget(): void {
  if (useFailureLog.getState().failures.length === 0) return;
  useFailureLog.setState({ failures: [] });
  inTurn(() => repository.writeDeviceValue(NAME, undefined));
}

/** Stores each failure as it is logged, and forgets them all when the diary is erased. Gives a way to stop. */
export function keepFailureLog(): () => void {
  inTurn(store);
  const stops = [
    useFailureLog.subscribe(({ failures }, before) => {
      // A failure to store the log waits for the next one, or a failing store would be tried for ever.
      if (failures.some((failure) => failure.during !== STORING && !before.failures.includes(failure)))
        inTurn(store);
    }),
    useDiary.subscribe(({ status, generation = 0 }, before) => {
      const replaced = generation > (before.generation ?? Infinity);
      if (replaced && !currentSettings().firstLaunchAt) forget();
      else if (status !== before.status) inTurn(store);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
