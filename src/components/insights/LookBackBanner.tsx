import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useStack } from '@/hooks/useScreen';
import { useLookBackDue } from './useLookBackDue';

export function LookBackBanner(): ReactElement | null {
  const navigation = useStack();
  return useLookBackDue().due ? (
    <SettingsRow
      icon="refresh-outline"
      title="Your look-back is ready"
      subtitle="Counts for the last 30 days, and three short questions"
      onPress={() => navigation.navigate('LookBack')}
    />
  ) : null;
}
