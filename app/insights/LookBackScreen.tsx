import type { ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { DraftNote } from '@/components/common/DraftNote';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { lengthError } from '@/components/common/TextField';
import { LookBackForm } from '@/components/insights/LookBackForm';
import { SavedLookBacks } from '@/components/insights/SavedLookBacks';
import { useLookBackDue } from '@/components/insights/useLookBackDue';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { LOOK_BACK_DAYS, lookBackOver } from '@/domain/counts/lookBack';
import { put } from '@/domain/records/edits';
import { answer, date } from '@/domain/records/fields';
import { shiftDate, windowEndingToday } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useDraft } from '@/hooks/useDraft';
import { useAllRecords, useRecords } from '@/hooks/useRecords';
import { newId } from '@/services/device/ids';
import { now } from '@/stores/clock';
import { saveWithUndo } from '@/stores/diary/undo';
import { formatDay } from '@/wording/formats';

const DRAFT = v.object({ answers: v.array(v.string()), begunOn: answer(date) });

export function LookBackScreen(): ReactElement {
  const { today, conventions } = useCalendar();
  const { due, dueDate } = useLookBackDue();
  const draft = useDraft('lookBack', DRAFT, () => ({ answers: ['', '', ''], begunOn: undefined }));
  const { answers, begunOn } = draft.value;
  // Once something is answered, midnight no longer moves the 30 days. A draft that is older gets the last 30.
  const lastDay = begunOn === shiftDate(today, -1) ? begunOn : today;
  const counted = useRecords(windowEndingToday(lastDay, LOOK_BACK_DAYS));
  const all = useAllRecords();
  const incomplete = counted.damaged.some((part) => part !== 'appointments') || undefined;
  const period = due &&
    counted.failed.length === 0 &&
    !counted.loading && { ...lookBackOver(counted.records, lastDay, today), incomplete };

  function submit(): void {
    if (!period) return;
    const lookBack = {
      id: newId(),
      ...period,
      answers: answers.map((text) => text.trim()),
      createdAt: now(),
    };
    draft.take();
    void saveWithUndo('Look-back saved', put('lookBacks', lookBack));
  }

  const tooLong = answers.some((text) => lengthError(text, true));
  return (
    <Screen
      title="Look-back"
      footer={period ? <Button label="Save" disabled={tooLong} onPress={submit} /> : undefined}
    >
      <ReadProblems failed={[...new Set([...counted.failed, ...all.failed])]} damaged={all.damaged} />
      {period && <DraftNote draft={draft} />}
      {period && (
        <LookBackForm
          period={period}
          answers={answers}
          onChange={(changed) => draft.change(() => ({ answers: changed, begunOn: lastDay }))}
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
    </Screen>
  );
}
