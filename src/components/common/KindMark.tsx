import type { ReactElement } from 'react';
import { View } from 'react-native';
import { accents } from '@/constants/colors';
import type { Kind } from '@/domain/records/records';

const DIAMOND_SHARE = 0.8;

/** A gold circle for vertigo and a lavender diamond for headache, so that colour is never the only signal. */
export function KindMark({
  kind,
  size = 12,
  color = accents[kind].fill,
}: {
  kind: Kind;
  size?: number;
  color?: string;
}): ReactElement {
  const side = kind === 'vertigo' ? size : size * DIAMOND_SHARE;
  const shape =
    kind === 'vertigo'
      ? { borderRadius: size }
      : { borderRadius: 1, margin: (size - side) / 2, transform: [{ rotate: '45deg' }] };
  return <View style={[{ width: side, height: side, backgroundColor: color }, shape]} />;
}
