import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { Column, Row } from '@/components/common/Box';
import { Card } from '@/components/common/Card';
import { Icon, type IconName } from '@/components/common/Icon';

const FEATURES: [IconName, string][] = [
  ['calendar-outline', 'Your full history'],
  ['document-text-outline', 'Doctor’s reports and visit prep'],
  ['stats-chart-outline', 'Summaries and patterns'],
  ['cloud-outline', '7-day pressure forecast and alerts'],
  ['download-outline', 'CSV export'],
];

export function ProFeatures(): ReactElement {
  return (
    <Card title="What Pro adds">
      {FEATURES.map(([icon, text]) => (
        <Row key={icon} gap="md">
          <Icon name={icon} />
          <Column fill>
            <AppText>{text}</AppText>
          </Column>
        </Row>
      ))}
      <AppText variant="small" muted>
        Logging, medication days and backups are always free.
      </AppText>
    </Card>
  );
}
