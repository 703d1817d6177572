import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { KindMark } from '@/components/common/KindMark';
import { accents, colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Kind } from '@/domain/records/records';
import { useTextScale } from '@/services/device/textScale';
import type { Figure } from '@/wording/periodCounts';

/** The least widths at the usual text size. With larger text the title takes a line of its own. */
const WIDTHS = { title: 90, figures: 156 };

interface Props {
  title?: string;
  /** Makes it a condition's leading row. */
  kind?: Kind;
  ruled?: boolean;
  children: ReactElement[];
}

/** A title, and a column for each period. */
export function CountsRow({ title, kind, ruled, children }: Props): ReactElement {
  const scale = useTextScale();
  return (
    <Row wrap gap="xs" style={[styles.row, ruled && styles.ruled]}>
      <Row aria-hidden gap="xs" style={[styles.title, { flexBasis: WIDTHS.title * scale }]}>
        {kind && <KindMark kind={kind} />}
        {title !== undefined && (
          <AppText variant={kind ? 'label' : 'small'} style={styles.shrink}>
            {title}
          </AppText>
        )}
      </Row>
      <Row gap="xs" style={[styles.figures, { flexBasis: WIDTHS.figures * scale }]}>
        {children}
      </Row>
    </Row>
  );
}

interface FigureProps extends Figure {
  kind?: Kind;
  /** Names the period that is only there for comparison. */
  earlier?: string;
}

export function CountsFigure({ value, note, spoken, kind, earlier }: FigureProps): ReactElement {
  const own = kind ? accents[kind].text : colors.text;
  return (
    <View
      accessible
      role="group"
      aria-label={earlier ? `${earlier}: ${spoken}` : spoken}
      style={styles.figure}
    >
      {value !== undefined && (
        <AppText
          variant={kind ? 'tabTitle' : 'cardTitle'}
          role="none"
          color={earlier ? colors.secondary : own}
          digits
        >
          {value}
        </AppText>
      )}
      {(value === undefined || note !== undefined) && (
        <AppText variant="caption" muted style={[styles.right, value === undefined && styles.alone]}>
          {note ?? 'not recorded'}
        </AppText>
      )}
    </View>
  );
}

export function CountsHeading({ name, muted }: { name: string; muted: boolean }): ReactElement {
  return (
    <AppText aria-hidden variant="captionStrong" muted={muted} style={[styles.figure, styles.right]}>
      {name}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  ruled: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  title: { flexGrow: 1, flexShrink: 1 },
  figures: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  figure: { flex: 1, alignItems: 'flex-end' },
  shrink: { flexShrink: 1 },
  right: { textAlign: 'right' },
  alone: { paddingVertical: 3 },
});
