import type { ReactElement } from 'react';
import { usePlan } from '@/components/access/usePlan';
import { DataRows } from '@/components/backup/DataRows';
import { AppText } from '@/components/common/AppText';
import { ModeSwitch } from '@/components/common/ModeSwitch';
import { Screen } from '@/components/common/Screen';
import { Section, SettingsRow, SwitchRow } from '@/components/common/SettingsRow';
import { EmergencyNumberRow } from '@/components/emergency/EmergencyNumberRow';
import { InstallSection } from '@/components/install/InstallOffer';
import { ReminderRows } from '@/components/logging/daily/ReminderRows';
import { WeatherRows } from '@/components/weather/WeatherRows';
import { useStack } from '@/hooks/useScreen';
import { useSetting } from '@/hooks/useSetting';
import { changeSettings } from '@/stores/diary/settings';
import { DISCLAIMER, USAGE_EXPLANATION } from '@/wording/labels';

export function SettingsScreen(): ReactElement {
  const navigation = useStack();
  const plan = usePlan();
  return (
    <Screen tab title="Settings">
      <Section title="Logging">
        <AppText variant="label">Default mode</AppText>
        <ModeSwitch
          subject="Default mode"
          value={useSetting('mode')}
          onChange={(mode) => void changeSettings({ mode })}
        />

        <ReminderRows />
        <SettingsRow
          icon="medkit-outline"
          title="Medicines"
          subtitle="Add, edit or delete"
          onPress={() => navigation.navigate('Medicines')}
        />
        <SettingsRow
          icon="pricetags-outline"
          title="Your own chips"
          subtitle="Rename or remove"
          onPress={() => navigation.navigate('OwnChips')}
        />
        <EmergencyNumberRow />
      </Section>
      <Section title="Weather and alerts">
        <WeatherRows />
      </Section>
      <Section title="Data">
        <DataRows />
      </Section>
      <InstallSection />
      <Section title="Privacy and about">
        <SwitchRow
          icon="analytics-outline"
          title="Send usage data"
          value={useSetting('usageOptIn')}
          onChange={(usageOptIn) => void changeSettings({ usageOptIn })}
        />
        <AppText variant="small" muted>
          {USAGE_EXPLANATION}
        </AppText>
        <SettingsRow
          icon={plan.isPro ? 'star' : 'star-outline'}
          title="Pro"
          subtitle={plan.summary}
          onPress={() => navigation.navigate('Paywall')}
        />
        <SettingsRow
          icon="information-circle-outline"
          title="About"
          subtitle="Privacy, credits and version"
          onPress={() => navigation.navigate('About')}
        />
        <AppText variant="small" muted>
          {DISCLAIMER}
        </AppText>
      </Section>
    </Screen>
  );
}
