import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { QuestionCard } from '@/components/home/QuestionCard';
import { placeOf } from '@/domain/weather/place';
import { useMay } from '@/hooks/useAccess';
import { hasBackend } from '@/services/backend';
import { useSettings } from '@/stores/diary/settings';
import { askToNotify, useNotifications } from '@/stores/weather/notifications';

/** Also while the permission is being looked up, so that no other question shows first and is swapped under a thumb. */
export function useAlertsNeedAllowing(): boolean {
  const wanted = useSettings(
    ({ settings }) => placeOf(settings) !== undefined && (settings.alertsOn || settings.eveningAlertsOn),
  );
  const undecided = useNotifications(({ permission, failed }) =>
    permission ? permission === 'undecided' : !failed,
  );
  return useMay('alerts') && hasBackend && wanted && undecided;
}

export function AlertsQuestion({ onDismiss }: { onDismiss: () => void }): ReactElement | null {
  if (!useNotifications(({ permission }) => permission)) return null;
  return (
    <QuestionCard
      title="Want weather alerts?"
      detail="They come before a large fall in pressure."
      onDismiss={onDismiss}
    >
      <Button look="outline" label="Allow alerts" onPress={() => void askToNotify()} />
    </QuestionCard>
  );
}
