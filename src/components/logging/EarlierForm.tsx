import { useState, type ReactElement, type ReactNode } from 'react';
import { LockedDateNote } from '@/components/access/LockedDateNote';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { DayButtons, HourButtons } from '@/components/common/WhenButtons';
import { DoseLine } from '@/components/medicines/DoseLine';
import { MedicineChips } from '@/components/medicines/MedicineChips';
import { accents } from '@/constants/colors';
import { hasDetails } from '@/domain/logging/details';
import type { Earlier } from '@/domain/logging/earlier';
import { coveredDates } from '@/domain/logging/episodes';
import { lengthOf } from '@/domain/logging/episodeTimes';
import type { Dose, Episode } from '@/domain/records/records';
import { shiftDate } from '@/domain/time/dates';
import { useCalendar } from '@/hooks/useCalendar';
import { useRunningSpell } from '@/hooks/useRunningSpell';
import { newId } from '@/services/device/ids';
import { EndByClock, LengthButtons } from './EndButtons';
import { EpisodeTopics } from './EpisodeTopics';
import { NotesCard } from './NotesCard';
import { OverlapNote } from './OverlapNote';
import { SameAsLastTime } from './SameAsLastTime';

function Question({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="section">{title}</AppText>
      {children}
    </Column>
  );
}

interface Props {
  answers: Earlier;
  /** What the answers come to, once they have a day. */
  episode?: Episode;
  doses: readonly Dose[];
  onChange: (update: (answers: Earlier) => Partial<Earlier>) => void;
}

/** Day, hour, length and medicines, all as buttons. The rest is one tap further. */
export function EarlierForm({ answers, episode, doses, onChange }: Props): ReactElement {
  const { date, clock, length, episode: details } = answers;
  const { kind } = details;
  const { today } = useCalendar();
  const accent = accents[kind];
  const [asked, setAsked] = useState(false);
  const showsMore = asked || hasDetails(details) || details.notes !== '';
  const timerIsFree = useRunningSpell() === undefined || kind === 'headache';
  const others = timerIsFree ? (['stillGoing', 'unknown'] as const) : (['unknown'] as const);
  const changeDetails = (fields: Partial<Episode>): void => {
    setAsked(true);
    onChange((old) => ({ episode: { ...old.episode, ...fields } }));
  };
  // Of an attack that went on for days, people know when it ended and not how long it was.
  const mayBeLong = date !== undefined && date < shiftDate(today, -1);
  const endByClock = episode && (
    <EndByClock times={episode} onChange={(times) => onChange(() => ({ length: lengthOf(times) }))} />
  );
  return (
    <>
      <Question title="Day">
        <DayButtons
          alone
          subject="Start"
          accent={accent}
          value={date}
          onChange={(picked) => onChange(() => ({ date: picked }))}
        />
      </Question>
      <Question title="Started">
        <HourButtons
          alone
          subject="Start"
          accent={accent}
          date={date}
          value={clock === 'unknown' ? undefined : clock}
          unknown={{ selected: clock === 'unknown', onPress: () => onChange(() => ({ clock: 'unknown' })) }}
          onChange={(picked) => onChange(() => ({ clock: picked }))}
        />
      </Question>
      <Question title="Lasted">
        <LengthButtons
          kind={kind}
          value={length}
          startedAt={episode?.startedAt}
          others={others}
          onChange={(picked) => onChange(() => ({ length: picked }))}
        />
        {mayBeLong && endByClock}
      </Question>
      <Question title="Medicines">
        <MedicineChips
          accent={accent}
          chosen={answers.doses.map(({ medicationId }) => medicationId)}
          onPick={({ id }) =>
            onChange((old) => ({ doses: [...old.doses, { id: newId(), medicationId: id }] }))
          }
        />
        {doses.map((dose) => (
          <DoseLine
            key={dose.id}
            dose={dose}
            untimed={episode?.timeUnknown ?? !episode}
            onRemove={() => onChange((old) => ({ doses: old.doses.filter(({ id }) => id !== dose.id) }))}
          />
        ))}
      </Question>
      {episode && <OverlapNote episode={episode} />}
      {episode && <LockedDateNote date={coveredDates(episode).to} />}
      {showsMore ? (
        <>
          {!mayBeLong && endByClock}
          <SameAsLastTime episode={details} onChange={changeDetails} />
          <EpisodeTopics episode={details} onChange={changeDetails} />
          <NotesCard value={details.notes} onStore={(notes) => changeDetails({ notes })} />
        </>
      ) : (
        <Button look="quiet" icon="add" label="More details" onPress={() => setAsked(true)} />
      )}
    </>
  );
}
