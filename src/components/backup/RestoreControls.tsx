import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useRestore } from '@/hooks/useRestore';
import { RestoreDialog } from './RestoreDialog';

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

/** For where Settings is out of reach: a new phone, or a diary that cannot be read. */
export function RestoreButton(): ReactElement {
  const restoring = useRestore();
  return (
    <>
      <Button
        look="quiet"
        label={restoring.checking ? CHECKING : RESTORE}
        maxScale={1.4}
        disabled={restoring.checking}
        onPress={restoring.choose}
      />
      <RestoreDialog {...restoring} />
    </>
  );
}
