import { memo, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Tap } from '@/components/common/Tap';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import type { ShownDay } from '@/domain/access/shownDays';
import type { CourseChange } from '@/domain/medicines/courses';
import type { Kind } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { changeWords, daySummary, spokenDate } from '@/wording/days';
import type { Conventions } from '@/wording/formats';
import { DayMarks, marksHeight } from './DayMarks';
import { markSize } from './markScale';
import { SignMark } from './SignMark';
import type { KeyPress } from './useGridKeys';

/** Seven columns leave no room for more. */
const GRID_TEXT_SCALE = 1.2;

interface Props {
  day: ShownDay;
  today: DateKey;
  conventions: Conventions;
  /** The conditions that have a line in each cell. */
  lanes: readonly Kind[];
  /** The preventives' starts and stops, of any date. */
  changes: readonly CourseChange[];
  /** It is the first of its row. */
  leads: boolean;
  /** False while the day's records may be missing. */
  complete: boolean;
  selected?: boolean;
  onOpen: (date: DateKey) => void;
  /** With this, Tab passes the cell by unless it also has `ref`. */
  onKey?: (date: DateKey, press: KeyPress) => void;
  ref?: Ref<View>;
}

/** A date with its marks. A day that holds anything is a tile; one that was not recorded is only its number. */
export const DayCell = memo(function DayCell(props: Props): ReactElement {
  const { day, today, conventions, lanes, leads, complete, selected, onOpen, onKey, ref } = props;
  const { date, locked } = day;
  const summary = daySummary(day);
  const filled = summary !== '';
  const changes = props.changes.filter((change) => change.date === date);
  const blank = date > today ? 'still to come' : complete ? 'not recorded' : 'not read yet';
  const spoken = [summary || blank, ...changes.map(changeWords)].join('; ');
  const keys = Platform.OS === 'web' &&
    onKey && { tabIndex: ref ? 0 : -1, onKeyDown: (press: KeyPress) => onKey(date, press) };
  return (
    <Tap
      ref={ref}
      label={`${spokenDate(date, conventions)}${date === today ? ', today' : ''}, ${spoken}`}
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
        center
        digits
      >
        {Number(date.slice(8))}
      </AppText>
      {changes.length > 0 && (
        <View style={styles.corner}>
          {[...new Set(changes.map(({ change }) => change))].map((change) => (
            <SignMark key={change} sign={change} size={markSize.sign} />
          ))}
        </View>
      )}
      <View style={[styles.marks, { height: marksHeight(lanes) }]}>
        {filled && <DayMarks day={day} lanes={lanes} leads={leads} />}
      </View>
    </Tap>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    justifyContent: 'flex-start',
    paddingVertical: 2,
    borderRadius: radius.input,
  },
  filled: { backgroundColor: colors.raised },
  // A border would take room from the cell, and part the bands.
  today: { boxShadow: `inset 0 0 0 1px ${colors.gold}` },
  selected: { boxShadow: `inset 0 0 0 1.5px ${colors.text}` },
  corner: { position: 'absolute', top: space.xs + 1, left: 3, gap: 1 },
  marks: { gap: 2 },
});
