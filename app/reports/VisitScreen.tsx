import { useState, type ReactElement } from 'react';
import { ProGate } from '@/components/access/ProGate';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DraftNote } from '@/components/common/DraftNote';
import { Form, SaveButton } from '@/components/common/Form';
import { Screen } from '@/components/common/Screen';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { AppointmentFields } from '@/components/reports/AppointmentFields';
import { OtherAppointments } from '@/components/reports/OtherAppointments';
import { colors } from '@/constants/colors';
import { remove } from '@/domain/records/edits';
import { hasPassed, isBlank, nextAppointment } from '@/domain/reports/appointments';
import { dateOf } from '@/domain/time/timestamps';
import { useMay } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useRecordsDraft, type RecordsDraft } from '@/hooks/useDraft';
import { useEditSession } from '@/hooks/useEditSession';
import { useUndatedRecords, type LoadedRecords } from '@/hooks/useRecords';
import { useStack } from '@/hooks/useScreen';
import { newId } from '@/services/device/ids';

const TITLE = 'Visit Prep';

/** Beside a stored appointment, a blank draft is only the button that begins one. */
function NewAppointment({ draft, alone }: { draft: RecordsDraft; alone: boolean }): ReactElement {
  const [asked, setAsked] = useState(false);
  const [appointment] = draft.value.appointments;
  // Once it has held something it stays open, even while its last answer is cleared.
  if (!asked && appointment && !isBlank(appointment)) setAsked(true);
  if (!appointment || !(alone || asked))
    return (
      <Button look="outline" icon="add" label="Add another appointment" onPress={() => setAsked(true)} />
    );
  return (
    <>
      <DraftNote draft={draft} />
      <Card title={alone ? 'Next appointment' : 'New appointment'} aside="Not saved yet">
        <AppointmentFields key={appointment.id} appointment={appointment} apply={draft.apply} />
      </Card>
    </>
  );
}

function VisitEditor({ records: { appointments }, ...read }: LoadedRecords): ReactElement {
  const navigation = useStack();
  const { today } = useCalendar();
  const session = useEditSession();
  const draft = useRecordsDraft('appointment', () => ({
    appointments: [{ id: newId(), place: '', questions: [] }],
  }));
  // The one that the screen opened on stays, though a new date may put it after another.
  const [opened] = useState(() => nextAppointment(appointments, today));
  const next = nextAppointment(appointments, today);
  const shown = appointments.find(({ id }) => id === opened?.id) ?? next;
  // On the day of a visit the follow-up comes first, so that it is not typed over the visit.
  const followUpFirst = opened?.at !== undefined && dateOf(opened.at) === today;
  const another = <NewAppointment draft={draft} alone={!shown} />;

  function close(): void {
    if (draft.value.appointments.every(isBlank)) draft.take();
    else draft.submit();
    navigation.goBack();
  }

  return (
    <Form>
      <Screen
        title={TITLE}
        action={
          shown && (
            <IconButton
              icon="trash-outline"
              color={colors.redText}
              label="Delete appointment"
              onPress={() => session.remove(remove('appointments', shown))}
            />
          )
        }
        footer={<SaveButton onSave={close} />}
      >
        <ReadProblems {...read} />
        {followUpFirst && another}
        {shown && (
          <Card key={shown.id} title={shown === next ? 'Next appointment' : 'Appointment'}>
            <AppointmentFields appointment={shown} past={hasPassed(shown, today)} apply={session.apply} />
          </Card>
        )}
        {!followUpFirst && another}
        <OtherAppointments appointments={appointments.filter((other) => other !== shown)} session={session} />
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
