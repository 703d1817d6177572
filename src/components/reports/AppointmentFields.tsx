import type { ReactElement } from 'react';
import { StoredText } from '@/components/common/StoredText';
import { patch, type Edit } from '@/domain/records/edits';
import type { Appointment } from '@/domain/records/records';
import { AppointmentTime } from './AppointmentTime';
import { QuestionList } from './QuestionList';

interface Props {
  appointment: Appointment;
  /** It has taken place, so no report prints it. */
  past?: boolean;
  apply: (edit: Edit) => unknown;
}

export function AppointmentFields({ appointment, past = false, apply }: Props): ReactElement {
  const change = (fields: Partial<Appointment>): void =>
    void apply(patch('appointments', appointment, fields));
  return (
    <>
      <AppointmentTime value={appointment.at} mayBePast={past} onStore={(at) => change({ at })} />
      <StoredText label="Clinic" value={appointment.place} onStore={(place) => change({ place })} />
      <QuestionList appointment={appointment} past={past} onStore={(questions) => change({ questions })} />
    </>
  );
}
