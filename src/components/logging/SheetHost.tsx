import { useEffect, type ReactElement } from 'react';
import { DoseSheet, NewDoseSheet } from '@/components/medicines/DoseSheet';
import type { Collection, RecordOf } from '@/domain/records/records';
import { useStoredRecord } from '@/hooks/useStoredRecord';
import { closeSheet, type SheetRequest } from '@/stores/logging/sheets';
import { EndSheet } from './EndSheet';
import { HeadacheSheet } from './HeadacheSheet';
import { NewWarningSignSheet, WarningSignSheet } from './WarningSignSheet';

interface StoredProps<C extends Collection> {
  collection: C;
  id: string;
  children: (record: RecordOf<C>) => ReactElement;
}

/** Shows the record as it is stored, and closes the sheet when it is deleted. */
function Stored<C extends Collection>({ collection, id, children }: StoredProps<C>): ReactElement | null {
  const record = useStoredRecord(collection, id);
  useEffect(() => {
    if (!record) closeSheet();
  }, [record]);
  return record ? children(record) : null;
}

export function SheetHost({ sheet }: { sheet: SheetRequest }): ReactElement {
  if (sheet.id === undefined)
    return sheet.name === 'dose' ? (
      <NewDoseSheet date={sheet.date} />
    ) : (
      <NewWarningSignSheet date={sheet.date} />
    );
  const { name, id } = sheet;
  if (name === 'headache' || name === 'end')
    return (
      <Stored key={id} collection="episodes" id={id}>
        {(episode) => (name === 'end' ? <EndSheet episode={episode} /> : <HeadacheSheet episode={episode} />)}
      </Stored>
    );
  if (name === 'dose')
    return (
      <Stored key={id} collection="doses" id={id}>
        {(dose) => <DoseSheet dose={dose} />}
      </Stored>
    );
  return (
    <Stored key={id} collection="warningSigns" id={id}>
      {(sign) => <WarningSignSheet sign={sign} />}
    </Stored>
  );
}
