import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { TextField, lengthError } from '@/components/common/TextField';
import { WARNING_SIGN_CHIPS } from '@/constants/chips';
import type { DateKey } from '@/domain/dates';
import { change, put } from '@/domain/edits';
import type { WarningSign } from '@/domain/records';
import { useEntryTime } from '@/hooks/useEntryTime';
import { newId } from '@/services/ids';
import { deleteWithUndo, save } from '@/stores/saving';
import { ChipPicker, rememberChips } from './ChipPicker';
import { EntrySheet } from './EntrySheet';
import { EntryTimeField } from './EntryTimeField';

const NAME = 'Warning sign';

export function WarningSignSheet({ date, sign }: { date?: DateKey; sign?: WarningSign }): ReactElement {
  const initial = sign ?? { signs: [], note: '' };
  const time = useEntryTime(sign?.at, date);
  const [signs, setSigns] = useState<string[]>(initial.signs);
  const [note, setNote] = useState(initial.note);
  const problem =
    (time.error && 'Correct the time first.') ??
    (lengthError(note, true) && 'The note is too long.') ??
    (signs.length === 0 && !note.trim() ? 'Choose a sign, or write a note.' : undefined);

  function store(): Promise<boolean> {
    rememberChips('customSigns', WARNING_SIGN_CHIPS, signs);
    const next = { id: sign?.id ?? newId(), at: time.value, signs, note };
    return save(NAME, sign ? change('warningSigns', sign, () => next) : put('warningSigns', next));
  }

  return (
    <EntrySheet
      name={NAME}
      dirty={time.changed || note !== initial.note || signs.join('\n') !== initial.signs.join('\n')}
      problem={problem}
      onSave={store}
      onDelete={sign && (() => deleteWithUndo(NAME, 'warningSigns', sign))}
    >
      <AppText variant="small" muted>
        Something you notice before an attack. You do not need to be in pain.
      </AppText>
      <ChipPicker
        noun="sign"
        presets={WARNING_SIGN_CHIPS}
        remember="customSigns"
        chosen={signs}
        onChange={setSigns}
      />
      <EntryTimeField label="Noticed" time={time} />
      <TextField multiline label="Note" value={note} onChangeText={setNote} />
    </EntrySheet>
  );
}
