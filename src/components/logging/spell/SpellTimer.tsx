import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AfterPaint } from '@/components/common/AfterPaint';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { UndoButton } from '@/components/common/StatusBars';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { elapsedSec } from '@/domain/logging/episodes';
import { keyOf, type Episode } from '@/domain/records/records';
import type { Change } from '@/domain/records/undo';
import { msBetween, type Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useCurrentToasts } from '@/hooks/useCurrentToasts';
import { formatDurationInUnits, formatTimer } from '@/wording/formats';
import { whenInSentence } from '@/wording/logging';

/** A start that was moved, or a dose that was taken. */
const wasDoneDuring = (spell: Episode, { before, record }: Change): boolean =>
  'medicationId' in record
    ? !before &&
      (record.episodeId ?? spell.id) === spell.id &&
      msBetween(spell.startedAt, record.takenAt) >= 0
    : before !== undefined && keyOf(record) === spell.id;

/** When it started, or the dose that was just taken, with the Undo of either. */
function Caption({ spell }: { spell: Episode }): ReactElement {
  const calendar = useCalendar();
  const latest = useCurrentToasts().find(({ undo }) =>
    undo?.changes.some((change) => wasDoneDuring(spell, change)),
  );
  const dose = latest?.undo?.changes.some(({ collection }) => collection === 'doses') && latest.undo.subject;
  return (
    <>
      <AppText variant="small" muted center digits maxScale={1.4} numberOfLines={2} style={styles.words}>
        {dose || `Started ${whenInSentence(spell.startedAt, calendar)}`}
      </AppText>
      {latest && <UndoButton toast={latest} />}
    </>
  );
}

export function SpellTimer({ spell, now }: { spell: Episode; now: Timestamp }): ReactElement {
  const seconds = elapsedSec(spell, spell.endedAt ?? now);
  // Spoken in whole minutes, so that a screen reader is not made to speak each second.
  const spoken = seconds < 60 ? 'under a minute' : formatDurationInUnits(seconds - (seconds % 60), 'spoken');
  return (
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
        <AfterPaint>
          <Caption spell={spell} />
        </AfterPaint>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  face: { flexGrow: 1, justifyContent: 'center' },
  // As high as Undo, so that nothing moves when that appears.
  started: { minHeight: size.target, marginTop: -space.md, justifyContent: 'center' },
});
