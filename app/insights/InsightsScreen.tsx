import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ProGate } from '@/components/access/ProGate';
import { Screen } from '@/components/common/Screen';
import { Section, SettingsRow } from '@/components/common/SettingsRow';
import { Summaries } from '@/components/insights/Summaries';
import { useLookBackDue } from '@/components/insights/useLookBackDue';
import { VisitRow } from '@/components/reports/VisitRow';
import type { Kind } from '@/domain/records/records';
import { useMay } from '@/hooks/useAccess';
import { useCalendar } from '@/hooks/useCalendar';
import { useStack } from '@/hooks/useScreen';
import { useSetting } from '@/hooks/useSetting';
import { formatDay } from '@/wording/formats';

export function InsightsScreen(): ReactElement {
  const navigation = useStack();
  const { today, conventions } = useCalendar();
  const { due, dueDate } = useLookBackDue();
  const mode = useSetting('mode');
  const [kind, setKind] = useState<Kind>();
  // A tab stays mounted, and counting the whole diary behind Home would slow every log tap.
  const focused = useIsFocused();
  const nextLookBack = dueDate && `Next on ${formatDay(dueDate, today, conventions)}`;
  return (
    <Screen tab title="Insights">
      <Section title="Review and prepare">
        <SettingsRow
          icon="document-text-outline"
          title="Reports"
          subtitle={`${useMay('reports') ? '' : 'Pro · '}A PDF for your doctor`}
          onPress={() => navigation.navigate('Reports')}
        />
        <VisitRow />
        <SettingsRow
          icon="refresh-outline"
          title="Look-back"
          subtitle={due ? 'Ready for the last 30 days' : nextLookBack}
          onPress={() => navigation.navigate('LookBack')}
        />
      </Section>
      <ProGate
        feature="insights"
        title="Insights come with Pro"
        hint="See your days counted beside sleep, stress, meals and more, before and after a preventive, by medicine, and by weekday and time. Pro also has reports for your doctor and Visit Prep."
      >
        <Section title="Your counts">{focused && <Summaries kind={kind ?? mode} onKind={setKind} />}</Section>
      </ProGate>
    </Screen>
  );
}
