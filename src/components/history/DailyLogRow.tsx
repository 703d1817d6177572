import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import type { DailyLog } from '@/domain/records/records';
import { useStack } from '@/hooks/useScreen';
import { DAILY_LOG, NOTHING_NOTABLE, describeDailyLog, describeNotable } from '@/wording/dailyLog';
import { RowFrame } from './RowFrame';

/** Enough for a bad day's answers. It is a long note that is cut. */
const FEW_LINES = 5;

interface Props {
  log: DailyLog;
  /** A few lines of what was notable, all of that, or every answer. */
  shows?: 'fewLines' | 'notable' | 'everything';
}

export const DailyLogRow = memo(function DailyLogRow({ log, shows = 'fewLines' }: Props): ReactElement {
  const navigation = useStack();
  const words = shows === 'everything' ? describeDailyLog(log) : describeNotable(log);
  const answers = words.length > 0 ? words : [NOTHING_NOTABLE];
  return (
    <RowFrame
      label={[DAILY_LOG, ...answers].join(', ')}
      mark={<Icon name="reader-outline" color={colors.secondary} size="small" />}
      onPress={() => navigation.navigate('DailyLog', { date: log.date })}
    >
      <AppText>{DAILY_LOG}</AppText>
      <AppText variant="small" muted numberOfLines={shows === 'fewLines' ? FEW_LINES : undefined}>
        {answers.join(' · ')}
      </AppText>
    </RowFrame>
  );
});
