import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Box';
import { Chip } from '@/components/common/Chip';
import { accents, colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useStack } from '@/hooks/useScreen';
import { useSetting } from '@/hooks/useSetting';
import { useTextScale } from '@/services/device/textScale';
import { openSheet } from '@/stores/logging/sheets';

export function QuickActions(): ReactElement {
  const navigation = useStack();
  const shared = {
    boxed: true,
    accent: accents[useSetting('mode')],
    style: [styles.action, { flexBasis: 88 * useTextScale() }],
  };
  return (
    <Row wrap style={styles.row}>
      <Chip
        {...shared}
        icon="medkit-outline"
        label="Took medicine"
        onPress={() => openSheet({ name: 'dose' })}
      />
      <Chip
        {...shared}
        icon="flag-outline"
        label="Warning sign"
        onPress={() => openSheet({ name: 'warningSign' })}
      />
      <Chip
        {...shared}
        icon="time-outline"
        label="Log an earlier one"
        onPress={() => navigation.navigate('Earlier')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  action: {
    flexDirection: 'column',
    justifyContent: 'flex-start',
    gap: 2,
    paddingTop: space.sm,
    backgroundColor: colors.card,
  },
});
