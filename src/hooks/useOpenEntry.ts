import type { Entry } from '@/domain/history/entries';
import { isRunning, startDate } from '@/domain/logging/episodes';
import { openSheet } from '@/stores/logging/sheets';
import { useStack } from './useScreen';

/** Opens an entry to edit or delete it. */
export function useOpenEntry(): (entry: Entry) => void {
  const navigation = useStack();
  return ({ type, record }) => {
    if (type !== 'episode') openSheet({ name: type, id: record.id });
    else if (isRunning(record)) navigation.navigate('Spell');
    else navigation.navigate('Episode', { date: startDate(record), id: record.id });
  };
}
