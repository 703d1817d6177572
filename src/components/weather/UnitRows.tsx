import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Segments } from '@/components/common/Segments';
import { PRESSURE_UNITS, TEMPERATURE_UNITS } from '@/domain/weather/units';
import { useUnits } from '@/hooks/useUnits';
import { changeSettings } from '@/stores/diary/settings';
import { TEMPERATURE_SIGNS } from '@/wording/units';

export function UnitRows(): ReactElement {
  const units = useUnits();
  return (
    <>
      <AppText variant="label">Units</AppText>
      <Segments
        subject="Pressure unit"
        value={units.pressure}
        segments={PRESSURE_UNITS.map((value) => ({ value, label: value }))}
        onChange={(pressureUnit) => void changeSettings({ pressureUnit })}
      />
      <Segments
        subject="Temperature unit"
        value={units.temperature}
        segments={TEMPERATURE_UNITS.map((value) => ({ value, label: TEMPERATURE_SIGNS[value] }))}
        onChange={(temperatureUnit) => void changeSettings({ temperatureUnit })}
      />
    </>
  );
}
