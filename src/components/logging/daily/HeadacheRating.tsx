import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Choice } from '@/components/common/Choice';
import { accents } from '@/constants/colors';
import { HEADACHE_LEVELS, type HeadacheLevel } from '@/domain/records/records';
import { HEADACHE_LEVEL_WORDS } from '@/wording/labels';

interface Props {
  value: HeadacheLevel | undefined;
  onChange: (level: HeadacheLevel | undefined) => void;
  /** Begins each answer's accessible name, where another day's rating is on screen too. */
  subject?: string;
}

/** The one-tap rating of a headache's impact on the day. */
export function HeadacheRating({ value, onChange, subject }: Props): ReactElement {
  return (
    <Column gap="sm">
      <Column gap="none">
        <AppText variant="label">How much did it affect your day?</AppText>
        <AppText variant="caption" muted>
          Half: you managed half of the usual or less.
        </AppText>
      </Column>
      <Choice
        subject={subject ?? 'Headache rating'}
        options={HEADACHE_LEVELS}
        words={HEADACHE_LEVEL_WORDS}
        spoken={subject ? undefined : (level) => HEADACHE_LEVEL_WORDS[level]}
        accent={accents.headache}
        value={value}
        onChange={onChange}
      />
    </Column>
  );
}
