import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Tap } from '@/components/common/Tap';
import { accents } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import type { Kind } from '@/domain/records/records';
import { useLogAction } from '@/hooks/useLogAction';
import { useRunningSpell } from '@/hooks/useRunningSpell';
import { LOG_WORDS } from '@/wording/labels';

const HINTS: Record<Kind, string> = {
  vertigo: 'One tap starts the timer',
  headache: 'One tap saves the time',
};

/** A tinted surface with a strong edge: a large bright fill hurts during an attack. */
export function LogButton({ kind }: { kind: Kind }): ReactElement {
  const log = useLogAction();
  const running = useRunningSpell() !== undefined && kind === 'vertigo';
  const { fill, text, tint } = accents[kind];
  return (
    <Tap
      label={LOG_WORDS[kind]}
      onPress={() => log(kind)}
      style={[styles.button, { borderColor: fill, backgroundColor: tint }]}
    >
      <AppText variant="display" color={text} maxScale={1.3} center>
        {LOG_WORDS[kind]}
      </AppText>
      <AppText variant="small" maxScale={1.4} muted center>
        {running ? 'Back to the running timer' : HINTS[kind]}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.logButton,
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 2,
  },
});
