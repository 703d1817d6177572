import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import type { WeatherDay } from '@/domain/records/records';
import { DROP_HOURS, isLargeFall } from '@/domain/weather/drops';
import { useUnits } from '@/hooks/useUnits';
import { formatPressure } from '@/wording/units';
import { largeFallWords } from '@/wording/weather';

const MODELLED = 'From the forecast, not measured.';

export function DayWeather({ weather }: { weather: WeatherDay }): ReactElement {
  const units = useUnits();
  const figures = [
    ['Low', weather.lowHpa],
    ['High', weather.highHpa],
    [`Largest fall in ${DROP_HOURS} h`, weather.largestFallHpa],
  ] as const;
  return (
    <Card title="Air pressure">
      <Column gap="xs">
        {figures.map(([name, hpa]) => (
          <Row key={name} spread wrap gap="xs" accessible>
            <AppText variant="small">{name}</AppText>
            <AppText variant="label" digits>
              {formatPressure(hpa, units)}
            </AppText>
          </Row>
        ))}
      </Column>
      <AppText variant="caption" muted>
        {isLargeFall(weather.largestFallHpa)
          ? `A large fall: ${largeFallWords(units)}. ${MODELLED}`
          : MODELLED}
      </AppText>
    </Card>
  );
}
