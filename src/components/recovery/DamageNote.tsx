import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { FieldError, Note } from '@/components/common/Note';
import { SETTINGS, type PartName } from '@/data/diary/parts';
import { useAttempt } from '@/hooks/useAttempt';
import { useSetting } from '@/hooks/useSetting';
import { dismissDamage } from '@/stores/recovery/damage';
import { describeParts } from '@/wording/parts';
import { ExportAsItIs } from './ExportAsItIs';

const SETTINGS_DAMAGED =
  'Your settings are damaged, and some may be back at their defaults. Check your emergency number, reminder and alerts in Settings.';
const START_LOST =
  'The date you started was lost with them, so a trial has ended and Look-back may be due early. Dismissing this sets the app up again, and keeps your records.';

function DismissDialog({ names, onClose }: { names: PartName[]; onClose: () => void }): ReactElement {
  const { busy, failure, start } = useAttempt('dismissing damage', () => dismissDamage(names).then(onClose));
  return (
    <Dialog
      title="Give up what is damaged?"
      message="Everything that can be read stays. The rest is removed for good, so export it first if someone might repair it. The export holds your whole diary, unencrypted, and is not a backup."
      onClose={onClose}
    >
      <ExportAsItIs />
      <Button look="danger" label="Remove what is damaged" disabled={busy} onPress={start} />
      <FieldError message={failure && `Nothing was removed. ${failure}`} />
      <Button look="quiet" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

/** Names what is damaged or missing and could not be mended, until the user gives it up. */
export function DamageNote({ names }: { names: PartName[] }): ReactElement | null {
  const [asking, setAsking] = useState(false);
  const hasStart = useSetting('firstLaunchAt') !== undefined;
  if (names.length === 0) return null;
  const parts = names.filter((name) => name !== SETTINGS);
  const sentences = [
    parts.length > 0 &&
      `Part or all of ${describeParts(parts)} is damaged or missing, and cannot be shown. You can go on logging.`,
    names.includes(SETTINGS) && SETTINGS_DAMAGED,
    names.includes(SETTINGS) && !hasStart && START_LOST,
  ];
  return (
    <Note tone="amber" text={sentences.filter(Boolean).join(' ')}>
      <Button look="outline" label="Export or dismiss" onPress={() => setAsking(true)} />
      {asking && <DismissDialog names={names} onClose={() => setAsking(false)} />}
    </Note>
  );
}
