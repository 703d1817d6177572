import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { ShownDay } from '@/domain/access/shownDays';
import type { CourseChange } from '@/domain/medicines/courses';
import type { Kind } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { WEEK_DAYS, inWeeks } from '@/domain/time/weeks';
import { useCalendar } from '@/hooks/useCalendar';
import { SHORT_WEEKDAY_NAMES } from '@/wording/formats';
import { DayCell } from './DayCell';
import { CELL_GAP } from './markScale';
import type { GridKeys } from './useGridKeys';

interface Props {
  /** Consecutive days: a week or a month. */
  days: readonly ShownDay[];
  lanes: readonly Kind[];
  changes: readonly CourseChange[];
  complete: boolean;
  selected?: DateKey;
  onOpen: (date: DateKey) => void;
  keys?: GridKeys;
}

/** Cells are keyed by their place, so that another month reuses them. */
export function DayGrid({ days, lanes, changes, complete, selected, onOpen, keys }: Props): ReactElement {
  const { today, conventions } = useCalendar();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {SHORT_WEEKDAY_NAMES.map((_, column) => (
          <AppText key={column} variant="caption" muted center maxScale={1.2} style={styles.place}>
            {SHORT_WEEKDAY_NAMES[(column + conventions.firstWeekday) % WEEK_DAYS]}
          </AppText>
        ))}
      </View>
      {inWeeks(days, conventions.firstWeekday).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell
                key={column}
                day={day}
                today={today}
                conventions={conventions}
                lanes={lanes}
                changes={changes}
                leads={!week[column - 1]}
                complete={complete}
                selected={selected === undefined ? undefined : day.date === selected}
                onOpen={onOpen}
                onKey={keys?.onKey}
                ref={day.date === keys?.stop ? keys.stopRef : undefined}
              />
            ) : (
              <View key={column} style={styles.place} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CELL_GAP },
  week: { flexDirection: 'row', gap: CELL_GAP },
  place: { flex: 1 },
});
