import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { AfterPaint } from '@/components/common/AfterPaint';
import { Chip } from '@/components/common/Chip';
import { StartedEarlier } from '@/components/logging/StartedEarlier';
import { size, space } from '@/constants/layout';
import { typeStyles } from '@/constants/typography';
import type { Episode } from '@/domain/records/records';
import { BackAndDim } from './SpellControls';

/** From this height on there is room to spare under the timer. */
const TALL = 720;

interface Props {
  spell: Episode;
  onBack: () => void;
  /** The chips, which come with the later code. */
  Medicines: ComponentType<{ spell: Episode; onTaken: () => void }>;
}

/** What can be done while the timer runs. The medicines take the place of "Started earlier". */
export function SpellActions({ spell, onBack, Medicines }: Props): ReactElement {
  const [taking, setTaking] = useState(false);
  const roomy = useWindowDimensions().height >= TALL;
  return (
    <View style={roomy ? styles.roomyPlace : styles.place}>
      <AfterPaint>
        <BackAndDim onBack={onBack}>
          <Chip
            boxed
            icon="medkit-outline"
            label="Took medicine"
            selected={taking}
            style={styles.take}
            onPress={() => setTaking(!taking)}
          />
        </BackAndDim>
        <View style={[styles.below, roomy && styles.roomy]}>
          {taking ? (
            <Medicines spell={spell} onTaken={() => setTaking(false)} />
          ) : (
            <StartedEarlier episode={spell} />
          )}
        </View>
      </AfterPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  take: { flexShrink: 1 },
  // As high as the buttons and "Started earlier", so that the timer stays put when they are drawn.
  place: { minHeight: 2 * size.target + typeStyles.label.line + 2 * space.xs },
  // With two rows of medicines, so that showing them moves nothing. It also keeps the small buttons away from Stop.
  roomyPlace: { minHeight: size.target + 2 * size.stopButton },
  below: { gap: space.sm, paddingTop: space.xs },
  roomy: { paddingTop: space.lg },
});
