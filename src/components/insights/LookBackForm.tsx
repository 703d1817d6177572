import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Choice } from '@/components/common/Choice';
import { TextField } from '@/components/common/TextField';
import { TRENDS, type LookBackPeriod } from '@/domain/counts/lookBack';
import { useCalendar } from '@/hooks/useCalendar';
import { LOOK_BACK_QUESTIONS, TREND_WORDS } from '@/wording/lookBack';
import { describeRange } from '@/wording/summaries';
import { LookBackCounts } from './LookBackCounts';

interface Props {
  period: LookBackPeriod;
  answers: readonly string[];
  onChange: (answers: string[]) => void;
}

export function LookBackForm({ period, answers, onChange }: Props): ReactElement {
  const { conventions } = useCalendar();
  const [trendQuestion, ...openQuestions] = LOOK_BACK_QUESTIONS;
  const answer = (place: number, text = ''): void =>
    onChange(LOOK_BACK_QUESTIONS.map((_, at) => (at === place ? text : (answers[at] ?? ''))));
  return (
    <>
      <Card
        title="The last 30 days"
        aside={describeRange({ from: period.periodStart, to: period.periodEnd }, conventions)}
      >
        <LookBackCounts counts={period.counts} incomplete={period.incomplete} />
      </Card>
      <Card title={trendQuestion}>
        <Choice
          subject={trendQuestion}
          options={TRENDS}
          words={TREND_WORDS}
          spoken={(trend) => TREND_WORDS[trend]}
          value={TRENDS.find((trend) => trend === answers[0])}
          onChange={(trend) => answer(0, trend)}
        />
      </Card>
      {openQuestions.map((question, index) => (
        <Card key={question} title={question}>
          <TextField
            hideLabel
            multiline
            label={question}
            value={answers[index + 1] ?? ''}
            onChangeText={(text) => answer(index + 1, text)}
          />
        </Card>
      ))}
    </>
  );
}
