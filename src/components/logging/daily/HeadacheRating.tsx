import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Choice } from '@/components/common/Choice';
import { accents } from '@/constants/colors';
import { HEADACHE_LEVEL_MEANINGS, HEADACHE_LEVEL_WORDS } from '@/wording/labels';
import { HEADACHE_LEVELS, type HeadacheLevel } from '@/domain/records/records';

interface Props {
  value: HeadacheLevel | undefined;
  onChange: (level: HeadacheLevel | undefined) => void;
}

/** The one-tap rating of a headache's impact on the day. */
export function HeadacheRating({ value, onChange }: Props): ReactElement {
  return (
    <>
      <Choice
        subject="Headache rating"
        options={HEADACHE_LEVELS}
        words={HEADACHE_LEVEL_WORDS}
        spoken={(level) => HEADACHE_LEVEL_WORDS[level]}
        accent={accents.headache}
        value={value}
        onChange={onChange}
      />
      <AppText variant="small" muted>
        {value ? HEADACHE_LEVEL_MEANINGS[value] : 'How much did it affect your day?'}
      </AppText>
    </>
  );
}
