import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FieldError } from '@/components/common/Note';
import { useAttempt } from '@/hooks/useAttempt';
import { exportAsItIs } from '@/stores/recovery/damage';

export function ExportAsItIs(): ReactElement {
  const { busy, failure, start } = useAttempt('exporting as it is', exportAsItIs);
  return (
    <>
      <Button look="outline" label="Export as it is" disabled={busy} onPress={start} />
      <FieldError message={failure && `No file was saved. ${failure}`} />
    </>
  );
}
