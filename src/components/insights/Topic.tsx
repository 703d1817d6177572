import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';

/** One part of a card, under a rule. */
export function Topic({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm" style={styles.topic}>
      {title ? (
        <AppText variant="label" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

export function Hint({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="small" muted>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  topic: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
