import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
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

/** `children` stand between the two. */
export function BackAndDim({ onBack, children }: { onBack: () => void; children?: ReactNode }): ReactElement {
  const dimmed = useSetting('timerDimmed');
  return (
    <Row spread>
      <IconButton icon="arrow-back" color={colors.goldText} label="Back" onPress={onBack} />
      {children}
      <IconButton
        icon={dimmed ? 'sunny-outline' : 'moon-outline'}
        color={colors.goldText}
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
