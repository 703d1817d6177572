import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import type { FoundCopy } from '@/data/diary/secondCopy/foundCopy';
import { useSetting } from '@/hooks/useSetting';
import { logged } from '@/services/failureLog';
import { useDiary } from '@/stores/diary/diary';
import { useSheet } from '@/stores/logging/sheets';
import { catchUpCopy, findLostDiary } from '@/stores/recovery/secondCopy';
import { CopyOffer } from './CopyOffer';

/** Catching up can mean reading the whole diary, so it stays clear of the first taps. */
const CATCH_UP_MS = 5_000;

/** False while the timer, a form or a sheet is in front. */
function useNothingInFront(): boolean {
  const navigation = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => navigation?.addListener('state', onChange) ?? (() => undefined),
    [navigation],
  );
  const onTabs = useSyncExternalStore(
    subscribe,
    () => navigation?.getRootState()?.routes.at(-1)?.name === 'Tabs',
  );
  const sheetOpen = useSheet(({ sheet }) => Boolean(sheet));
  return onTabs && !sheetOpen;
}

function LostDiary({ onDone }: { onDone: () => void }): ReactElement | null {
  const [found, setFound] = useState<FoundCopy>();
  useEffect(() => {
    void findLostDiary()
      .catch(logged('looking for a lost diary'))
      .then((copy) => (copy ? setFound(copy) : onDone()));
  }, [onDone]);
  return found ? <CopyOffer found={found} onDone={onDone} /> : null;
}

/** Keeps the second copy complete, and offers it once a launch when the phone has discarded the diary. */
export function DiaryKeeper(): ReactElement | null {
  const setUp = useSetting('firstLaunchAt') !== undefined;
  const generation = useDiary((state) => state.generation);
  const nothingInFront = useNothingInFront();
  const [done, setDone] = useState(false);
  const finish = useCallback(() => setDone(true), []);

  useEffect(() => {
    const timer = setTimeout(() => void catchUpCopy(), CATCH_UP_MS);
    return () => clearTimeout(timer);
  }, [setUp]);

  // What was found before an erasure must not be offered after it.
  return !done && nothingInFront ? <LostDiary key={generation} onDone={finish} /> : null;
}
