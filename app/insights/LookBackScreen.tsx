import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { ReadProblems } from '@/components/common/ReadProblems';
import { Screen } from '@/components/common/Screen';
import { lengthError } from '@/components/common/TextField';
import { LookBackForm } from '@/components/insights/LookBackForm';
import { SavedLookBacks } from '@/components/insights/SavedLookBacks';
import { windowEndingToday } from '@/domain/dates';
import { put } from '@/domain/edits';
import { formatDay } from '@/domain/formats';
import { LOOK_BACK_DAYS, lookBackOver } from '@/domain/lookBack';
import { useCalendar } from '@/hooks/useCalendar';
import { useLookBackDue } from '@/hooks/useLookBackDue';
import { useAllRecords, useRecords } from '@/hooks/useRecords';
import { newId } from '@/services/ids';
import { now } from '@/stores/clock';
import { save } from '@/stores/saving';
import { showToast } from '@/stores/toast';

const UNANSWERED = ['', '', ''];

export function LookBackScreen(): ReactElement {
  const { today, conventions } = useCalendar();
  const { due, dueDate } = useLookBackDue();
  const [answers, setAnswers] = useState(UNANSWERED);
  // Once something is answered, midnight no longer moves the 30 days.
  const [begunOn, setBegunOn] = useState<string>();
  const lastDay = begunOn ?? today;
  const counted = useRecords(windowEndingToday(lastDay, LOOK_BACK_DAYS));
  const all = useAllRecords();
  const period =
    due && counted.failed.length === 0 && !counted.loading && lookBackOver(counted.records, lastDay, today);

  async function submit(): Promise<void> {
    if (!period) return;
    const lookBack = {
      id: newId(),
      ...period,
      answers: answers.map((text) => text.trim()),
      createdAt: now(),
    };
    // From here on the diary holds it, stored or waiting for Retry.
    setAnswers(UNANSWERED);
    setBegunOn(undefined);
    if (await save('Look-back', put('lookBacks', lookBack))) showToast('Look-back saved');
  }

  const tooLong = answers.some((text) => lengthError(text, true));
  return (
    <Screen
      title="Look-back"
      footer={period ? <Button label="Save" disabled={tooLong} onPress={() => void submit()} /> : undefined}
    >
      <ReadProblems failed={[...new Set([...counted.failed, ...all.failed])]} damaged={all.damaged} />
      {period && (
        <LookBackForm
          period={period}
          answers={answers}
          onChange={(changed) => {
            setBegunOn(lastDay);
            setAnswers(changed);
          }}
        />
      )}
      {!due && dueDate !== undefined && (
        <EmptyState
          icon="refresh-outline"
          title={`Next on ${formatDay(dueDate, today, conventions)}`}
          hint="Every 30 days you can look back at your counts and answer three short questions. Home tells you when it is ready."
        />
      )}
      <SavedLookBacks lookBacks={all.records.lookBacks} />
      <LeaveGuard dirty={answers.some(Boolean)} />
    </Screen>
  );
}
