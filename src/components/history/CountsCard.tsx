import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { KindMark } from '@/components/common/KindMark';
import { accents, colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { countDays, episodesStartedOn, type ConditionCounts, type Day } from '@/domain/counts/days';
import { KINDS, type Kind } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { useTextScale } from '@/services/device/textScale';
import { CONDITION_COUNTS } from '@/wording/days';
import { counted, formatDurationInUnits } from '@/wording/formats';

const OTHER_COUNTS = [
  { name: 'medication', shown: 'Medicine', spoken: (days: string) => `${days} with medicine` },
  { name: 'inBed', shown: 'In bed', spoken: (days: string) => `${days} in bed` },
  { name: 'offWork', shown: 'Off work', spoken: (days: string) => `${days} off work` },
  { name: 'noDriving', shown: 'Not driving', spoken: (days: string) => `${days} not driving` },
] as const;

/** The narrowest that a column may be at the usual text size, before it takes a row of its own. */
const COLUMN = { condition: 116, other: 54 };

interface ConditionProps {
  kind: Kind;
  counts: ConditionCounts;
  untimed: number;
  scale: number;
}

function Condition({ kind, counts, untimed, scale }: ConditionProps): ReactElement {
  const { affected, free, unrecorded, episodes, seconds } = counts;
  const words = CONDITION_COUNTS[kind];
  const total = {
    short: formatDurationInUnits(seconds),
    spoken: `${formatDurationInUnits(seconds, 'spoken')} in all`,
  };
  const lines = (style: 'short' | 'spoken'): string[] =>
    [
      [`${free} free`, `${unrecorded} not recorded`],
      [
        episodes > 0 && words.episodes(episodes),
        episodes > untimed && total[style],
        untimed > 0 && episodes > untimed && `${untimed} not timed`,
      ],
    ].map((parts) =>
      parts
        .filter((part) => part !== false)
        .map((part) => (style === 'short' ? part.replaceAll(' ', '\u00a0') : part))
        .join(', '),
    );
  return (
    <Column
      gap="xs"
      accessible
      role="group"
      aria-label={[words.days(affected), ...lines('spoken')].filter(Boolean).join(', ')}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: COLUMN.condition * scale }}
    >
      <Row>
        <KindMark kind={kind} />
        <AppText variant="tabTitle" role="none" color={accents[kind].text} digits>
          {affected}
        </AppText>
      </Row>
      <AppText variant="label">{words.daysLabel(affected)}</AppText>
      <View style={styles.bar}>
        <View style={{ flex: affected, backgroundColor: accents[kind].fill }} />
        <View style={{ flex: free, backgroundColor: colors.outline }} />
        <View style={{ flex: unrecorded }} />
      </View>
      <AppText variant="caption" muted>
        {lines('short').join('\n').trim()}
      </AppText>
    </Column>
  );
}

interface Props {
  /** "March" or "2027". */
  period: string;
  /** With their locked entries: day counts use all records. */
  days: readonly Day[];
  today: DateKey;
}

export const CountsCard = memo(function CountsCard({ period, days, today }: Props): ReactElement {
  const scale = useTextScale();
  const counts = countDays(days, today);
  const unfinished = days.some(({ date }) => date > today);
  return (
    <Card title={`${period} in days`} aside={unfinished ? 'So far' : undefined}>
      <Row gap="lg" wrap style={styles.top}>
        {KINDS.map((kind) => (
          <Condition
            key={kind}
            kind={kind}
            counts={counts[kind]}
            untimed={episodesStartedOn(days, kind).filter(({ endedAt }) => !endedAt).length}
            scale={scale}
          />
        ))}
      </Row>
      <Row wrap style={[styles.top, styles.others]}>
        {OTHER_COUNTS.map(({ name, shown, spoken }) => (
          <View
            key={name}
            accessible
            role="group"
            aria-label={spoken(counted(counts[name], 'day'))}
            style={{ flexGrow: 1, flexBasis: COLUMN.other * scale }}
          >
            <AppText variant="cardTitle" digits>
              {counts[name]}
            </AppText>
            <AppText variant="caption" muted>
              {shown}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  bar: {
    flexDirection: 'row',
    height: space.xs,
    marginVertical: 2,
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
  others: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
});
