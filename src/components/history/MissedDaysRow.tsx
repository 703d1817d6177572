import type { ReactElement } from 'react';
import { SettingsRow } from '@/components/common/SettingsRow';
import { useStack } from '@/hooks/useScreen';
import { counted } from '@/wording/formats';
import { useMissedDays } from './useMissedDays';

export function MissedDaysRow(): ReactElement | null {
  const navigation = useStack();
  const { missed } = useMissedDays();
  return missed?.length ? (
    <SettingsRow
      icon="create-outline"
      title="Fill in missed days"
      subtitle={`${counted(missed.length, 'day')} not rated in the last two weeks`}
      onPress={() => navigation.navigate('MissedDays')}
    />
  ) : null;
}
