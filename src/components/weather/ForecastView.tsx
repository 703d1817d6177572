import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { space } from '@/constants/layout';
import { dropsAmong } from '@/domain/weather/drops';
import { hoursFrom, type Forecast } from '@/domain/weather/forecast';
import { isFarFromZone } from '@/domain/weather/place';
import { onForeground } from '@/services/device/foreground';
import { describeDrop, deviceClockWords, endWords, largeFallWords } from '@/wording/weather';
import { PressureChart } from './PressureChart';
import { PressureTable } from './PressureTable';
import { SkyCard } from './SkyCard';
import { useLocal } from './useLocal';

export interface Range {
  label: string;
  hours: number;
  /** How many hours a step button moves. */
  step: number;
}

interface Props {
  forecast: Forecast;
  now: number;
  range: Range;
}

/** The sky and the chart, which show the same chosen hour. */
export function ForecastView({ forecast, now, range }: Props): ReactElement | null {
  const local = useLocal();
  const [offset, setOffset] = useState(0);
  const [asTable, setAsTable] = useState(false);
  const hours = useMemo(() => hoursFrom(forecast.points, now, range.hours), [forecast, now, range]);
  // Whoever opens Pressure again, from another screen or another app, expects the present.
  useFocusEffect(
    useCallback(() => {
      setOffset(0);
      return onForeground(() => setOffset(0));
    }, []),
  );
  const last = hours.at(-1);
  if (!last) return null;
  const chosen = hours[offset] ?? last;
  const drops = dropsAmong(hours, forecast.points);
  const covered = hours.length - 1;

  return (
    <>
      <SkyCard place={forecast} hours={hours} chosen={chosen} step={range.step} onChoose={setOffset} />
      <Card style={styles.card}>
        <Row spread wrap gap="none">
          <AppText variant="cardTitle" role="heading">
            Sea level, {local.units.pressure}
          </AppText>
          <Button
            look="quiet"
            icon={asTable ? 'analytics-outline' : 'list-outline'}
            label={asTable ? 'Chart' : 'Table'}
            spoken={asTable ? 'Show as chart' : 'Show as table'}
            onPress={() => setAsTable(!asTable)}
            style={styles.switch}
          />
        </Row>
        {asTable ? (
          <PressureTable hours={hours} drops={drops} />
        ) : (
          <PressureChart hours={hours} drops={drops} chosen={chosen} />
        )}
        {isFarFromZone(forecast, local.zone, now) && (
          <AppText variant="small" muted>
            {deviceClockWords(local.zone)}
          </AppText>
        )}
        {drops.map((drop) => (
          <Note key={drop.start} tone="amber" icon="trending-down" text={describeDrop(drop, local)} />
        ))}
        {drops.length === 0 && (
          <AppText variant="small" muted>
            No fall of {largeFallWords(local.units)} is forecast for this time.
          </AppText>
        )}
        {covered < range.hours - range.step && (
          <AppText variant="small" muted>
            This forecast {endWords(covered)}.
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, gap: space.sm },
  switch: { paddingHorizontal: 0 },
});
