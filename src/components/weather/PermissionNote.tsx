import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { logged } from '@/services/failureLog';
import { askToNotify, rebuildNotifications, useNotifications } from '@/stores/weather/notifications';
import { PERMISSION_WORDS } from '@/wording/notifications';
import { useRetry } from './useRetry';

/** What stands between a planned notification and its being shown, and the way past that. */
export function PermissionNote({ subject }: { subject: keyof typeof PERMISSION_WORDS }): ReactElement | null {
  const permission = useNotifications((state) => state.permission);
  const failed = useNotifications((state) => state.failed);
  const retry = useRetry(rebuildNotifications);
  const inBrowser = Platform.OS === 'web';
  const words = PERMISSION_WORDS[subject];
  const muted = { tone: 'amber', icon: 'notifications-off-outline' } as const;

  if (failed) {
    return (
      <Note tone="error" text={words.failed}>
        <Button look="outline" {...retry} />
      </Note>
    );
  }
  switch (permission) {
    case undefined:
    case 'granted':
      return inBrowser ? <Note text={words.pageOnly} /> : null;
    case 'unsupported':
      return <Note {...muted} text={words.unsupported} />;
    case 'undecided':
      return (
        <Note icon={muted.icon} text={inBrowser ? `${words.undecided} ${words.pageOnly}` : words.undecided}>
          <Button look="outline" label="Allow notifications" onPress={() => void askToNotify()} />
        </Note>
      );
    case 'denied':
      return inBrowser ? (
        <Note {...muted} text={`${words.deniedInBrowser} ${words.pageOnly}`}>
          <Button look="outline" label="Check again" onPress={() => void rebuildNotifications()} />
        </Note>
      ) : (
        <Note {...muted} text={words.denied}>
          <Button
            look="outline"
            role="link"
            label="Open system settings"
            onPress={() => void openSettings().catch(logged('opening the system settings'))}
          />
        </Note>
      );
  }
}
