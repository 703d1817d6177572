import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Note } from '@/components/common/Note';
import { TextField, lengthError } from '@/components/common/TextField';
import { CHIP_CAUTIONS } from '@/constants/chips';
import type { Accent } from '@/constants/colors';
import { MAX_TEXT } from '@/domain/fields';
import { sameText } from '@/domain/matching';
import type { CustomChipList } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings, currentSettings } from '@/stores/settings';

const REMEMBERED = 20;

interface Props {
  /** One of them, in lower case: "symptom". */
  noun: string;
  presets: readonly string[];
  /** Where the user's own entries are remembered. */
  remember: CustomChipList;
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
  accent?: Accent;
}

/** Chips to choose from, and a field for one's own. What is typed counts as chosen at once, so Save never misses it. */
export function ChipPicker({ noun, presets, remember, chosen, onChange, accent }: Props): ReactElement {
  const remembered = useSetting(remember);
  const [typing, setTyping] = useState<{ text: string; added?: string }>();
  const settled = chosen.filter((chip) => chip !== typing?.added);
  const chips = [...new Set([...presets, ...remembered, ...settled])];

  function type(text: string): void {
    const entry = chips.find((chip) => sameText(chip, text)) ?? text.trim().slice(0, MAX_TEXT);
    const added = entry && !settled.includes(entry) ? entry : undefined;
    setTyping({ text, added });
    onChange(added ? [...settled, added] : settled);
  }

  function finishTyping(): void {
    if (lengthError(typing?.text ?? '', true)) return;
    rememberChips(remember, presets, chosen);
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
            label={chip}
            selected={chosen.includes(chip)}
            accent={accent}
            onPress={() => toggle(chip)}
          />
        ))}
        {!typing && (
          <Chip
            icon="add"
            label="Your own"
            spoken={`Add your own ${noun}`}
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
            label={`Your own ${noun}`}
            value={typing.text}
            onChangeText={type}
            onSubmitEditing={finishTyping}
            returnKeyType="done"
          />
          <Button look="outline" label="Add" spoken={`Add ${noun}`} onPress={finishTyping} />
        </>
      )}
      {chosen
        .map((chip) => CHIP_CAUTIONS.get(chip))
        .map((caution) => caution && <Note key={caution} tone="amber" text={caution} />)}
    </Column>
  );
}

/** Keeps the user's own entries for next time, the latest first, unless too long for a chip. A form calls it as it saves. */
export function rememberChips(
  list: CustomChipList,
  presets: readonly string[],
  chosen: readonly string[],
): void {
  const known = currentSettings()[list];
  const fresh = chosen.filter(
    (chip) => !presets.includes(chip) && !known.includes(chip) && !lengthError(chip),
  );
  if (fresh.length > 0) void changeSettings({ [list]: [...fresh, ...known].slice(0, REMEMBERED) });
}
