import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/layout';
import { AppText } from './AppText';
import { Column } from './Box';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  action?: { label: string; disabled?: boolean; onPress: () => void };
}

export function EmptyState({ icon, title, hint, action }: Props): ReactElement {
  return (
    <Column style={styles.empty}>
      <Icon name={icon} size="huge" />
      <AppText variant="screenTitle" center>
        {title}
      </AppText>
      <AppText muted center>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.lg },
  action: { marginTop: space.sm, paddingHorizontal: space.xl },
});
