import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Note } from '@/components/common/Note';
import { useStack } from '@/hooks/useScreen';
import { LOCKED_HINT } from '@/wording/labels';

/** `lead` is a sentence that goes before the usual explanation. */
export function UnlockNote({ lead }: { lead?: string }): ReactElement {
  const navigation = useStack();
  return (
    <Note icon="lock-closed-outline" text={lead ? `${lead} ${LOCKED_HINT}` : LOCKED_HINT}>
      <Button label="Unlock" onPress={() => navigation.navigate('Paywall')} />
    </Note>
  );
}
