import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { size } from '@/constants/layout';
import { countEntries } from '@/domain/records/differences';
import { countRecords } from '@/domain/records/records';
import { useStack } from '@/hooks/useScreen';
import { addToDiary, chooseFile, useImport } from '@/stores/import/importing';
import { STEP_WORDS, previewBelowWords } from '@/wording/importing';

/** The one thing to do next, or how far the work has come. */
export function ImportFooter(): ReactElement {
  const navigation = useStack();
  const { source, reading, preview, done, busy, failure } = useImport();
  if (busy) {
    const percent = Math.round(busy.share * 100);
    return (
      <Column
        role="progressbar"
        aria-label={STEP_WORDS[busy.step]}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <AppText variant="cardTitle" digits center maxScale={1.4}>
          {STEP_WORDS[busy.step]}, {percent}%
        </AppText>
      </Column>
    );
  }
  if (done) return <Button label="Done" onPress={() => navigation.goBack()} />;
  const addsNothing = preview && countRecords(preview.added) + preview.updated === 0;
  if (!source || addsNothing || failure?.step === 'reading')
    return (
      <Button
        look="outline"
        label={source || failure ? 'Choose another file' : 'Choose a file'}
        onPress={() => void chooseFile()}
      />
    );
  return (
    <>
      {/* A table's preview lies below its columns, out of sight. */}
      {source.type === 'table' && preview && (
        <AppText variant="small" muted center maxScale={1.4}>
          {previewBelowWords(countEntries(preview.added), reading?.found?.unreadable.length ?? 0)}
        </AppText>
      )}
      <Button label="Add to my diary" disabled={!preview} onPress={() => void addToDiary()} />
    </>
  );
}

// As high as the button whose place it takes.
const styles = StyleSheet.create({ progress: { minHeight: size.button, justifyContent: 'center' } });
