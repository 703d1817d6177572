import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FoldCard } from '@/components/common/Card';
import { Section } from '@/components/common/SettingsRow';
import { remove } from '@/domain/records/edits';
import type { Appointment } from '@/domain/records/records';
import { byAppointmentTime, hasPassed } from '@/domain/reports/appointments';
import { useCalendar } from '@/hooks/useCalendar';
import type { EditSession } from '@/hooks/useEditSession';
import { appointmentWhen } from '@/wording/reports';
import { AppointmentFields } from './AppointmentFields';

interface Props {
  appointments: Appointment[];
  session: EditSession;
}

/** The latest first. Each opens into its own fields. */
export function OtherAppointments({ appointments, session }: Props): ReactElement | null {
  const { today, conventions } = useCalendar();
  // They keep the order in which the screen opened, so that a new date does not move a card from under the finger.
  const [asOpened] = useState(
    () => new Map(appointments.map((appointment) => [appointment.id, appointment])),
  );
  const opened = (appointment: Appointment): Appointment => asOpened.get(appointment.id) ?? appointment;
  if (appointments.length === 0) return null;
  return (
    <Section title="Other appointments">
      {[...appointments]
        .sort((a, b) => byAppointmentTime(opened(b), opened(a)))
        .map((appointment) => (
          <FoldCard
            key={appointment.id}
            title={appointmentWhen(appointment, today, conventions)}
            summary={appointment.place}
          >
            <AppointmentFields
              appointment={appointment}
              past={hasPassed(opened(appointment), today)}
              apply={session.apply}
            />
            <Button
              look="danger"
              label="Delete"
              spoken="Delete this appointment"
              onPress={() => session.remove(remove('appointments', appointment))}
            />
          </FoldCard>
        ))}
    </Section>
  );
}
