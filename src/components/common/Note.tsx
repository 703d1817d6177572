import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { Icon, type IconName } from './Icon';

const TONES = {
  plain: { icon: 'information-circle-outline', ink: colors.secondary, ground: colors.raised },
  amber: { icon: 'alert-circle-outline', ink: colors.amber, ground: colors.amberTint },
  error: { icon: 'warning-outline', ink: colors.redText, ground: colors.redTint },
} as const;

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** A button under the text. */
  children?: ReactNode;
}

export function Note({ text, tone = 'plain', icon, children }: Props): ReactElement {
  const { ink, ground } = TONES[tone];
  useAnnouncement(tone === 'error' ? text : undefined);
  return (
    <Column gap="sm" style={[styles.note, { backgroundColor: ground }]}>
      <Row style={styles.top}>
        <Icon name={icon ?? TONES[tone].icon} color={ink} />
        <AppText
          variant="small"
          color={ink}
          role={tone === 'error' ? 'alert' : undefined}
          style={styles.text}
        >
          {text}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <AppText variant="small" color={colors.redText} role="alert">
      {message}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({
  note: { padding: space.md, borderRadius: radius.row },
  top: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
