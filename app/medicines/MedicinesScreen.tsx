import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { FoldCard } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { Section, SettingsRow } from '@/components/common/SettingsRow';
import { MedicineForm } from '@/components/medicines/MedicineForm';
import { NewMedicineForm } from '@/components/medicines/NewMedicineForm';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { isNameTaken, isStopped } from '@/domain/medicines/medicines';
import { patch } from '@/domain/records/edits';
import type { Medication } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useUndatedRecords } from '@/hooks/useRecords';
import { save } from '@/stores/diary/saving';
import { medicineWords } from '@/wording/medicines';

function Archive({ medications }: { medications: readonly Medication[] }): ReactElement | null {
  const archived = medications.filter((medicine) => medicine.archived);
  if (archived.length === 0) return null;
  return (
    <FoldCard title="Archive" summary={archived.map(({ name }) => name).join(', ')}>
      <AppText variant="small" muted>
        Deleted medicines are kept here, and their days still count.
      </AppText>
      {archived.map((medicine) => (
        <Row key={medicine.id} spread wrap>
          <AppText>{medicine.name}</AppText>
          {!isNameTaken(medications, medicine.name) && (
            <Button
              look="quiet"
              label="Use again"
              spoken={`Use again, ${medicine.name}`}
              onPress={() => void save(patch('medications', medicine, { archived: false }))}
            />
          )}
        </Row>
      ))}
    </FoldCard>
  );
}

export function MedicinesScreen(): ReactElement {
  const { today, conventions } = useCalendar();
  const { records, loading, failed, damaged } = useUndatedRecords();
  const [form, setForm] = useState<{ id?: string }>();
  const inUse = records.medications.filter(({ archived }) => !archived);
  const edited = inUse.find(({ id }) => id === form?.id);
  const close = (): void => setForm(undefined);
  const empty = inUse.length === 0 && !loading && failed.length + damaged.length === 0;
  const stopped = inUse.filter((medicine) => isStopped(medicine, today));
  const row = (medicine: Medication): ReactElement => (
    <SettingsRow
      key={medicine.id}
      icon={medicine.isPreventive ? 'repeat-outline' : 'medkit-outline'}
      title={medicine.name}
      subtitle={medicineWords(medicine, conventions)}
      onPress={() => setForm({ id: medicine.id })}
    />
  );
  const add = { label: 'New medicine', onPress: () => setForm({}) };
  return (
    <Screen title="Medicines" footer={empty ? undefined : <Button icon="add" {...add} />}>
      <ReadProblems failed={failed} damaged={damaged} />
      {empty ? (
        <EmptyState
          icon="medkit-outline"
          title="No medicines yet"
          hint="Add what you take, and a dose is two taps from Home."
          action={add}
        />
      ) : (
        <Column gap="sm">{inUse.filter((medicine) => !isStopped(medicine, today)).map(row)}</Column>
      )}
      {stopped.length > 0 && <Section title="Stopped">{stopped.map(row)}</Section>}
      <Archive medications={records.medications} />
      {edited && <MedicineForm medicine={edited} onDone={close} />}
      {form && !form.id && (
        <Dialog grows title="New medicine" onClose={close}>
          <NewMedicineForm onDone={close} />
        </Dialog>
      )}
    </Screen>
  );
}
