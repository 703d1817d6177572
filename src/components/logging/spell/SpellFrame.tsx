import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Contained } from '@/components/common/Contained';
import { useInsets } from '@/components/common/SafeArea';
import { KEYBOARD_SCROLLABLE } from '@/components/common/Screen';
import { UnsavedBar } from '@/components/common/StatusBars';
import { CallButton } from '@/components/emergency/CallButton';
import { EmergencySigns } from '@/components/emergency/EmergencySigns';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { useSetting } from '@/hooks/useSetting';
import { useStayAwake } from './useStayAwake';

const DURING = 'showing the timer';

function StayAwake(): null {
  useStayAwake();
  return null;
}

/** Call is pinned at the top and `footer` at the bottom. With large text, what lies between them scrolls. */
export function SpellFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }): ReactElement {
  const { top } = useInsets(space.md);
  const { bottom } = useInsets();
  const dimmed = useSetting('timerDimmed');
  const header = dimmed && styles.dimmedHeader;
  return (
    <View role="main" style={[styles.page, { paddingBottom: bottom }]}>
      <View style={[styles.call, header, { paddingTop: top }]}>
        <CallButton />
      </View>
      <ScrollView
        style={[styles.signs, header]}
        contentContainerStyle={styles.signsContent}
        {...KEYBOARD_SCROLLABLE}
      >
        <Contained during={DURING}>
          <EmergencySigns />
        </Contained>
      </ScrollView>
      <ScrollView
        style={[styles.body, !footer && styles.bodyAlone]}
        contentContainerStyle={styles.bodyContent}
      >
        <Contained during={DURING}>{children}</Contained>
      </ScrollView>
      <AfterPaint>
        <Contained quiet during={DURING}>
          <UnsavedBar />
          <StayAwake />
        </Contained>
      </AfterPaint>
      <View style={styles.footer}>{footer}</View>
      {dimmed && <View style={styles.veil} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.night },
  call: { paddingHorizontal: space.lg, paddingBottom: space.sm, backgroundColor: colors.emergency },
  signs: { flexGrow: 0, flexShrink: 1, backgroundColor: colors.emergency },
  signsContent: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  dimmedHeader: { backgroundColor: colors.emergencyDeep },
  body: { flex: 1, minHeight: size.stopButton + size.target },
  bodyAlone: { minHeight: '55%' },
  bodyContent: { flexGrow: 1, paddingHorizontal: space.lg },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
  veil: { position: 'absolute', inset: 0, backgroundColor: colors.veil, pointerEvents: 'none' },
});
