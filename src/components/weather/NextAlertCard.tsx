import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { colors } from '@/constants/colors';
import { accessEnd, trialEnd } from '@/domain/access/access';
import { useMay } from '@/hooks/useAccess';
import { useStack } from '@/hooks/useScreen';
import { useSettings } from '@/stores/diary/settings';
import { useNotifications } from '@/stores/weather/notifications';
import { NO_ALERT_WORDS } from '@/wording/notifications';
import { momentAt } from '@/wording/weather';
import { PermissionNote } from './PermissionNote';
import { useLocal } from './useLocal';

/** The next alert, and whatever keeps one from coming. */
export function NextAlertCard({ now }: { now: number }): ReactElement {
  const navigation = useStack();
  const local = useLocal();
  const allowed = useMay('alerts');
  const settings = useSettings((state) => state.settings);
  const next = useNotifications(({ plan }) => plan?.find(({ kind }) => kind !== 'reminder'));
  const cutShort = useNotifications((state) => state.cutShort);
  const wanted = settings.alertsOn || settings.eveningAlertsOn;
  const end = accessEnd('alerts', settings);
  const trialEndsLast = end === trialEnd(settings);

  function reasons(): string[] {
    if (!allowed) return [NO_ALERT_WORDS.needsPro];
    if (!wanted) return [NO_ALERT_WORDS.bothOff];
    return [
      ...(settings.alertsOn ? [] : [NO_ALERT_WORDS.preDropOff]),
      ...(settings.eveningAlertsOn ? [] : [NO_ALERT_WORDS.eveningOff]),
      ...(cutShort && end < Infinity
        ? [NO_ALERT_WORDS[trialEndsLast ? 'trialEnds' : 'proEnds'](momentAt(end, local))]
        : []),
    ];
  }
  const lines = reasons();

  return (
    <Card title={next ? undefined : 'Alerts'}>
      {next && (
        <Column gap="xs">
          <AppText variant="cardTitle" role="heading">
            Next alert{' '}
            <AppText variant="cardTitle" color={colors.goldText}>
              {next.time <= now ? 'Due now' : momentAt(next.time, local)}
            </AppText>
          </AppText>
          <AppText variant="small" muted>
            {next.title}
          </AppText>
        </Column>
      )}
      {(next || lines.length > 0 ? lines : [NO_ALERT_WORDS.noneDue]).map((line) => (
        <AppText key={line} variant="small" muted>
          {line}
        </AppText>
      ))}
      {(!allowed || (cutShort && trialEndsLast)) && (
        <Button
          look="outline"
          icon="lock-closed-outline"
          label="Unlock"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {allowed && wanted && <PermissionNote subject="alerts" />}
    </Card>
  );
}
