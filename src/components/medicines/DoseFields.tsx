import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { PastTimeField } from '@/components/logging/PastTimeField';
import { colors } from '@/constants/colors';
import { patch, type Edit } from '@/domain/records/edits';
import { type Dose } from '@/domain/records/records';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { deleteWithUndo } from '@/stores/diary/undo';
import { medicineName } from '@/wording/medicines';
import { AmountField } from './AmountField';
import { DoseLine } from './DoseLine';
import { EffectChoice } from './EffectChoice';

interface Props {
  dose: Dose;
  apply: (edit: Edit) => unknown;
  /** Adds its effect and its time, which are of no use for one that has only just been taken. */
  inFull?: boolean;
}

export function DoseFields({ dose, apply, inFull }: Props): ReactElement {
  const medications = useMedicineNames();
  const name = medicineName(medications, dose);
  const isPreventive = medications.some(
    (medicine) => medicine.id === dose.medicationId && medicine.isPreventive,
  );
  const change = (fields: Partial<Dose>): void => void apply(patch('doses', dose, fields));
  return (
    <Column gap="xs">
      <AmountField medicine={name} value={dose.amount} onChange={(amount) => change({ amount })} />
      {inFull && !isPreventive && (
        <>
          <AppText variant="label">How well did it work?</AppText>
          <EffectChoice medicine={name} value={dose.effect} onChange={(effect) => change({ effect })} />
        </>
      )}
      {inFull && (
        <PastTimeField label="Taken" value={dose.takenAt} onStore={(takenAt) => change({ takenAt })} />
      )}
    </Column>
  );
}

/** A stored dose in a list. */
export function ListedDose(props: Props): ReactElement {
  return (
    <Column gap="none" style={styles.listed}>
      <DoseLine
        dose={props.dose}
        untimed={props.inFull}
        onRemove={() => deleteWithUndo('doses', props.dose)}
      />
      <DoseFields {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ listed: { borderTopWidth: 1, borderTopColor: colors.divider } });
