import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { KindMark } from '@/components/common/KindMark';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Day } from '@/domain/counts/days';
import { kindsAffecting, quietMark } from '@/domain/history/dayMarks';
import type { CourseChange } from '@/domain/medicines/courses';
import { useCalendar } from '@/hooks/useCalendar';
import { changeWords } from '@/wording/days';
import { formatDate } from '@/wording/formats';
import { KIND_WORDS } from '@/wording/labels';
import { markSize } from './markScale';
import { SignMark, type Sign } from './SignMark';

const SIGNS: [sign: Sign, label: string, isOn: (day: Day) => unknown][] = [
  ['free', 'Symptom-free', (day) => quietMark(day) === 'free'],
  ['trouble', 'Other symptoms', (day) => quietMark(day) === 'trouble'],
  ['dose', 'Rescue medicine', ({ rescueDoses }) => rescueDoses.length],
  ['warningSign', 'Warning sign', ({ warningSigns }) => warningSigns.length],
  ['menstruation', 'Menstruation', ({ log }) => log?.menstruation],
];

export function Key({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap="xs" style={styles.key}>
      {children}
      <AppText variant="caption" muted style={styles.key}>
        {label}
      </AppText>
    </Row>
  );
}

/** What it explains speaks for itself, so it is not spoken. */
export function Keys({ rule, children }: { rule?: string; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {children}
      {rule !== undefined && (
        <AppText variant="caption" muted style={styles.rule}>
          {rule}
        </AppText>
      )}
    </View>
  );
}

/** The key to the conditions that these days show, then `children`. */
export function Legend({ days, children }: { days: readonly Day[]; children: ReactNode }): ReactElement {
  const kinds = kindsAffecting(days);
  const blank = 'Blank is not recorded.';
  return (
    <Keys rule={kinds.length > 0 ? `Brighter is worse. Hollow is not rated.\n${blank}` : blank}>
      {kinds.map((kind) => (
        <Key key={kind} label={KIND_WORDS[kind]}>
          <KindMark kind={kind} />
        </Key>
      ))}
      {children}
    </Keys>
  );
}

interface Props {
  days: readonly Day[];
  changes: readonly CourseChange[];
}

/** Only the marks that the month has. */
export const MonthLegend = memo(function MonthLegend({ days, changes }: Props): ReactElement {
  const { conventions } = useCalendar();
  return (
    <Legend days={days}>
      {SIGNS.filter(([, , isOn]) => days.some(isOn)).map(([sign, label]) => (
        <Key key={sign} label={label}>
          <SignMark
            sign={sign}
            size={sign === 'free' || sign === 'trouble' ? markSize.free : markSize.sign}
          />
        </Key>
      ))}
      {changes.map((each) => (
        <Key
          key={each.change + each.medicine.id}
          label={`${changeWords(each)} ${formatDate(each.date, conventions)}`}
        >
          <SignMark sign={each.change} size={markSize.sign} />
        </Key>
      ))}
    </Legend>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.xs,
    marginHorizontal: space.sm,
    paddingTop: space.md,
    paddingBottom: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  key: { flexShrink: 1 },
  rule: { width: '100%' },
});
