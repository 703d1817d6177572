import { useSyncExternalStore, type ReactElement } from 'react';
import { Note } from '@/components/common/Note';
import { Section, SettingsRow } from '@/components/common/SettingsRow';
import { logged } from '@/services/failureLog';
import { installWay, onInstallWay, promptInstall } from '@/services/install/homeScreen';

const IPHONE_STEPS = '1. Tap Share in Safari.\n2. Tap Add to Home Screen.';

/** In a browser, until the app is installed. */
export function InstallSection(): ReactElement | null {
  const way = useSyncExternalStore(onInstallWay, installWay);
  if (!way) return null;
  return (
    <Section title="Home Screen">
      {way === 'prompt' && (
        <SettingsRow
          icon="download-outline"
          title="Install"
          subtitle="Opens in one tap, also offline"
          onPress={() => void promptInstall().catch(logged('installing the app'))}
        />
      )}
      {way === 'iphone' && (
        <Note
          icon="share-outline"
          text={`To install:\n${IPHONE_STEPS}\nThe installed app has a diary of its own. To take this one along, save a backup here and restore it there.`}
        />
      )}
      {way === 'menu' && (
        <Note
          icon="download-outline"
          text="To open the diary in one tap, also offline, choose Install or Add to Home Screen in your browser’s menu."
        />
      )}
    </Section>
  );
}

export function InstallFirstNote(): ReactElement | null {
  return installWay() === 'iphone' ? (
    <Note
      tone="amber"
      icon="share-outline"
      text={`Install it first. The Home Screen app has its own storage, and will not see what you log in this tab.\n${IPHONE_STEPS}`}
    />
  ) : null;
}
