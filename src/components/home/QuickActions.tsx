import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/common/Box';
import { Chip } from '@/components/common/Chip';
import { accents, colors } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { useSetting } from '@/hooks/useSetting';
import { openSheet } from '@/stores/logging/sheets';

const ACTIONS = [
  { name: 'dose', icon: 'medkit-outline', label: 'Took medicine' },
  { name: 'warningSign', icon: 'flag-outline', label: 'Warning sign' },
] as const;

export function QuickActions(): ReactElement {
  const accent = accents[useSetting('mode')];
  return (
    <Row wrap gap="md">
      {ACTIONS.map(({ name, ...action }) => (
        <Chip
          key={name}
          boxed
          accent={accent}
          style={styles.action}
          onPress={() => openSheet({ name })}
          {...action}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: size.button, gap: space.sm, backgroundColor: colors.card },
});
