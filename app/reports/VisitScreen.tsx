import { useState, type ReactElement } from 'react';
import { ProGate } from '@/components/access/ProGate';
import { IconButton } from '@/components/common/Button';
import { DraftNote } from '@/components/common/DraftNote';
import { Form, SaveButton } from '@/components/common/Form';
import { Screen } from '@/components/common/Screen';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { AppointmentFields } from '@/components/reports/AppointmentFields';
import { OtherAppointments } from '@/components/reports/OtherAppointments';
import { colors } from '@/constants/colors';
import { remove, type Edit } from '@/domain/records/edits';
import { nextAppointment } from '@/domain/reports/appointments';
import { shiftDate } from '@/domain/time/dates';
import { fromWallTime } from '@/domain/time/timestamps';
import { useMay } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecordsDraft } from '@/hooks/useDraft';
import { useEditSession } from '@/hooks/useEditSession';
import { useUndatedRecords, type LoadedRecords } from '@/hooks/useRecords';
import { useStack } from '@/hooks/useScreen';
import { newId } from '@/services/device/ids';

const TITLE = 'Visit Prep';

/** Shows the next appointment, or else a draft of one. */
function VisitEditor({ records: { appointments }, ...read }: LoadedRecords): ReactElement {
  const navigation = useStack();
  const { today, zone } = useCalendar();
  const session = useEditSession();
  const draft = useRecordsDraft('appointment', () => ({
    appointments: [
      { id: newId(), at: fromWallTime(`${shiftDate(today, 1)}T09:00:00`, zone), place: '', questions: [] },
    ],
  }));
  // The one being edited stays, though a new date may put it after another.
  const [editedId, setEditedId] = useState<string>();
  const stored = appointments.find(({ id }) => id === editedId) ?? nextAppointment(appointments, today);
  const shown = stored ?? draft.value.appointments[0];

  function apply(edit: Edit): void {
    setEditedId(stored?.id);
    void (stored ? session : draft).apply(edit);
  }

  function close(): void {
    if (!stored) draft.submit();
    navigation.goBack();
  }

  return (
    <Form>
      <Screen
        title={TITLE}
        action={
          stored && (
            <IconButton
              icon="trash-outline"
              color={colors.redText}
              label="Delete appointment"
              onPress={() => session.remove(remove('appointments', stored))}
            />
          )
        }
        footer={<SaveButton onSave={close} />}
      >
        <ReadProblems {...read} />
        {!stored && <DraftNote draft={draft} />}
        {shown && <AppointmentFields key={shown.id} appointment={shown} isNew={!stored} apply={apply} />}
        <OtherAppointments appointments={appointments.filter((other) => other !== stored)} />
      </Screen>
    </Form>
  );
}

export function VisitScreen(): ReactElement {
  const loaded = useUndatedRecords();
  const read = !loaded.loading && !loaded.failed.includes('appointments');
  return useMay('visitPrep') && read ? (
    <VisitEditor {...loaded} />
  ) : (
    <Screen title={TITLE}>
      <ProGate
        feature="visitPrep"
        title="Visit Prep comes with Pro"
        hint="Keep your next appointment and your questions for the doctor, and have them on page 1 of your report."
      >
        <ReadProblems {...loaded} />
      </ProGate>
    </Screen>
  );
}
