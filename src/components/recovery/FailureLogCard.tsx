import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { FoldCard } from '@/components/common/Card';
import { FieldError } from '@/components/common/Note';
import { timestampAt } from '@/domain/time/timestamps';
import { useCalendar } from '@/hooks/useCalendar';
import { APP_VERSION } from '@/services/device/appVersion';
import { shareFile } from '@/services/device/files';
import { collapsed, logFailure, logged, useFailureLog, type Failure } from '@/services/failureLog';
import { storedFailures } from '@/stores/recovery/failures';
import { counted, formatMoment } from '@/wording/formats';

const asText = (failures: readonly Failure[]): string =>
  [
    `Vertigo Headache Diary ${APP_VERSION}, ${Platform.OS}`,
    ...failures.map(({ at, during, cause }) => `${timestampAt(at, 'UTC')} While ${during}: ${cause}`),
    '',
  ].join('\n');

/** The log of failures, newest first. */
export function FailureLogCard(): ReactElement {
  const { today, zone, conventions } = useCalendar();
  const [earlier, setEarlier] = useState<Failure[]>([]);
  const [unshared, setUnshared] = useState(false);
  useEffect(() => void storedFailures().then(setEarlier, logged('reading this log')), []);
  const failures = collapsed([...earlier, ...useFailureLog((log) => log.failures)]).reverse();

  async function share(): Promise<void> {
    setUnshared(false);
    try {
      await shareFile({ name: 'problem-log.txt', mimeType: 'text/plain', content: asText(failures) });
    } catch (error) {
      logFailure('sharing this log', error);
      setUnshared(true);
    }
  }

  return (
    <FoldCard
      title="Problem log"
      summary={failures.length > 0 ? counted(failures.length, 'problem') : 'Nothing has gone wrong'}
    >
      <AppText variant="small" muted>
        When something fails, the app notes the cause here. The log holds nothing from your records, and
        leaves this device only if you share it.
      </AppText>
      {failures.length > 0 ? (
        <Button look="outline" icon="share-outline" label="Share log" onPress={() => void share()} />
      ) : (
        <AppText>Nothing has gone wrong.</AppText>
      )}
      <FieldError message={unshared ? 'The log could not be shared. Try again.' : undefined} />
      {failures.map(({ at, during, cause }) => (
        <Column key={during + cause} gap="none">
          <AppText variant="label">
            {formatMoment(timestampAt(at, zone), today, conventions)}, while {during}
          </AppText>
          <AppText variant="small" muted selectable>
            {cause}
          </AppText>
        </Column>
      ))}
    </FoldCard>
  );
}
