import { memo, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { holdsEntries, type ShownDay } from '@/domain/access/shownDays';
import { isSymptomFree, strengthOf } from '@/domain/history/dayMarks';
import { KINDS } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { daySummary, spokenDate } from '@/wording/days';
import type { Conventions } from '@/wording/formats';
import { markSize } from './markScale';
import { SignMark } from './SignMark';
import { StrengthMark } from './StrengthMark';
import type { KeyPress } from './useGridKeys';

/** Seven columns leave no room for more. */
const GRID_TEXT_SCALE = 1.4;

interface Props {
  day: ShownDay;
  today: DateKey;
  conventions: Conventions;
  /** False while the day's records may be missing. */
  complete: boolean;
  selected?: boolean;
  onOpen: (date: DateKey) => void;
  /** With this, Tab passes the cell by unless it also has `ref`. */
  onKey?: (date: DateKey, press: KeyPress) => void;
  ref?: Ref<View>;
}

function cellLabel({ day, today, conventions, complete }: Props): string {
  const blank = day.date > today ? 'still to come' : complete ? 'not recorded' : 'not read yet';
  return `${spokenDate(day.date, conventions)}${day.date === today ? ', today' : ''}, ${daySummary(day) || blank}`;
}

/** A date with its marks. A day that holds anything is a tile; one that was not recorded is only its number. */
export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { day, today, selected, onOpen, onKey, ref } = props;
  const { date, locked } = day;
  const filled = holdsEntries(day);
  const keys = Platform.OS === 'web' &&
    onKey && { tabIndex: ref ? 0 : -1, onKeyDown: (press: KeyPress) => onKey(date, press) };
  return (
    <Tap
      ref={ref}
      label={cellLabel(props)}
      selected={selected}
      onPress={() => onOpen(date)}
      style={[
        styles.cell,
        filled && styles.filled,
        date === today && styles.today,
        selected && styles.selected,
      ]}
      {...(keys as object)}
    >
      <AppText
        variant={filled || date === today ? 'label' : 'small'}
        color={date === today ? colors.goldText : filled && !locked ? colors.text : colors.secondary}
        maxScale={GRID_TEXT_SCALE}
        digits
      >
        {Number(date.slice(8))}
      </AppText>
      {filled && (
        <View style={styles.conditions}>
          {KINDS.map((kind) => {
            const strength = strengthOf(day, kind);
            return strength !== undefined && <StrengthMark key={kind} kind={kind} strength={strength} />;
          })}
          {isSymptomFree(day) && <SignMark sign="free" size={markSize.free} />}
          {locked > 0 && day.episodes.length === 0 && <LockedCount count={locked} />}
        </View>
      )}
      {filled && (
        <View style={styles.signs}>
          {day.doses.length > 0 && <SignMark sign="dose" size={markSize.sign} />}
          {day.warningSigns.length > 0 && <SignMark sign="warningSign" size={markSize.sign} />}
          {day.log?.menstruation && <SignMark sign="menstruation" size={markSize.sign} />}
          {locked > 0 && day.episodes.length > 0 && <LockedCount count={locked} />}
        </View>
      )}
    </Tap>
  );
});

function LockedCount({ count }: { count: number }): ReactElement {
  return (
    <>
      <Icon name="lock-closed" color={colors.outline} size="small" />
      <AppText variant="caption" muted digits maxScale={1.2}>
        {count}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: 2,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  filled: { backgroundColor: colors.raised },
  today: { borderColor: colors.gold },
  selected: { borderColor: colors.text },
  conditions: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: markSize.strongest + 2 },
  signs: { flexDirection: 'row', alignItems: 'center', gap: space.xs - 1, minHeight: markSize.key },
});
