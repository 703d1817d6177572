import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/layout';
import { Row } from './Box';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { LiveText } from './LiveText';
import { Tap } from './Tap';

export interface StepperProps {
  /** Names the buttons: "page" gives "Previous page" and "Next page". */
  unit: string;
  title: string;
  atFirst?: boolean;
  atLast?: boolean;
  onStep: (steps: 1 | -1) => void;
  /** Makes the title a button that jumps further. */
  onChoose?: () => void;
}

export function Stepper({ unit, title, atFirst, atLast, onStep, onChoose }: StepperProps): ReactElement {
  const heading = (
    <LiveText variant="cardTitle" center maxScale={1.2} style={styles.title}>
      {title}
    </LiveText>
  );
  return (
    <Row gap="none">
      <IconButton
        repeats
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={atFirst}
        onPress={() => onStep(-1)}
      />
      {onChoose ? (
        <Tap label={`${title}, choose a ${unit}`} onPress={onChoose} style={styles.middle}>
          {heading}
          <Icon name="chevron-down" size="small" />
        </Tap>
      ) : (
        <Row style={styles.middle}>{heading}</Row>
      )}
      <IconButton
        repeats
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={atLast}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.row,
  },
  title: { flexShrink: 1 },
});
