import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { LiveText } from '@/components/common/LiveText';
import { stepSleep } from '@/domain/logging/dailyLog';
import { hapticTick } from '@/services/device/haptics';

interface Props {
  hours: number | undefined;
  onChange: (hours: number | undefined) => void;
}

export function SleepStepper({ hours, onChange }: Props): ReactElement {
  const step = (direction: 1 | -1): void => {
    hapticTick();
    onChange(stepSleep(hours, direction));
  };
  return (
    <Column gap="none">
      <Row spread wrap gap="xs">
        <AppText variant="label">Sleep the night before</AppText>
        <Button
          look="quiet"
          label="Clear"
          spoken="Clear sleep"
          disabled={hours === undefined}
          onPress={() => onChange(undefined)}
        />
      </Row>
      <Row>
        <Chip
          boxed
          repeats
          label="−"
          spoken="Half an hour less sleep"
          style={styles.step}
          onPress={() => step(-1)}
        />
        <Column fill>
          <LiveText
            variant={hours === undefined ? 'small' : 'screenTitle'}
            role="none"
            muted={hours === undefined}
            center
            digits
          >
            {hours === undefined ? 'Not answered' : `${hours} h`}
          </LiveText>
        </Column>
        <Chip
          boxed
          repeats
          label="+"
          spoken="Half an hour more sleep"
          style={styles.step}
          onPress={() => step(1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ step: { flexGrow: 0 } });
