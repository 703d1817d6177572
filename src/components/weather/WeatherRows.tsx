import type { ReactElement } from 'react';
import type { IconName } from '@/components/common/Icon';
import { Note } from '@/components/common/Note';
import { SettingsRow, SwitchRow } from '@/components/common/SettingsRow';
import { EVENING_CLOCK, SWING_C } from '@/domain/weather/evenings';
import { LEAD_HOURS } from '@/domain/weather/notifications';
import { useMay } from '@/hooks/useAccess';
import { useStack } from '@/hooks/useScreen';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings, useSettings } from '@/stores/diary/settings';
import { askToNotify } from '@/stores/weather/notifications';
import { formatClock } from '@/wording/formats';
import { formatTemperatureChange } from '@/wording/units';
import { SAMPLE_FORECAST, deepLowWords, largeFallWords } from '@/wording/weather';
import { PermissionNote } from './PermissionNote';
import { UnitRows } from './UnitRows';
import { useForecast } from './useForecast';
import { useLocal } from './useLocal';

interface AlertRowProps {
  setting: 'alertsOn' | 'eveningAlertsOn';
  icon: IconName;
  title: string;
  subtitle: string;
}

function AlertRow({ setting, ...row }: AlertRowProps): ReactElement {
  const navigation = useStack();
  const on = useSetting(setting);
  if (!useMay('alerts'))
    return (
      <SettingsRow
        {...row}
        subtitle={`Pro · ${row.subtitle}`}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  const change = (value: boolean): void => {
    void changeSettings({ [setting]: value });
    if (value) void askToNotify();
  };
  return <SwitchRow {...row} value={on} onChange={change} />;
}

export function WeatherRows(): ReactElement {
  const navigation = useStack();
  const { conventions, units } = useLocal();
  const { place, forecast } = useForecast();
  const wanted = useSettings(({ settings }) => settings.alertsOn || settings.eveningAlertsOn);
  const inUse = useMay('alerts') && wanted;
  return (
    <>
      <SettingsRow
        icon="location-outline"
        title="Place"
        subtitle={place ?? 'Choose one for the forecast and alerts'}
        onPress={() => navigation.navigate('Place')}
      />
      <AlertRow
        setting="alertsOn"
        icon="trending-down-outline"
        title="Pressure drop alerts"
        subtitle={`${LEAD_HOURS} h before a fall of ${largeFallWords(units)}`}
      />
      <AlertRow
        setting="eveningAlertsOn"
        icon="moon-outline"
        title="Evening weather alerts"
        subtitle={`At ${formatClock(EVENING_CLOCK, conventions)} before a low of ${deepLowWords(units)}, or a swing of ${formatTemperatureChange(SWING_C, units)} or more`}
      />
      {inUse && forecast?.sample && (
        <Note icon="flask-outline" text={`${SAMPLE_FORECAST}: alerts are not about real weather.`} />
      )}
      {inUse && <PermissionNote subject="alerts" />}
      <UnitRows />
    </>
  );
}
