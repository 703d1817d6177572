import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/common/SettingsRow';
import { nextAppointment } from '@/domain/reports/appointments';
import { useMay } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useUndatedRecords } from '@/hooks/useRecords';
import { useStack } from '@/hooks/useScreen';
import { counted } from '@/wording/formats';
import { appointmentWhen } from '@/wording/reports';

/** Leads to Visit Prep, and shows the next appointment. */
export function VisitRow(): ReactElement {
  const navigation = useStack();
  const { today, conventions } = useCalendar();
  const next = nextAppointment(useUndatedRecords().records.appointments, today);
  const invitation = 'Your next visit and questions';
  const subtitle = next
    ? `${appointmentWhen(next, today, conventions)} · ${counted(next.questions.length, 'question')}`
    : invitation;
  return (
    <SettingsRow
      icon="calendar-outline"
      title="Visit Prep"
      subtitle={useMay('visitPrep') ? subtitle : `Pro · ${invitation}`}
      onPress={() => navigation.navigate('Visit')}
    />
  );
}
