import type { Kind } from '@/domain/records/records';
import { dizzyNow, hurtsNow } from '@/stores/logging/episodes';
import { closeSheet } from '@/stores/logging/sheets';
import { useStack } from './useScreen';

/** What a tap on a log button does. */
export function useLogAction(): (kind: Kind) => void {
  const navigation = useStack();
  return (kind) => {
    if (kind === 'headache') return void hurtsNow();
    closeSheet();
    const tappedAt = dizzyNow();
    navigation.navigate('Spell', tappedAt ? { tappedAt } : undefined);
  };
}
