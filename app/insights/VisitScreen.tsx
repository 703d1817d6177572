import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { MomentField } from '@/components/common/MomentField';
import { FieldError } from '@/components/common/Note';
import { ProGate } from '@/components/common/ProGate';
import { ReadProblems } from '@/components/common/ReadProblems';
import { Screen } from '@/components/common/Screen';
import { TextField, lengthError } from '@/components/common/TextField';
import { OtherAppointments } from '@/components/reports/OtherAppointments';
import { QuestionList } from '@/components/reports/QuestionList';
import { colors } from '@/constants/colors';
import { useMay } from '@/hooks/useAccess';
import { useStandingRecords, type LoadedRecords } from '@/hooks/useRecords';
import { useVisitForm } from '@/hooks/useVisitForm';

const TITLE = 'Visit Prep';
const YEARS_AHEAD = 2;

function VisitEditor({ records: { appointments }, ...read }: LoadedRecords): ReactElement {
  const form = useVisitForm(appointments);
  const { id, at, place, questions } = form.appointment;
  const invalid = Boolean(
    form.dateError ?? lengthError(place) ?? questions.some((text) => lengthError(text, true)),
  );
  return (
    <Screen
      title={TITLE}
      action={
        form.exists && (
          <IconButton
            icon="trash-outline"
            color={colors.redText}
            label="Delete appointment"
            onPress={form.remove}
          />
        )
      }
      footer={
        <>
          <FieldError message={invalid ? 'Correct what is marked in red first.' : undefined} />
          <Button label="Save" disabled={invalid} onPress={() => void form.save()} />
        </>
      }
    >
      <ReadProblems {...read} />
      <Card title="Next appointment" aside={form.exists && !form.changed ? undefined : 'Not saved yet'}>
        <MomentField
          label="When"
          value={at}
          error={form.dateError}
          startOpen={!form.exists}
          yearsAhead={YEARS_AHEAD}
          onChange={(picked) => form.change({ at: picked })}
        />
        <TextField label="Clinic" value={place} onChangeText={(text) => form.change({ place: text })} />
      </Card>
      <QuestionList questions={questions} onChange={(list) => form.change({ questions: list })} />
      <OtherAppointments appointments={appointments.filter((other) => other.id !== id)} />
      <LeaveGuard dirty={form.changed} />
    </Screen>
  );
}

export function VisitScreen(): ReactElement {
  const loaded = useStandingRecords();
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
