import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { MomentField } from '@/components/common/MomentField';
import { space } from '@/constants/layout';
import { timeErrors } from '@/domain/episodes';
import { formatMoment } from '@/domain/formats';
import type { Episode } from '@/domain/records';
import type { Timestamp } from '@/domain/timestamps';
import { useCalendar } from '@/hooks/useCalendar';

interface Props {
  spell: Episode;
  /** The latest end that can be true. Missing when the device's clock was set back and cannot tell. */
  latest?: Timestamp;
  onStillGoing: () => void;
  /** Undefined stands for "don't know". */
  onEnd: (endedAt: Timestamp | undefined) => void;
}

/** Asks when a spell ended, where the timer cannot know. It stands in the timer's place and never covers Call. */
export function EndQuestion({ spell, latest, onStillGoing, onEnd }: Props): ReactElement {
  const { today, conventions } = useCalendar();
  const [endedAt, setEndedAt] = useState(latest ? undefined : spell.startedAt);
  const error = endedAt && timeErrors({ ...spell, endedAt }, latest ?? endedAt, spell).end;
  const started = `It started ${formatMoment(spell.startedAt, today, conventions).replace('Today', 'today')}.`;
  return (
    <Column gap="sm" style={styles.question}>
      <AppText variant="screenTitle">{latest ? 'Is this spell still going?' : 'When did it end?'}</AppText>
      <AppText muted>{latest ? started : `${started} The clock has been set back since.`}</AppText>
      {endedAt ? (
        <>
          <MomentField
            startOpen
            withSeconds
            label="End"
            value={endedAt}
            onChange={setEndedAt}
            error={error}
          />
          <Button
            look="outline"
            label="Save this end"
            disabled={Boolean(error)}
            onPress={() => onEnd(endedAt)}
          />
        </>
      ) : (
        <Button look="outline" label="Ended at…" onPress={() => setEndedAt(spell.startedAt)} />
      )}
      <Button look="outline" label="Don't know" onPress={() => onEnd(undefined)} />
      <Button look="outline" label="Still going" onPress={onStillGoing} />
    </Column>
  );
}

const styles = StyleSheet.create({ question: { flexGrow: 1, paddingTop: space.lg } });
