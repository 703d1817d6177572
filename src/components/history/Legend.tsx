import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { KINDS } from '@/domain/records/records';
import { KIND_WORDS } from '@/wording/labels';
import { markSize } from './markScale';
import { SignMark, type Sign } from './SignMark';
import { StrengthMark } from './StrengthMark';

const SIGN_WORDS: [Sign, string][] = [
  ['free', 'Symptom-free'],
  ['dose', 'Medicine'],
  ['warningSign', 'Warning sign'],
  ['menstruation', 'Menstruation'],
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

/** The key to the conditions' shapes, then `children`. The cells speak for themselves, so it is not spoken. */
export function Legend({ children }: { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {KINDS.map((kind) => (
        <Key key={kind} label={KIND_WORDS[kind]}>
          <StrengthMark kind={kind} strength={2} />
        </Key>
      ))}
      {children}
      <AppText variant="caption" muted style={styles.rule}>
        Larger is worse. Hollow is not rated. Blank is not recorded.
      </AppText>
    </View>
  );
}

export const MonthLegend = memo(function MonthLegend(): ReactElement {
  return (
    <Legend>
      {SIGN_WORDS.map(([sign, label]) => (
        <Key key={sign} label={label}>
          <SignMark sign={sign} size={sign === 'free' ? markSize.free : markSize.sign} />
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
