import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button, IconButton } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { CallButton } from '@/components/emergency/CallButton';
import { EmergencySigns } from '@/components/emergency/EmergencySigns';
import { PAIN_SITE_CHIPS } from '@/constants/chips';
import { accents, colors } from '@/constants/colors';
import { size, space } from '@/constants/layout';
import { put } from '@/domain/edits';
import { startDate } from '@/domain/episodes';
import { formatTime } from '@/domain/formats';
import { medicineName, type Medication } from '@/domain/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecentRecords } from '@/hooks/useRecords';
import { newId } from '@/services/ids';
import { now } from '@/stores/clock';
import { changeEpisode } from '@/stores/logging';
import { deleteWithUndo, save } from '@/stores/saving';
import { closeSheet } from '@/stores/sheets';
import { ChipPicker, rememberChips } from './ChipPicker';
import { MedicineChips } from './MedicineChips';
import { SeverityChoice } from './SeverityChoice';

const LOG_BUTTON_BOTTOM = size.pressureStrip + size.target + size.logButton + 3 * space.md;

/** Follows a Hurts now tap. Each answer is stored as it is tapped, so dismissing it loses nothing. */
export function HeadacheSheet({ id }: { id: string }): ReactElement | null {
  const navigation = useNavigation();
  const { conventions } = useCalendar();
  const { episodes, doses, medications } = useRecentRecords().records;
  const [signsShown, setSignsShown] = useState(false);
  const episode = episodes.find((other) => other.id === id);
  if (!episode) return null;

  const close = (): void => {
    rememberChips('customPainSites', PAIN_SITE_CHIPS, episode.painSites);
    closeSheet();
  };
  const openDetails = (): void => {
    close();
    navigation.navigate('Episode', { date: startDate(episode), id, after: 'logging' });
  };
  const take = (medicine: Medication): void =>
    void save(
      medicine.name,
      put('doses', { id: newId(), episodeId: id, medicationId: medicine.id, takenAt: now() }),
    );

  return (
    <Sheet
      title="Add more, if you can"
      onClose={close}
      shieldHeight={LOG_BUTTON_BOTTOM}
      footer={
        // Pinned well below the log button, where the second tap of a double tap cannot land.
        <Row wrap gap="md" style={styles.footer}>
          <View style={styles.share}>
            <CallButton />
          </View>
          <Button look="outline" label="Done" onPress={close} style={[styles.share, styles.done]} />
        </Row>
      }
    >
      <Column gap="sm">
        <AppText variant="label">Severity</AppText>
        <SeverityChoice
          episode={episode}
          onChange={(severity) => void changeEpisode(episode, { severity })}
        />
      </Column>
      <Column gap="sm">
        <AppText variant="label">Medicine taken</AppText>
        {doses
          .filter(({ episodeId }) => episodeId === id)
          .map((dose) => {
            const name = medicineName(medications, dose);
            return (
              <Row key={dose.id}>
                <Column fill>
                  <AppText
                    color={colors.lavenderText}
                  >{`${name} at ${formatTime(dose.takenAt, conventions)}`}</AppText>
                </Column>
                <IconButton
                  icon="close"
                  label={`Remove ${name}`}
                  onPress={() => void deleteWithUndo('Dose', 'doses', dose)}
                />
              </Row>
            );
          })}
        <MedicineChips accent={accents.headache} onPick={take} />
      </Column>
      <Column gap="sm">
        <AppText variant="label">Pain location</AppText>
        <ChipPicker
          noun="place"
          presets={PAIN_SITE_CHIPS}
          remember="customPainSites"
          accent={accents.headache}
          chosen={episode.painSites}
          onChange={(painSites) => void changeEpisode(episode, { painSites })}
        />
      </Column>
      <Column gap="xs">
        <Button
          look="quiet"
          icon={signsShown ? 'chevron-up' : 'chevron-down'}
          label="When to call an ambulance"
          aria-expanded={signsShown}
          onPress={() => setSignsShown(!signsShown)}
        />
        {signsShown && <EmergencySigns />}
      </Column>
      <Button look="quiet" label="More details" onPress={openDetails} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start' },
  share: { flexGrow: 1, flexShrink: 1 },
  done: { minHeight: size.button },
});
