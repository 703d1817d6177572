import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Sheet } from '@/components/common/Sheet';
import { CallButton } from '@/components/emergency/CallButton';
import { EmergencySigns } from '@/components/emergency/EmergencySigns';
import { EpisodeDoses } from '@/components/medicines/EpisodeDoses';
import { accents } from '@/constants/colors';
import { size } from '@/constants/layout';
import { joining } from '@/domain/logging/details';
import { openHeadaches, startDate } from '@/domain/logging/episodes';
import { patch } from '@/domain/records/edits';
import type { Episode } from '@/domain/records/records';
import { msBetween } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { useStack } from '@/hooks/useScreen';
import { useDosesOf } from '@/hooks/useStoredRecord';
import { now } from '@/stores/clock';
import { save } from '@/stores/diary/saving';
import { saveWithUndo } from '@/stores/diary/undo';
import { closeSheet, openSheet } from '@/stores/logging/sheets';
import { sinceWords } from '@/wording/logging';
import type { EpisodeForm } from './episodeForm';
import { EpisodeChips } from './EpisodeTopics';
import { SameAsLastTime } from './SameAsLastTime';
import { SeverityChoice } from './SeverityChoice';
import { StartedEarlier } from './StartedEarlier';

function SameHeadache({ episode, doses }: EpisodeForm): ReactElement | null {
  const calendar = useCalendar();
  const { episodes } = useRecentRecords().records;
  const [earlierId] = useState(
    () =>
      openHeadaches(episodes, now()).find(({ startedAt }) => msBetween(startedAt, episode.startedAt) > 0)?.id,
  );
  const earlier = episodes.find(({ id }) => id === earlierId);
  if (!earlier) return null;
  return (
    <Chip
      boxed
      label="Same headache"
      note={sinceWords(earlier, calendar)}
      accent={accents.headache}
      onPress={() => {
        openSheet({ name: 'headache', id: earlier.id });
        void saveWithUndo('Joined', ...joining(earlier, episode, doses));
      }}
    />
  );
}

function Answers({ form }: { form: EpisodeForm }): ReactElement {
  const navigation = useStack();
  const calendar = useCalendar();
  const { episode, apply } = form;
  const change = (fields: Partial<Episode>): void => apply(patch('episodes', episode, fields));
  const openDetails = (): void => {
    closeSheet();
    navigation.navigate('Episode', { date: startDate(episode), id: episode.id, after: 'logging' });
  };
  return (
    <>
      <SameHeadache {...form} />
      <SameAsLastTime episode={episode} onChange={change} />
      <Column gap="sm">
        <AppText variant="label">Severity</AppText>
        <SeverityChoice episode={episode} onChange={(severity) => change({ severity })} />
      </Column>
      <Column gap="sm">
        <AppText variant="label">Medicine taken</AppText>
        <EpisodeDoses form={form} />
      </Column>
      {!episode.timeUnknown && <StartedEarlier episode={episode} aside={sinceWords(episode, calendar)} />}
      <Column gap="sm">
        <AppText variant="label">Pain location</AppText>
        <EpisodeChips topic="painSites" episode={episode} onChange={change} />
      </Column>
      <Button look="quiet" label="More details" onPress={openDetails} />
    </>
  );
}

/** Follows a Hurts now tap. Each answer is stored as it is tapped, so dismissing it loses nothing. */
export function HeadacheSheet({ episode }: { episode: Episode }): ReactElement {
  const doses = useDosesOf(episode.id);
  const [signsShown, setSignsShown] = useState(false);
  // Call and Done are at opposite ends, and Call is well below the log button.
  const footer = (
    <Row wrap gap="xs" style={styles.footer}>
      <View style={styles.call}>
        <CallButton />
      </View>
      <Button
        look="quiet"
        label={signsShown ? 'Hide signs' : 'When to call'}
        spoken="When to call an ambulance"
        maxScale={1.2}
        style={styles.signs}
        aria-expanded={signsShown}
        onPress={() => setSignsShown(!signsShown)}
      />
    </Row>
  );
  return (
    <Sheet done title={signsShown ? 'Emergency' : 'Add more?'} onClose={closeSheet} footer={footer}>
      {signsShown ? (
        // In the answers' place nothing cuts them off; with large text a keyboard can scroll them.
        <View tabIndex={0}>
          <EmergencySigns />
        </View>
      ) : (
        <Answers form={{ episode, doses, apply: save }} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start' },
  signs: { minHeight: size.button, minWidth: 2.5 * size.target },
  call: { flexGrow: 1, flexShrink: 1 },
});
