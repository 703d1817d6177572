import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Note } from '@/components/common/Note';
import type { LookBackCount } from '@/domain/counts/lookBack';
import type { LookBack } from '@/domain/records/records';
import { useSetting } from '@/hooks/useSetting';
import { KIND_WORDS } from '@/wording/labels';
import { COUNT_WORDS, NOT_RECORDED } from '@/wording/summaries';
import { Hint, Topic } from './Topic';

const GROUPS: Record<string, LookBackCount[]> = {
  [KIND_WORDS.vertigo]: ['vertigoDays', 'vertigoFreeDays', 'vertigoUnrecordedDays', 'dizzySpells'],
  [KIND_WORDS.headache]: ['headacheDays', 'headacheFreeDays', 'headacheUnrecordedDays'],
  'Daily life': ['medicationDays', 'daysInBed', 'daysOffWork', 'daysNotDriving'],
};

/** The current mode's counts come first. One that is missing was not recorded, and is never shown as 0. */
export function LookBackCounts({
  counts,
  incomplete,
}: Pick<LookBack, 'counts' | 'incomplete'>): ReactElement {
  const first = KIND_WORDS[useSetting('mode')];
  const groups = Object.entries(GROUPS).sort(([a], [b]) => Number(b === first) - Number(a === first));
  return (
    <>
      {incomplete && (
        <Note tone="amber" text="Some records of these days were damaged, so the counts may be too low." />
      )}
      {groups.map(([title, names]) => (
        <Topic key={title} title={title}>
          {names.map((name) => (
            <Row key={name} wrap spread accessible>
              <AppText muted>{COUNT_WORDS[name]}</AppText>
              {typeof counts[name] === 'number' ? (
                <AppText variant="cardTitle" digits>
                  {String(counts[name])}
                </AppText>
              ) : (
                <Hint>{NOT_RECORDED}</Hint>
              )}
            </Row>
          ))}
        </Topic>
      ))}
    </>
  );
}
