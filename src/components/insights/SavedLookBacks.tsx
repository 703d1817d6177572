import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { FoldCard } from '@/components/common/Card';
import { Section } from '@/components/common/SettingsRow';
import { newestFirst } from '@/domain/counts/lookBack';
import type { LookBack } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { deleteWithUndo } from '@/stores/diary/undo';
import { LOOK_BACK_QUESTIONS, trendWords } from '@/wording/lookBack';
import { describeRange } from '@/wording/summaries';
import { LookBackCounts } from './LookBackCounts';
import { Hint } from './Topic';

export function SavedLookBacks({ lookBacks }: { lookBacks: readonly LookBack[] }): ReactElement | null {
  const { conventions } = useCalendar();
  if (lookBacks.length === 0) return null;
  return (
    <Section title="Your look-backs">
      {newestFirst(lookBacks).map((lookBack) => {
        const [trend = '', ...texts] = lookBack.answers;
        const answers = [trendWords(trend), ...texts];
        return (
          <FoldCard
            key={lookBack.id}
            title={describeRange({ from: lookBack.periodStart, to: lookBack.periodEnd }, conventions)}
            summary={[answers[0], lookBack.incomplete && 'Incomplete'].filter(Boolean).join(' · ')}
          >
            {LOOK_BACK_QUESTIONS.map((question, index) => (
              <Column key={question} gap="none">
                <Hint>{question}</Hint>
                <AppText>{answers[index] || 'Not answered'}</AppText>
              </Column>
            ))}
            <LookBackCounts counts={lookBack.counts} incomplete={lookBack.incomplete} />
            <Button
              look="danger"
              label="Delete"
              spoken="Delete look-back"
              onPress={() => deleteWithUndo('lookBacks', lookBack)}
            />
          </FoldCard>
        );
      })}
    </Section>
  );
}
