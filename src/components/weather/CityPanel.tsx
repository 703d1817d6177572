import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { Overlay } from '@/components/common/Overlay';
import { useInsets } from '@/components/common/SafeArea';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';

const TITLE = 'Choose a place';

/** Takes the whole screen, so that the field is at the top and the keyboard does not cover what is found. */
export function CityPanel({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactElement {
  const { bottom } = useInsets(space.lg);
  return (
    <Overlay label={TITLE} onClose={onClose}>
      <ScrollView style={styles.page} keyboardShouldPersistTaps="handled">
        <Column gap="sm" style={[styles.content, { paddingBottom: bottom }]}>
          <Row spread>
            <AppText variant="screenTitle" maxScale={1.4}>
              {TITLE}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
