import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Note } from '@/components/common/Note';
import { isDateLocked } from '@/domain/access/access';
import type { Outcome } from '@/domain/import/preview';
import { COLLECTIONS } from '@/domain/records/records';
import { useFirstOpenDate } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useSetting } from '@/hooks/useSetting';
import { COLLECTION_WORDS } from '@/wording/collections';
import { counted, formatDate } from '@/wording/formats';
import { LOCKED_HINT } from '@/wording/labels';

/** How many records of each kind an import adds, and their dates. */
export function OutcomeLines({ added, updated, range }: Outcome): ReactElement {
  const { conventions } = useCalendar();
  const firstOpen = useFirstOpenDate();
  // The trial begins only when first launch is over.
  const isSetUp = useSetting('firstLaunchAt') !== undefined;
  const counts = COLLECTIONS.flatMap((name) =>
    added[name].length > 0 ? COLLECTION_WORDS[name].count(added[name].length) : [],
  );
  const dates = [...new Set(range ? [range.from, range.to] : [])].map((date) =>
    formatDate(date, conventions, { year: true }),
  );
  return (
    <>
      <Column gap="xs">
        {counts.length > 0 && <AppText>{counts.join(', ')}</AppText>}
        {range && (
          <AppText variant="small" muted>
            {dates.join(' – ')}
          </AppText>
        )}
        {updated > 0 && (
          <AppText variant="small" muted>
            Later or further answers for {counted(updated, 'record')}
          </AppText>
        )}
      </Column>
      {isSetUp && range && isDateLocked(range.from, firstOpen) && (
        <Note icon="lock-closed-outline" text={LOCKED_HINT} />
      )}
    </>
  );
}
