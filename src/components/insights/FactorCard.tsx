import { useMemo, useState, type ReactElement } from 'react';
import { Column } from '@/components/common/Box';
import { ButtonGrid } from '@/components/common/ButtonGrid';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Stepper } from '@/components/common/Stepper';
import { accents } from '@/constants/colors';
import { daysWithEntries } from '@/domain/counts/days';
import {
  FACTOR_SPANS,
  USUAL_FACTOR_SPAN,
  factorRange,
  factorSummaries,
  type FactorSpan,
} from '@/domain/counts/factors';
import { affectedShare } from '@/domain/counts/shares';
import type { Kind } from '@/domain/records/records';
import { monthOf, shiftMonth, type DateRange, type MonthKey } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecords } from '@/hooks/useRecords';
import { formatMonth } from '@/wording/formats';
import { FACTOR_SPAN_WORDS, INSIGHT_WORDS } from '@/wording/insights';
import { describeRange } from '@/wording/summaries';
import { FactorPair, PairHeader } from './FactorPair';
import { ShareBar } from './ShareBar';
import { Hint } from './Topic';

/** It reads only its own dates, so that it never waits for a long diary. */
function FactorCounts({ range, kind }: { range: DateRange; kind: Kind }): ReactElement {
  const { records, loading, failed, damaged } = useRecords(range);
  const counts = useMemo(() => {
    if (loading) return undefined;
    const days = daysWithEntries(records, range);
    return { all: affectedShare(days, kind), summaries: factorSummaries(days, kind) };
  }, [kind, loading, range, records]);
  if (failed.length > 0) return <Hint>Nothing is counted until all of these dates can be read.</Hint>;
  if (!counts) return <Hint>Reading your diary…</Hint>;
  const words = INSIGHT_WORDS[kind];
  const color = accents[kind].fill;
  return (
    <>
      <ShareBar label={words.days} share={counts.all} color={color} />
      {counts.summaries.length > 0 && (
        <Column gap="sm">
          <PairHeader />
          {counts.summaries.map((summary) => (
            <FactorPair key={JSON.stringify(summary.factor)} summary={summary} color={color} />
          ))}
        </Column>
      )}
      <Hint>{counts.summaries.length > 0 ? words.factorsKey : words.noFactors}</Hint>
      {damaged.length > 0 && (
        <Note tone="amber" text="Some records are damaged, so these counts may be too low." />
      )}
    </>
  );
}

export function FactorCard({ firstMonth, kind }: { firstMonth: MonthKey; kind: Kind }): ReactElement {
  const { today, conventions } = useCalendar();
  const [span, setSpan] = useState<FactorSpan>(USUAL_FACTOR_SPAN);
  const [stepped, setStepped] = useState<MonthKey>();
  const month = stepped ?? monthOf(today);
  const range = useMemo(
    () => factorRange(span, { month, firstMonth }, today),
    [firstMonth, month, span, today],
  );
  return (
    <Card title="Days with and without">
      <ButtonGrid
        subject="Dates"
        buttons={FACTOR_SPANS.map((option) => ({
          label: FACTOR_SPAN_WORDS[option],
          selected: option === span,
          onPress: () => setSpan(option),
        }))}
      />
      {span === 'month' ? (
        <Stepper
          unit="month"
          title={formatMonth(month)}
          atFirst={month <= firstMonth}
          atLast={month >= monthOf(today)}
          onStep={(by) => setStepped(shiftMonth(month, by))}
        />
      ) : (
        <Hint>
          {span === 'all' ? 'Your whole diary' : describeRange({ from: range.from, to: today }, conventions)}
        </Hint>
      )}
      <FactorCounts range={range} kind={kind} />
    </Card>
  );
}
