import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { ModeSwitch } from '@/components/common/ModeSwitch';
import { accents, colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import type { Day } from '@/domain/counts/days';
import { trendOf } from '@/domain/counts/trend';
import { kindsRecordedIn } from '@/domain/history/dayMarks';
import type { Kind } from '@/domain/records/records';
import type { MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useMedicineNames } from '@/hooks/useMedicineNames';
import { useSetting } from '@/hooks/useSetting';
import { TREND_TITLES } from '@/wording/trend';
import { Key, Keys } from './Legend';
import { markSize } from './markScale';
import { TREND_COLORS, TrendChart } from './TrendChart';
import { TrendTable } from './TrendTable';

interface Props {
  /** With their locked entries, since these are day counts. Undefined while some may be missing. */
  days?: readonly Day[];
  onOpen: (month: MonthKey) => void;
}

/** One condition month by month, as a chart or a table. */
export function TrendPanel({ days, onOpen }: Props): ReactElement | null {
  const { today } = useCalendar();
  const medications = useMedicineNames();
  const mode = useSetting('mode');
  const [chosen, setChosen] = useState<Kind>();
  const [asTable, setAsTable] = useState(false);
  const kinds = kindsRecordedIn(days ?? []);
  const kind = kinds.length > 1 ? (chosen ?? mode) : kinds[0];
  const trend = useMemo(
    () => days && kind && trendOf(days, kind, medications, today),
    [days, kind, medications, today],
  );
  if (!trend) return null;
  const title = TREND_TITLES[trend.kind];
  return (
    <>
      {kinds.length > 1 && <ModeSwitch subject="Condition" value={trend.kind} onChange={setChosen} />}
      <Row style={styles.head}>
        <AppText variant="label" role="heading" maxScale={1.4} style={styles.title}>
          {title} a month
        </AppText>
        <Button
          look="quiet"
          label={asTable ? 'Chart' : 'Table'}
          maxScale={1.4}
          onPress={() => setAsTable(!asTable)}
        />
      </Row>
      {asTable ? (
        <TrendTable trend={trend} onOpen={onOpen} />
      ) : (
        <>
          <TrendChart trend={trend} onOpen={onOpen} />
          <Keys>
            <Key label={title}>
              <View style={[styles.swatch, { backgroundColor: accents[trend.kind].fill }]} />
            </Key>
            <Key label="Free days">
              <View style={[styles.swatch, { backgroundColor: TREND_COLORS.free }]} />
            </Key>
            <Key label="Rescue medicine days">
              <View style={[styles.swatch, styles.narrow]} />
            </Key>
            {trend.months.some(({ thin, recorded }) => thin && recorded > 0) && (
              <Key label="? Few days recorded">
                <View style={[styles.swatch, styles.thin]} />
              </Key>
            )}
          </Keys>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space.sm, marginVertical: -space.xs },
  title: { flex: 1 },
  swatch: { width: markSize.key, height: markSize.key },
  narrow: { width: space.xs, backgroundColor: TREND_COLORS.rescue },
  thin: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
});
