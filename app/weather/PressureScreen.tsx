import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button, IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { Segments } from '@/components/common/Segments';
import { ForecastView, type Range } from '@/components/weather/ForecastView';
import { NextAlertCard } from '@/components/weather/NextAlertCard';
import { useForecast } from '@/components/weather/useForecast';
import { useRetry } from '@/components/weather/useRetry';
import { colors } from '@/constants/colors';
import { useMay } from '@/hooks/useAccess';
import { useStack } from '@/hooks/useScreen';
import { hasBackend } from '@/services/backend';
import { refreshForecast } from '@/stores/weather/updates';
import { FETCH_FAILURE_WORDS, PRESSURE_UNAVAILABLE, SAMPLE_FORECAST } from '@/wording/weather';

const FREE_RANGE: Range = { label: '24h', hours: 24, step: 1 };
const RANGES: Range[] = [
  FREE_RANGE,
  { label: '3d', hours: 72, step: 3 },
  { label: '7d', hours: 168, step: 6 },
];

export function PressureScreen(): ReactElement {
  const stack = useStack();
  const { now, place, forecast, age, loading, failure } = useForecast();
  const mayLookAhead = useMay('longForecast');
  const [picked, setPicked] = useState(FREE_RANGE.label);
  const isLocked = (label: string): boolean => !mayLookAhead && label !== FREE_RANGE.label;
  const range = RANGES.find(({ label }) => label === picked && !isLocked(label)) ?? FREE_RANGE;
  const choosePlace = (): void => stack.navigate('Place');
  const retry = useRetry(refreshForecast);
  const outside = failure === 'outside';
  const remedy = outside ? { label: 'Choose another place', onPress: choosePlace } : retry;

  function withoutForecast(): ReactElement {
    if (!place) {
      const action = { label: 'Choose a place', onPress: choosePlace };
      return (
        <EmptyState
          icon="location-outline"
          title={PRESSURE_UNAVAILABLE}
          hint="A forecast needs a city or your rough location."
          action={action}
        />
      );
    }
    if (loading) return <EmptyState icon="cloud-outline" title="Getting the forecast" hint={place} />;
    const hint = `${FETCH_FAILURE_WORDS[failure ?? 'failed'](place)} Logging works without it.`;
    return (
      <EmptyState
        icon={outside ? 'location-outline' : 'cloud-offline-outline'}
        title={PRESSURE_UNAVAILABLE}
        hint={hint}
        action={remedy}
      />
    );
  }

  if (!hasBackend) {
    return (
      <Screen tab title="Pressure">
        <EmptyState
          icon="cloud-offline-outline"
          title={PRESSURE_UNAVAILABLE}
          hint="This copy of the app was built without a forecast server. Everything else works without it."
        />
      </Screen>
    );
  }

  return (
    <Screen
      tab
      title="Pressure"
      action={place && <IconButton icon="location-outline" label="Change place" onPress={choosePlace} />}
    >
      {forecast && (
        <AppText variant="small" muted>
          {place} · {age}
        </AppText>
      )}
      {forecast?.sample && <Note icon="flask-outline" text={`${SAMPLE_FORECAST}, not real weather.`} />}
      <Segments
        subject="Range"
        value={range.label}
        segments={RANGES.map(({ label }) => ({
          value: label,
          label,
          mark: isLocked(label) ? (
            <Icon name="lock-closed-outline" size="small" color={colors.secondary} />
          ) : undefined,
        }))}
        onChange={(label) => {
          setPicked(label);
          if (isLocked(label)) stack.navigate('Paywall');
        }}
      />
      {forecast && place ? (
        <>
          <ForecastView forecast={forecast} now={now} range={range} />
          <NextAlertCard now={now} />
          {failure && (
            <Note
              icon="cloud-offline-outline"
              text={outside ? FETCH_FAILURE_WORDS.outside(place) : 'A newer forecast could not be fetched.'}
            >
              <Button look="outline" {...remedy} />
            </Note>
          )}
          {forecast.credit && (
            <AppText variant="caption" muted>
              {forecast.credit}
            </AppText>
          )}
        </>
      ) : (
        withoutForecast()
      )}
    </Screen>
  );
}
