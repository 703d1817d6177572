import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { space } from '@/constants/layout';
import { DROP_HOURS, DROP_HPA, findDrops } from '@/domain/weather/drops';
import { hoursFrom, type Forecast } from '@/domain/weather/forecast';
import { useCalendar } from '@/hooks/useCalendar';
import { formatDurationInUnits } from '@/wording/formats';
import { describeDrop } from '@/wording/weather';
import { PressureChart } from './PressureChart';
import { PressureTable } from './PressureTable';
import { SkyCard } from './SkyCard';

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
  const local = useCalendar();
  const [offset, setOffset] = useState(0);
  const [asTable, setAsTable] = useState(false);
  const hours = useMemo(() => hoursFrom(forecast.points, now, range.hours), [forecast, now, range]);
  const [first, last] = [hours[0], hours.at(-1)];
  if (!first || !last) return null;
  const chosen = hours[offset] ?? last;
  const drops = findDrops(forecast.points).filter(({ start, end }) => end > first.at && start < last.at);
  const covered = hours.length - 1;

  return (
    <>
      <SkyCard place={forecast} hours={hours} chosen={chosen} step={range.step} onChoose={setOffset} />
      <Card style={styles.card}>
        <Row spread wrap gap="none">
          <AppText variant="cardTitle" role="heading">
            Sea level, hPa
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
        {drops.map((drop) => (
          <Note key={drop.start} tone="amber" icon="trending-down" text={describeDrop(drop, local)} />
        ))}
        {drops.length === 0 && (
          <AppText variant="small" muted>
            No fall of {DROP_HPA} hPa or more within {DROP_HOURS} h is forecast for this time.
          </AppText>
        )}
        {covered < range.hours - range.step && (
          <AppText variant="small" muted>
            This forecast ends in {formatDurationInUnits(Math.max(1, covered) * 3600)}.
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
