import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { DraftNote } from '@/components/common/DraftNote';
import { StoredText } from '@/components/common/StoredText';
import { patch, remove, type Edit } from '@/domain/records/edits';
import type { WarningSign } from '@/domain/records/records';
import type { DateKey } from '@/domain/time/dates';
import { suggestedTime } from '@/domain/time/timestamps';
import { useRecordsDraft } from '@/hooks/useDraft';
import { useEditSession } from '@/hooks/useEditSession';
import { useSetting } from '@/hooks/useSetting';
import { newId } from '@/services/device/ids';
import { now, useClock } from '@/stores/clock';
import { WARNING_SIGN_CHIPS } from '@/wording/chips';
import { ChipPicker } from './ChipPicker';
import { EntrySheet } from './EntrySheet';
import { PastTimeField } from './PastTimeField';

const TITLE = 'Warning sign';

function Fields({ sign, apply }: { sign: WarningSign; apply: (edit: Edit) => unknown }): ReactElement {
  const mode = useSetting('mode');
  const change = (fields: Partial<WarningSign>): void => void apply(patch('warningSigns', sign, fields));
  return (
    <>
      <AppText variant="small" muted>
        Something you notice before an attack. You do not need to be in pain.
      </AppText>
      <ChipPicker
        list="customSigns"
        presets={WARNING_SIGN_CHIPS[mode]}
        usedIn={({ warningSigns }) => warningSigns.flatMap(({ id, signs }) => (id === sign.id ? [] : signs))}
        chosen={sign.signs}
        onChange={(signs) => change({ signs })}
      />
      <PastTimeField label="Noticed" value={sign.at} onStore={(at) => change({ at })} />
      <StoredText multiline label="Note" value={sign.note} onStore={(note) => change({ note })} />
    </>
  );
}

export function NewWarningSignSheet({ date }: { date?: DateKey }): ReactElement | null {
  const draft = useRecordsDraft(`warningSign/${date ?? 'now'}`, () => {
    const at = date ? suggestedTime(date, now(), useClock.getState().zone) : now();
    return { warningSigns: [{ id: newId(), at, signs: [], note: '' }] };
  });
  const [sign] = draft.value.warningSigns;
  if (!sign) return null;
  const lacking =
    sign.signs.length === 0 && !sign.note.trim() ? 'Choose a sign, or write a note.' : undefined;
  return (
    <EntrySheet title={TITLE} lacking={lacking} onSave={draft.submit}>
      <DraftNote draft={draft} />
      <Fields key={sign.id} sign={sign} apply={draft.apply} />
    </EntrySheet>
  );
}

export function WarningSignSheet({ sign }: { sign: WarningSign }): ReactElement {
  const session = useEditSession();
  return (
    <EntrySheet title={TITLE} onDelete={() => session.remove(remove('warningSigns', sign))}>
      <Fields sign={sign} apply={session.apply} />
    </EntrySheet>
  );
}
