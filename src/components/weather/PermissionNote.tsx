import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { logged } from '@/services/failureLog';
import { askToNotify, rebuildNotifications, useNotifications } from '@/stores/weather/notifications';

/** What stands between a planned notification and its being shown, and the way past that. */
export function PermissionNote({ subject }: { subject: 'Alerts' | 'Reminders' }): ReactElement | null {
  const permission = useNotifications((state) => state.permission);
  const failed = useNotifications((state) => state.failed);
  const inBrowser = Platform.OS === 'web';
  const pageOnly = `In a browser, ${subject.toLowerCase()} come only while this page is open.`;
  const muted = { tone: 'amber', icon: 'notifications-off-outline' } as const;

  if (failed) {
    return (
      <Note tone="error" text={`${subject} could not be scheduled.`}>
        <Button look="outline" label="Try again" onPress={() => void rebuildNotifications()} />
      </Note>
    );
  }
  switch (permission) {
    case undefined:
    case 'granted':
      return inBrowser ? <Note text={pageOnly} /> : null;
    case 'unsupported':
      return (
        <Note
          {...muted}
          text={`${subject} will not show: this browser has no notifications for open pages.`}
        />
      );
    case 'undecided':
      return (
        <Note
          icon={muted.icon}
          text={`${subject} will not show until you allow notifications.${inBrowser ? ` ${pageOnly}` : ''}`}
        >
          <Button look="outline" label="Allow notifications" onPress={() => void askToNotify()} />
        </Note>
      );
    case 'denied':
      return inBrowser ? (
        <Note
          {...muted}
          text={`${subject} will not show until you allow notifications in the browser’s settings for this site. ${pageOnly}`}
        >
          <Button look="outline" label="Check again" onPress={() => void rebuildNotifications()} />
        </Note>
      ) : (
        <Note {...muted} text={`${subject} will not show: notifications are off for this app.`}>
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
