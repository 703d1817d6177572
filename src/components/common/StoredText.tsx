import type { ComponentProps, ReactElement } from 'react';
import { useField } from '@/hooks/useField';
import { useRefusal } from './Form';
import { TextField, lengthError } from './TextField';

interface Props extends Omit<ComponentProps<typeof TextField>, 'onChangeText' | 'error'> {
  onStore: (text: string) => void;
  /** Why a text cannot be stored. By default, only for its length. */
  check?: (text: string) => string | undefined;
}

/** A text of a stored record. One line is stored without the spaces around it. */
export function StoredText({ value, onStore, check, ...rest }: Props): ReactElement {
  const field = useField(value, onStore, {
    typed: true,
    check: check ?? ((text) => lengthError(text, rest.multiline)),
    tidy: (text) => (rest.multiline ? text : text.trim()),
  });
  useRefusal(rest.label, field.problem);
  return <TextField {...rest} value={field.value} error={field.problem} onChangeText={field.onChange} />;
}
