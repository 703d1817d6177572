import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, gold, type Accent } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { hapticTick } from '@/services/device/haptics';
import { AppText } from './AppText';
import { Row } from './Box';
import { Tap } from './Tap';

export interface Segment<T> {
  value: T;
  label: string;
  /** Drawn before the label. */
  mark?: ReactElement;
  accent?: Accent;
}

interface Props<T> {
  subject: string;
  segments: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
}

/** Switches between views. Exactly one segment is chosen. */
export function Segments<T extends string | number>({
  subject,
  segments,
  value,
  onChange,
}: Props<T>): ReactElement {
  return (
    <Row gap="none" role="group" aria-label={subject} style={styles.track}>
      {segments.map(({ value: option, label, mark, accent = gold }) => {
        const selected = option === value;
        return (
          <Tap
            key={option}
            label={label}
            selected={selected}
            style={[styles.segment, selected && { backgroundColor: accent.tint, borderColor: accent.fill }]}
            onPress={() => {
              hapticTick();
              onChange(option);
            }}
          >
            {mark}
            <AppText
              variant="cardTitle"
              color={selected ? accent.text : colors.secondary}
              maxScale={segments.length > 2 ? 1.2 : 1.4}
              center
            >
              {label}
            </AppText>
          </Tap>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.card, borderRadius: radius.row, alignItems: 'stretch' },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
