import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Accent } from '@/constants/colors';
import { space } from '@/constants/layout';
import { LEVEL_WORDS } from '@/wording/labels';
import { LEVELS, type Level } from '@/domain/records/records';
import { hapticTick } from '@/services/device/haptics';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { Chip } from './Chip';

interface Props<T extends string | number> {
  /** Names the group for a screen reader. */
  subject: string;
  options: readonly T[];
  words: Record<T, string>;
  value: T | undefined;
  /** A tap on the chosen option gives undefined: an answer can always be cleared. */
  onChange: (value: T | undefined) => void;
  /** Each option's accessible name. By default "Subject, word". */
  spoken?: (option: T) => string;
  accent?: Accent;
}

/** One answer out of a few, each a tap away. */
export function Choice<T extends string | number>({
  subject,
  options,
  words,
  value,
  onChange,
  spoken,
  accent,
}: Props<T>): ReactElement {
  return (
    <Row wrap gap="none" style={styles.options} role="group" aria-label={subject}>
      {options.map((option) => (
        <Chip
          key={option}
          boxed
          label={words[option]}
          spoken={spoken?.(option) ?? `${subject}, ${words[option].toLowerCase()}`}
          selected={option === value}
          accent={accent}
          onPress={() => {
            hapticTick();
            onChange(option === value ? undefined : option);
          }}
        />
      ))}
    </Row>
  );
}

const DIGITS: Record<Level, string> = { 0: '0', 1: '1', 2: '2', 3: '3', 4: '4' };

interface ScaleProps extends Pick<Props<Level>, 'value' | 'onChange' | 'accent'> {
  title: string;
  /** The spoken subject, when the title alone is not enough. */
  subject?: string;
  words?: Record<Level, string>;
}

/** A 0–4 slider whose every stop is tapped, never dragged. */
export function Scale({
  title,
  subject = title,
  words = LEVEL_WORDS,
  value,
  ...rest
}: ScaleProps): ReactElement {
  return (
    <Column gap="sm">
      <Row spread wrap gap="xs">
        <AppText variant="label">{title}</AppText>
        <AppText variant={value === undefined ? 'small' : 'label'} muted={value === undefined}>
          {value === undefined ? `0 ${words[0]} to 4 ${words[4]}`.toLowerCase() : words[value]}
        </AppText>
      </Row>
      <Choice
        subject={subject}
        options={LEVELS}
        words={DIGITS}
        spoken={(level) => `${subject}, ${words[level].toLowerCase()}`}
        value={value}
        {...rest}
      />
    </Column>
  );
}

// A card on a 320-wide phone has 254 inside, which five targets and four whole gaps would pass by 2.
const styles = StyleSheet.create({ options: { rowGap: space.xs, columnGap: space.xs - 1 } });
