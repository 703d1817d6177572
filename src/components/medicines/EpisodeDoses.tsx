import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { accents, colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { doseFor } from '@/domain/medicines/doses';
import { patch, put, remove } from '@/domain/records/edits';
import type { Medication } from '@/domain/records/records';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { newId } from '@/services/device/ids';
import { now } from '@/stores/clock';
import { deleteWithUndo } from '@/stores/diary/undo';
import { EffectChoice } from './EffectChoice';
import type { EpisodeForm } from '@/components/logging/episodeForm';
import { MedicineChips } from './MedicineChips';
import { PastTimeField } from '@/components/logging/PastTimeField';
import { medicineName } from '@/wording/medicines';

/** The doses stand under the chips, so that adding one moves no chip. */
export function EpisodeDoses({
  form: { episode, doses, isNew, apply },
}: {
  form: EpisodeForm;
}): ReactElement {
  const medications = useMedicineNames();
  // An attack that is being written up afterwards is not going on, whether or not it has an end yet.
  const add = (medicine: Medication): void =>
    apply(put('doses', doseFor(newId(), medicine, episode, isNew ? episode.startedAt : now())));
  return (
    <Card title="Medicines taken">
      <MedicineChips accent={accents[episode.kind]} onPick={add} />
      {doses.map((dose) => {
        const name = medicineName(medications, dose);
        return (
          <Column key={dose.id} gap="xs" style={styles.dose}>
            <Row>
              <Column fill>
                <AppText>{name}</AppText>
              </Column>
              <IconButton
                icon="close"
                label={`Remove ${name}`}
                onPress={() => (isNew ? apply(remove('doses', dose)) : deleteWithUndo('doses', dose))}
              />
            </Row>
            <EffectChoice
              medicine={name}
              value={dose.effect}
              onChange={(effect) => apply(patch('doses', dose, { effect }))}
            />
            <PastTimeField
              label="Taken"
              value={dose.takenAt}
              onStore={(takenAt) => apply(patch('doses', dose, { takenAt }))}
            />
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  dose: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
});
