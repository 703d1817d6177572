import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { KindMark } from '@/components/common/KindMark';
import { accents, colors } from '@/constants/colors';
import { iconSize, space } from '@/constants/layout';
import type { Day } from '@/domain/counts/days';
import { DAY_MINUTES, dayStrip } from '@/domain/history/dayStrip';
import { KINDS } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useClock } from '@/stores/clock';
import { formatHour } from '@/wording/formats';
import { markSize } from './markScale';
import { SignMark } from './SignMark';

const QUARTERS = [0, 6, 12, 18];
const SIGNS = ['warningSign', 'dose', 'preventive'] as const;

const share = (minutes: number): DimensionValue => `${(100 * minutes) / DAY_MINUTES}%`;

/** The day from midnight to midnight. The rows under it say the same, so it is not spoken. */
export function DayStrip({ day }: { day: Day }): ReactElement | null {
  const { conventions } = useCalendar();
  const strip = dayStrip(
    day,
    useClock((state) => state.now),
  );
  if (!strip) return null;
  return (
    <View aria-hidden style={styles.strip}>
      <View style={styles.quarters}>
        {QUARTERS.map((hour) => (
          <View key={hour} style={styles.quarter}>
            <AppText variant="caption" muted digits maxScale={1.2}>
              {formatHour(hour, conventions)}
            </AppText>
          </View>
        ))}
      </View>
      {KINDS.filter((kind) => strip.bars[kind].length > 0).map((kind) => (
        <View key={kind} style={[styles.lane, styles.track]}>
          <View style={styles.name}>
            <KindMark kind={kind} />
          </View>
          {strip.bars[kind].map(({ from, to, ended }) => (
            <View
              key={`${from} ${ended}`}
              style={[
                styles.bar,
                { left: share(from), width: share(to - from), borderColor: accents[kind].fill },
                { backgroundColor: ended ? accents[kind].fill : accents[kind].tint },
              ]}
            />
          ))}
        </View>
      ))}
      {SIGNS.filter((sign) => strip.marks[sign].length > 0).map((sign) => (
        <View key={sign} style={styles.lane}>
          {strip.marks[sign].map((minute) => (
            <View key={minute} style={[styles.mark, { left: share(minute) }]}>
              <SignMark sign={sign} size={markSize.free} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const GUTTER = iconSize.small + space.md;

const styles = StyleSheet.create({
  strip: { gap: space.xs, marginLeft: GUTTER, marginVertical: space.sm, paddingBottom: space.xl },
  quarters: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  quarter: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingLeft: space.xs,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  lane: { height: markSize.band, justifyContent: 'center' },
  track: { backgroundColor: colors.divider, borderRadius: space.xs },
  name: { position: 'absolute', left: -GUTTER, width: iconSize.small, alignItems: 'center' },
  bar: { position: 'absolute', top: 0, bottom: 0, borderWidth: 1, borderRadius: 3 },
  mark: { position: 'absolute', width: markSize.band, marginLeft: -markSize.band / 2, alignItems: 'center' },
});
