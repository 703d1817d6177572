import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';

interface Props {
  title: string;
  detail: string;
  /** Makes the heading a way to the entry. */
  onOpen?: () => void;
  onDismiss: () => void;
  children: ReactNode;
}

export function QuestionCard({ title, detail, onOpen, onDismiss, children }: Props): ReactElement {
  const heading = (
    <Column gap="none" style={styles.words}>
      <AppText variant="cardTitle">{title}</AppText>
      <AppText variant="small" muted digits>
        {detail}
      </AppText>
    </Column>
  );
  return (
    <Card style={styles.card}>
      <Row gap="none" style={styles.top}>
        {onOpen ? (
          <Tap label={`${title} ${detail}. Open the entry`} onPress={onOpen} style={styles.heading}>
            {heading}
            <Icon name="chevron-forward" color={colors.secondary} size="small" />
          </Tap>
        ) : (
          <Row fill>{heading}</Row>
        )}
        <IconButton icon="close" color={colors.secondary} label="Dismiss" onPress={onDismiss} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.sm },
  top: { marginRight: -space.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
});
