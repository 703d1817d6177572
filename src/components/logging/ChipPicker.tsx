import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { useRefusal } from '@/components/common/Form';
import { Note } from '@/components/common/Note';
import { TextField, lengthError } from '@/components/common/TextField';
import { chipLabel, chipOf } from '@/wording/chips';
import type { Accent } from '@/constants/colors';
import { sameText } from '@/domain/records/matching';
import type { CustomChipList } from '@/domain/records/settings';
import { useField } from '@/hooks/useField';
import { changeSettings, currentSettings } from '@/stores/diary/settings';
import { storeTyping } from '@/stores/diary/typing';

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

/** Keeps an entry of the user's own for next time, unless it is too long for a chip. */
function rememberChip(list: CustomChipList, presets: readonly string[], chip: string | undefined): void {
  const known = currentSettings()[list];
  if (chip && ![...presets, ...known].includes(chip) && !lengthError(chip))
    void changeSettings({ [list]: [chip, ...known].slice(0, REMEMBERED) });
}

/** Chips to choose from, and a field for one's own. What is typed counts as chosen without a further tap. */
export function ChipPicker({ noun, presets, remember, chosen, onChange, accent }: Props): ReactElement {
  // No chip moves or goes while the form is open.
  const [shown, setShown] = useState(() => [...presets, ...currentSettings()[remember], ...chosen]);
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
  useRefusal(`Your own ${noun}`, field.problem);
  useEffect(() => () => rememberChip(remember, presets, own.current), [presets, remember]);

  function finishTyping(): void {
    if (field.problem) return;
    storeTyping();
    rememberChip(remember, presets, own.current);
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
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={finishTyping}
            returnKeyType="done"
          />
          <Button look="outline" label="Add" spoken={`Add ${noun}`} onPress={finishTyping} />
        </>
      )}
      {chosen
        .map((chip) => chipOf(chip).caution)
        .map((caution) => caution && <Note key={caution} tone="amber" text={caution} />)}
    </Column>
  );
}
