import { useNavigation } from '@react-navigation/native';
import type { Kind } from '@/domain/records';
import { dizzyNow, hurtsNow } from '@/stores/logging';
import { closeSheet } from '@/stores/sheets';

/** What a tap on a log button does. */
export function useLogAction(): (kind: Kind) => void {
  const navigation = useNavigation();
  return (kind) => {
    if (kind === 'headache') return void hurtsNow();
    closeSheet();
    const tappedAt = dizzyNow();
    navigation.navigate('Spell', tappedAt ? { tappedAt } : undefined);
  };
}
