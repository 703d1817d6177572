import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button, IconButton } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { CallButton } from '@/components/emergency/CallButton';
import { EmergencySigns } from '@/components/emergency/EmergencySigns';
import { useStack } from '@/hooks/useScreen';
import { PAIN_SITE_CHIPS } from '@/wording/chips';
import { accents, colors } from '@/constants/colors';
import { size } from '@/constants/layout';
import { doseFor } from '@/domain/medicines/doses';
import { patch, put } from '@/domain/records/edits';
import { startDate } from '@/domain/logging/episodes';
import type { Episode, Medication } from '@/domain/records/records';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { useDosesOf } from '@/hooks/useStoredRecord';
import { newId } from '@/services/device/ids';
import { now } from '@/stores/clock';
import { labelOf } from '@/stores/diary/labels';
import { save } from '@/stores/diary/saving';
import { closeSheet } from '@/stores/logging/sheets';
import { deleteWithUndo } from '@/stores/diary/undo';
import { ChipPicker } from './ChipPicker';
import { MedicineChips } from '@/components/medicines/MedicineChips';
import { medicineName } from '@/wording/medicines';
import { SeverityChoice } from './SeverityChoice';

/** Follows a Hurts now tap. Each answer is stored as it is tapped, so dismissing it loses nothing. */
export function HeadacheSheet({ episode }: { episode: Episode }): ReactElement {
  const navigation = useStack();
  const medications = useMedicineNames();
  const doses = useDosesOf(episode.id);
  const [signsShown, setSignsShown] = useState(false);
  const change = (fields: Partial<Episode>): void => void save(patch('episodes', episode, fields));
  const take = (medicine: Medication): void =>
    void save(put('doses', doseFor(newId(), medicine, episode, now())));
  const openDetails = (): void => {
    closeSheet();
    navigation.navigate('Episode', { date: startDate(episode), id: episode.id, after: 'logging' });
  };

  return (
    <Sheet
      title="Add more, if you can"
      onClose={closeSheet}
      footer={
        <Row wrap gap="md" style={styles.footer}>
          <View style={styles.share}>
            <CallButton />
          </View>
          <Button look="outline" label="Done" onPress={closeSheet} style={[styles.share, styles.done]} />
        </Row>
      }
    >
      <Column gap="sm">
        <AppText variant="label">Severity</AppText>
        <SeverityChoice episode={episode} onChange={(severity) => change({ severity })} />
      </Column>
      <Column gap="sm">
        <AppText variant="label">Medicine taken</AppText>
        <MedicineChips accent={accents.headache} onPick={take} />
        {doses.map((dose) => (
          <Row key={dose.id}>
            <Column fill>
              <AppText color={colors.lavenderText}>{labelOf({ collection: 'doses', record: dose })}</AppText>
            </Column>
            <IconButton
              icon="close"
              label={`Remove ${medicineName(medications, dose)}`}
              onPress={() => deleteWithUndo('doses', dose)}
            />
          </Row>
        ))}
      </Column>
      <Column gap="sm">
        <AppText variant="label">Pain location</AppText>
        <ChipPicker
          noun="place"
          presets={PAIN_SITE_CHIPS}
          remember="customPainSites"
          accent={accents.headache}
          chosen={episode.painSites}
          onChange={(painSites) => change({ painSites })}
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
