import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents } from '@/constants/colors';
import type { Strength } from '@/domain/history/dayMarks';
import type { Kind } from '@/domain/records/records';
import { STRENGTH_LOOKS, markSize } from './markScale';

const DIAMOND_SIDE = 0.8;

/** A condition's shape, stronger when the day was worse. */
export function StrengthMark({ kind, strength }: { kind: Kind; strength: Strength }): ReactElement {
  const { share, opacity } = STRENGTH_LOOKS[strength];
  const side = Math.round(markSize.strongest * share * (kind === 'headache' ? DIAMOND_SIDE : 1));
  const { fill } = accents[kind];
  const ink = strength === 0 ? { borderWidth: 2, borderColor: fill } : { backgroundColor: fill };
  return <View style={[styles[kind], { width: side, height: side, opacity, ...ink }]} />;
}

const styles = StyleSheet.create({
  vertigo: { borderRadius: markSize.strongest },
  headache: { borderRadius: 2, marginHorizontal: 1, transform: [{ rotate: '45deg' }] },
});
