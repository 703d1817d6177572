import { memo, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { colors } from '@/constants/colors';
import type { DailyLog } from '@/domain/records/records';
import { useStack } from '@/hooks/useScreen';
import { DAILY_LOG, describeDailyLog } from '@/wording/dailyLog';
import { RowFrame } from './RowFrame';

interface Props {
  log: DailyLog;
  /** Shows every answer, not only two lines. */
  whole?: boolean;
}

export const DailyLogRow = memo(function DailyLogRow({ log, whole }: Props): ReactElement {
  const navigation = useStack();
  const answers = describeDailyLog(log);
  return (
    <RowFrame
      label={[DAILY_LOG, ...answers].join(', ')}
      mark={<Icon name="reader-outline" color={colors.secondary} size="small" />}
      onPress={() => navigation.navigate('DailyLog', { date: log.date })}
    >
      <AppText>{DAILY_LOG}</AppText>
      <AppText variant="small" muted numberOfLines={whole ? undefined : 2}>
        {answers.join(' · ')}
      </AppText>
    </RowFrame>
  );
});
