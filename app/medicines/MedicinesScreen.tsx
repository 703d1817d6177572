import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { FoldCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { ReadProblems } from '@/components/recovery/ReadProblems';
import { Screen } from '@/components/common/Screen';
import { SettingsRow } from '@/components/common/SettingsRow';
import { MedicineForm, NewMedicineForm } from '@/components/medicines/MedicineForm';
import { MEDICATION_TYPE_WORDS } from '@/wording/labels';
import { patch } from '@/domain/records/edits';
import { formatDate, type Conventions } from '@/wording/formats';
import { isNameTaken } from '@/domain/medicines/medicines';
import type { Medication } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { useUndatedRecords } from '@/hooks/useRecords';
import { save } from '@/stores/diary/saving';

function describe({ type, isPreventive, preventiveStart }: Medication, conventions: Conventions): string {
  const since = preventiveStart ? ` since ${formatDate(preventiveStart, conventions, { year: true })}` : '';
  return MEDICATION_TYPE_WORDS[type] + (isPreventive ? ` · Preventive${since}` : '');
}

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
  const { conventions } = useCalendar();
  const { records, loading, failed, damaged } = useUndatedRecords();
  const [form, setForm] = useState<{ id?: string }>();
  const inUse = records.medications.filter(({ archived }) => !archived);
  const edited = inUse.find(({ id }) => id === form?.id);
  const close = (): void => setForm(undefined);
  const empty = inUse.length === 0 && !loading && failed.length + damaged.length === 0;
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
        <Column gap="sm">
          {inUse.map((medicine) => (
            <SettingsRow
              key={medicine.id}
              icon={medicine.isPreventive ? 'repeat-outline' : 'medkit-outline'}
              title={medicine.name}
              subtitle={describe(medicine, conventions)}
              onPress={() => setForm({ id: medicine.id })}
            />
          ))}
        </Column>
      )}
      <Archive medications={records.medications} />
      {edited && <MedicineForm medicine={edited} onDone={close} />}
      {form && !form.id && <NewMedicineForm onDone={close} />}
    </Screen>
  );
}
