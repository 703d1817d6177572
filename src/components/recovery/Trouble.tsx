import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useInsets } from '@/components/common/SafeArea';
import { EmergencyCard } from '@/components/emergency/EmergencySigns';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props {
  title: string;
  message: string;
  onRetry?: () => void;
  children?: ReactNode;
}

/** Takes a screen's place when it cannot be shown. The emergency signs and Call work whatever went wrong. */
export function Trouble({ title, message, onRetry, children }: Props): ReactElement {
  const { top, bottom } = useInsets(space.lg);
  useAnnouncement(`${title}. ${message}`);
  return (
    <ScrollView
      role="main"
      style={styles.page}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmergencyCard />
      <AppText variant="screenTitle">{title}</AppText>
      <AppText muted role="alert">
        {message}
      </AppText>
      {onRetry && <Button label="Retry" onPress={onRetry} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { gap: space.md, paddingHorizontal: space.lg },
});
