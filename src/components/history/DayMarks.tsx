import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { ShownDay } from '@/domain/access/shownDays';
import { bandOf, quietMark } from '@/domain/history/dayMarks';
import type { Kind } from '@/domain/records/records';
import { BandMark } from './BandMark';
import { markSize } from './markScale';
import { SignMark } from './SignMark';

/** The same for every cell of a grid, so that an answer never moves what lies under it. */
export const marksHeight = (lanes: readonly Kind[]): number =>
  lanes.length * (markSize.band + 2) + markSize.row;

interface Props {
  day: ShownDay;
  lanes: readonly Kind[];
  leads: boolean;
}

/** What stands under a date: a line for each condition, then the small signs. */
export function DayMarks({ day, lanes, leads }: Props): ReactElement {
  const quiet = quietMark(day);
  const { rescueDoses, warningSigns, log, locked } = day;
  const lock = locked > 0 && (
    <>
      <Icon name="lock-closed" color={colors.outline} size="small" />
      <AppText variant="caption" muted digits maxScale={1}>
        {locked}
      </AppText>
    </>
  );
  const hasBands = day.episodes.length > 0;
  return (
    <>
      {lanes.map((kind, lane) => {
        const band = bandOf(day, kind);
        return band ? (
          <BandMark key={kind} kind={kind} leads={leads} {...band} />
        ) : (
          <View key={kind} style={[styles.row, styles.lane]}>
            {lane === 0 && quiet && <SignMark sign={quiet} size={markSize.free} />}
            {lane === 0 && !hasBands && lock}
          </View>
        );
      })}
      <View style={[styles.row, styles.signs]}>
        {rescueDoses.length > 0 && <SignMark sign="dose" size={markSize.sign} />}
        {warningSigns.length > 0 && <SignMark sign="warningSign" size={markSize.sign} />}
        {log?.menstruation && <SignMark sign="menstruation" size={markSize.sign} />}
        {hasBands && lock}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  lane: { height: markSize.band },
  signs: { height: markSize.row, gap: space.xs - 1 },
});
