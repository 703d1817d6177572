import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/layout';
import { hapticTick } from '@/services/device/haptics';
import { useTextScale } from '@/services/device/textScale';
import { Row } from './Box';
import { Chip } from './Chip';

export interface GridButton {
  label: string;
  spoken?: string;
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface Props {
  /** Names the group for a screen reader. */
  subject: string;
  buttons: readonly GridButton[];
  /** The least width of a button at the usual text size. Without it each is as wide as its label needs. */
  width?: number;
  accent?: Accent;
}

/** Rows of answers that are each one tap. */
export function ButtonGrid({ subject, buttons, width, accent }: Props): ReactElement {
  const scale = useTextScale();
  return (
    <Row wrap gap="none" role="group" aria-label={subject} style={styles.grid}>
      {buttons.map(({ onPress, ...button }) => (
        <Chip
          key={button.label}
          boxed
          accent={accent}
          style={width !== undefined && { flexBasis: width * scale, paddingHorizontal: 0 }}
          onPress={() => {
            hapticTick();
            onPress();
          }}
          {...button}
        />
      ))}
    </Row>
  );
}

// A card on a 320-wide phone has 254 inside, which five targets and four whole gaps would pass by 2.
const styles = StyleSheet.create({
  grid: { rowGap: space.xs, columnGap: space.xs - 1, alignItems: 'stretch' },
});
