import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { FieldError, Note } from '@/components/common/Note';
import { failureOf } from '@/data/backup/format';
import type { FoundCopy } from '@/data/diary/secondCopy/foundCopy';
import { COLLECTIONS } from '@/domain/records/records';
import { logFailure } from '@/services/failureLog';
import { PartsAtRiskError, bringBack } from '@/stores/recovery/secondCopy';
import { showToast } from '@/stores/toast';
import { DIARY_RESTORED, failureWords } from '@/wording/backup';
import { COLLECTION_WORDS } from '@/wording/collections';
import { describeParts } from '@/wording/parts';

interface Props {
  found: FoundCopy;
  onDone: () => void;
}

export function CopyOffer({ found, onDone }: Props): ReactElement {
  const [deleting, setDeleting] = useState(false);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { records, incomplete } = found;

  async function attempt(work: () => unknown, done: string, failed: string): Promise<void> {
    setBusy(true);
    setProblem(undefined);
    try {
      await work();
      showToast(done);
      onDone();
    } catch (cause) {
      logFailure('restoring or deleting a copy', cause);
      const why =
        cause instanceof PartsAtRiskError
          ? `First see to ${describeParts(cause.parts)}, which could not be read in full.`
          : failureWords(failureOf(cause));
      setProblem(`${failed} ${why}`);
      setBusy(false);
    }
  }
  const restore = (): Promise<void> =>
    attempt(() => bringBack(found), DIARY_RESTORED, 'The copy could not be restored. It is still there.');
  const discard = (): Promise<void> =>
    attempt(found.removeAll, 'Copy deleted', 'The copy could not be deleted.');
  const counts = (
    <Column gap="xs">
      {COLLECTIONS.filter((name) => records[name].length > 0).map((name) => (
        <AppText key={name} variant="cardTitle">
          {COLLECTION_WORDS[name].count(records[name].length)}
        </AppText>
      ))}
    </Column>
  );

  return deleting ? (
    <Dialog
      title="Delete the copy?"
      message="These records will be gone for good, unless you have a backup file."
      onClose={() => setDeleting(false)}
    >
      {counts}
      <FieldError message={problem} />
      <Button look="danger" label="Delete for good" disabled={busy} onPress={() => void discard()} />
      {/* Last, where a second tap on the button that led here lands. */}
      <Button look="outline" label="Keep the copy" onPress={() => setDeleting(false)} />
    </Dialog>
  ) : (
    <Dialog
      title="Restore your diary?"
      message="This phone lost your diary, but the app kept a second copy. Anything you have logged since stays too."
      onClose={onDone}
    >
      {counts}
      {incomplete.length > 0 && (
        <Note tone="amber" text={`The copy of ${describeParts(incomplete)} could not be read in full.`} />
      )}
      <FieldError message={problem} />
      <Button label="Restore my diary" disabled={busy} onPress={() => void restore()} />
      <Button look="outline" label="Not now" disabled={busy} onPress={onDone} />
      <Button look="quiet" label="Delete the copy" disabled={busy} onPress={() => setDeleting(true)} />
    </Dialog>
  );
}
