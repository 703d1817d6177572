import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStack } from '@/hooks/useScreen';
import { dizzyNow, hurtsNow } from '@/stores/logging/episodes';
import { closeSheet } from '@/stores/logging/sheets';

/** `/log/dizzy` and `/log/headache` log at once, then give up their route, so that a reload logs nothing. */
export function LogLinkScreen(): null {
  const navigation = useStack();
  const { name } = useRoute();
  useEffect(() => {
    closeSheet();
    if (name === 'LogHeadache') void hurtsNow();
    const tappedAt = name === 'LogDizzy' ? dizzyNow() : undefined;
    // The navigator takes actions only once it has mounted, which is after this effect on a cold start.
    void Promise.resolve().then(() => {
      const under = navigation.getState().routes.at(-2)?.name;
      if (name === 'LogHeadache') navigation.goBack();
      else if (under === 'Spell') navigation.popTo('Spell', tappedAt ? { tappedAt } : undefined);
      else navigation.replace('Spell', tappedAt ? { tappedAt } : undefined);
    });
  }, [name, navigation]);
  return null;
}
