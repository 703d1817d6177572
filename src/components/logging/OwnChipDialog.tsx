import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { FieldError } from '@/components/common/Note';
import { SwitchRow } from '@/components/common/SettingsRow';
import { TextField, lengthError } from '@/components/common/TextField';
import { canNameAFactor, type OwnList } from '@/domain/logging/ownChips';
import { useAttempt } from '@/hooks/useAttempt';
import { useDraft } from '@/hooks/useDraft';
import { removeOwnChip, renameOwnChip } from '@/stores/logging/ownChips';
import { showToast } from '@/stores/toast';
import { RESERVED_NAME } from '@/wording/problems';

const NAME = v.string();

export function OwnChipDialog({
  list,
  chip,
  onClose,
}: {
  list: OwnList;
  chip: string;
  onClose: () => void;
}): ReactElement {
  const draft = useDraft(`${list}/${chip}`, NAME, () => chip);
  const [inPast, setInPast] = useState(false);
  const name = draft.value.trim();
  const reserved = list === 'customFactors' && !canNameAFactor(name) ? RESERVED_NAME : undefined;
  const error = name ? (reserved ?? lengthError(name)) : 'Enter a name.';
  const { busy, failure, start } = useAttempt('renaming a chip', async () => {
    await renameOwnChip(list, chip, name, inPast);
    draft.take();
    showToast('Renamed');
    onClose();
  });
  return (
    <Dialog grows title="Your own chip" onClose={onClose}>
      <TextField
        label="Name"
        value={draft.value}
        error={error}
        onChangeText={(text) => draft.change(() => text)}
      />
      <SwitchRow
        icon="time-outline"
        title="Rename it in past records too"
        value={inPast}
        onChange={setInPast}
      />
      <Button label="Rename" disabled={busy || error !== undefined || name === chip} onPress={start} />
      <FieldError message={failure && `Nothing was renamed. ${failure}`} />
      <Button
        look="danger"
        label="Remove"
        onPress={() => {
          removeOwnChip(list, chip);
          onClose();
        }}
      />
      <Button look="quiet" label="Close" onPress={onClose} />
    </Dialog>
  );
}
