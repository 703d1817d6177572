import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '@/components/common/Button';
import { TextField, lengthError } from '@/components/common/TextField';
import { canNameAFactor } from '@/domain/logging/ownChips';
import { sameText } from '@/domain/records/matching';
import { useDraft } from '@/hooks/useDraft';
import { addOwnChip } from '@/stores/logging/ownChips';
import { OWN_LIST_WORDS } from '@/wording/logging';
import { RESERVED_NAME } from '@/wording/problems';

const WORDS = OWN_LIST_WORDS.customFactors;
const NAME = v.string();

/** Adds a yes-or-no question to every daily log. `asked` are those that it has. */
export function NewFactor({ asked }: { asked: readonly string[] }): ReactElement {
  const [opened, setOpened] = useState(false);
  const draft = useDraft('factor', NAME, () => '');
  const name = draft.value.trim();
  if (!opened && !draft.resumed)
    return <Button look="quiet" icon="add" label={WORDS.add} onPress={() => setOpened(true)} />;

  const repeated = asked.some((other) => sameText(other, name))
    ? 'The daily log already asks this.'
    : undefined;
  const error = repeated ?? (canNameAFactor(name) ? lengthError(name) : RESERVED_NAME);
  function add(): void {
    if (error) return;
    if (name) addOwnChip('customFactors', name);
    draft.take();
    setOpened(false);
  }
  return (
    <>
      <TextField
        autoFocus={opened}
        label={WORDS.field}
        placeholder="Such as Salty meal"
        returnKeyType="done"
        value={draft.value}
        error={error}
        onChangeText={(text) => draft.change(() => text)}
        onSubmitEditing={add}
      />
      <Button look="outline" label="Add" spoken={WORDS.confirm} onPress={add} />
    </>
  );
}
