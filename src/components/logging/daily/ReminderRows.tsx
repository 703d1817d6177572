import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/SettingsRow';
import { ClockPicker } from '@/components/common/TimePickers';
import { PermissionNote } from '@/components/weather/PermissionNote';
import { useCalendar } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/stores/diary/settings';
import { askToNotify } from '@/stores/weather/notifications';
import { formatClock } from '@/wording/formats';

/** After the evening alert, so that the two do not come together. */
const FIRST_TIME = '21:00';

export function ReminderRows(): ReactElement {
  const time = useSetting('reminderTime');
  const lastTime = useSetting('lastReminderTime');
  const { conventions } = useCalendar();
  const change = (on: boolean): void => {
    void changeSettings({ reminderTime: on ? (lastTime ?? FIRST_TIME) : undefined, lastReminderTime: time });
    if (on) void askToNotify();
  };
  return (
    <>
      <SwitchRow
        icon="alarm-outline"
        title="Daily reminder"
        subtitle={`${time ? `At ${formatClock(time, conventions)} on` : 'On'} days with no daily log yet`}
        value={time !== undefined}
        onChange={change}
      />
      {time !== undefined && (
        <Card>
          <ClockPicker
            subject="Reminder"
            value={time}
            onChange={(reminderTime) => void changeSettings({ reminderTime })}
          />
          <PermissionNote subject="reminders" />
        </Card>
      )}
    </>
  );
}
