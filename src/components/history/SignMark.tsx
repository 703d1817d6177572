import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';

export type Sign =
  'dose' | 'preventive' | 'start' | 'stop' | 'warningSign' | 'menstruation' | 'free' | 'trouble';

/** Each is one plain view, so that a month of them draws quickly, and each has its own outline. */
const SHAPES: Record<Sign, (side: number) => ViewStyle> = {
  dose: (side) => ({
    width: side * 1.2,
    height: side * 0.55,
    borderRadius: side,
    backgroundColor: colors.secondary,
    transform: [{ rotate: '-45deg' }],
  }),
  // A shield.
  preventive: (side) => ({
    width: side * 0.9,
    height: side,
    borderRadius: 1,
    borderBottomLeftRadius: side / 2,
    borderBottomRightRadius: side / 2,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  }),
  start: (side) => ({
    borderTopWidth: side * 0.55,
    borderBottomWidth: side * 0.55,
    borderLeftWidth: side * 0.9,
    borderColor: 'transparent',
    borderLeftColor: colors.text,
  }),
  stop: (side) => ({ width: side * 0.85, height: side * 0.85, backgroundColor: colors.text }),
  trouble: (side) => ({
    width: side,
    height: side,
    borderRadius: side,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  }),
  warningSign: (side) => ({
    borderLeftWidth: side * 0.55,
    borderRightWidth: side * 0.55,
    borderBottomWidth: side,
    borderColor: 'transparent',
    borderBottomColor: colors.secondary,
  }),
  menstruation: (side) => ({
    width: side * 0.85,
    height: side * 0.85,
    borderRadius: side,
    borderTopLeftRadius: 0,
    backgroundColor: colors.red,
    transform: [{ translateY: side * 0.1 }, { rotate: '45deg' }],
  }),
  free: (side) => ({
    width: side,
    height: side * 0.55,
    borderLeftWidth: 1.5,
    borderBottomWidth: 1.5,
    borderColor: colors.secondary,
    transform: [{ translateY: -side * 0.1 }, { rotate: '-45deg' }],
  }),
};

/** The small grey signs, such as a capsule for rescue medicine and a tick for a free day. */
export function SignMark({ sign, size }: { sign: Sign; size: number }): ReactElement {
  return <View style={SHAPES[sign](size)} />;
}
