import type { ReactElement } from 'react';
import { Card } from '@/components/common/Card';
import { MomentField } from '@/components/common/MomentField';
import { StoredText } from '@/components/common/StoredText';
import { patch, type Edit } from '@/domain/records/edits';
import type { Appointment } from '@/domain/records/records';
import { hasPassed } from '@/domain/reports/appointments';
import type { Timestamp } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { useField } from '@/hooks/useField';
import { QuestionList } from './QuestionList';

const YEARS_AHEAD = 2;

interface Props {
  appointment: Appointment;
  isNew: boolean;
  apply: (edit: Edit) => unknown;
}

export function AppointmentFields({ appointment, isNew, apply }: Props): ReactElement {
  const { today } = useCalendar();
  const change = (fields: Partial<Appointment>): void =>
    void apply(patch('appointments', appointment, fields));
  const check = (at: Timestamp): string | undefined =>
    hasPassed({ ...appointment, at }, today) ? 'This date has passed.' : undefined;
  const time = useField(appointment.at, (at) => change({ at }), { check });
  return (
    <>
      <Card title="Next appointment" aside={isNew ? 'Not saved yet' : undefined}>
        <MomentField
          label="When"
          value={time.value}
          // A draft's date can pass while it waits.
          error={check(time.value)}
          startOpen={isNew}
          yearsAhead={YEARS_AHEAD}
          onChange={time.onChange}
        />
        <StoredText label="Clinic" value={appointment.place} onStore={(place) => change({ place })} />
      </Card>
      <QuestionList value={appointment.questions} onStore={(questions) => change({ questions })} />
    </>
  );
}
