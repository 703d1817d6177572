import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { KindMark } from '@/components/common/KindMark';
import { Note } from '@/components/common/Note';
import { Paged } from '@/components/common/Paged';
import { Select } from '@/components/common/Select';
import type { Found } from '@/data/import/readSource';
import { knownMedicine } from '@/data/import/vocabulary';
import type { Entry } from '@/domain/history/entries';
import type { Preview } from '@/domain/import/preview';
import { countEntries } from '@/domain/records/differences';
import { MEDICATION_TYPES, type Medication } from '@/domain/records/records';
import { useCalendar } from '@/hooks/useCalendar';
import { chooseType, useImport } from '@/stores/import/importing';
import { ignoredWords } from '@/wording/backup';
import { entryTime, entryWords } from '@/wording/entries';
import { unreadableWords } from '@/wording/importing';
import { MEDICATION_TYPE_WORDS } from '@/wording/labels';
import { describeParts } from '@/wording/parts';
import { OutcomeLines } from './OutcomeLines';

const FIRST_ROWS = 10;
const TYPES = MEDICATION_TYPES.map((value) => ({ value, label: MEDICATION_TYPE_WORDS[value] }));

/** In History's words. It is listed under no date, so it names its own. */
function Example({ entry, medications }: { entry: Entry; medications: Medication[] }): ReactElement {
  const { today, conventions } = useCalendar();
  const { title, length, details } = entryWords(entry, medications);
  return (
    <Column gap="none">
      <Row spread wrap>
        <Row>
          {entry.type === 'episode' && <KindMark kind={entry.record.kind} />}
          <AppText>{title}</AppText>
        </Row>
        {length && (
          <AppText variant="cardTitle" digits>
            {length.shown}
          </AppText>
        )}
      </Row>
      <AppText variant="small" muted numberOfLines={3}>
        {[entryTime(entry, '', today, conventions), details.replaceAll('\n', ' · ')]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
    </Column>
  );
}

export function ImportPreview({ found, preview }: { found: Found; preview: Preview }): ReactElement {
  const types = useImport((state) => state.types);
  const { added, alreadyHere, examples, medications } = preview;
  const { unreadable, ignored, incomplete = [] } = found;
  const untyped = found.fromAnotherApp ? added.medications.filter(({ name }) => !knownMedicine(name)) : [];
  return (
    <>
      <Card title={`${countEntries(added)} new, ${alreadyHere} already here`}>
        <OutcomeLines {...preview} />
      </Card>
      {incomplete.length > 0 && (
        <Note tone="amber" text={`This backup lacks some or all of ${describeParts(incomplete)}.`} />
      )}
      {ignored.length > 0 && <Note tone="amber" text={ignoredWords(ignored)} />}
      {unreadable.length > 0 && (
        <Card
          title={
            unreadable.length === 1 ? '1 row cannot be read' : `${unreadable.length} rows cannot be read`
          }
        >
          <Paged
            items={unreadable}
            first={FIRST_ROWS}
            row={(row, index) => (
              <AppText key={index} variant="small">
                {unreadableWords(row)}
              </AppText>
            )}
          />
          <AppText variant="small" muted>
            You can add the rest now, then correct the file and import it again.
          </AppText>
        </Card>
      )}
      {untyped.length > 0 && (
        <Card title="Which type are these medicines?">
          <AppText variant="small" muted>
            Medication days are counted by type.
          </AppText>
          <Paged
            items={untyped}
            first={FIRST_ROWS}
            row={({ id, name, type }) => (
              <Select
                key={id}
                label={name}
                spoken={`Type of ${name}`}
                options={TYPES}
                value={types[id] ?? type}
                onChange={(chosen) => chooseType(id, chosen)}
              />
            )}
          />
        </Card>
      )}
      {examples.length > 0 && (
        <Card title="As History will show them">
          {examples.map((entry) => (
            <Example key={entry.type + entry.record.id} entry={entry} medications={medications} />
          ))}
        </Card>
      )}
    </>
  );
}
