import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { space } from '@/constants/layout';
import { timestampAt } from '@/domain/time/timestamps';
import { daylightAt } from '@/domain/weather/daylight';
import type { Hour } from '@/domain/weather/forecast';
import type { Coordinates } from '@/domain/weather/place';
import { useCalendar } from '@/hooks/useCalendar';
import { formatMoment } from '@/wording/formats';
import { CONDITION_WORDS, formatCelsius, formatHpa } from '@/wording/weather';
import { Scrubber } from './Scrubber';
import { SkyScene } from './SkyScene';

interface Props {
  place: Coordinates;
  hours: readonly Hour[];
  chosen: Hour;
  step: number;
  onChoose: (hoursFromNow: number) => void;
}

export function SkyCard({ place, hours, chosen, step, onChoose }: Props): ReactElement {
  const { today, zone, conventions } = useCalendar();
  const index = hours.indexOf(chosen);
  const daylight = daylightAt(chosen.at, place);
  const when = index === 0 ? 'Now' : formatMoment(timestampAt(chosen.at, zone), today, conventions);
  const [pressure, temperature] = [formatHpa(chosen.pressureHpa), formatCelsius(chosen.tempC)];
  const sky = `${CONDITION_WORDS[chosen.conditions]}, ${daylight}`;
  // No line may wrap for one hour and not the next, or the buttons would move under the thumb.
  const line = { numberOfLines: 1, maxScale: 1.4, digits: true };
  return (
    <Card style={styles.card}>
      <SkyScene conditions={chosen.conditions} daylight={daylight} />
      <Column gap="none" style={styles.reading}>
        <Row spread>
          <AppText variant="tabTitle" role={undefined} {...line} maxScale={1}>
            {pressure}
          </AppText>
          <AppText variant="screenTitle" role={undefined} {...line} maxScale={1} muted>
            {temperature}
          </AppText>
        </Row>
        <AppText variant="label" {...line}>
          {when}
        </AppText>
        <AppText variant="small" muted {...line} digits={false}>
          {sky}
        </AppText>
      </Column>
      <Scrubber
        value={index}
        last={hours.length - 1}
        step={step}
        spokenValue={`${when}: ${pressure}, ${temperature}, ${sky}`}
        onChange={onChoose}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: space.xs, gap: space.xs, overflow: 'hidden' },
  reading: { paddingHorizontal: space.lg },
});
