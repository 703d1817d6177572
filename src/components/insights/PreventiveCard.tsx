import { Fragment, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { accents, colors } from '@/constants/colors';
import type { Day } from '@/domain/counts/days';
import {
  FEW_RECORDED_DAYS,
  PREVENTIVE_WINDOW_DAYS,
  beforeAndAfter,
  preventivesTried,
  type LeftOut,
  type PreventiveSide,
  type PreventiveWindow,
} from '@/domain/medicines/preventives';
import type { Kind, Medication } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useStack } from '@/hooks/useScreen';
import { CONDITION_COUNTS } from '@/wording/days';
import { INSIGHT_WORDS } from '@/wording/insights';
import { describeCourse, withStrengths } from '@/wording/medicineReport';
import { describeRange } from '@/wording/summaries';
import { ShareBar } from './ShareBar';
import { Hint, Topic } from './Topic';

const LEFT_OUT_WORDS: Record<LeftOut, string> = {
  afterStop: 'runs past the stop date',
  unfinished: 'not finished yet',
  beforeDiary: 'begins before your diary',
  noRecords: 'no records',
};

function remarkOn({ leftOut, fewRecords }: PreventiveWindow): string | undefined {
  if (leftOut) return `Not in the average: ${LEFT_OUT_WORDS[leftOut]}`;
  return fewRecords ? `Under ${FEW_RECORDED_DAYS} days recorded` : undefined;
}

function Side({ name, side, kind }: { name: string; side: PreventiveSide; kind: Kind }): ReactElement {
  const { conventions } = useCalendar();
  const average =
    side.average === undefined
      ? 'no average'
      : `${CONDITION_COUNTS[kind].days(Number(side.average.toFixed(1)))} per ${PREVENTIVE_WINDOW_DAYS} days`;
  return (
    <Topic title={`${name}: ${average}`}>
      {side.windows.map((window) => (
        <ShareBar
          key={window.from}
          label={describeRange(window, conventions)}
          share={window.share}
          color={window.leftOut ? colors.outline : accents[kind].fill}
          remark={remarkOn(window)}
        />
      ))}
    </Topic>
  );
}

interface Props {
  days: readonly Day[];
  kind: Kind;
  medications: readonly Medication[];
}

export function PreventiveCard({ days, kind, medications }: Props): ReactElement {
  const navigation = useStack();
  const { today, conventions } = useCalendar();
  const started = preventivesTried(medications, today).flatMap((medicine) =>
    medicine.preventiveStart ? { medicine, start: medicine.preventiveStart } : [],
  );
  return (
    <Card title="Before and after a preventive">
      {started.map(({ medicine, start }) => {
        const { before, after } = beforeAndAfter(days, kind, { start, stop: medicine.preventiveEnd }, today);
        return (
          <Fragment key={medicine.id}>
            <Column gap="none">
              <AppText color={accents[kind].text}>
                {withStrengths(medicine.name, [medicine.strength])}
              </AppText>
              <Hint>{describeCourse(medicine, conventions)}</Hint>
            </Column>
            <Side name="Before" side={before} kind={kind} />
            <Side name="After" side={after} kind={kind} />
          </Fragment>
        );
      })}
      {started.length > 0 ? (
        <Hint>{INSIGHT_WORDS[kind].preventiveKey}</Hint>
      ) : (
        <>
          <Hint>{INSIGHT_WORDS[kind].noPreventive}</Hint>
          <Button look="outline" label="Open medicines" onPress={() => navigation.navigate('Medicines')} />
        </>
      )}
    </Card>
  );
}
