import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { Note } from '@/components/common/Note';
import { failureOf } from '@/data/backup/format';
import { entriesMissingFrom } from '@/domain/records/differences';
import { useCalendar } from '@/hooks/useCalendar';
import { failureWords, ignoredWords, onlyHereWords } from '@/wording/backup';
import { formatMoment } from '@/wording/formats';
import { describeParts } from '@/wording/parts';
import { CountsTable } from './CountsTable';
import type { Restoring } from './useRestore';

const UNREADABLE = 'The file could not be opened. Copy it to this device, and choose it again.';

export function RestoreDialog({ comparison, refusal, confirm, close }: Restoring): ReactElement | null {
  const { today, conventions } = useCalendar();
  if (refusal) {
    return (
      <Dialog
        title="Not restored"
        message={refusal.during === 'storing' ? 'The backup could not be stored.' : undefined}
        onClose={close}
      >
        <Note
          tone="error"
          text={failureWords(
            failureOf(refusal.error),
            refusal.during === 'checking' ? UNREADABLE : undefined,
          )}
        />
        <AppText muted>Nothing was changed.</AppText>
        <Button look="outline" label="Close" onPress={close} />
      </Dialog>
    );
  }
  if (!comparison) return null;
  const { backup, current, progress } = comparison;
  if (progress !== undefined) {
    const percent = Math.round(progress * 100);
    return (
      <Dialog
        title="Restoring"
        message="The old diary stays whole until the new one is stored."
        onClose={close}
      >
        <AppText variant="cardTitle" digits role="progressbar" aria-label="Restoring" aria-valuenow={percent}>
          {percent}%
        </AppText>
      </Dialog>
    );
  }
  const onlyHere = current ? entriesMissingFrom(backup.records, current.records) : 0;
  return (
    <Dialog
      title="Restore this backup?"
      message="It replaces every record on this device. This cannot be undone."
      onClose={close}
    >
      {backup.exportedAt && (
        <AppText variant="label">Saved: {formatMoment(backup.exportedAt, today, conventions)}</AppText>
      )}
      <CountsTable current={current?.records} backup={backup.records} />
      {backup.incomplete.length > 0 && (
        <Note tone="amber" text={`This backup lacks some or all of ${describeParts(backup.incomplete)}.`} />
      )}
      {backup.ignored.length > 0 && <Note tone="amber" text={ignoredWords(backup.ignored)} />}
      {current?.incomplete.length !== 0 && (
        <Note
          tone="amber"
          text={`Could not count ${current ? describeParts(current.incomplete) : 'the diary'} on this device. What cannot be read is replaced too.`}
        />
      )}
      {onlyHere > 0 && (
        <>
          <Note tone="amber" text={onlyHereWords(onlyHere)} />
          <Button look="outline" label="Restore and keep them" onPress={() => confirm(true)} />
        </>
      )}
      <Button look="danger" label="Replace all data" onPress={() => confirm(false)} />
      <Button look="quiet" label="Cancel" onPress={close} />
    </Dialog>
  );
}
