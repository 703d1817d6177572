import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { colors } from '@/constants/colors';
import { timestampAt } from '@/domain/time/timestamps';
import { useMay } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useStack } from '@/hooks/useScreen';
import { useSettings } from '@/stores/diary/settings';
import { useNotifications } from '@/stores/weather/notifications';
import { formatMoment } from '@/wording/formats';
import { PermissionNote } from './PermissionNote';

export function NextAlertCard({ now }: { now: number }): ReactElement {
  const navigation = useStack();
  const { today, zone, conventions } = useCalendar();
  const allowed = useMay('alerts');
  const wanted = useSettings(({ settings }) => settings.alertsOn || settings.eveningAlertsOn);
  const next = useNotifications(({ plan }) => plan?.find(({ kind }) => kind !== 'reminder'));

  if (!allowed) {
    return (
      <Card title="Alerts">
        <AppText variant="small" muted>
          Alerts before a pressure drop or a change of weather are part of Pro.
        </AppText>
        <Button
          look="outline"
          icon="lock-closed-outline"
          label="Unlock"
          onPress={() => navigation.navigate('Paywall')}
        />
      </Card>
    );
  }
  return (
    <Card>
      {next ? (
        <Column gap="xs">
          <AppText variant="cardTitle" role="heading">
            Next alert{' '}
            <AppText variant="cardTitle" color={colors.goldText}>
              {next.time <= now ? 'Due now' : formatMoment(timestampAt(next.time, zone), today, conventions)}
            </AppText>
          </AppText>
          <AppText variant="small" muted>
            {next.title}
          </AppText>
        </Column>
      ) : (
        <AppText variant="small" muted>
          {wanted ? 'No alert is due.' : 'Alerts are switched off in Settings.'}
        </AppText>
      )}
      {wanted && <PermissionNote subject="alerts" />}
    </Card>
  );
}
