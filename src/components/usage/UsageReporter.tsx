import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { useSetting } from '@/hooks/useSetting';
import { useSheet } from '@/stores/logging/sheets';
import { countLogging, countScreen, forgetInstallId, type UsageScreen } from '@/stores/usage';

/** Counts the screens that are opened and the entries that are logged, for a user who has agreed. */
export function UsageReporter({ nameOf }: { nameOf: (route: string | undefined) => UsageScreen }): null {
  const navigation = use(NavigationContainerRefContext);
  const agreed = useSetting('usageOptIn');

  // This also covers an erased diary, and a keychain that has outlived a reinstall.
  useEffect(() => {
    if (!agreed) forgetInstallId();
  }, [agreed]);

  useEffect(countLogging, []);
  useEffect(() => {
    let shown: UsageScreen | undefined;
    const report = (): void => {
      const name = useSheet.getState().sheet ? 'log' : nameOf(navigation?.getCurrentRoute()?.name);
      // Moving between screens of one name is not counted: how many a spell or a headache takes would tell them apart.
      if (name !== shown) countScreen(name);
      shown = name;
    };
    report();
    const stops = [navigation?.addListener('state', report), useSheet.subscribe(report)];
    return () => stops.forEach((stop) => stop?.());
  }, [nameOf, navigation]);
  return null;
}
