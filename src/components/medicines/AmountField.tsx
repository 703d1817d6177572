import { useState, type ReactElement } from 'react';
import { ButtonGrid } from '@/components/common/ButtonGrid';
import { useRefusal } from '@/components/common/Form';
import { TextField } from '@/components/common/TextField';
import { parseAmount } from '@/domain/medicines/doses';
import { useField } from '@/hooks/useField';
import { formatAmount } from '@/wording/formats';

const USUAL = [0.5, 1, 2];
const LABEL = 'Tablets or units';

interface Props {
  medicine: string;
  value: number | undefined;
  onChange: (amount: number | undefined) => void;
}

function TypedAmount({ value, onChange }: Omit<Props, 'medicine'>): ReactElement {
  const field = useField(String(value ?? ''), (text) => onChange(parseAmount(text)), {
    typed: true,
    check: (text) =>
      text.trim() && parseAmount(text) === undefined
        ? 'Enter a number above 0, such as 1.5 or 1,5.'
        : undefined,
    tidy: (text) => String(parseAmount(text) ?? ''),
  });
  useRefusal(LABEL, field.problem);
  return (
    <TextField
      autoFocus
      label={LABEL}
      inputMode="decimal"
      value={field.value}
      error={field.problem}
      onChangeText={field.onChange}
    />
  );
}

export function AmountField({ medicine, value, onChange }: Props): ReactElement {
  const [typing, setTyping] = useState(false);
  const usual = USUAL.map((amount) => ({
    label: `${formatAmount(amount)} ×`,
    spoken: `Amount of ${medicine}, ${formatAmount(amount)}`,
    selected: amount === value,
    onPress: () => onChange(amount === value ? undefined : amount),
  }));
  const other = {
    label: 'Other',
    spoken: `Amount of ${medicine}, other`,
    selected: value !== undefined && !USUAL.includes(value),
    onPress: () => setTyping(!typing),
  };
  return (
    <>
      <ButtonGrid subject={`Amount of ${medicine}`} buttons={[...usual, other]} />
      {typing && <TypedAmount value={value} onChange={onChange} />}
    </>
  );
}
