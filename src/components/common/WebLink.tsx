import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { openWebPage } from '@/services/device/webPage';
import { logFailure } from '@/services/failureLog';
import { showToast } from '@/stores/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tap } from './Tap';

/** Opens a page outside the app. */
export function WebLink({ label, url }: { label: string; url: string }): ReactElement {
  const open = (): void =>
    void openWebPage(url).catch((error: unknown) => {
      logFailure('opening a web page', error);
      showToast('No browser could be opened');
    });
  return (
    <Tap label={label} style={styles.link} onPress={open}>
      <AppText variant="label" color={colors.goldText} style={styles.label}>
        {label}
      </AppText>
      <Icon name="open-outline" color={colors.goldText} size="small" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
