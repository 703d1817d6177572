import { useEffect, useMemo, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { ColumnsCard } from '@/components/import/ColumnsCard';
import { ImportFooter } from '@/components/import/ImportFooter';
import { ImportPreview } from '@/components/import/ImportPreview';
import { ImportQuestions } from '@/components/import/ImportQuestions';
import { OutcomeLines } from '@/components/import/OutcomeLines';
import { failureOf } from '@/data/backup/format';
import { ImportError } from '@/data/import/format';
import { outcomeOf } from '@/domain/import/preview';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { leaveImport, undoImport, useImport } from '@/stores/import/importing';
import { failureWords } from '@/wording/backup';
import {
  IMPORT_RECORDS,
  RECORDS_ADDED,
  SOURCE_WORDS,
  importFailureWords,
  refusalWords,
} from '@/wording/importing';

const causeOf = (error: unknown): string =>
  error instanceof ImportError ? refusalWords(error.problem) : failureWords(failureOf(error));

export function ImportScreen(): ReactElement {
  const { source, answers, reading, preview, done, busy, failure } = useImport();
  const outcome = useMemo(() => done && outcomeOf(done.changes), [done]);
  useEffect(() => leaveImport, []);
  useAnnouncement(done && RECORDS_ADDED);
  const note = failure && (
    <Note tone="error" text={importFailureWords(failure.step, causeOf(failure.error))} />
  );
  const footer = (
    <>
      {source && note}
      <ImportFooter />
    </>
  );

  if (outcome) {
    return (
      <Screen key="added" title={IMPORT_RECORDS} footer={footer}>
        <Card title={RECORDS_ADDED} aria-live="polite">
          <OutcomeLines {...outcome} />
          <Button
            look="outline"
            label="Undo"
            spoken="Undo this import"
            disabled={Boolean(busy)}
            onPress={() => void undoImport()}
          />
        </Card>
      </Screen>
    );
  }
  if (!source || !reading) {
    return (
      <Screen title={IMPORT_RECORDS} footer={footer}>
        {note}
        <Card title="What can be imported">
          <AppText>
            Migraine Buddy’s CSV export, any table with a column of dates that is saved as CSV, and this app’s
            backup or CSV.
          </AppText>
          <AppText variant="small" muted>
            You see a preview first. Nothing in your diary is removed, and the file never leaves this device.
          </AppText>
        </Card>
      </Screen>
    );
  }
  return (
    <Screen title={IMPORT_RECORDS} footer={footer}>
      <AppText variant="section">{SOURCE_WORDS[source.type]}</AppText>
      <ImportQuestions questions={reading.questions} answers={answers} />
      {source.type === 'table' && <ColumnsCard source={source} roles={answers.roles ?? source.roles} />}
      {reading.found && preview && <ImportPreview found={reading.found} preview={preview} />}
    </Screen>
  );
}
