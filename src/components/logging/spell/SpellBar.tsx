import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { KindMark } from '@/components/common/KindMark';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { elapsedSec } from '@/domain/logging/episodes';
import type { Episode } from '@/domain/records/records';
import { useRunningSpell, useSecondHand } from '@/hooks/useRunningSpell';
import { useStack } from '@/hooks/useScreen';
import { formatTimer } from '@/wording/formats';

function Bar({ spell }: { spell: Episode }): ReactElement {
  const navigation = useStack();
  const now = useSecondHand(spell.startedAt);
  return (
    <Tap
      label="Spell running, return to the timer"
      onPress={() => navigation.navigate('Spell')}
      style={styles.bar}
    >
      <KindMark kind="vertigo" />
      <AppText variant="cardTitle" color={colors.goldText} maxScale={1.3} style={styles.label}>
        Spell running
      </AppText>
      <AppText variant="cardTitle" color={colors.goldText} maxScale={1.3} digits>
        {formatTimer(elapsedSec(spell, now))}
      </AppText>
      <Icon name="chevron-forward" />
    </Tap>
  );
}

/** Sits above the tabs while a spell runs. */
export function SpellBar(): ReactElement | null {
  // It appears under the timer, which is drawn first.
  const spell = useDeferredValue(useRunningSpell());
  return spell ? <Bar spell={spell} /> : null;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.gold,
    backgroundColor: colors.goldTint,
  },
  label: { flex: 1 },
});
