import type { ReactElement } from 'react';
import { BackupQuestion } from '@/components/backup/BackupQuestion';
import { useNeedsBackup } from '@/components/backup/useNeedsBackup';
import { AppText } from '@/components/common/AppText';
import { DayRating } from '@/components/logging/daily/DayRating';
import { EffectChoice } from '@/components/medicines/EffectChoice';
import { AlertsQuestion, useAlertsNeedAllowing } from '@/components/weather/AlertsQuestion';
import { nextQuestion } from '@/domain/logging/questions';
import { answerDay, patch } from '@/domain/records/edits';
import { type Dose } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useRecentRecords } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSetting';
import { useClock } from '@/stores/clock';
import { changeSettings } from '@/stores/diary/settings';
import { saveWithUndo } from '@/stores/diary/undo';
import { formatDate } from '@/wording/formats';
import { sinceWords, whenInSentence } from '@/wording/logging';
import { doseName, medicineName } from '@/wording/medicines';
import { OpenHeadache } from './OpenHeadache';
import { QuestionCard } from './QuestionCard';

/** Far more than can be due at once. */
const DISMISSALS_KEPT = 200;
const YESTERDAY = { vertigo: 'Dizziness yesterday', headache: 'Headache yesterday' };

/** One question at a time. An answer makes it go, so each comes with Undo. */
export function HomeQuestion(): ReactElement | null {
  const clock = useClock();
  const calendar = useCalendar();
  const openEntry = useOpenEntry();
  const { records, loading, failed } = useRecentRecords();
  const dismissed = useSetting('dismissedQuestions');
  const needsBackup = useNeedsBackup();
  const question = nextQuestion(
    records,
    useSetting('mode'),
    dismissed,
    clock.now,
    needsBackup ?? false,
    useAlertsNeedAllowing(),
  );
  if (!question || loading || failed.length > 0) return null;
  // One question must not take another's place under a finger.
  if (question.type === 'yesterday' && needsBackup === undefined) return null;

  const onDismiss = (): void =>
    void changeSettings({ dismissedQuestions: [...dismissed, ...question.subjects].slice(-DISMISSALS_KEPT) });
  const nameOf = (dose: Dose): string => medicineName(records.medications, dose);
  const takenWords = (dose: Dose): string =>
    `${doseName(records.medications, dose)}, ${whenInSentence(dose.takenAt, calendar)}`;
  const effects = (dose: Dose): ReactElement => (
    <EffectChoice
      medicine={nameOf(dose)}
      value={undefined}
      onChange={(effect) => void saveWithUndo('Effect saved', patch('doses', dose, { effect }))}
    />
  );

  if (question.type === 'alerts') return <AlertsQuestion onDismiss={onDismiss} />;
  if (question.type === 'backup') return <BackupQuestion onDismiss={onDismiss} />;
  if (question.type === 'yesterday') {
    const { date, kind } = question;
    return (
      <QuestionCard
        title="Yesterday?"
        detail={formatDate(date, calendar.conventions, { weekday: true, long: true })}
        onDismiss={onDismiss}
      >
        <DayRating
          kind={kind}
          subject={YESTERDAY[kind]}
          onAnswer={(answers) =>
            void saveWithUndo(
              'Saved',
              answerDay(date, (log) => ({ ...log, ...answers })),
            )
          }
        />
      </QuestionCard>
    );
  }
  if (question.type === 'dose') {
    return (
      <QuestionCard title="Did it help?" detail={takenWords(question.dose)} onDismiss={onDismiss}>
        {effects(question.dose)}
      </QuestionCard>
    );
  }
  const { headache, dose } = question;
  return (
    <QuestionCard
      title="Still hurting?"
      detail={sinceWords(headache, calendar)}
      onOpen={() => openEntry({ type: 'episode', record: headache, at: headache.startedAt })}
      onDismiss={onDismiss}
    >
      <OpenHeadache headache={headache} />
      {dose && (
        <>
          <AppText variant="label">Did it help? {takenWords(dose)}</AppText>
          {effects(dose)}
        </>
      )}
    </QuestionCard>
  );
}
