import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { KindMark } from '@/components/common/KindMark';
import type { Band } from '@/domain/history/dayMarks';
import type { Kind } from '@/domain/records/records';
import { CELL_GAP, bandLook, markSize } from './markScale';

const MOST_COUNTED = 99;
const REACH = CELL_GAP / 2;

interface Props extends Band {
  kind: Kind;
  /** It is the first of its row, where a band that goes on needs its shape again. */
  leads?: boolean;
}

/** A condition's pill, with its shape and the number of attacks. Those of one attack meet across the cells' gap. */
export function BandMark({ kind, strength, attacks, fromBefore, goesOn, leads }: Props): ReactElement {
  const { ground, shape, text } = bandLook(kind, strength);
  return (
    <View style={[styles.band, ground, fromBefore && styles.fromBefore, goesOn && styles.goesOn]}>
      {(!fromBefore || leads || attacks > 1) && <KindMark kind={kind} size={markSize.inBand} color={shape} />}
      {attacks > 1 && (
        <AppText variant="captionStrong" color={text} maxScale={1} digits>
          {attacks > MOST_COUNTED ? '…' : attacks}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: markSize.band,
    marginLeft: 2,
    marginRight: 2,
    borderRadius: markSize.band / 2,
  },
  fromBefore: { marginLeft: -REACH, borderLeftWidth: 0, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  goesOn: { marginRight: -REACH, borderRightWidth: 0, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
});
