import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ModeSwitch } from '@/components/common/ModeSwitch';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { wholeDiary } from '@/domain/counts/diarySpan';
import type { Kind, Records } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useAllRecords } from '@/hooks/useRecords';
import { useStack } from '@/hooks/useScreen';
import { FactorCard } from './FactorCard';
import { PatternsCard } from './PatternsCard';
import { PreventiveCard } from './PreventiveCard';
import { RankingCard } from './RankingCard';
import { Hint } from './Topic';

interface Props {
  kind: Kind;
  onKind: (kind: Kind) => void;
}

function Cards({ records, kind, onKind }: Props & { records: Records }): ReactElement {
  const navigation = useStack();
  const { today } = useCalendar();
  const days = useMemo(() => wholeDiary(records, today), [records, today]);
  if (days.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="Nothing to count yet"
        hint="Log attacks and doses as they happen. In the daily log, rate each day and add sleep, stress and meals."
        action={{
          label: 'Open today’s log',
          onPress: () => navigation.navigate('DailyLog', { date: today }),
        }}
      />
    );
  }
  return (
    <>
      <ModeSwitch subject="Condition" value={kind} onChange={onKind} />
      <FactorCard days={days} kind={kind} />
      <PreventiveCard days={days} kind={kind} medications={records.medications} />
      <RankingCard records={records} />
      <PatternsCard days={days} kind={kind} />
      <Hint>These are counts of what you recorded. They show what fell on the same days, not why.</Hint>
    </>
  );
}

/** Nothing is counted until the whole diary has been read. */
export function Summaries(props: Props): ReactElement {
  const { records, loading, failed, damaged } = useAllRecords();
  return (
    <>
      <ReadProblems failed={failed} damaged={damaged} />
      {failed.length === 0 &&
        (loading ? <Hint>Reading your diary…</Hint> : <Cards records={records} {...props} />)}
    </>
  );
}
