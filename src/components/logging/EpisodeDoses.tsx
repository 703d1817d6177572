import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { MomentField } from '@/components/common/MomentField';
import { accents, colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { likelyDoseTime } from '@/domain/episodeDraft';
import { medicineName, type Dose, type Medication } from '@/domain/records';
import type { EpisodeForm } from '@/hooks/useEpisodeForm';
import { useStandingRecords } from '@/hooks/useRecords';
import { newId } from '@/services/ids';
import { now } from '@/stores/clock';
import { EffectChoice } from './EffectChoice';
import { MedicineChips } from './MedicineChips';

export function EpisodeDoses({
  form: { episode, doses, setDoses, doseError },
}: {
  form: EpisodeForm;
}): ReactElement {
  const { medications } = useStandingRecords().records;
  const add = ({ id }: Medication): void =>
    setDoses([
      ...doses,
      { id: newId(), episodeId: episode.id, medicationId: id, takenAt: likelyDoseTime(episode, now()) },
    ]);
  const change = (dose: Dose, changes: Partial<Dose>): void =>
    setDoses(doses.map((other) => (other === dose ? { ...dose, ...changes } : other)));
  return (
    <Card title="Medicines taken">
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
                onPress={() => setDoses(doses.filter((other) => other !== dose))}
              />
            </Row>
            <EffectChoice
              medicine={name}
              value={dose.effect}
              onChange={(effect) => change(dose, { effect })}
            />
            <MomentField
              label="Taken"
              value={dose.takenAt}
              error={doseError(dose)}
              onChange={(takenAt) => change(dose, { takenAt })}
            />
          </Column>
        );
      })}
      <MedicineChips accent={accents[episode.kind]} onPick={add} />
    </Card>
  );
}

const styles = StyleSheet.create({
  dose: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
});
