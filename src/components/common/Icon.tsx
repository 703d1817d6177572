import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/colors';
import { iconSize } from '@/constants/layout';
import type { IconName } from '@/services/device/iconFont';
import { useIcons } from '@/stores/icons';

export type { IconName };

interface Props {
  name: IconName;
  color?: string;
  size?: keyof typeof iconSize;
}

/** Decoration only: the words beside it carry the meaning. Its box keeps the layout still while the font loads. */
export function Icon({ name, color = colors.gold, size = 'medium' }: Props): ReactElement {
  const { Glyph } = useIcons();
  const side = iconSize[size];
  return (
    <View aria-hidden style={{ width: side, height: side, alignItems: 'center', justifyContent: 'center' }}>
      {Glyph && <Glyph name={name} color={color} size={side} />}
    </View>
  );
}
