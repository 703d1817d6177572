import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { space } from '@/constants/layout';
import { daylightAt } from '@/domain/weather/daylight';
import type { Hour } from '@/domain/weather/forecast';
import type { Coordinates } from '@/domain/weather/place';
import { formatPressure, formatTemperature } from '@/wording/units';
import { CONDITION_WORDS, momentAt } from '@/wording/weather';
import { Scrubber } from './Scrubber';
import { SkyScene } from './SkyScene';
import { useLocal } from './useLocal';

interface Props {
  place: Coordinates;
  hours: readonly Hour[];
  chosen: Hour;
  step: number;
  onChoose: (hoursFromNow: number) => void;
}

export function SkyCard({ place, hours, chosen, step, onChoose }: Props): ReactElement {
  const local = useLocal();
  const index = hours.indexOf(chosen);
  const daylight = daylightAt(chosen.at, place);
  const when = index === 0 ? 'Now' : momentAt(chosen.at, local);
  const pressure = formatPressure(chosen.pressureHpa, local.units);
  const temperature = formatTemperature(chosen.tempC, local.units);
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
