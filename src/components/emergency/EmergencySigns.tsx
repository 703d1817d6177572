import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { EMERGENCY_TITLE, FIRST_EMERGENCY_SIGNS, FURTHER_EMERGENCY_SIGNS } from '@/wording/labels';
import { CallButton } from './CallButton';

export function EmergencySigns(): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="cardTitle">{`${EMERGENCY_TITLE} ${FIRST_EMERGENCY_SIGNS.join(', ')}.`}</AppText>
      <AppText variant="small">Also {FURTHER_EMERGENCY_SIGNS.join(', ')}.</AppText>
    </Column>
  );
}

/** The signs with the call button. It needs nothing from storage. */
export function EmergencyCard(): ReactElement {
  return (
    <Column style={styles.card}>
      <CallButton />
      <EmergencySigns />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.card, backgroundColor: colors.emergency },
});
