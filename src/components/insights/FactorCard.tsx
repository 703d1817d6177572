import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Stepper } from '@/components/common/Stepper';
import { accents, colors } from '@/constants/colors';
import type { Day } from '@/domain/counts/days';
import { HIGH_STRESS, SHORT_SLEEP_HOURS, factorSummaries, type Factor } from '@/domain/counts/factors';
import { affectedShare } from '@/domain/counts/shares';
import type { Kind } from '@/domain/records/records';
import { monthOf, shiftMonth } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { DAY_FLAG_WORDS } from '@/wording/dailyLog';
import { formatMonth } from '@/wording/formats';
import { LEVEL_TEXT } from '@/wording/inSentence';
import { INSIGHT_WORDS } from '@/wording/insights';
import { ShareBar } from './ShareBar';
import { Hint, Topic } from './Topic';

const FACTOR_WORDS: Record<Factor, { yes: string; no: string }> = {
  ...DAY_FLAG_WORDS,
  shortSleep: { yes: `Slept under ${SHORT_SLEEP_HOURS} h`, no: `Slept ${SHORT_SLEEP_HOURS} h or more` },
  highStress: {
    yes: `Stress ${HIGH_STRESS} (${LEVEL_TEXT[HIGH_STRESS]}) or more`,
    no: `Stress under ${HIGH_STRESS}`,
  },
};

export function FactorCard({ days, kind }: { days: readonly Day[]; kind: Kind }): ReactElement {
  const { today } = useCalendar();
  const [stepped, setStepped] = useState<string>();
  const month = stepped ?? monthOf(today);
  const monthDays = days.filter(({ date }) => monthOf(date) === month);
  const summaries = factorSummaries(monthDays, kind);
  const words = INSIGHT_WORDS[kind];
  const color = accents[kind].fill;
  return (
    <Card title="Monthly summary">
      <Stepper
        unit="month"
        title={formatMonth(month)}
        atFirst={month <= monthOf(days[0]?.date ?? today)}
        atLast={month >= monthOf(days.at(-1)?.date ?? today)}
        onStep={(by) => setStepped(shiftMonth(month, by))}
      />
      <ShareBar label={words.days} share={affectedShare(monthDays, kind)} color={color} />
      <Hint>{summaries.length > 0 ? words.factorsKey : words.noFactors}</Hint>
      {summaries.map(({ factor, present, absent }) => (
        <Topic key={factor}>
          <ShareBar label={FACTOR_WORDS[factor].yes} share={present} color={color} />
          <ShareBar label={FACTOR_WORDS[factor].no} share={absent} color={colors.outline} />
        </Topic>
      ))}
    </Card>
  );
}
