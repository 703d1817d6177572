import type { ComponentProps, ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { Choice } from '@/components/common/Choice';
import type { Answers, Questions } from '@/data/import/format';
import { DATE_ORDERS, type DateOrder } from '@/domain/import/dateCells';
import { LENGTH_UNITS, SCALES } from '@/domain/import/numberCells';
import { KINDS } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { answer } from '@/stores/import/importing';
import { formatDate } from '@/wording/formats';
import { SCALE_WORDS, UNIT_WORDS } from '@/wording/importing';
import { KIND_WORDS } from '@/wording/labels';

function Question<T extends string | number>(props: ComponentProps<typeof Choice<T>>): ReactElement {
  return (
    <Card title={props.subject}>
      <Choice spoken={(option) => props.words[option]} {...props} />
    </Card>
  );
}

/** What the file leaves open. Nothing is preselected. */
export function ImportQuestions({
  questions,
  answers,
}: {
  questions: Questions;
  answers: Answers;
}): ReactElement {
  const { conventions } = useCalendar();
  const readAs = (order: DateOrder): string =>
    [...new Set(questions.order?.flatMap((readings) => readings[order] ?? []))]
      .map((date) => formatDate(date, conventions, { long: true, year: true }))
      .join(' and ');
  return (
    <>
      {questions.kind && (
        <Question
          subject="Which kind are these?"
          options={KINDS}
          words={KIND_WORDS}
          value={answers.kind}
          onChange={(kind) => void answer({ kind })}
        />
      )}
      {questions.order && (
        <Question
          subject="Which dates are meant?"
          options={DATE_ORDERS}
          words={{ dayFirst: readAs('dayFirst'), monthFirst: readAs('monthFirst') }}
          value={answers.order}
          onChange={(order) => void answer({ order })}
        />
      )}
      {questions.unit && (
        <Question
          subject="What are the lengths in?"
          options={LENGTH_UNITS}
          words={UNIT_WORDS}
          value={answers.unit}
          onChange={(unit) => void answer({ unit })}
        />
      )}
      {questions.scale && (
        <Question
          subject="Which scale is the severity on?"
          options={SCALES}
          words={SCALE_WORDS}
          value={answers.scale}
          onChange={(scale) => void answer({ scale })}
        />
      )}
    </>
  );
}
