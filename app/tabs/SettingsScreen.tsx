import type { ReactElement } from 'react';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/SettingsRow';
import { DataRows } from '@/components/settings/DataRows';
import { ReminderRows } from '@/components/settings/ReminderRows';
import { WeatherRows } from '@/components/settings/WeatherRows';

export function SettingsScreen(): ReactElement {
  return (
    <Screen tab title="Settings">
      <Section title="Logging">
        <ReminderRows />
      </Section>
      <Section title="Weather and alerts">
        <WeatherRows />
      </Section>
      <Section title="Data">
        <DataRows />
      </Section>
      <Section title="Privacy and about">{null}</Section>
    </Screen>
  );
}
