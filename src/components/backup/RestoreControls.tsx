import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { SettingsRow } from '@/components/common/SettingsRow';
import { ExportAsItIs } from '@/components/recovery/ExportAsItIs';
import { DeleteAllRow } from './DeleteAllRow';
import { RestoreDialog } from './RestoreDialog';
import { useRestore } from './useRestore';

const RESTORE = 'Restore from backup';
const CHECKING = 'Checking the file…';

export function RestoreRow(): ReactElement {
  const restoring = useRestore();
  return (
    <>
      <SettingsRow
        icon="folder-open-outline"
        title={RESTORE}
        subtitle={restoring.checking ? CHECKING : 'Replaces the records on this device'}
        disabled={restoring.checking}
        onPress={restoring.choose}
      />
      <RestoreDialog {...restoring} />
    </>
  );
}

/** For where Settings is out of reach: a new phone, or an `unreadable` diary, which can also be exported or deleted. */
export function RestoreButton({ unreadable = false }: { unreadable?: boolean }): ReactElement {
  const restoring = useRestore();
  return (
    <>
      {unreadable && <ExportAsItIs />}
      <Button
        look="quiet"
        label={restoring.checking ? CHECKING : RESTORE}
        maxScale={1.4}
        disabled={restoring.checking}
        onPress={restoring.choose}
      />
      <RestoreDialog {...restoring} />
      {unreadable && <DeleteAllRow />}
    </>
  );
}
