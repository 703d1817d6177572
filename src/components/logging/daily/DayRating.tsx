import { memo, type ReactElement } from 'react';
import { Scale } from '@/components/common/Choice';
import type { DailyLog, Kind } from '@/domain/records/records';
import { HeadacheRating } from './HeadacheRating';

interface Props {
  kind: Kind;
  log?: DailyLog;
  /** Begins each answer's accessible name, for any day but the one that the screen is about. */
  subject?: string;
  onAnswer: (answers: Partial<DailyLog>) => void;
}

/** A condition's one-tap rating of a day. */
export const DayRating = memo(function DayRating({ kind, log, subject, onAnswer }: Props): ReactElement {
  return kind === 'vertigo' ? (
    <Scale
      title="Dizziness"
      subject={subject}
      value={log?.dizziness}
      onChange={(dizziness) => onAnswer({ dizziness })}
    />
  ) : (
    <HeadacheRating
      subject={subject}
      value={log?.headacheLevel}
      onChange={(headacheLevel) => onAnswer({ headacheLevel })}
    />
  );
});
