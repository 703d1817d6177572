import { useMemo, type ReactElement } from 'react';
import { AfterPaint } from '@/components/common/AfterPaint';
import { EmptyState } from '@/components/common/EmptyState';
import { ModeSwitch } from '@/components/common/ModeSwitch';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { wholeDiary } from '@/domain/counts/diarySpan';
import { USUAL_FACTOR_SPAN, factorRange } from '@/domain/counts/factors';
import { startDate } from '@/domain/logging/episodes';
import type { Kind } from '@/domain/records/records';
import { monthOf } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useAllRecords, useRecords, useStoredMonths } from '@/hooks/useRecords';
import { useStack } from '@/hooks/useScreen';
import { FactorCard } from './FactorCard';
import { PatternsCard } from './PatternsCard';
import { PreventiveCard } from './PreventiveCard';
import { RankingCard } from './RankingCard';
import { Hint } from './Topic';

function NothingYet(): ReactElement {
  const navigation = useStack();
  const { today } = useCalendar();
  return (
    <EmptyState
      icon="bar-chart-outline"
      title="Nothing to count yet"
      hint="Log attacks and doses as they happen. In the daily log, rate each day and add sleep, stress and meals."
      action={{ label: 'Open today’s log', onPress: () => navigation.navigate('DailyLog', { date: today }) }}
    />
  );
}

/** These count nothing until the whole diary has been read. */
function WholeDiaryCards({ kind }: { kind: Kind }): ReactElement {
  const { today } = useCalendar();
  const { records, loading, failed, damaged } = useAllRecords();
  const ready = !loading && failed.length === 0;
  const days = useMemo(() => (ready ? wholeDiary(records, today) : []), [ready, records, today]);
  return (
    <>
      <ReadProblems failed={failed} damaged={damaged} />
      {loading && <Hint>Reading your diary…</Hint>}
      {ready && (
        <>
          <PreventiveCard days={days} kind={kind} medications={records.medications} />
          <RankingCard records={records} />
          <PatternsCard days={days} kind={kind} />
          <Hint>These are counts of what you recorded. They show what fell on the same days, not why.</Hint>
        </>
      )}
    </>
  );
}

export function Summaries({ kind, onKind }: { kind: Kind; onKind: (kind: Kind) => void }): ReactElement {
  const { today } = useCalendar();
  const { months, failed } = useStoredMonths();
  const month = monthOf(today);
  const { records, ...recent } = useRecords(
    factorRange(USUAL_FACTOR_SPAN, { month, firstMonth: month }, today),
  );
  if (failed) return <ReadProblems failed={['index']} />;
  if (!months || recent.loading) return <Hint>Reading your diary…</Hint>;
  // A running or very long episode is stored apart from its month.
  const firstMonth = [...months, ...records.episodes.map(startDate).map(monthOf)].sort()[0];
  if (!firstMonth)
    return recent.failed.length + recent.damaged.length > 0 ? <ReadProblems {...recent} /> : <NothingYet />;
  return (
    <>
      <ModeSwitch subject="Condition" value={kind} onChange={onKind} />
      <FactorCard firstMonth={firstMonth} kind={kind} />
      <AfterPaint>
        <WholeDiaryCards kind={kind} />
      </AfterPaint>
    </>
  );
}
