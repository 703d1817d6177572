import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Chip } from '@/components/common/Chip';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { elapsedSec } from '@/domain/episodes';
import { counted, formatDurationInUnits, formatMoment, formatTime, formatTimer } from '@/domain/formats';
import type { Episode } from '@/domain/records';
import { dateOf, type Timestamp } from '@/domain/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { hapticTick } from '@/services/haptics';
import { startEarlier } from '@/stores/logging';

const EARLIER_MINUTES = [1, 5, 15];

export function SpellTimer({ spell, now }: { spell: Episode; now: Timestamp }): ReactElement {
  const { today, conventions } = useCalendar();
  const seconds = elapsedSec(spell, spell.endedAt ?? now);
  const started =
    dateOf(spell.startedAt) === today
      ? formatTime(spell.startedAt, conventions)
      : formatMoment(spell.startedAt, today, conventions);
  // Spoken in whole minutes, so that a screen reader is not made to speak each second.
  const spoken = seconds < 60 ? 'under a minute' : formatDurationInUnits(seconds - (seconds % 60), 'spoken');
  const moveStart = (minutes: number): void => {
    hapticTick();
    startEarlier(spell, minutes);
  };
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
        <AppText variant="small" muted center digits>
          Started {started}
        </AppText>
      </View>
      <Column gap="xs">
        <AppText variant="caption" muted center>
          Started earlier?
        </AppText>
        <Row wrap>
          {EARLIER_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              boxed
              label={`${minutes} min`}
              spoken={`Started earlier by ${counted(minutes, 'minute')}`}
              onPress={() => moveStart(minutes)}
            />
          ))}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ face: { flexGrow: 1, justifyContent: 'center', paddingTop: space.xs } });
