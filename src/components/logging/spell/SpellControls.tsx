import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { radius, size } from '@/constants/layout';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/stores/diary/settings';

export function StopButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Tap label="Stop" onPress={onPress} style={styles.stop}>
      <AppText variant="display" color={colors.goldText} maxScale={1.5} center>
        Stop
      </AppText>
    </Tap>
  );
}

export function BackAndDim({ onBack }: { onBack: () => void }): ReactElement {
  const dimmed = useSetting('timerDimmed');
  return (
    <Row spread wrap>
      <Button look="quiet" icon="arrow-back" label="Back" onPress={onBack} />
      <Button
        look="quiet"
        icon={dimmed ? 'sunny-outline' : 'moon-outline'}
        label={dimmed ? 'Brighten' : 'Dim'}
        onPress={() => void changeSettings({ timerDimmed: !dimmed })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stop: {
    minHeight: size.stopButton,
    borderRadius: radius.sheet,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
});
