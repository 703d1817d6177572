import type { ReactElement } from 'react';
import type { Accent } from '@/constants/colors';
import { LEVELS, type Level } from '@/domain/records/records';
import { answerName, scaleHint } from '@/wording/answers';
import { LEVEL_WORDS } from '@/wording/labels';
import { AppText } from './AppText';
import { Column, Row } from './Box';
import { ButtonGrid } from './ButtonGrid';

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
  const buttons = options.map((option) => ({
    label: words[option],
    spoken: spoken?.(option) ?? answerName(subject, words[option]),
    selected: option === value,
    onPress: () => onChange(option === value ? undefined : option),
  }));
  return <ButtonGrid subject={subject} buttons={buttons} accent={accent} />;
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
          {value === undefined ? scaleHint(words) : words[value]}
        </AppText>
      </Row>
      <Choice
        subject={subject}
        options={LEVELS}
        words={DIGITS}
        spoken={(level) => answerName(subject, words[level])}
        value={value}
        {...rest}
      />
    </Column>
  );
}
