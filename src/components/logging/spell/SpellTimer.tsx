import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { UndoButton } from '@/components/common/StatusBars';
import { colors } from '@/constants/colors';
import { size } from '@/constants/layout';
import { elapsedSec } from '@/domain/logging/episodes';
import { formatDurationInUnits, formatMoment, formatTime, formatTimer } from '@/wording/formats';
import { keyOf, type Episode } from '@/domain/records/records';
import { dateOf, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useCurrentToasts } from '@/hooks/useCurrentToasts';
import { StartedEarlier } from './StartedEarlier';

export function SpellTimer({ spell, now }: { spell: Episode; now: Timestamp }): ReactElement {
  const { today, conventions } = useCalendar();
  const seconds = elapsedSec(spell, spell.endedAt ?? now);
  const started =
    dateOf(spell.startedAt) === today
      ? formatTime(spell.startedAt, conventions)
      : formatMoment(spell.startedAt, today, conventions);
  // Spoken in whole minutes, so that a screen reader is not made to speak each second.
  const spoken = seconds < 60 ? 'under a minute' : formatDurationInUnits(seconds - (seconds % 60), 'spoken');
  const moved = useCurrentToasts().find(({ undo }) =>
    undo?.changes.some(({ before }) => before && keyOf(before) === spell.id),
  );
  return (
    <>
      <View style={styles.face}>
        <View accessible role="timer" aria-label={`Dizzy for ${spoken}`}>
          <AppText
            variant={seconds < 3600 ? 'timer' : 'longTimer'}
            color={colors.goldText}
            maxScale={1}
            center
            digits
            numberOfLines={1}
          >
            {formatTimer(seconds)}
          </AppText>
        </View>
        <Row style={styles.started}>
          <AppText variant="small" muted center digits maxScale={1.4}>
            Started {started}
          </AppText>
          {moved && <UndoButton toast={moved} />}
        </Row>
      </View>
      <StartedEarlier episode={spell} />
    </>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'center' },
  // As high as Undo, so that nothing moves when that appears.
  started: { minHeight: size.target, justifyContent: 'center' },
});
