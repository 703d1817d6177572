import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { announce } from '@/services/device/screenReader';
import { dial } from '@/services/emergency/dialler';
import { useEmergencyNumber } from './useEmergencyNumber';

const BY_HAND = 'If no call started, dial';

export function CallButton(): ReactElement {
  const { digits, isGuess } = useEmergencyNumber();
  const [dialByHand, setDialByHand] = useState(false);
  async function call(): Promise<void> {
    const opened = await dial(digits);
    setDialByHand(!opened);
    if (!opened) announce(`${BY_HAND} ${digits}`);
  }
  return (
    <Column gap="xs">
      <Tap label={`Call ${digits}`} style={styles.button} onPress={() => void call()}>
        <Icon name="call" color={colors.redText} size="large" />
        <AppText variant="screenTitle" role={undefined} maxScale={1.6} digits style={styles.label}>
          Call {digits}
        </AppText>
      </Tap>
      {dialByHand && (
        <Column gap="none" role="alert">
          <AppText variant="small" maxScale={1.2} center>
            {BY_HAND}
          </AppText>
          <AppText variant="display" maxScale={1.2} center digits selectable>
            {digits}
          </AppText>
        </Column>
      )}
      {isGuess && !dialByHand && (
        <AppText variant="caption" maxScale={1.4} center>
          {digits} is a guess for this country.
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.red,
    backgroundColor: colors.emergencyDeep,
  },
  label: { flexShrink: 1 },
});
