import { useState, type ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { NotesCard } from '@/components/logging/NotesCard';
import { RememberedFold } from '@/components/logging/RememberedFold';
import { IMPACTS } from '@/domain/logging/dailyLog';
import type { Kind } from '@/domain/records/records';
import { currentSettings } from '@/stores/diary/settings';
import { describeDailyLog } from '@/wording/dailyLog';
import { describeEars } from '@/wording/ears';
import { KIND_WORDS } from '@/wording/labels';
import {
  EarQuestions,
  FlagQuestions,
  HeadacheQuestions,
  LifestyleQuestions,
  VertigoQuestions,
  type QuestionProps,
} from './DailyQuestions';

/** Every question of a day. Those of the current mode come first, and the other mode's are folded. */
export function DailyLogForm(props: QuestionProps): ReactElement {
  const [mode] = useState(currentSettings().mode);
  const other: Kind = mode === 'vertigo' ? 'headache' : 'vertigo';
  const { date, dizziness, distress, activity, headacheLevel, headachePeriods } = props.log;
  const questions = { vertigo: <VertigoQuestions {...props} />, headache: <HeadacheQuestions {...props} /> };
  const answers = {
    vertigo: { dizziness, distress, activity },
    headache: { headacheLevel, headachePeriods },
  };
  const ears = (
    <RememberedFold name="daily/ears" title="Ears" summary={describeEars(props.log).join(' · ')}>
      <EarQuestions {...props} />
    </RememberedFold>
  );
  return (
    <>
      <Card title={KIND_WORDS[mode]}>{questions[mode]}</Card>
      {mode === 'vertigo' && ears}
      <Card title="Because of your symptoms">
        <FlagQuestions {...props} flags={IMPACTS} />
      </Card>
      <Card title="Lifestyle">
        <LifestyleQuestions {...props} />
      </Card>
      <RememberedFold
        name={`daily/${other}`}
        title={KIND_WORDS[other]}
        summary={describeDailyLog({ date, ...answers[other] }).join(' · ')}
      >
        {questions[other]}
      </RememberedFold>
      {mode === 'headache' && ears}
      <NotesCard
        value={props.log.note ?? ''}
        onStore={(note) => props.onAnswer((log) => ({ ...log, note: note || undefined }))}
      />
    </>
  );
}
