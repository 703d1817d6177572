import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { useRefusal } from '@/components/common/Form';
import { Note } from '@/components/common/Note';
import { TextField, lengthError } from '@/components/common/TextField';
import type { Accent } from '@/constants/colors';
import { byUse } from '@/domain/logging/ownChips';
import { sameText } from '@/domain/records/matching';
import type { Records } from '@/domain/records/records';
import type { CustomChipList } from '@/domain/records/settings';
import { useField } from '@/hooks/useField';
import { recentRecords } from '@/stores/diary/diary';
import { currentSettings } from '@/stores/diary/settings';
import { storeTyping } from '@/stores/diary/typing';
import { addOwnChip } from '@/stores/logging/ownChips';
import { chipLabel, chipOf } from '@/wording/chips';
import { OWN_LIST_WORDS } from '@/wording/logging';

interface Props {
  /** Where the user's own entries are remembered. */
  list: CustomChipList;
  presets: readonly string[];
  /** Each use of a chip in other records. The most used come first. */
  usedIn: (records: Records) => string[];
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
  accent?: Accent;
}

/** Keeps an entry of the user's own for next time, unless it is too long for a chip. */
function rememberChip(list: CustomChipList, presets: readonly string[], chip: string | undefined): void {
  if (chip && ![...presets, ...currentSettings()[list]].includes(chip) && !lengthError(chip))
    addOwnChip(list, chip);
}

/** Chips to choose from, and a field for one's own. What is typed counts as chosen without a further tap. */
export function ChipPicker({ list, presets, usedIn, chosen, onChange, accent }: Props): ReactElement {
  const words = OWN_LIST_WORDS[list];
  // No chip moves or goes while the form is open.
  const [shown, setShown] = useState(() => [
    ...byUse([...presets, ...currentSettings()[list]], usedIn(recentRecords())),
    ...chosen,
  ]);
  const [typing, setTyping] = useState<{ text: string; added?: string }>();
  const settled = chosen.filter((chip) => chip !== typing?.added);
  const chips = [...new Set([...shown, ...settled])];
  const own = useRef<string>(undefined);

  function choose(text: string): void {
    const entry = chips.find((chip) => sameText(chipLabel(chip), text)) ?? text.trim();
    own.current = entry && !settled.includes(entry) ? entry : undefined;
    setTyping({ text, added: own.current });
    onChange(own.current ? [...settled, own.current] : settled);
  }

  const field = useField(typing?.text ?? '', choose, {
    typed: true,
    check: (text) => lengthError(text, true),
  });
  useRefusal(words.field, field.problem);
  useEffect(() => () => rememberChip(list, presets, own.current), [list, presets]);

  function finishTyping(): void {
    if (field.problem) return;
    storeTyping();
    rememberChip(list, presets, own.current);
    setShown(own.current ? [...chips, own.current] : chips);
    setTyping(undefined);
  }

  const toggle = (chip: string): void =>
    onChange(chosen.includes(chip) ? chosen.filter((other) => other !== chip) : [...chosen, chip]);

  return (
    <Column>
      <Row wrap>
        {chips.map((chip) => (
          <Chip
            key={chip}
            label={chipLabel(chip)}
            selected={chosen.includes(chip)}
            accent={accent}
            onPress={() => toggle(chip)}
          />
        ))}
        {!typing && (
          <Chip
            icon="add"
            label="Your own"
            spoken={words.add}
            accent={accent}
            onPress={() => setTyping({ text: '' })}
          />
        )}
      </Row>
      {typing && (
        <>
          <TextField
            autoFocus
            long
            label={words.field}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={finishTyping}
            returnKeyType="done"
          />
          <Button look="outline" label="Add" spoken={words.confirm} onPress={finishTyping} />
        </>
      )}
      {chosen
        .map((chip) => chipOf(chip).caution)
        .map((caution) => caution && <Note key={caution} tone="amber" text={caution} />)}
    </Column>
  );
}
