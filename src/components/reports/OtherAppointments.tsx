import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FoldCard } from '@/components/common/Card';
import { Section } from '@/components/common/SettingsRow';
import type { Appointment } from '@/domain/records/records';
import { byAppointmentTime } from '@/domain/reports/appointments';
import { useCalendar } from '@/hooks/useCalendar';
import { deleteWithUndo } from '@/stores/diary/undo';
import { counted, formatMoment } from '@/wording/formats';

export function OtherAppointments({ appointments }: { appointments: Appointment[] }): ReactElement | null {
  const { today, conventions } = useCalendar();
  if (appointments.length === 0) return null;
  return (
    <Section title="Other appointments">
      {[...appointments]
        .sort((a, b) => byAppointmentTime(b, a))
        .map((appointment) => (
          <FoldCard
            key={appointment.id}
            title={formatMoment(appointment.at, today, conventions)}
            summary={appointment.place}
          >
            <AppText muted>{appointment.place || counted(appointment.questions.length, 'question')}</AppText>
            {appointment.questions.map((question, index) => (
              <AppText key={index}>
                {index + 1}. {question}
              </AppText>
            ))}
            <Button
              look="danger"
              label="Delete"
              spoken="Delete this appointment"
              onPress={() => deleteWithUndo('appointments', appointment)}
            />
          </FoldCard>
        ))}
    </Section>
  );
}
